import type { EventType, TrafficEvent } from '../../../shared/api/types';
import type { DirectionChoice } from '../../../shared/components/DirectionControls';

export interface EventFilter {
  direction: DirectionChoice;
  type: EventType | 'all';
}

export const NO_EVENT_FILTER: EventFilter = { direction: 'both', type: 'all' };

export interface EventGroup {
  key: 'ahead' | 'elsewhere' | 'all';
  data: TrafficEvent[];
}

export function filterEvents(events: TrafficEvent[], filter: EventFilter): TrafficEvent[] {
  return events.filter(
    event =>
      (filter.direction === 'both' || event.direction === filter.direction) &&
      (filter.type === 'all' || event.type === filter.type),
  );
}

/** The events of `aheadIds` in that order, then the rest in km order. No group is empty. */
export function groupEvents(events: TrafficEvent[], aheadIds: string[]): EventGroup[] {
  const eventsById = new Map(events.map(event => [event.id, event]));
  const aheadIdSet = new Set(aheadIds);
  const eventsAhead = aheadIds.flatMap(id => eventsById.get(id) ?? []);
  const otherEvents = events
    .filter(event => !aheadIdSet.has(event.id))
    .sort((first, second) => first.startKm - second.startKm);

  const groups: EventGroup[] = [
    { key: 'ahead', data: eventsAhead },
    { key: eventsAhead.length > 0 ? 'elsewhere' : 'all', data: otherEvents },
  ];
  return groups.filter(group => group.data.length > 0);
}
