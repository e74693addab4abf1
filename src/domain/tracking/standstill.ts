/** Distinguishes a car that is parked beside the road from one in a queue on it. */
import { HOUR_MS } from '../../shared/constants/units';
import { findNearestRoadPoint } from '../road/geometry';
import type { RoadNetwork } from '../road/network';
import { type FixHistory, isNearAveragePosition } from './fixHistory';
import type { Sample } from './sample';

const MIN_PARKED_DISTANCE_M = 25;
/** Less than `MIN_PARKED_DISTANCE_M`, so that drift does not alternate between the two states. */
const MAX_QUEUED_DISTANCE_M = 15;
/** Ends the trip of a car that is parked too near to the carriageway to be distinguished from a queue. */
const STANDSTILL_TIMEOUT_MS = HOUR_MS;

function isAverageWithin(network: RoadNetwork, history: FixHistory, distanceM: number): boolean {
  const { averagePosition } = history;
  return !!averagePosition && !!findNearestRoadPoint(network, averagePosition, distanceM);
}

export function isParked(network: RoadNetwork, history: FixHistory, sample: Sample): boolean {
  const isSlow = !sample.isDriving && isNearAveragePosition(history, sample);
  return (
    sample.standstillMs >= STANDSTILL_TIMEOUT_MS ||
    (isSlow && !isAverageWithin(network, history, MIN_PARKED_DISTANCE_M))
  );
}

export function isQueued(network: RoadNetwork, history: FixHistory, sample: Sample): boolean {
  return (
    !sample.isDriving &&
    sample.standstillMs < STANDSTILL_TIMEOUT_MS &&
    isAverageWithin(network, history, MAX_QUEUED_DISTANCE_M)
  );
}
