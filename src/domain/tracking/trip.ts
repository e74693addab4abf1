import { MINUTE_MS } from '../../shared/constants/units';
import type { Fix } from '../../shared/types/geo';
import { findNearestRoadPoint } from '../road/geometry';
import type { RoadNetwork } from '../road/network';
import type { RoadPosition } from '../road/position';
import { getOppositeDirection } from '../road/roadPoint';
import { isDrivingSpeed, type Sample } from './sample';
import { findEntryMatch, isAlongRoad } from './roadEntry';
import { findPosition, type TrackedRoad } from './routeMatch';

const MAX_ON_ROAD_DISTANCE_M = 80;
const EXIT_FIX_COUNT = 3;
const FIX_TIMEOUT_MS = 10 * MINUTE_MS;
const REVERSAL_DISTANCE_M = 60;
/** An outlier, and the return from one, also cover the reversal distance, but in fewer steps. */
const MIN_REVERSAL_STEP_COUNT = 3;
/** Two positions that differ by more than this cannot both be right. */
export const POSITION_TOLERANCE_M = 100;

/** The steps backwards along the road, at driving speed, since the last step forwards. */
interface BackwardRun {
  distanceM: number;
  stepCount: number;
}

const NO_BACKWARD_RUN: BackwardRun = { distanceM: 0, stepCount: 0 };

/** What has been measured since the driver entered the road or reversed. It holds no estimate. */
export interface Trip {
  position: RoadPosition;
  /** The sample that gave `position`. */
  sample: Sample;
  /** The phone's time when that sample arrived. */
  receivedAtMs: number;
  furthestOffsetM: number;
  backwardRun: BackwardRun;
  offRoadFixCount: number;
}

export function startTrip(position: RoadPosition, sample: Sample, nowMs: number): Trip {
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestOffsetM: position.offsetM,
    backwardRun: NO_BACKWARD_RUN,
    offRoadFixCount: 0,
  };
}

export function hasTimedOut(trip: Trip, nowMs: number): boolean {
  return nowMs - trip.receivedAtMs >= FIX_TIMEOUT_MS;
}

function countOffRoadFix(trip: Trip): Trip | null {
  const offRoadFixCount = trip.offRoadFixCount + 1;
  return offRoadFixCount < EXIT_FIX_COUNT ? { ...trip, offRoadFixCount } : null;
}

function extendBackwardRun(
  trip: Trip,
  network: RoadNetwork,
  sample: Sample,
  stepM: number,
): BackwardRun {
  const { backwardRun: run } = trip;
  if (stepM > 0 || !findEntryMatch(network, sample)) {
    return NO_BACKWARD_RUN;
  }
  return isAlongRoad(trip.sample, sample, stepM)
    ? { distanceM: run.distanceM - stepM, stepCount: run.stepCount + 1 }
    : run;
}

/** A furthest offset that is more than jitter ahead of the position came from a wrong fix. */
function getFurthestOffsetM(
  trip: Trip,
  { offsetM, speedKmh }: RoadPosition,
  stepM: number,
): number {
  const behindFurthestM = trip.furthestOffsetM - offsetM;
  // Jitter in a queue reaches further back than it does for a vehicle that drives forwards.
  const isDrivingForwards = stepM > 0 && isDrivingSpeed(speedKmh);
  const maxJitterM = isDrivingForwards ? REVERSAL_DISTANCE_M : POSITION_TOLERANCE_M;
  return behindFurthestM > 0 && behindFurthestM <= maxJitterM ? trip.furthestOffsetM : offsetM;
}

function reverseTrip(trip: Trip, road: TrackedRoad, sample: Sample, nowMs: number): Trip | null {
  const direction = getOppositeDirection(trip.position.direction);
  const position = findPosition(road, sample, { direction, maxDistanceM: MAX_ON_ROAD_DISTANCE_M });
  return position ? startTrip(position, sample, nowMs) : null;
}

/** Returns null when the driver has left the road. */
export function applySample(
  trip: Trip,
  road: TrackedRoad,
  sample: Sample,
  nowMs: number,
): Trip | null {
  const position = findPosition(road, sample, {
    direction: trip.position.direction,
    maxDistanceM: MAX_ON_ROAD_DISTANCE_M,
    previousRoutes: trip.position.possibleRoutes,
  });
  if (!position) {
    return countOffRoadFix(trip);
  }

  const stepM = position.offsetM - trip.position.offsetM;
  const backwardRun = extendBackwardRun(trip, road.network, sample, stepM);
  if (
    backwardRun.distanceM >= REVERSAL_DISTANCE_M &&
    backwardRun.stepCount >= MIN_REVERSAL_STEP_COUNT
  ) {
    return reverseTrip(trip, road, sample, nowMs);
  }
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestOffsetM: getFurthestOffsetM(trip, position, stepM),
    backwardRun,
    offRoadFixCount: 0,
  };
}

/** Such a fix moves nothing, and counts as off the road only when it cannot be on it. */
export function applyUnusableFix(trip: Trip, network: RoadNetwork, fix: Fix): Trip | null {
  const mayBeOnRoad = findNearestRoadPoint(network, fix, MAX_ON_ROAD_DISTANCE_M + fix.accuracyM);
  return mayBeOnRoad ? trip : countOffRoadFix(trip);
}

/** Moves the trip to `road` after the operator has published another one, with other offsets. */
export function transferTrip(trip: Trip, road: TrackedRoad): Trip | null {
  if (road.network.routes.includes(trip.position.route)) {
    return trip;
  }
  const { direction } = trip.position;
  const position = findPosition(road, trip.sample, {
    direction,
    maxDistanceM: MAX_ON_ROAD_DISTANCE_M,
  });
  return position ? startTrip(position, trip.sample, trip.receivedAtMs) : null;
}
