import { getRequestTimesS } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getReports, submitReport } from '../../../dev/testing/submissionActions';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;

function submitDanger(phone: TestPhone): Promise<string> {
  return submitReport(phone, { subtype: 'obstacle', photoIds: ['first', 'second'] });
}

function startWithFullStorage(): Promise<TestPhone> {
  return startTestRuntime({ data: { canStorePhotos: false } });
}

describe('the photos of a danger that the server could not store', () => {
  it('stay unsent while the report is at the desk', async () => {
    const phone = await startWithFullStorage();

    await submitDanger(phone);

    expect(getReports(phone)).toMatchObject([{ status: 'pending', hasUnsentPhotos: true }]);
  });

  it('wait for space at the retry delays of a report', async () => {
    const phone = await startWithFullStorage();
    await submitDanger(phone);

    await phone.advanceTime(13 * MINUTE_MS);

    expect(getRequestTimesS(phone, '/health')).toEqual([0, 120, 720]);
  });

  it.each<[string, (phone: TestPhone) => Promise<void>]>([
    ['the retry delay', phone => phone.advanceTime(FIRST_RETRY_DELAY_MS)],
    ['a restart', phone => phone.restart()],
  ])('are sent after %s, once there is space', async (_name, trigger) => {
    const phone = await startWithFullStorage();
    await submitDanger(phone);
    phone.server.data.canStorePhotos = true;

    await trigger(phone);

    expect(phone.server.data.reports[0]?.photoUrls).toHaveLength(2);
    expect(getReports(phone)).toMatchObject([{ hasUnsentPhotos: false }]);
  });

  it('are sent when the reply was lost and the status came by socket', async () => {
    const phone = await startWithFullStorage();
    phone.server.setFault({ type: 'lost_reply' });
    const id = await submitDanger(phone);
    await phone.runAction(() => phone.server.setReportStatus(id, 'closed'));
    phone.server.clearFaults();
    phone.server.data.canStorePhotos = true;

    await phone.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(phone.server.data.reports[0]?.photoUrls).toHaveLength(2);
  });

  it('stay unsent after a refusal, which does not fail the report', async () => {
    const phone = await startWithFullStorage();
    await submitDanger(phone);
    phone.server.data.canStorePhotos = true;
    phone.server.setFault({ type: 'refuse', status: 403 }, '/reports');

    await phone.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(getReports(phone)).toMatchObject([{ status: 'pending', hasUnsentPhotos: true }]);
  });

  it.each(['withdrawReport', 'deleteReport'] as const)('are not sent after %s', async command => {
    const phone = await startWithFullStorage();
    const id = await submitDanger(phone);
    phone.server.data.canStorePhotos = true;

    await phone.runAction(async () => {
      await phone.runtime.submissions[command](id);
    });
    await phone.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(phone.server.getRequests('/reports')).toHaveLength(1);
  });

  it('do not delay a new report', async () => {
    const phone = await startWithFullStorage();
    await submitDanger(phone);
    phone.server.data.canStorePhotos = true;
    phone.server.setFault({ type: 'no_answer' }, '/reports');
    await phone.advanceTime(FIRST_RETRY_DELAY_MS);
    phone.server.clearFaults();

    await submitReport(phone);

    expect(phone.server.data.reports).toHaveLength(2);
  });
});

describe('while the disk is full', () => {
  it.each(['obstacle', null] as const)(
    'the photos of a report with subtype %s are uploaded once',
    async subtype => {
      const phone = await startWithFullStorage();
      await submitReport(phone, { subtype, photoIds: ['first'] });

      await phone.advanceTime(13 * MINUTE_MS);
      await phone.setOnline(false);
      await phone.setOnline(true);
      await phone.restart();

      expect(phone.server.getRequests('/reports')).toHaveLength(1);
    },
  );

  it('a danger whose first upload failed is still delivered', async () => {
    const phone = await startWithFullStorage();
    phone.server.setFault({ type: 'unreachable' });
    await submitDanger(phone);
    phone.server.clearFaults();

    await phone.advanceTime(FIRST_RETRY_DELAY_MS);

    expect(phone.server.data.reports).toHaveLength(1);
  });
});

describe('the retry of a report with photos', () => {
  it.each([
    { healthStatus: 503, expectedCount: 0 },
    { healthStatus: 403, expectedCount: 1 },
  ])(
    'delivers $expectedCount reports if /health gives $healthStatus',
    async ({ healthStatus, expectedCount }) => {
      const phone = await startWithFullStorage();
      await submitReport(phone, { photoIds: ['first'] });
      phone.server.data.canStorePhotos = true;
      phone.server.setFault({ type: 'refuse', status: healthStatus }, '/health');

      await phone.advanceTime(FIRST_RETRY_DELAY_MS);

      expect(phone.server.data.reports).toHaveLength(expectedCount);
    },
  );
});

describe('photos that the server has stored', () => {
  it('are not sent again', async () => {
    const phone = await startTestRuntime();
    await submitDanger(phone);

    await phone.restart();

    expect(phone.server.getRequests('/reports')).toHaveLength(1);
  });

  it('count as sent when the reply was lost and /status confirms them', async () => {
    const phone = await startTestRuntime();
    phone.server.setFault({ type: 'lost_reply' }, '/reports');
    await submitDanger(phone);

    await phone.runAction(phone.runtime.submissions.refreshReports);

    expect(getReports(phone)).toMatchObject([{ status: 'pending', hasUnsentPhotos: false }]);
  });
});
