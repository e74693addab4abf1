import { shallow } from 'zustand/vanilla/shallow';

import { indexRoadData, type RoadData } from '../../domain/alerts/roadData';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import { getDatedEvents, getPushedEvents } from '../../store/pushedEvents';

/** Without a cache every index is empty, so the driver is off the road. */
export function getRoadData({ queryClient, queries }: AppStore): RoadData {
  const { segments = [], checkpoints = [] } =
    queryClient.getQueryData(queries.staticData.queryKey) ?? {};
  return indexRoadData({ segments, checkpoints, events: getDatedEvents(queryClient) });
}

function getSources({ queryClient, queries }: AppStore): unknown[] {
  const eventsState = queryClient.getQueryState(queries.events.queryKey);
  return [
    queryClient.getQueryData(queries.staticData.queryKey),
    eventsState?.data,
    eventsState?.dataUpdatedAt,
    getPushedEvents(queryClient),
  ];
}

/** Calls `listener` when the result of `getRoadData` would change. */
export function subscribeToRoadData(store: AppStore, listener: () => void): Unsubscribe {
  let sources = getSources(store);
  return store.queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && !shallow(sources, getSources(store))) {
      sources = getSources(store);
      listener();
    }
  });
}
