import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getRescue, sendRescue } from '../../../dev/testing/submissionActions';
import { createRescueDetails } from '../../../dev/testing/submissionFactories';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { HOUR_MS, SECOND_MS } from '../../shared/constants/units';

async function startWithSentRescue(): Promise<TestPhone> {
  const phone = await startTestRuntime();
  await sendRescue(phone);
  return phone;
}

function correctPhoneNumber(phone: TestPhone, phoneNumber: string): Promise<void> {
  const details = createRescueDetails({ phone: phoneNumber });
  return phone.runAction(() => phone.runtime.submissions.correctRescue(details));
}

function cancelRescue(phone: TestPhone): Promise<void> {
  return phone.runAction(phone.runtime.submissions.cancelRescue);
}

describe('a correction', () => {
  it('made offline is sent on reconnection, also after a restart', async () => {
    const phone = await startWithSentRescue();
    await phone.setOnline(false);
    await correctPhoneNumber(phone, '000111222');
    await phone.restart();

    await phone.setOnline(true);

    expect(phone.server.data.rescues).toMatchObject([{ phone: '000111222' }]);
  });

  it('is retried 15 s after a server error', async () => {
    const phone = await startWithSentRescue();
    phone.server.setFault({ type: 'refuse', status: 503 });
    await correctPhoneNumber(phone, '000111222');
    phone.server.clearFaults();

    await phone.advanceTime(15 * SECOND_MS);

    expect(phone.server.data.rescues).toMatchObject([{ phone: '000111222' }]);
  });

  it('is not overtaken by a slow earlier one', async () => {
    const phone = await startWithSentRescue();
    phone.server.setFault({ type: 'delay', delayMs: 5 * SECOND_MS });
    await correctPhoneNumber(phone, '000111111');
    phone.server.clearFaults();
    await correctPhoneNumber(phone, '000222222');

    await phone.advanceTime(6 * SECOND_MS);

    expect(phone.server.data.rescues).toMatchObject([{ phone: '000222222' }]);
  });

  it('that met a closed request is sent again when the desk reopens it', async () => {
    const phone = await startWithSentRescue();
    const { id } = getRescue(phone)!;
    phone.server.setFault({ type: 'delay', delayMs: SECOND_MS }, '/rescue');
    await correctPhoneNumber(phone, '000111222');
    phone.server.clearFaults();
    await phone.runAction(() => phone.server.setRescueStatus(id, 'closed'));
    await phone.advanceTime(2 * SECOND_MS);

    phone.server.setRescueStatus(id, 'acknowledged');
    await phone.restart();

    expect(phone.server.data.rescues).toMatchObject([{ phone: '000111222' }]);
  });

  it('is not sent when nothing changed', async () => {
    const phone = await startWithSentRescue();

    await correctPhoneNumber(phone, createRescueDetails().phone);

    expect(phone.server.getRequests('/rescue')).toHaveLength(1);
  });

  it('is not sent once the request has expired', async () => {
    const phone = await startWithSentRescue();
    phone.server.setFault({ type: 'unreachable' });
    await correctPhoneNumber(phone, '000111222');
    phone.server.clearFaults();

    await phone.restart({ afterMs: 6 * HOUR_MS });

    expect(phone.server.data.rescues).toMatchObject([{ phone: createRescueDetails().phone }]);
  });
});

describe('a cancellation', () => {
  it('made offline is sent on reconnection', async () => {
    const phone = await startWithSentRescue();
    await phone.setOnline(false);
    await cancelRescue(phone);

    await phone.setOnline(true);

    expect(phone.server.data.rescues).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is confirmed after a lost reply', async () => {
    const phone = await startWithSentRescue();
    phone.server.setFault({ type: 'lost_reply' });
    await cancelRescue(phone);
    phone.server.clearFaults();

    await phone.advanceTime(15 * SECOND_MS);

    expect(getRescue(phone)?.status).toBe('cancelled');
  });

  it('is not undone by an unsent correction', async () => {
    const phone = await startWithSentRescue();
    await phone.setOnline(false);
    await correctPhoneNumber(phone, '000111222');
    await cancelRescue(phone);

    await phone.setOnline(true);
    await phone.advanceTime(30 * SECOND_MS);

    expect(phone.server.data.rescues).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is dropped when the driver keeps the request', async () => {
    const phone = await startWithSentRescue();
    await phone.setOnline(false);
    await cancelRescue(phone);
    await phone.runAction(phone.runtime.submissions.keepRescue);

    await phone.setOnline(true);

    expect(phone.server.data.rescues).toMatchObject([{ status: 'sent' }]);
  });
});
