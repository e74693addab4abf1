import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';
import type { Unsubscribe } from '../shared/services';
import { isWithinAge } from '../shared/utils/isWithinAge';
import type { AppStore } from '../store/appStore';
import { refreshQuery } from '../store/queries';
import { isLocatedOnRoad } from '../store/trackingStore';
import { combineUnsubscribes, type RuntimeContext } from './context';

const FOREGROUND_INTERVAL_MS = 60 * SECOND_MS;
const DRIVING_INTERVAL_MS = 180 * SECOND_MS;
/** Reached at every third background poll, before a travel time is stale at 15 min. */
const MAX_BACKGROUND_TRAVEL_TIMES_AGE_MS = 8 * MINUTE_MS;
/** Reached at every fifth background poll, well before events expire at 30 min. */
const MAX_PUSHED_DATA_AGE_MS = 14 * MINUTE_MS;
/** Doubles with each successive failure, up to the polling interval. */
const INITIAL_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Null in the background off the road, where nothing is polled. */
function getPollingIntervalMs(store: AppStore): number | null {
  const { isForeground, isDrivingDisplayOpen } = store.session.getState();
  if (isForeground) {
    return isDrivingDisplayOpen ? DRIVING_INTERVAL_MS : FOREGROUND_INTERVAL_MS;
  }
  return isLocatedOnRoad(store.tracking.getState()) ? DRIVING_INTERVAL_MS : null;
}

function isRecentEnoughForBackground(
  { queryClient, session }: AppStore,
  { queryKey }: { queryKey: string[] },
  maxAgeMs: number,
): boolean {
  const state = queryClient.getQueryState(queryKey);
  return (
    !session.getState().isForeground &&
    state?.status === 'success' &&
    isWithinAge(state.dataUpdatedAt, Date.now(), maxAgeMs)
  );
}

/** A push shows that changes arrive. An open socket does not: the server may have lost Redis. */
function hasRecentPush({ roadChanges }: AppStore): boolean {
  return roadChanges
    .getState()
    .events.some(({ receivedAtMs }) => isWithinAge(receivedAtMs, Date.now(), DRIVING_INTERVAL_MS));
}

/** Resolves to false when a query that alerts depend on has failed. */
async function refreshRoadData(store: AppStore): Promise<boolean> {
  const { queryClient, queries } = store;
  const { feedStatus, staticData, events, travelTimes } = queries;
  if (!isRecentEnoughForBackground(store, travelTimes, MAX_BACKGROUND_TRAVEL_TIMES_AGE_MS)) {
    void refreshQuery(queryClient, travelTimes);
  }
  const isRecent = [staticData, events].every(query =>
    isRecentEnoughForBackground(store, query, MAX_PUSHED_DATA_AGE_MS),
  );
  if (isRecent && hasRecentPush(store)) {
    return true;
  }
  await Promise.all([
    refreshQuery(queryClient, feedStatus),
    refreshQuery(queryClient, staticData),
    refreshQuery(queryClient, events),
  ]);
  return [staticData, events].every(
    ({ queryKey }) => queryClient.getQueryState(queryKey)?.status !== 'error',
  );
}

/** Without road data no fix can enter the road, which is what starts polling in the background. */
function fetchMissingStaticData({ queryClient, queries }: AppStore): void {
  if (!queryClient.getQueryData(queries.staticData.queryKey)) {
    void refreshQuery(queryClient, queries.staticData);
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
  let failureCount = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** No retry while offline, because reconnection polls at once. */
  function getRetryDelayMs(): number {
    const shouldRetry = failureCount > 0 && store.session.getState().isConnected;
    return shouldRetry ? INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1) : Infinity;
  }

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    const intervalMs = getPollingIntervalMs(store);
    if (intervalMs !== null && !isStopped) {
      const delayMs = Math.min(intervalMs, getRetryDelayMs());
      const elapsedMs = Math.max(0, Date.now() - lastPollMs);
      timer = setTimeout(() => void pollRoadData(), Math.max(0, delayMs - elapsedMs));
    }
  }

  async function pollRoadData(): Promise<void> {
    clearTimeout(timer);
    if (getPollingIntervalMs(store) === null) {
      return;
    }
    lastPollMs = Date.now();
    const hasSucceeded = await refreshRoadData(store);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    scheduleNextPoll();
  }

  function refreshAll(): void {
    failureCount = 0;
    void pollRoadData();
    fetchMissingStaticData(store);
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
      const hasEnteredRoad = isLocatedOnRoad(tracking) && !isLocatedOnRoad(previous);
      if (hasEnteredRoad && !store.session.getState().isForeground) {
        void pollRoadData();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  );
}
