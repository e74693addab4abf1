import { SECOND_MS } from '../shared/constants/units';
import type { Unsubscribe } from '../shared/services';
import type { AppStore } from '../store/appStore';
import { combineUnsubscribes, type RuntimeContext } from './context';

const FOREGROUND_INTERVAL_MS = 60 * SECOND_MS;
const DRIVING_INTERVAL_MS = 180 * SECOND_MS;

/** Null in the background off the road, where nothing is polled. */
function getPollingIntervalMs(store: AppStore): number | null {
  const { isForeground, isDrivingDisplayOpen } = store.session.getState();
  if (isForeground) {
    return isDrivingDisplayOpen ? DRIVING_INTERVAL_MS : FOREGROUND_INTERVAL_MS;
  }
  return store.tracking.getState().position ? DRIVING_INTERVAL_MS : null;
}

function refreshRoadData({ queryClient, queries, session }: AppStore): void {
  void queryClient.prefetchQuery({ ...queries.staticData, staleTime: 0 });
  void queryClient.prefetchQuery({ ...queries.events, staleTime: 0 });
  if (session.getState().isForeground) {
    void queryClient.prefetchQuery({ ...queries.travelTimes, staleTime: 0 });
  }
}

/** Refreshes what is not polled: the open screens' data, and the forecasts for offline use. */
function refreshScreenData({ queryClient, queries, session }: AppStore): void {
  if (session.getState().isForeground) {
    for (const { queryKey } of [queries.cameras, queries.forecasts]) {
      void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    }
    void queryClient.prefetchQuery(queries.forecasts);
  }
}

export function startPolling({ store }: RuntimeContext): Unsubscribe {
  let lastPollMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    const intervalMs = getPollingIntervalMs(store);
    if (intervalMs !== null) {
      const elapsedMs = Math.max(0, Date.now() - lastPollMs);
      timer = setTimeout(pollNow, Math.max(0, intervalMs - elapsedMs));
    }
  }

  function pollNow(): void {
    if (getPollingIntervalMs(store) !== null) {
      lastPollMs = Date.now();
      refreshRoadData(store);
    }
    scheduleNextPoll();
  }

  function refreshAll(): void {
    pollNow();
    refreshScreenData(store);
  }

  refreshAll();
  return combineUnsubscribes(
    store.session.subscribe((session, previous) => {
      const hasForegrounded = session.isForeground && !previous.isForeground;
      const hasReconnected = session.isConnected && !previous.isConnected;
      if (hasForegrounded || hasReconnected) {
        refreshAll();
      } else {
        scheduleNextPoll();
      }
    }),
    store.tracking.subscribe((tracking, previous) => {
      const hasEnteredRoad = tracking.position !== null && previous.position === null;
      if (hasEnteredRoad && !store.session.getState().isForeground) {
        pollNow();
      }
    }),
    () => clearTimeout(timer),
  );
}
