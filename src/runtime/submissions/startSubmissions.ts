import { combineUnsubscribes, type RuntimeContext } from '../context';
import type { Notifier } from '../driving/notifier';
import { fetchStatuses } from './fetchStatuses';
import { startPhotoCleanup } from './photoCleanup';
import { createReportCommands, type ReportCommands } from './reportCommands';
import { startReportQueue } from './reportQueue';
import { startRescueChangeSync } from './rescueChangeSync';
import { createRescueCommands, failSendingRescue, type RescueCommands } from './rescueCommands';
import { startRescueExpiry } from './rescueExpiry';
import { startRescueNotifications } from './rescueNotifications';
import { startStatusSync } from './statusSync';

/** No promise rejects: a failure is logged, and shows in the result or in the store. */
export interface SubmissionsController extends ReportCommands, RescueCommands {
  /** Retries the queued reports at once, and fetches the statuses. */
  refreshReports: () => Promise<void>;
  stop: () => void;
}

/** Sends reports and rescue requests to the server, and follows their statuses. */
export function startSubmissions(
  context: RuntimeContext,
  notifier: Notifier,
): SubmissionsController {
  // The previous launch may have ended before the reply.
  failSendingRescue(context.store.rescue);
  const reportQueue = startReportQueue(context);

  return {
    ...createReportCommands(context),
    ...createRescueCommands(context, reportQueue),
    refreshReports: () => {
      reportQueue.retryNow();
      return fetchStatuses(context);
    },
    stop: combineUnsubscribes(
      reportQueue.stop,
      startPhotoCleanup(context),
      // Before the sync, which must not send the change of an expired request.
      startRescueExpiry(context),
      startRescueChangeSync(context, reportQueue),
      startRescueNotifications(context, notifier),
      startStatusSync(context),
    ),
  };
}
