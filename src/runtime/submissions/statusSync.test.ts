import { getIsoTime } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import {
  getReports,
  getRescue,
  sendRescue,
  submitReport,
} from '../../../dev/testing/submissionActions';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

/** The seconds from now at which `/status` is requested during the next three minutes. */
async function recordPollTimesS(phone: TestPhone): Promise<number[]> {
  const startMs = Date.now();
  await phone.advanceTime(3 * MINUTE_MS);
  return phone.server
    .getRequests('/status')
    .map(request => (request.receivedAtMs - startMs) / SECOND_MS)
    .filter(timeS => timeS > 0);
}

describe('socket', () => {
  it('stays closed while nothing is open', async () => {
    const phone = await startTestRuntime();

    expect(phone.fakes.socket.isConnected()).toBe(false);
  });

  it('delivers the status of a report', async () => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone);

    await phone.runAction(() => phone.server.setReportStatus(id, 'in_progress'));

    expect(getReports(phone)).toMatchObject([{ status: 'in_progress' }]);
  });

  it('closes with the last open report', async () => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone);

    await phone.runAction(() => phone.server.setReportStatus(id, 'closed'));

    expect(phone.fakes.socket.isConnected()).toBe(false);
  });

  it('closes in the background when only a report is open', async () => {
    const phone = await startTestRuntime();
    await submitReport(phone);

    await phone.setForeground(false);

    expect(phone.fakes.socket.isConnected()).toBe(false);
  });

  it('delivers the status of a rescue request in the background', async () => {
    const phone = await startTestRuntime();
    const id = await sendRescue(phone);
    await phone.setForeground(false);

    await phone.runAction(() => phone.server.setRescueStatus(id, 'dispatched'));

    expect(getRescue(phone)?.status).toBe('dispatched');
  });
});

describe('/status', () => {
  it('is never fetched for a driver who has sent nothing', async () => {
    const phone = await startTestRuntime();

    await phone.advanceTime(3 * MINUTE_MS);

    expect(phone.server.getRequests('/status')).toEqual([]);
  });

  it('is not polled for a report while the socket is connected', async () => {
    const phone = await startTestRuntime();
    await submitReport(phone);

    expect(await recordPollTimesS(phone)).toEqual([]);
  });

  it('is polled every 60 s while the socket is down', async () => {
    const phone = await startTestRuntime();
    await submitReport(phone);
    phone.fakes.socket.setReachable(false);

    expect(await recordPollTimesS(phone)).toEqual([60, 120, 180]);
  });

  it('is not polled for a report in the background', async () => {
    const phone = await startTestRuntime();
    await submitReport(phone);
    await phone.setForeground(false);

    expect(await recordPollTimesS(phone)).toEqual([]);
  });

  it('is polled every 60 s during a rescue, even while connected', async () => {
    const phone = await startTestRuntime();
    await sendRescue(phone);

    expect(await recordPollTimesS(phone)).toEqual([60, 120, 180]);
  });

  it('is not polled once the rescue is closed', async () => {
    const phone = await startTestRuntime();
    const id = await sendRescue(phone);
    await phone.runAction(() => phone.server.setRescueStatus(id, 'closed'));

    expect(await recordPollTimesS(phone)).toEqual([]);
  });

  it.each<[string, (phone: TestPhone) => Promise<void>]>([
    ['a socket connection', phone => phone.runAction(() => phone.fakes.socket.setReachable(true))],
    ['foregrounding', phone => phone.setForeground(false).then(() => phone.setForeground(true))],
    ['reconnection', phone => phone.setOnline(false).then(() => phone.setOnline(true))],
    ['launch', phone => phone.restart()],
  ])('fetches a missed change on %s', async (_name, trigger) => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone);
    phone.fakes.socket.setReachable(false);
    phone.server.setReportStatus(id, 'received');

    await trigger(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'received' }]);
  });

  it('is fetched on a connection that entering the road opens in the background', async () => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone);
    await phone.setForeground(false);
    phone.server.setReportStatus(id, 'received');

    await phone.drive({ fromKm: 10, toKm: 10.02 });

    expect(getReports(phone)).toMatchObject([{ status: 'received' }]);
  });

  it('corrects a failed report whose first upload had arrived', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'lost_reply' });
    await submitReport(phone);
    phone.server.setFault({ type: 'refuse', status: 429 });
    await phone.advanceTime(30 * SECOND_MS);
    phone.server.clearFaults();

    await phone.restart();

    expect(getReports(phone)).toMatchObject([{ status: 'pending' }]);
  });

  it('does not restore a deleted report', async () => {
    const phone = await startTestRuntime();
    const keptId = await submitReport(phone);
    const deletedId = await submitReport(phone);
    phone.runtime.submissions.deleteReport(deletedId);

    await phone.runAction(phone.runtime.submissions.refreshReports);

    expect(getReports(phone)).toMatchObject([{ id: keptId }]);
  });
});

describe('order of updates', () => {
  it('keeps a newer socket event over an older poll', async () => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone);
    const statusUpdatedAt = getIsoTime(SECOND_MS);
    phone.fakes.socket.emit('report:status', { id, status: 'received', statusUpdatedAt });

    await phone.runAction(phone.runtime.submissions.refreshReports);

    expect(getReports(phone)).toMatchObject([{ status: 'received' }]);
  });

  it('ignores a rescue event that arrives late', async () => {
    const phone = await startTestRuntime();
    const id = await sendRescue(phone);
    const { socket } = phone.fakes;
    socket.emit('rescue:status', { id, status: 'dispatched', statusUpdatedAt: getIsoTime(2_000) });

    socket.emit('rescue:status', {
      id,
      status: 'acknowledged',
      statusUpdatedAt: getIsoTime(1_000),
    });

    expect(getRescue(phone)?.status).toBe('dispatched');
  });

  it('ignores an event for an earlier rescue request', async () => {
    const phone = await startTestRuntime();
    await sendRescue(phone);
    const statusUpdatedAt = getIsoTime(SECOND_MS);

    phone.fakes.socket.emit('rescue:status', { id: 'earlier', status: 'closed', statusUpdatedAt });

    expect(getRescue(phone)?.status).toBe('sent');
  });

  it("takes the server's status although the phone's clock is a day ahead", async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'unreachable' }, '/rescue');
    const id = await sendRescue(phone);
    const statusUpdatedAt = getIsoTime(-DAY_MS);

    phone.fakes.socket.emit('rescue:status', { id, status: 'acknowledged', statusUpdatedAt });

    expect(getRescue(phone)?.status).toBe('acknowledged');
  });
});
