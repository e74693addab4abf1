/** Tells a car that is parked beside the road from one that stands in a queue on it. */
import { findNearestRoadPoint, getDistanceBetweenM } from '../road/geometry';
import type { RoadNetwork } from '../road/network';
import { type FixHistory, isNearAveragePosition } from './fixHistory';
import { type Sample } from './sample';
import { MAX_ENTRY_DISTANCE_M } from './roadEntry';
import type { Trip } from './trip';

const MIN_PARKED_DISTANCE_M = 25;
/** Less than `MIN_PARKED_DISTANCE_M`, so that drift does not alternate between the two states. */
const MAX_QUEUED_DISTANCE_M = 15;
const MAX_RESUME_DISTANCE_M = 200;

function isAverageWithin(network: RoadNetwork, history: FixHistory, distanceM: number): boolean {
  const { averagePosition } = history;
  return !!averagePosition && !!findNearestRoadPoint(network, averagePosition, distanceM);
}

export function isParked(network: RoadNetwork, history: FixHistory, sample: Sample): boolean {
  const isStationary = !sample.isDriving && isNearAveragePosition(history, sample);
  return isStationary && !isAverageWithin(network, history, MIN_PARKED_DISTANCE_M);
}

/** True when a car whose `trip` ended below driving speed is on the carriageway there after all. */
export function canResumeTrip(
  trip: Trip,
  network: RoadNetwork,
  history: FixHistory,
  sample: Sample,
): boolean {
  return (
    !sample.isDriving &&
    getDistanceBetweenM(trip.sample, sample) <= MAX_RESUME_DISTANCE_M &&
    isAverageWithin(network, history, MAX_QUEUED_DISTANCE_M) &&
    findNearestRoadPoint(network, sample, MAX_ENTRY_DISTANCE_M) !== undefined
  );
}
