import type { EventType, TrafficEvent } from '../shared/api/types';
import { findOffsetRange } from './road/offsets';
import type { ItemAhead, RoadPosition } from './road/position';

const URGENT_EVENT_DISTANCE_M = 2_000;

/** Most serious first. */
const EVENT_TYPES_BY_SEVERITY: EventType[] = [
  'closure',
  'accident',
  'queue',
  'roadwork',
  'weather',
  'other',
];

export function isHazard(event: TrafficEvent): boolean {
  return event.type === 'accident' || event.type === 'queue' || event.type === 'closure';
}

export function hasEnded(event: TrafficEvent, nowMs: number): boolean {
  return event.endsAt !== null && Date.parse(event.endsAt) <= nowMs;
}

export function compareBySeverity(first: TrafficEvent, second: TrafficEvent): number {
  return EVENT_TYPES_BY_SEVERITY.indexOf(first.type) - EVENT_TYPES_BY_SEVERITY.indexOf(second.type);
}

/** The most serious type among `events`, with its count. */
export function getMostSeriousType(
  events: TrafficEvent[],
): { type: EventType; count: number } | undefined {
  const [mostSerious] = [...events].sort(compareBySeverity);
  if (!mostSerious) {
    return undefined;
  }
  const count = events.filter(event => event.type === mostSerious.type).length;
  return { type: mostSerious.type, count };
}

/** Events ahead on the followed route, nearest first. One around the driver is at 0 m. */
export function getEventsAhead(
  events: TrafficEvent[],
  position: RoadPosition,
): ItemAhead<TrafficEvent>[] {
  return events
    .flatMap(event => {
      const range = findOffsetRange(position.route, event);
      return range && range.endM >= position.offsetM
        ? [{ item: event, distanceM: Math.max(0, range.startM - position.offsetM) }]
        : [];
    })
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || compareBySeverity(first.item, second.item),
    );
}

/** The nearest event, except that a hazard just ahead outranks an event around the driver. */
export function findDrivingEvent(
  events: TrafficEvent[],
  position: RoadPosition,
): ItemAhead<TrafficEvent> | undefined {
  const eventsAhead = getEventsAhead(events, position);
  const [nearest] = eventsAhead;
  if (nearest?.distanceM !== 0) {
    return nearest;
  }
  const urgent = eventsAhead.find(
    ({ item, distanceM }) =>
      isHazard(item) && distanceM > 0 && distanceM <= URGENT_EVENT_DISTANCE_M,
  );
  return urgent ?? nearest;
}
