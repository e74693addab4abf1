import type { QueryClient } from '@tanstack/react-query';

import { MAX_EVENT_AGE_MS } from '../domain/alerts/hazardAlerts';
import type { DatedEvent } from '../domain/alerts/hazardIndex';
import type { TrafficEvent } from '../shared/api/types';
import { SECOND_MS } from '../shared/constants/units';
import { isWithinAge } from '../shared/utils/isWithinAge';

export const EVENTS_QUERY_KEY = ['events'];
const PUSHED_EVENTS_QUERY_KEY = ['pushedEvents'];

/** The server and its proxy cache the event list for a few seconds, well under this. */
const MAX_REPLY_AGE_MS = 30 * SECOND_MS;

export function getPushedEvents(queryClient: QueryClient): DatedEvent[] | undefined {
  return queryClient.getQueryData<DatedEvent[]>(PUSHED_EVENTS_QUERY_KEY);
}

function upsertEvent(events: TrafficEvent[], event: TrafficEvent): TrafficEvent[] {
  return [...events.filter(({ id }) => id !== event.id), event];
}

/** Adds the event to the cached list, whose fetch time and error state stay as they are. */
export function addPushedEvent(queryClient: QueryClient, event: TrafficEvent): void {
  const nowMs = Date.now();
  const otherEvents = (getPushedEvents(queryClient) ?? []).filter(
    pushed =>
      pushed.event.id !== event.id && isWithinAge(pushed.receivedAtMs, nowMs, MAX_EVENT_AGE_MS),
  );
  queryClient.setQueryData(PUSHED_EVENTS_QUERY_KEY, [
    ...otherEvents,
    { event, receivedAtMs: nowMs },
  ]);

  // `setQueryData` would mark the whole list as successfully fetched.
  const query = queryClient.getQueryCache().find<TrafficEvent[]>({ queryKey: EVENTS_QUERY_KEY });
  if (query?.state.data) {
    query.setState({ data: upsertEvent(query.state.data, event) });
  }
}

/** Keeps each pushed event that a reply to a request made at `requestedAtMs` may predate. */
export function mergePushedEvents(
  queryClient: QueryClient,
  fetchedEvents: TrafficEvent[],
  requestedAtMs: number,
): TrafficEvent[] {
  return (getPushedEvents(queryClient) ?? [])
    .filter(({ receivedAtMs }) => isWithinAge(receivedAtMs, requestedAtMs, MAX_REPLY_AGE_MS))
    .map(({ event }) => event)
    .filter(event => !fetchedEvents.some(({ id, type }) => id === event.id && type === event.type))
    .reduce(upsertEvent, fetchedEvents);
}

/** The cached events, each with the time of its latest poll or push. */
export function getDatedEvents(queryClient: QueryClient): DatedEvent[] {
  const pushedEvents = getPushedEvents(queryClient) ?? [];
  const state = queryClient.getQueryState<TrafficEvent[]>(EVENTS_QUERY_KEY);
  if (!state?.data) {
    return pushedEvents;
  }
  return state.data.map(event => {
    const pushedAtMs = pushedEvents.find(pushed => pushed.event.id === event.id)?.receivedAtMs;
    return { event, receivedAtMs: Math.max(state.dataUpdatedAt, pushedAtMs ?? 0) };
  });
}
