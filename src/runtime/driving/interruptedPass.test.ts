import { createCheckpoint } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';

async function approachCheckpoint(toKm: number): Promise<TestPhone> {
  const checkpoints = [createCheckpoint({ km: 10, limitKmh: 70 })];
  const phone = await startTestRuntime({ data: { checkpoints } });
  await phone.drive({ fromKm: 9.48, toKm });
  return phone;
}

describe.each([
  { name: 'multipath off the road', interruptPass: (phone: TestPhone) => phone.leaveRoad() },
  { name: 'a restart', interruptPass: (phone: TestPhone) => phone.restart() },
])('after $name, a pass', ({ interruptPass }) => {
  it('has its card', async () => {
    const phone = await approachCheckpoint(9.6);
    await interruptPass(phone);

    await phone.drive({ fromKm: 9.66, toKm: 9.7 });

    expect(phone.runtime.store.alerts.getState().checkpointAlert?.distanceM).toBeCloseTo(300, 0);
  });

  it('has its second tone, and no other', async () => {
    const phone = await approachCheckpoint(9.6);
    await interruptPass(phone);

    await phone.drive({ fromKm: 9.66, toKm: 9.9 });

    expect(getTones(phone)).toEqual(['checkpoint', 'overspeed']);
  });

  it('does not repeat its second tone', async () => {
    const phone = await approachCheckpoint(9.86);
    await interruptPass(phone);

    await phone.drive({ fromKm: 9.92, toKm: 9.98 });

    expect(getTones(phone)).toEqual(['checkpoint', 'overspeed']);
  });

  it('stays dismissed', async () => {
    const phone = await approachCheckpoint(9.6);
    await phone.runAction(phone.runtime.driving.dismissCheckpointAlert);
    await interruptPass(phone);

    await phone.drive({ fromKm: 9.66, toKm: 9.7 });

    expect(phone.runtime.store.alerts.getState().checkpointAlert).toBeNull();
  });
});
