import { getIsoTime } from '../../../dev/testing/factories';
import { setServerClockOffset } from '../../../dev/testing/serverClock';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getReports, submitReport } from '../../../dev/testing/submissionActions';
import { createReportContent } from '../../../dev/testing/submissionFactories';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { HOUR_MS } from '../../shared/constants/units';
import { NEW_DRAFT_KEY, type ReportDraft, setDraft } from '../../store/reportsStore';

function createDraft(photoIds: string[] = []): ReportDraft {
  const { category, subtype, direction, text } = createReportContent();
  return { category, subtype, line: null, direction, km: '16,9', text, photoIds, contactPhone: '' };
}

async function createFailedReport(phone: TestPhone, photoIds: string[] = []): Promise<string> {
  phone.server.setFault({ type: 'refuse', status: 400 }, '/reports');
  const id = await submitReport(phone, { photoIds });
  phone.server.clearFaults();
  return id;
}

function submitDraft(phone: TestPhone, draftKey: string, photoIds: string[] = []): Promise<void> {
  const content = createReportContent({ photoIds });
  return phone.runAction(() => phone.runtime.submissions.submitReport(content, draftKey));
}

describe('submitReport with full storage', () => {
  it('sends nothing', async () => {
    const phone = await startTestRuntime();
    phone.fakes.storage.writes.shouldFail = true;

    await submitDraft(phone, NEW_DRAFT_KEY);

    expect(phone.server.getRequests('/reports')).toEqual([]);
  });

  it('restores the draft', async () => {
    const phone = await startTestRuntime();
    const { reports } = phone.runtime.store;
    setDraft(reports, NEW_DRAFT_KEY, createDraft());
    phone.fakes.storage.writes.shouldFail = true;

    await submitDraft(phone, NEW_DRAFT_KEY);

    expect(reports.getState()).toEqual({ reports: [], drafts: { [NEW_DRAFT_KEY]: createDraft() } });
  });

  it('restores the failed report that it was to replace', async () => {
    const phone = await startTestRuntime();
    const id = await createFailedReport(phone);
    phone.fakes.storage.writes.shouldFail = true;

    await submitDraft(phone, id);

    expect(getReports(phone)).toMatchObject([{ id, status: 'failed' }]);
  });
});

describe('photo files', () => {
  it('are deleted with their report', async () => {
    const phone = await startTestRuntime();
    await submitReport(phone, { photoIds: ['kept'] });
    const id = await submitReport(phone, { photoIds: ['deleted'] });
    await phone.restart();

    await phone.runAction(() => phone.runtime.submissions.deleteReport(id));

    expect([...phone.fakes.photos.storedIds]).toEqual(['kept']);
  });

  it('are deleted when a resent report no longer has them', async () => {
    const phone = await startTestRuntime();
    const id = await createFailedReport(phone, ['kept', 'removed']);

    await submitDraft(phone, id, ['kept']);

    expect([...phone.fakes.photos.storedIds]).toEqual(['kept']);
  });

  it('stay with a failed report while only its draft omits them', async () => {
    const phone = await startTestRuntime();
    const id = await createFailedReport(phone, ['kept']);

    await phone.runAction(() => setDraft(phone.runtime.store.reports, id, createDraft([])));

    expect([...phone.fakes.photos.storedIds]).toEqual(['kept']);
  });

  it('stay while the stored state still refers to them', async () => {
    const phone = await startTestRuntime();
    const id = await submitReport(phone, { photoIds: ['kept'] });
    phone.fakes.storage.writes.shouldFail = true;

    await phone.runAction(() => phone.runtime.submissions.deleteReport(id));

    expect([...phone.fakes.photos.storedIds]).toEqual(['kept']);
  });
});

describe('damaged storage', () => {
  it('loses only the damaged report', async () => {
    const phone = await startTestRuntime();
    const intactId = await submitReport(phone, { category: 'debris' });
    await submitReport(phone, { category: 'signage' });
    const { items } = phone.fakes.storage;
    items.set('reports', items.get('reports')!.replace('"signage"', '17'));

    await phone.restart();

    expect(getReports(phone)).toMatchObject([{ id: intactId }]);
  });

  it('loses only the damaged draft', async () => {
    const phone = await startTestRuntime();
    const state = { drafts: { [NEW_DRAFT_KEY]: createDraft(), damaged: { text: 17 } } };
    phone.fakes.storage.items.set('reports', JSON.stringify({ state, version: 1 }));

    await phone.restart();

    expect(phone.runtime.store.reports.getState().drafts).toEqual({
      [NEW_DRAFT_KEY]: createDraft(),
    });
  });
});

it("takes a report's time from the server's clock when the phone's is 2 h slow", async () => {
  const phone = await startTestRuntime({
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, 2 * HOUR_MS),
  });

  await submitReport(phone);

  expect(getReports(phone)).toMatchObject([{ createdAt: getIsoTime(2 * HOUR_MS) }]);
});
