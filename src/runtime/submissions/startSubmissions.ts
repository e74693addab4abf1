import { dismissRescue, type RescueDetails, updateRescue } from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { fetchStatuses } from './fetchStatuses';
import { startPhotoCleanup } from './photoCleanup';
import { createReportCommands, type ReportCommands } from './reportCommands';
import { startReportQueue } from './reportQueue';
import { failSendingRescue, sendRescue } from './rescueCommands';
import { startStatusSync } from './statusSync';

/** No promise rejects: a failure is logged, and shows in the result or in the store. */
export interface SubmissionsController extends ReportCommands {
  /** Sends a new request, or repeats or corrects the open one. */
  sendRescue: (details: RescueDetails) => Promise<void>;
  editFailedRescue: (details: RescueDetails) => void;
  dismissRescue: () => void;
  /** Retries the queued reports at once, and fetches the statuses. */
  refreshReports: () => Promise<void>;
  stop: () => void;
}

/** Carries reports and rescue requests to the operator, and their statuses back. */
export function startSubmissions(context: RuntimeContext): SubmissionsController {
  // The previous launch may have ended before the reply.
  failSendingRescue(context);
  const reportQueue = startReportQueue(context);

  return {
    ...createReportCommands(context),
    sendRescue: details => sendRescue(context, reportQueue, details),
    editFailedRescue: details =>
      updateRescue(context.store.rescue, { details, hasUnsentCorrection: true }),
    dismissRescue: () => dismissRescue(context.store.rescue),
    refreshReports: () => {
      reportQueue.retryNow();
      return fetchStatuses(context);
    },
    stop: combineUnsubscribes(
      reportQueue.stop,
      startPhotoCleanup(context),
      startStatusSync(context),
    ),
  };
}
