import { METRES_PER_KM } from '../../shared/constants/units';
import {
  findDirection,
  findNearestRoadPoint,
  getDistanceBetweenM,
  type RoadIndex,
  type RoadMatch,
} from '../roadGeometry';
import type { RoadPosition } from '../roadOrder';
import { isDrivingSpeed, type Sample } from './fixHistory';

const MAX_ENTRY_DISTANCE_M = 40;
/** The least share of the distance moved that must be along the road. */
const MIN_ALONG_ROAD_RATIO = 0.7;
/** Reaches an earlier fix that was on the other carriageway, or still on the ramp. */
const COMPARISON_DISTANCE_M = 200;

/** The road point of a sample that passes the on-road test. */
export function findEntryMatch(index: RoadIndex, sample: Sample): RoadMatch | undefined {
  return isDrivingSpeed(sample.speedKmh)
    ? findNearestRoadPoint(index, sample, MAX_ENTRY_DISTANCE_M)
    : undefined;
}

/** False for a car that crosses the road, on a bridge or a loop ramp, and for a stationary one. */
export function isAlongRoad(from: Sample, to: Sample, kmChangeM: number): boolean {
  return (
    kmChangeM !== 0 && Math.abs(kmChangeM) >= MIN_ALONG_ROAD_RATIO * getDistanceBetweenM(from, to)
  );
}

/** Both km values come from one carriageway, because the two can disagree at the same coordinates. */
function getKmChangeM(index: RoadIndex, from: Sample, to: RoadMatch): number {
  const origin = findNearestRoadPoint(index, from, COMPARISON_DISTANCE_M, to.direction);
  return origin ? (to.km - origin.km) * METRES_PER_KM : 0;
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
  index: RoadIndex,
  { oldest, previous, current }: EntrySamples,
  match: RoadMatch,
): RoadPosition | undefined {
  const changeM = getKmChangeM(index, previous, match);
  // At low speed, noise can exceed one second of travel and point the wrong way.
  const contradictsTrend = changeM * getKmChangeM(index, oldest, match) < 0;
  if (!isAlongRoad(previous, current, changeM) || contradictsTrend) {
    return undefined;
  }

  const kmSign = changeM > 0 ? 1 : -1;
  const direction = findDirection(index, kmSign);
  if (!direction) {
    return undefined;
  }
  const { km } = findNearestRoadPoint(index, current, COMPARISON_DISTANCE_M, direction) ?? match;
  return { direction, kmSign, km, speedKmh: current.speedKmh };
}
