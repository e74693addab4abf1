import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import { findReport, type StoredReport } from '../../store/reportsStore';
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

/** Uploads the `sending` reports one at a time, oldest first. */
export function startReportQueue(context: RuntimeContext): ReportQueue {
  const { store } = context;
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeUpload: { reportId: string; controller: AbortController } | null = null;
  let suspensionCount = 0;
  let isStopped = false;

  function canUpload(): boolean {
    return !isStopped && suspensionCount === 0 && store.session.getState().isConnected;
  }

  function isQueued(reportId: string): boolean {
    return findReport(store.reports, reportId)?.status === 'sending';
  }

  function findDueReport(): StoredReport | undefined {
    const { reports } = store.reports.getState();
    return reports.filter(({ id, status }) => status === 'sending' && !retryTimers.has(id)).pop();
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
    await uploadReport(context, report, controller.signal);
    activeUpload = null;
    if (isQueued(report.id) && !controller.signal.aborted) {
      scheduleRetry(report.id);
    }
    processQueue();
  }

  function processQueue(): void {
    if (activeUpload) {
      if (!canUpload() || !isQueued(activeUpload.reportId)) {
        activeUpload.controller.abort();
      }
      return;
    }
    const report = findDueReport();
    if (report && canUpload()) {
      void runUpload(report);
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
