import type { TrafficEvent } from '../shared/api/types';
import { type EventKind, getEventKind } from '../shared/utils/eventKind';
import { findOffsetRange } from './road/offsets';
import type { ItemAhead, RoadPosition } from './road/position';

const URGENT_EVENT_DISTANCE_M = 2_000;

const SEVERITIES: Record<EventKind, number> = {
  wrong_way_driver: 15,
  closure: 14,
  accident: 13,
  person_or_animal: 12,
  obstacle: 11,
  stopped_vehicle: 10,
  queue: 9,
  flooding: 8,
  ice: 7,
  lane_closure: 6,
  fog: 5,
  exit_closure: 4,
  entry_closure: 3,
  roadwork: 2,
  weather: 1,
  other: 0,
};

/** Greater is more serious. A subtype never makes an event less serious than it is without one. */
export function getSeverity(event: TrafficEvent): number {
  const kindWithoutSubtype = getEventKind({ ...event, subtype: null });
  return Math.max(SEVERITIES[getEventKind(event)], SEVERITIES[kindWithoutSubtype]);
}

export function hasEnded(event: TrafficEvent, nowMs: number): boolean {
  return event.endsAt !== null && Date.parse(event.endsAt) <= nowMs;
}

/** Most serious first. */
export function compareBySeverity(first: TrafficEvent, second: TrafficEvent): number {
  return getSeverity(second) - getSeverity(first);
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
    ({ item, distanceM }) => item.isHazard && distanceM > 0 && distanceM <= URGENT_EVENT_DISTANCE_M,
  );
  return urgent ?? nearest;
}

export function compareByStartTime(first: TrafficEvent, second: TrafficEvent): number {
  return Date.parse(first.startedAt) - Date.parse(second.startedAt);
}
