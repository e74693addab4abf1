import { getRequestTimesS } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getReports, sendRescue, submitReport } from '../../../dev/testing/submissionActions';
import { createReportContent } from '../../../dev/testing/submissionFactories';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

describe('upload', () => {
  it('sends every field and photo', async () => {
    const phone = await startTestRuntime();
    const { photoIds, ...fields } = createReportContent({
      contactPhone: '+390000000000',
      photoIds: ['first', 'second'],
    });

    const id = await submitReport(phone, { ...fields, photoIds });

    expect(phone.server.data.reports).toMatchObject([{ id, ...fields }]);
    expect(phone.server.data.reports[0]?.photoUrls).toHaveLength(2);
  });

  it('omits the optional fields that are empty', async () => {
    const phone = await startTestRuntime();

    await submitReport(phone, { direction: null, km: null, contactPhone: null });

    expect(phone.server.data.reports).toMatchObject([
      { direction: null, km: null, contactPhone: null },
    ]);
  });

  it('sends queued reports oldest first', async () => {
    const phone = await startTestRuntime();
    await phone.setOnline(false);
    const ids = [await submitReport(phone), await submitReport(phone)];

    await phone.setOnline(true);

    expect(phone.server.data.reports.map(report => report.id)).toEqual(ids);
  });

  it('sends the rest of a report whose photo file is gone', async () => {
    const phone = await startTestRuntime();
    await phone.setOnline(false);
    await submitReport(phone, { photoIds: ['kept', 'gone'] });
    phone.fakes.photos.storedIds.delete('gone');

    await phone.setOnline(true);

    expect(phone.server.data.reports[0]?.photoUrls).toHaveLength(1);
  });

  it('is aborted when the report is deleted', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'delay', delayMs: 5 * SECOND_MS }, '/reports');
    const id = await submitReport(phone);

    await phone.runAction(() => phone.runtime.submissions.deleteReport(id));
    await phone.advanceTime(MINUTE_MS);

    expect(phone.server.data.reports).toEqual([]);
  });
});

describe('retry', () => {
  it('follows after 30 s, 2 min, and then every 10 min', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'refuse', status: 503 }, '/reports');
    await submitReport(phone);

    await phone.advanceTime(23 * MINUTE_MS);

    expect(getRequestTimesS(phone, '/reports')).toEqual([0, 30, 150, 750, 1350]);
  });

  it('follows an upload that has no answer for 150 s', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'no_answer' }, '/reports');
    await submitReport(phone);

    await phone.advanceTime(4 * MINUTE_MS);

    expect(getRequestTimesS(phone, '/reports')).toEqual([0, 150 + 30]);
  });

  it.each<[string, (phone: TestPhone) => Promise<void>]>([
    ['a launch', phone => phone.restart()],
    ['a pull to refresh', phone => phone.runAction(phone.runtime.submissions.refreshReports)],
    ['a reconnection', phone => phone.setOnline(false).then(() => phone.setOnline(true))],
  ])('is immediate after %s', async (_name, trigger) => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'unreachable' }, '/reports');
    await submitReport(phone);
    phone.server.clearFaults();

    await trigger(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'pending' }]);
  });

  it('does not block a later report', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'unreachable' }, '/reports');
    await submitReport(phone);
    phone.server.clearFaults();

    await submitReport(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'pending' }, { status: 'sending' }]);
  });

  it('creates no duplicate after a lost reply', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'lost_reply' });
    const id = await submitReport(phone);
    phone.server.clearFaults();

    await phone.advanceTime(30 * SECOND_MS);

    expect(phone.server.getRequests('/reports')).toHaveLength(2);
    expect(phone.server.data.reports).toMatchObject([{ id }]);
    expect(getReports(phone)).toMatchObject([{ id, status: 'pending' }]);
  });

  it.each([400, 413, 499])('is not made after HTTP %i, which fails the report', async status => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'refuse', status }, '/reports');
    await submitReport(phone, { text: 'Text that must be kept.' });

    await phone.advanceTime(MINUTE_MS);

    expect(phone.server.getRequests('/reports')).toHaveLength(1);
    expect(getReports(phone)).toMatchObject([
      { status: 'failed', text: 'Text that must be kept.' },
    ]);
  });

  it('stays due after HTTP 500', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'refuse', status: 500 }, '/reports');

    await submitReport(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'sending' }]);
  });

  it("stays due after a captive portal's JSON", async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        fakes.fetch = () => Promise.resolve(Response.json({ captive: true }));
      },
    });

    await submitReport(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'sending' }]);
  });

  it("stays due after a captive portal's HTML", async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'malformed', body: 'html' });

    await submitReport(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'sending' }]);
  });
});

describe('during a rescue request', () => {
  it('aborts the running upload', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'no_answer' });
    await submitReport(phone);

    await sendRescue(phone);

    expect(phone.server.getRequests('/reports')).toMatchObject([{ signal: { aborted: true } }]);
  });

  it('starts the next upload only when the request has ended', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'delay', delayMs: 5 * SECOND_MS }, '/rescue');
    await sendRescue(phone);
    const startMs = Date.now();
    await submitReport(phone);

    await phone.advanceTime(6 * SECOND_MS);

    expect(phone.server.getRequests('/reports')).toMatchObject([
      { receivedAtMs: startMs + 5 * SECOND_MS },
    ]);
  });
});

it('keeps a report queued after HTTP 429', async () => {
  const phone = await startTestRuntime();
  phone.server.setFault({ type: 'refuse', status: 429 });

  await submitReport(phone);

  expect(getReports(phone)).toMatchObject([{ status: 'sending' }]);
});
