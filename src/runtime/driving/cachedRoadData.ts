import { shallow } from 'zustand/vanilla/shallow';

import {
  indexRoadData,
  type ReceivedEvent,
  type RoadData,
  type RoadSources,
} from '../../domain/alerts/roadData';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import {
  applyCheckpointChanges,
  applyEventChanges,
  applyTravelTimeChanges,
  findChange,
} from '../../store/roadChangesStore';
import {
  CLOCK_TOLERANCE_MS,
  getPossibleServerTimesMs,
  getServerNowMs,
} from '../../store/serverClockStore';
import { combineUnsubscribes } from '../context';

function getReceivedEvents(store: AppStore): ReceivedEvent[] {
  const poll = store.queryClient.getQueryState(store.queries.events.queryKey);
  const changes = store.roadChanges.getState().events;
  const { replyOffsetMs } = store.serverClock.getState();
  return applyEventChanges(poll?.data ?? [], changes).map(event => ({
    event,
    receivedAtMs:
      (findChange(changes, event.id)?.receivedAtMs ?? poll?.dataUpdatedAt ?? 0) + replyOffsetMs,
  }));
}

/** The earliest possible time since the last poll, so that no cached hazard expires too early. */
export function getEarliestServerNowMs({ queryClient, queries, serverClock }: AppStore): number {
  const clock = serverClock.getState();
  const polledAtMs = queryClient.getQueryState(queries.events.queryKey)?.dataUpdatedAt ?? 0;
  const minTimeMs = polledAtMs + clock.replyOffsetMs - CLOCK_TOLERANCE_MS;
  const timesMs = getPossibleServerTimesMs(clock, Date.now()).filter(timeMs => timeMs >= minTimeMs);
  return timesMs.length > 0 ? Math.min(...timesMs) : getServerNowMs(serverClock);
}

/** The polled data with the pushed changes. Without a cache it is empty, so no fix is on the road. */
export function getRoadSources(store: AppStore): RoadSources {
  const { queryClient, queries } = store;
  const changes = store.roadChanges.getState();
  const { segments = [], checkpoints = [] } =
    queryClient.getQueryData(queries.staticData.queryKey) ?? {};
  const travelTimes = queryClient.getQueryData(queries.travelTimes.queryKey) ?? [];
  return {
    segments,
    checkpoints: applyCheckpointChanges(checkpoints, changes.checkpoints),
    events: getReceivedEvents(store),
    travelTimes: applyTravelTimeChanges(travelTimes, changes.travelTimes),
    commuteJunctions: store.commute.getState().junctions,
    nowMs: getEarliestServerNowMs(store),
  };
}

export function getRoadData(store: AppStore): RoadData {
  return indexRoadData(getRoadSources(store));
}

function getDependencies({ queryClient, queries, roadChanges, commute }: AppStore): unknown[] {
  const eventsState = queryClient.getQueryState(queries.events.queryKey);
  const changes = roadChanges.getState();
  return [
    queryClient.getQueryData(queries.staticData.queryKey),
    queryClient.getQueryData(queries.travelTimes.queryKey),
    eventsState?.data,
    eventsState?.dataUpdatedAt,
    changes.events,
    changes.checkpoints,
    changes.travelTimes,
    commute.getState().junctions,
  ];
}

/** Calls `listener` when the data that `getRoadData` reads has changed. */
export function subscribeToRoadData(store: AppStore, listener: () => void): Unsubscribe {
  let dependencies = getDependencies(store);

  function notifyIfChanged(): void {
    const currentDependencies = getDependencies(store);
    if (!shallow(dependencies, currentDependencies)) {
      dependencies = currentDependencies;
      listener();
    }
  }

  return combineUnsubscribes(
    store.queryClient.getQueryCache().subscribe(notifyIfChanged),
    store.roadChanges.subscribe(notifyIfChanged),
    store.commute.subscribe(notifyIfChanged),
  );
}
