import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getRescue, sendRescue } from '../../../dev/testing/submissionActions';
import { createRescueDetails } from '../../../dev/testing/submissionFactories';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

it('sends the position with its accuracy, the direction, the kind and the phone', async () => {
  const phone = await startTestRuntime();
  const { position, ...fields } = createRescueDetails();
  const { lat, lng, km, accuracyM } = position;

  await sendRescue(phone);

  expect(phone.server.data.rescues).toMatchObject([{ ...fields, lat, lng, km, accuracyM }]);
});

it('sends the request when storage is full', async () => {
  const phone = await startTestRuntime();
  phone.fakes.storage.writes.shouldFail = true;

  await sendRescue(phone);

  expect(getRescue(phone)?.status).toBe('sent');
});

it('fails after exactly 8 s without an answer', async () => {
  const phone = await startTestRuntime();
  phone.server.setFault({ type: 'no_answer' });
  await sendRescue(phone);

  await phone.advanceTime(8 * SECOND_MS - 1);
  const statusBeforeTimeout = getRescue(phone)?.status;
  await phone.advanceTime(1);

  expect([statusBeforeTimeout, getRescue(phone)?.status]).toEqual(['sending', 'failed']);
});

it('never retries by itself', async () => {
  const phone = await startTestRuntime();
  await phone.setOnline(false);
  await sendRescue(phone);

  await phone.setOnline(true);
  await phone.restart();
  await phone.advanceTime(11 * MINUTE_MS);

  expect(phone.server.getRequests('/rescue')).toEqual([]);
});

it('creates no duplicate when it is tried again after a lost reply', async () => {
  const phone = await startTestRuntime();
  phone.server.setFault({ type: 'lost_reply' });
  const id = await sendRescue(phone, { kind: 'breakdown' });
  phone.server.clearFaults();

  await sendRescue(phone, { kind: 'medical' });

  expect(phone.server.data.rescues).toMatchObject([{ id, kind: 'medical' }]);
  expect(getRescue(phone)).toMatchObject({ status: 'sent', hasUnsentCorrection: false });
});

describe('after a lost reply and Discard', () => {
  async function startWithDiscardedRescue(): Promise<{ phone: TestPhone; id: string }> {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'lost_reply' });
    const id = await sendRescue(phone);
    await phone.runAction(phone.runtime.submissions.dismissRescue);
    phone.server.clearFaults();
    return { phone, id };
  }

  it('sending again continues the same request', async () => {
    const { phone, id } = await startWithDiscardedRescue();
    phone.server.setRescueStatus(id, 'dispatched');

    await sendRescue(phone, { kind: 'medical' });

    expect(phone.server.data.rescues).toMatchObject([{ id, kind: 'medical' }]);
    expect(getRescue(phone)?.status).toBe('dispatched');
  });

  it('sending again makes a new request if the desk has closed that one', async () => {
    const { phone, id } = await startWithDiscardedRescue();
    phone.server.setRescueStatus(id, 'closed');

    await sendRescue(phone);

    expect(getRescue(phone)).toMatchObject({ number: 2, status: 'sent' });
  });
});

it('takes the real status when only the reply was lost', async () => {
  const phone = await startTestRuntime();
  phone.server.setFault({ type: 'lost_reply' }, '/rescue');

  await sendRescue(phone);

  expect(getRescue(phone)).toMatchObject({ status: 'sent', number: 1 });
});

it('keeps the status of the server when a correction fails', async () => {
  const phone = await startTestRuntime();
  const id = await sendRescue(phone, { direction: 'W' });
  await phone.runAction(() => phone.server.setRescueStatus(id, 'dispatched'));
  phone.server.setFault({ type: 'unreachable' });

  await sendRescue(phone, { direction: 'E' });

  expect(getRescue(phone)).toMatchObject({ status: 'dispatched', hasUnsentCorrection: true });
});

it('is failed after a restart that interrupted its sending', async () => {
  const phone = await startTestRuntime();
  phone.server.setFault({ type: 'no_answer' });
  await sendRescue(phone);

  await phone.restart();

  expect(getRescue(phone)?.status).toBe('failed');
});

it('has a new id after the previous request was closed', async () => {
  const phone = await startTestRuntime();
  const id = await sendRescue(phone);
  await phone.runAction(() => phone.server.setRescueStatus(id, 'closed'));

  await sendRescue(phone);

  expect(phone.server.data.rescues).toMatchObject([{ status: 'closed' }, { status: 'sent' }]);
});

describe('at a later launch', () => {
  it.each([
    [59, false],
    [61, true],
  ])('a request that failed %i min ago has isDismissed %s', async (ageMinutes, isDismissed) => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'unreachable' }, '/rescue');
    await sendRescue(phone);

    await phone.restart({ afterMs: ageMinutes * MINUTE_MS });

    expect(getRescue(phone)).toMatchObject({ isDismissed });
  });

  it('a request in progress is never dismissed', async () => {
    const phone = await startTestRuntime();
    await sendRescue(phone);

    await phone.restart({ afterMs: 5 * HOUR_MS });

    expect(getRescue(phone)).toMatchObject({ status: 'sent', isDismissed: false });
  });

  it('a dismissed request that the desk has reopened is shown again', async () => {
    const phone = await startTestRuntime();
    const id = await sendRescue(phone);
    await phone.runAction(() => phone.server.setRescueStatus(id, 'closed'));
    await phone.restart({ afterMs: 2 * HOUR_MS });
    phone.server.setRescueStatus(id, 'acknowledged');

    await phone.restart();

    expect(getRescue(phone)).toMatchObject({ status: 'acknowledged', isDismissed: false });
  });
});
