/** Returns a car in a queue to the road, which the entry rule does only above 20 km/h. */
import { HOUR_MS } from '../../shared/constants/units';
import { findNearestRoadPoint, getDistanceBetweenM } from '../road/geometry';
import type { RoadNetwork } from '../road/network';
import type { RoadPosition } from '../road/position';
import type { FixHistory } from './fixHistory';
import { MAX_ENTRY_DISTANCE_M } from './roadEntry';
import { findPosition, type TrackedRoad } from './routeMatch';
import type { Sample } from './sample';
import { isQueued } from './standstill';
import { hasTimedOut, type Trip } from './trip';

/** Longer than a carriageway stays blocked with cars on it. */
const RESUMPTION_TIMEOUT_MS = 6 * HOUR_MS;
/** Further than multipath moves a fix. */
const NEARBY_DISTANCE_M = 200;
const MIN_CRAWL_DISTANCE_M = 100;

/** The last trip, while the car may still be on the road. */
export interface ResumableTrip {
  trip: Trip;
  /** The offset from which the crawl is measured. Infinity while the car is not queued on the road. */
  crawlStartM: number;
}

interface ResumptionInput {
  road: TrackedRoad;
  history: FixHistory;
  sample: Sample;
  nowMs: number;
}

interface ResumptionResult {
  resumableTrip: ResumableTrip | null;
  /** Where the trip resumes, if it does. */
  position?: RoadPosition;
}

export function createResumableTrip(trip: Trip): ResumableTrip {
  return { trip, crawlStartM: Infinity };
}

function hasDrivenAway(network: RoadNetwork, sample: Sample): boolean {
  return sample.isDriving && !findNearestRoadPoint(network, sample, NEARBY_DISTANCE_M);
}

/** True for a car that is still where multipath or drift took it off the road in a queue. */
function isAtTripEnd(trip: Trip, sample: Sample, nowMs: number): boolean {
  return (
    !trip.sample.isDriving &&
    !hasTimedOut(trip, nowMs) &&
    getDistanceBetweenM(trip.sample, sample) <= NEARBY_DISTANCE_M
  );
}

export function evaluateResumption(
  { trip, crawlStartM }: ResumableTrip,
  { road, history, sample, nowMs }: ResumptionInput,
): ResumptionResult {
  if (nowMs - trip.receivedAtMs >= RESUMPTION_TIMEOUT_MS || hasDrivenAway(road.network, sample)) {
    return { resumableTrip: null };
  }
  const { direction, possibleRoutes: previousRoutes } = trip.position;
  const options = { direction, maxDistanceM: MAX_ENTRY_DISTANCE_M, previousRoutes };
  const position = isQueued(road.network, history, sample) && findPosition(road, sample, options);
  const average =
    position && findPosition(road, { ...sample, ...history.averagePosition }, options);
  if (!position || !average) {
    return { resumableTrip: createResumableTrip(trip) };
  }
  // Both must advance: multipath moves the fix alone, and the end of a GPS gap the average alone.
  const minOffsetM = Math.min(position.offsetM, average.offsetM);
  const maxOffsetM = Math.max(position.offsetM, average.offsetM);
  return minOffsetM - crawlStartM >= MIN_CRAWL_DISTANCE_M || isAtTripEnd(trip, sample, nowMs)
    ? { resumableTrip: null, position }
    : { resumableTrip: { trip, crawlStartM: Math.min(crawlStartM, maxOffsetM) } };
}
