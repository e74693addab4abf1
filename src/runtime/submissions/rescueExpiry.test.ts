import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getRescue, sendRescue } from '../../../dev/testing/submissionActions';
import { HOUR_MS, MINUTE_MS } from '../../shared/constants/units';

it('expires after 6 h while the app runs', async () => {
  const phone = await startTestRuntime();
  await sendRescue(phone);
  await phone.restart({ afterMs: 6 * HOUR_MS - MINUTE_MS });
  expect(getRescue(phone)).not.toBeNull();

  await phone.advanceTime(MINUTE_MS);

  expect(getRescue(phone)).toBeNull();
});

it('expires on returning to the foreground after the phone slept', async () => {
  const phone = await startTestRuntime();
  await sendRescue(phone);
  await phone.setForeground(false);
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);

  await phone.setForeground(true);

  expect(getRescue(phone)).toBeNull();
});

it('makes the next request a new one on the desk', async () => {
  const phone = await startTestRuntime();
  const id = await sendRescue(phone);
  await phone.runAction(() => phone.server.setRescueStatus(id, 'dispatched'));
  await phone.restart({ afterMs: 6 * HOUR_MS });

  await sendRescue(phone);

  expect(getRescue(phone)).toMatchObject({ number: 2, status: 'sent' });
});

it('forgets an expired request once the desk has closed it', async () => {
  const phone = await startTestRuntime();
  const id = await sendRescue(phone);
  await phone.restart({ afterMs: 6 * HOUR_MS });
  phone.server.setRescueStatus(id, 'closed');

  await phone.restart();

  expect(phone.runtime.store.rescue.getState().expiredRequest).toBeNull();
});
