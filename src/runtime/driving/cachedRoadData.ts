import { shallow } from 'zustand/vanilla/shallow';

import type { DatedEvent } from '../../domain/alerts/hazardIndex';
import { indexRoadData, type RoadData } from '../../domain/alerts/roadData';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import { applyCheckpointChanges, applyEventChanges } from '../../store/roadChangesStore';
import { combineUnsubscribes } from '../context';

function getReceivedEvents(store: AppStore): DatedEvent[] {
  const poll = store.queryClient.getQueryState(store.queries.events.queryKey);
  const changes = store.roadChanges.getState().events;
  const { offsetMs } = store.serverClock.getState();
  return applyEventChanges(poll?.data ?? [], changes).map(event => ({
    event,
    receivedAtMs: (changes.get(event.id)?.receivedAtMs ?? poll?.dataUpdatedAt ?? 0) + offsetMs,
  }));
}

/** Its times are on the server's clock. Without a cache it is empty, so no fix is on the road. */
export function getRoadData(store: AppStore): RoadData {
  const { queryClient, queries, roadChanges } = store;
  const { segments = [], checkpoints = [] } =
    queryClient.getQueryData(queries.staticData.queryKey) ?? {};
  return indexRoadData({
    segments,
    checkpoints: applyCheckpointChanges(checkpoints, roadChanges.getState().checkpoints),
    events: getReceivedEvents(store),
  });
}

function getSources({ queryClient, queries, roadChanges }: AppStore): unknown[] {
  const eventsState = queryClient.getQueryState(queries.events.queryKey);
  return [
    queryClient.getQueryData(queries.staticData.queryKey),
    eventsState?.data,
    eventsState?.dataUpdatedAt,
    roadChanges.getState().events,
    roadChanges.getState().checkpoints,
  ];
}

/** Calls `listener` when the result of `getRoadData` would change. */
export function subscribeToRoadData(store: AppStore, listener: () => void): Unsubscribe {
  let sources = getSources(store);

  function notifyIfChanged(): void {
    const currentSources = getSources(store);
    if (!shallow(sources, currentSources)) {
      sources = currentSources;
      listener();
    }
  }

  return combineUnsubscribes(
    store.queryClient.getQueryCache().subscribe(notifyIfChanged),
    store.roadChanges.subscribe(notifyIfChanged),
  );
}
