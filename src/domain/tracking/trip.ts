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
const REVERSAL_DISTANCE_M = 60;
/** An outlier, and the return from one, also cover the reversal distance, but in fewer steps. */
const MIN_REVERSAL_STEP_COUNT = 3;
/** Further than drift, or a walk around the car, reaches. */
const MIN_ADVANCE_M = 200;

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
  /** Where and when, on the phone's clock, the vehicle last completed another `MIN_ADVANCE_M`. */
  lastAdvance: { offsetM: number; atMs: number };
  backwardRun: BackwardRun;
  offRoadFixCount: number;
}

export function startTrip(position: RoadPosition, sample: Sample, nowMs: number): Trip {
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestOffsetM: position.offsetM,
    lastAdvance: { offsetM: position.offsetM, atMs: nowMs },
    backwardRun: NO_BACKWARD_RUN,
    offRoadFixCount: 0,
  };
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

function getFurthestOffsetM(
  trip: Trip,
  { offsetM, speedKmh }: RoadPosition,
  stepM: number,
): number {
  const behindFurthestM = trip.furthestOffsetM - offsetM;
  // Driving forwards this far behind the furthest offset shows that an outlier set it.
  const wasOutlier = behindFurthestM > REVERSAL_DISTANCE_M && stepM > 0 && isDrivingSpeed(speedKmh);
  return behindFurthestM <= 0 || wasOutlier ? offsetM : trip.furthestOffsetM;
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

  const { offsetM } = position;
  const stepM = offsetM - trip.position.offsetM;
  const backwardRun = extendBackwardRun(trip, road.network, sample, stepM);
  if (
    backwardRun.distanceM >= REVERSAL_DISTANCE_M &&
    backwardRun.stepCount >= MIN_REVERSAL_STEP_COUNT
  ) {
    return reverseTrip(trip, road, sample, nowMs);
  }
  const hasAdvanced = Math.abs(offsetM - trip.lastAdvance.offsetM) >= MIN_ADVANCE_M;
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestOffsetM: getFurthestOffsetM(trip, position, stepM),
    lastAdvance: hasAdvanced ? { offsetM, atMs: nowMs } : trip.lastAdvance,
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
