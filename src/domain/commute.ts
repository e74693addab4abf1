import type { Checkpoint, EventScope, TrafficEvent } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import type { RoadSection, TravelTotal } from '../shared/types/traffic';
import { getZones } from './alerts/zones';
import { getActiveCheckpoints } from './checkpoints';
import { hasEnded } from './events';
import { getRampJunctions } from './ramps';
import type { OffsetRange, SegmentSpan } from './road/carriageway';
import type { RoadNetwork, Route } from './road/network';
import { findOffsetM, findOffsetRange, getSpanAt, isOverlapping } from './road/offsets';
import { getPointsOnRoute } from './road/ordering';
import type { RoadPoint } from './road/roadPoint';
import { getTravelTotal, selectSections } from './travelTimes';

export interface CommuteJunctions {
  entry: string;
  exit: string;
}

/** The drive from `entry`, at `startM` on `route`, to `exit`, at `endM`. */
export interface CommuteTrip extends CommuteJunctions, OffsetRange {
  /** The main line's, unless the trip uses a branch. */
  route: Route;
  /** In driving order. */
  spans: SegmentSpan[];
}

type BlockingClosure = TrafficEvent & { scope: Exclude<EventScope, 'lane'> };

/** Undefined when no route passes the entry and then the exit. */
export function findCommuteTrip(
  network: RoadNetwork,
  junctions: CommuteJunctions | null,
): CommuteTrip | undefined {
  if (!junctions) {
    return undefined;
  }
  for (const route of network.routes) {
    const first = route.spans.find(({ segment }) => segment.fromJunction === junctions.entry);
    const last = route.spans.find(({ segment }) => segment.toJunction === junctions.exit);
    if (first && last && first.startM < last.endM) {
      const spans = route.spans.slice(route.spans.indexOf(first), route.spans.indexOf(last) + 1);
      return { ...junctions, route, spans, startM: first.startM, endM: last.endM };
    }
  }
  return undefined;
}

/** An event on a ramp affects the trip only at its own entry or exit. */
function isRangeOnTrip(range: OffsetRange, { scope }: TrafficEvent, trip: CommuteTrip): boolean {
  if (scope === 'entry' || scope === 'exit') {
    return getRampJunctions(range, trip.route).includes(trip[scope]);
  }
  return isOverlapping(range, trip);
}

/** The events that affect `trip`, in driving order. */
export function getEventsOnTrip(events: TrafficEvent[], trip: CommuteTrip): TrafficEvent[] {
  return events
    .flatMap(event => {
      const range = findOffsetRange(trip.route, event);
      return range && isRangeOnTrip(range, event, trip) ? [{ event, startM: range.startM }] : [];
    })
    .sort((first, second) => first.startM - second.startM)
    .map(({ event }) => event);
}

/** True for a closure that makes a trip impossible, as opposed to that of one lane. */
export function isBlockingClosure(event: TrafficEvent): event is BlockingClosure {
  return event.type === 'closure' && event.scope !== 'lane';
}

/** True when `event` is active at any time of a trip that takes `minutes` from `departureMs`. */
export function isActiveDuringTrip(
  event: TrafficEvent,
  departureMs: number,
  minutes: number,
): boolean {
  const arrivalMs = departureMs + minutes * MINUTE_MS;
  return Date.parse(event.startedAt) < arrivalMs && !hasEnded(event, departureMs);
}

/** The points that `trip` passes, in driving order. */
export function getPointsOnTrip<Point extends RoadPoint>(
  points: Point[],
  trip: CommuteTrip,
): Point[] {
  return getPointsOnRoute(points, trip.route)
    .filter(({ offsetM }) => offsetM >= trip.startM && offsetM <= trip.endM)
    .map(({ item }) => item);
}

/** An average-speed zone counts once, even if both of its ends are outside the trip. */
export function countCheckpointsOnTrip(
  checkpoints: Checkpoint[],
  trip: CommuteTrip,
  timesMs: number[],
): number {
  const activeCheckpoints = getActiveCheckpoints(checkpoints, timesMs);
  const zones = getZones(activeCheckpoints, trip.route);
  const zoneEnds = new Set(zones.flatMap(({ start, end }) => [start, end]));
  const singleCheckpoints = activeCheckpoints.filter(checkpoint => !zoneEnds.has(checkpoint));
  return (
    getPointsOnTrip(singleCheckpoints, trip).length +
    zones.filter(zone => isOverlapping(zone, trip)).length
  );
}

/** What is left of `trip` at `point`. Undefined when `point` is not on the trip. */
export function findTotalToExit(
  trip: CommuteTrip,
  point: RoadPoint,
  sections: RoadSection[],
): TravelTotal | undefined {
  const offsetM = findOffsetM(trip.route, point);
  if (offsetM === undefined || offsetM < trip.startM || offsetM >= trip.endM) {
    return undefined;
  }
  const remainingSections = selectSections(
    sections,
    trip.spans.filter(({ endM }) => endM > offsetM),
  );
  const total = getTravelTotal(remainingSections);
  const [current] = remainingSections;
  if (!current || total.minutes === null) {
    return total;
  }
  const drivenFraction = (offsetM - getSpanAt(trip.route, offsetM).startM) / current.lengthM;
  const drivenMinutes = (current.minutes ?? current.freeFlowMinutes ?? 0) * drivenFraction;
  return { ...total, minutes: Math.max(1, Math.round(total.minutes - drivenMinutes)) };
}
