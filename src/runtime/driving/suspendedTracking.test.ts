import { createCheckpoint } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { SECOND_MS } from '../../shared/constants/units';

/** Hides the app 100 m before a checkpoint's alert, with Background alerts off. */
async function hideBeforeCheckpoint(): Promise<TestPhone> {
  const phone = await startTestRuntime({
    data: { checkpoints: [createCheckpoint({ km: 10 })] },
    settings: { backgroundAlerts: false },
  });
  await phone.drive({ fromKm: 9.38, toKm: 9.4 });
  await phone.setForeground(false);
  await phone.advanceTime(10 * SECOND_MS);
  return phone;
}

it('fires no alert from an estimate, also after the app returns', async () => {
  const phone = await hideBeforeCheckpoint();

  await phone.setForeground(true);

  expect(getTones(phone)).toEqual([]);
});

it('closes the socket', async () => {
  const phone = await hideBeforeCheckpoint();

  expect(phone.fakes.socket.isConnected()).toBe(false);
});

it('alerts on the first fix after the app returns', async () => {
  const phone = await hideBeforeCheckpoint();
  await phone.setForeground(true);

  await phone.emitFix({ km: 9.65 });

  expect(getTones(phone)).toEqual(['checkpoint']);
});
