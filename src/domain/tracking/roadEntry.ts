import {
  findCarriagewayMatch,
  findNearestRoadPoint,
  getDistanceBetweenM,
  type RoadMatch,
} from '../road/geometry';
import type { RoadNetwork } from '../road/network';
import type { RoadPosition } from '../road/position';
import { getOppositeDirection } from '../road/roadPoint';
import type { Sample } from './sample';
import { findPosition, type TrackedRoad } from './routeMatch';

export const MAX_ENTRY_DISTANCE_M = 40;
/** The least share of the distance moved that must be along the road. */
const MIN_ALONG_ROAD_RATIO = 0.7;
/** Reaches an earlier fix that was on the other carriageway, or still on the ramp. */
const COMPARISON_DISTANCE_M = 200;

/** The road point of a sample that passes the on-road test. */
export function findEntryMatch(network: RoadNetwork, sample: Sample): RoadMatch | undefined {
  return sample.isDriving ? findNearestRoadPoint(network, sample, MAX_ENTRY_DISTANCE_M) : undefined;
}

/** False for a car that crosses the road, on a bridge or a loop ramp, and for a stationary one. */
export function isAlongRoad(from: Sample, to: Sample, offsetChangeM: number): boolean {
  return (
    offsetChangeM !== 0 &&
    Math.abs(offsetChangeM) >= MIN_ALONG_ROAD_RATIO * getDistanceBetweenM(from, to)
  );
}

/** Both offsets are on the carriageway of `to`. It is negative against that one's direction. */
function getOffsetChangeM(from: Sample, to: RoadMatch): number {
  const origin = findCarriagewayMatch(to.carriageway, from, COMPARISON_DISTANCE_M);
  return origin ? to.offsetM - origin.offsetM : 0;
}

interface EntrySamples {
  /** The oldest sample of the speed window. */
  oldest: Sample;
  previous: Sample;
  current: Sample;
}

/**
 * The position at which two successive on-road samples enter the road, or undefined when their
 * movement gives no direction. `match` is the road point of `current`.
 */
export function findEntryPosition(
  road: TrackedRoad,
  { oldest, previous, current }: EntrySamples,
  match: RoadMatch,
): RoadPosition | undefined {
  const changeM = getOffsetChangeM(previous, match);
  // At low speed, noise can exceed one second of travel and point the wrong way.
  const contradictsTrend = changeM * getOffsetChangeM(oldest, match) < 0;
  if (!isAlongRoad(previous, current, changeM) || contradictsTrend) {
    return undefined;
  }
  const direction = changeM > 0 ? match.direction : getOppositeDirection(match.direction);
  return findPosition(road, current, { direction, maxDistanceM: COMPARISON_DISTANCE_M });
}
