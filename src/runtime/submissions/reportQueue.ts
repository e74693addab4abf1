import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import { findReport, hasDeferredPhotos, type StoredReport } from '../../store/reportsStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { uploadReport } from './uploadReport';

const INITIAL_RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export interface ReportQueue {
  /** Skips the remaining delay of every report that waits for a retry. */
  retryNow: () => void;
  /** Aborts the current upload, and starts none until the returned function is called. */
  suspendUploads: () => () => void;
  stop: () => void;
}

function isSending(report: StoredReport): boolean {
  return report.status === 'sending';
}

/** Makes one upload at a time: the `sending` reports, oldest first, and then deferred photos. */
export function startReportQueue(context: RuntimeContext): ReportQueue {
  const { store } = context;
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeUpload: { reportId: string; controller: AbortController } | null = null;
  let suspensionCount = 0;
  let isStopped = false;

  function isQueued(reportId: string): boolean {
    const report = findReport(store.reports, reportId);
    return report !== undefined && (isSending(report) || hasDeferredPhotos(report));
  }

  /** The reports that may be uploading now, newest first. */
  function listDueReports(): StoredReport[] {
    if (isStopped || suspensionCount > 0 || !store.session.getState().isConnected) {
      return [];
    }
    const reports = store.reports.getState().reports.filter(({ id }) => !retryTimers.has(id));
    return reports.filter(reports.some(isSending) ? isSending : hasDeferredPhotos);
  }

  function scheduleRetry(reportId: string): void {
    const failureCount = failureCounts.get(reportId) ?? 0;
    const timer = setTimeout(() => {
      retryTimers.delete(reportId);
      processQueue();
    }, INITIAL_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS);
    retryTimers.set(reportId, timer);
    failureCounts.set(reportId, failureCount + 1);
  }

  function clearRetryTimers(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  async function runUpload(report: StoredReport): Promise<void> {
    const controller = new AbortController();
    activeUpload = { reportId: report.id, controller };
    const outcome = await uploadReport(context, report, controller.signal);
    activeUpload = null;
    if (outcome === 'completed' && isQueued(report.id)) {
      scheduleRetry(report.id);
    }
    processQueue();
  }

  function processQueue(): void {
    const dueReports = listDueReports();
    if (activeUpload) {
      const { reportId, controller } = activeUpload;
      if (!dueReports.some(({ id }) => id === reportId)) {
        controller.abort();
      }
      return;
    }
    const oldestReport = dueReports.pop();
    if (oldestReport) {
      void runUpload(oldestReport);
    }
  }

  function retryNow(): void {
    clearRetryTimers();
    processQueue();
  }

  function suspendUploads(): () => void {
    suspensionCount += 1;
    processQueue();
    return () => {
      suspensionCount -= 1;
      processQueue();
    };
  }

  const unsubscribe = combineUnsubscribes(
    store.reports.subscribe(processQueue),
    store.session.subscribe((session, previous) => {
      if (session.isConnected !== previous.isConnected) {
        retryNow();
      }
    }),
  );

  function stop(): void {
    isStopped = true;
    unsubscribe();
    clearRetryTimers();
    activeUpload?.controller.abort();
  }

  processQueue();
  return { retryNow, suspendUploads, stop };
}
