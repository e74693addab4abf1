import { shallow } from 'zustand/vanilla/shallow';

import { indexRoadData, type RoadData } from '../../domain/alerts/roadData';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import { getDatedEvents, getPushedEvents } from '../../store/pushedEvents';

/** Its times are on the server's clock. Without a cache it is empty, so no fix is on the road. */
export function getRoadData({ queryClient, queries, serverClock }: AppStore): RoadData {
  const { segments = [], checkpoints = [] } =
    queryClient.getQueryData(queries.staticData.queryKey) ?? {};
  const { offsetMs } = serverClock.getState();
  const events = getDatedEvents(queryClient).map(({ event, receivedAtMs }) => ({
    event,
    receivedAtMs: receivedAtMs + offsetMs,
  }));
  return indexRoadData({ segments, checkpoints, events });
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
