import { v4 as createUuid } from 'uuid';

import {
  applyReportStatus,
  findReport,
  type ReportContent,
  type ReportDraft,
  setDraft,
  type StoredReport,
} from '../../store/reportsStore';
import { getServerNowMs } from '../../store/serverClockStore';
import type { RuntimeContext } from '../context';

export type WithdrawalResult = 'withdrawn' | 'already_received' | 'unreachable';

export interface ReportCommands {
  saveDraft: (draftKey: string, draft: ReportDraft) => void;
  discardDraft: (draftKey: string) => void;
  /**
   * Queues a report in place of the draft `draftKey`, and of the failed report with that id.
   * Resolves to false, with both restored, when the phone cannot store it.
   */
  submitReport: (content: ReportContent, draftKey: string) => Promise<boolean>;
  withdrawReport: (id: string) => Promise<WithdrawalResult>;
  /** Removes the report from the phone only, and cancels its upload. */
  deleteReport: (id: string) => void;
}

function createStoredReport(content: ReportContent, nowMs: number): StoredReport {
  return {
    ...content,
    id: createUuid(),
    createdAt: new Date(nowMs).toISOString(),
    status: 'sending',
    statusUpdatedAt: null,
    hasAttemptedUpload: false,
    hasUnsentPhotos: content.photoIds.length > 0,
  };
}

export function createReportCommands({ services, store }: RuntimeContext): ReportCommands {
  async function submitReport(content: ReportContent, draftKey: string): Promise<boolean> {
    const report = createStoredReport(content, getServerNowMs(store.serverClock));
    const replacedReport = findReport(store.reports, draftKey);
    const replacedDraft = store.reports.getState().drafts[draftKey];

    // One write, so that a crash leaves either the draft or the report, never both or neither.
    store.reports.setState(({ reports, drafts }) => ({
      reports: [report, ...reports.filter(({ id }) => id !== draftKey)],
      drafts: { ...drafts, [draftKey]: undefined },
    }));
    if (await store.reports.waitUntilSaved()) {
      return true;
    }

    store.reports.setState(({ reports, drafts }) => {
      const otherReports = reports.filter(({ id }) => id !== report.id);
      return {
        reports: replacedReport ? [replacedReport, ...otherReports] : otherReports,
        drafts: { ...drafts, [draftKey]: replacedDraft },
      };
    });
    return false;
  }

  async function withdrawReport(id: string): Promise<WithdrawalResult> {
    try {
      const update = await store.api.withdrawReport(id);
      applyReportStatus(store.reports, update);
      return update.status === 'withdrawn' ? 'withdrawn' : 'already_received';
    } catch (error) {
      services.logger.warn(`Cannot withdraw report ${id}`, error);
      return 'unreachable';
    }
  }

  function deleteReport(id: string): void {
    store.reports.setState(({ reports, drafts }) => ({
      reports: reports.filter(report => report.id !== id),
      drafts: { ...drafts, [id]: undefined },
    }));
  }

  return {
    saveDraft: (draftKey, draft) => setDraft(store.reports, draftKey, draft),
    discardDraft: draftKey => setDraft(store.reports, draftKey, undefined),
    submitReport,
    withdrawReport,
    deleteReport,
  };
}
