import { selectInListOrder } from '../../../domain/listOrder';
import type { RoadNetwork } from '../../../domain/road/network';
import { getStartPoint } from '../../../domain/road/roadPoint';
import type { TrafficEvent } from '../../../shared/api/types';
import type { EventFilter } from '../../../shared/types/listFilters';

export const NO_EVENT_FILTER: EventFilter = { direction: 'both', type: 'all' };

export interface EventGroup {
  key: 'ahead' | 'elsewhere' | 'all' | 'planned';
  data: TrafficEvent[];
}

export function filterEvents(events: TrafficEvent[], filter: EventFilter): TrafficEvent[] {
  return events.filter(
    event =>
      (filter.direction === 'both' || event.direction === filter.direction) &&
      (filter.type === 'all' || event.type === filter.type),
  );
}

/** The events that match `filter`, in the order of its direction. */
export function selectListedEvents(
  network: RoadNetwork,
  events: TrafficEvent[],
  filter: EventFilter,
): TrafficEvent[] {
  return selectInListOrder(network, filter.direction, filterEvents(events, filter), getStartPoint);
}

/** The events of `aheadIds` in that order, the other active ones, the planned ones. No group is empty. */
export function groupEvents(
  events: TrafficEvent[],
  aheadIds: string[],
  plannedEvents: TrafficEvent[],
): EventGroup[] {
  const eventsById = new Map(events.map(event => [event.id, event]));
  const aheadIdSet = new Set(aheadIds);
  const eventsAhead = aheadIds.flatMap(id => eventsById.get(id) ?? []);
  const otherEvents = events.filter(event => !aheadIdSet.has(event.id));

  const groups: EventGroup[] = [
    { key: 'ahead', data: eventsAhead },
    { key: eventsAhead.length > 0 ? 'elsewhere' : 'all', data: otherEvents },
    { key: 'planned', data: plannedEvents },
  ];
  return groups.filter(group => group.data.length > 0);
}
