import { SECOND_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import { applyReportStatus, isReportOpen } from '../../store/reportsStore';
import { applyRescueStatus, getOpenRescue } from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { fetchStatuses } from './fetchStatuses';

const POLLING_INTERVAL_MS = 60 * SECOND_MS;

/** Follows the statuses of open reports and of the rescue request, by socket and by polling. */
export function startStatusSync(context: RuntimeContext): Unsubscribe {
  const { services, store } = context;
  let isSocketConnected = false;
  let stopWatch: Unsubscribe | null = null;

  function hasOpenRescue(): boolean {
    return getOpenRescue(store.rescue.getState()) !== null;
  }

  /** A report's status is shown only on screen, so it is not watched in the background. */
  function shouldWatch(): boolean {
    const hasOpenReport = store.reports.getState().reports.some(isReportOpen);
    return hasOpenRescue() || (hasOpenReport && store.session.getState().isForeground);
  }

  function fetchStatusesIfNeeded(): void {
    if (store.session.getState().isForeground || hasOpenRescue()) {
      void fetchStatuses(context);
    }
  }

  function pollStatuses(): void {
    // A Redis outage loses events without disconnecting the socket, so an open rescue always polls.
    if (!isSocketConnected || hasOpenRescue()) {
      void fetchStatuses(context);
    }
  }

  function startWatch(): Unsubscribe {
    const timer = setInterval(pollStatuses, POLLING_INTERVAL_MS);
    const disconnect = services.statusChannel.connect(store.deviceId);
    return combineUnsubscribes(() => clearInterval(timer), disconnect);
  }

  /** Disconnecting changes the session, which calls this again, so `stopWatch` is cleared first. */
  function endWatch(): void {
    const stopCurrentWatch = stopWatch;
    stopWatch = null;
    stopCurrentWatch?.();
  }

  function updateWatch(): void {
    if (shouldWatch()) {
      stopWatch ??= startWatch();
    } else {
      endWatch();
    }
  }

  function handleConnectionChange(isConnected: boolean): void {
    isSocketConnected = isConnected;
    if (isConnected) {
      void fetchStatuses(context);
    }
  }

  const stop = combineUnsubscribes(
    services.statusChannel.subscribe({
      onReportStatus: update => applyReportStatus(store.reports, update),
      onRescueStatus: update => applyRescueStatus(store.rescue, update),
      onConnectionChange: handleConnectionChange,
    }),
    store.reports.subscribe(updateWatch),
    store.rescue.subscribe(({ request }, previous) => {
      updateWatch();
      if (previous.request?.status === 'sending' && request?.status !== 'sending') {
        // After a failure, only the reply may have been lost.
        void fetchStatuses(context);
      }
    }),
    store.session.subscribe((session, previous) => {
      updateWatch();
      const hasForegrounded = session.isForeground && !previous.isForeground;
      const hasReconnected = session.isConnected && !previous.isConnected;
      if (hasForegrounded || hasReconnected) {
        fetchStatusesIfNeeded();
      }
    }),
    endWatch,
  );

  updateWatch();
  fetchStatusesIfNeeded();
  return stop;
}
