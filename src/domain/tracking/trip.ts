import type { Coordinates, Fix } from '../../shared/types/geo';
import {
  findDirection,
  findNearestRoadPoint,
  type RoadIndex,
  type RoadMatch,
} from '../roadGeometry';
import { getDistanceAheadM, type RoadPosition } from '../roadOrder';
import { isDrivingSpeed, type Sample } from './fixHistory';
import { findEntryMatch, isAlongRoad } from './roadEntry';

const MAX_ON_ROAD_DISTANCE_M = 80;
const EXIT_FIX_COUNT = 3;
const REVERSAL_DISTANCE_M = 60;
/** An outlier, and the return from one, also cover the reversal distance, but in fewer steps. */
const MIN_REVERSAL_STEP_COUNT = 3;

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
  furthestKm: number;
  backwardRun: BackwardRun;
  offRoadFixCount: number;
}

export function startTrip(position: RoadPosition, sample: Sample, nowMs: number): Trip {
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestKm: position.km,
    backwardRun: NO_BACKWARD_RUN,
    offRoadFixCount: 0,
  };
}

/** Prefers the driver's own carriageway, even when the other is nearer. */
function findMatch(
  index: RoadIndex,
  point: Coordinates,
  { direction }: RoadPosition,
): RoadMatch | undefined {
  return (
    findNearestRoadPoint(index, point, MAX_ON_ROAD_DISTANCE_M, direction) ??
    findNearestRoadPoint(index, point, MAX_ON_ROAD_DISTANCE_M)
  );
}

function countOffRoadFix(trip: Trip): Trip | null {
  const offRoadFixCount = trip.offRoadFixCount + 1;
  return offRoadFixCount < EXIT_FIX_COUNT ? { ...trip, offRoadFixCount } : null;
}

function extendBackwardRun(
  trip: Trip,
  index: RoadIndex,
  sample: Sample,
  stepM: number,
): BackwardRun {
  const { backwardRun: run } = trip;
  if (stepM > 0 || !findEntryMatch(index, sample)) {
    return NO_BACKWARD_RUN;
  }
  return isAlongRoad(trip.sample, sample, stepM)
    ? { distanceM: run.distanceM - stepM, stepCount: run.stepCount + 1 }
    : run;
}

function getFurthestKm(trip: Trip, position: RoadPosition, stepM: number): number {
  const behindFurthestM = getDistanceAheadM(position, trip.furthestKm);
  // Driving forwards this far behind the furthest km shows that an outlier set it.
  const wasOutlier =
    behindFurthestM > REVERSAL_DISTANCE_M && stepM > 0 && isDrivingSpeed(position.speedKmh);
  return behindFurthestM <= 0 || wasOutlier ? position.km : trip.furthestKm;
}

function reverseTrip(
  index: RoadIndex,
  position: RoadPosition,
  sample: Sample,
  nowMs: number,
): Trip | null {
  const kmSign = position.kmSign === 1 ? -1 : 1;
  const direction = findDirection(index, kmSign);
  if (!direction) {
    return null;
  }
  const reversed: RoadPosition = { ...position, direction, kmSign };
  const { km } = findMatch(index, sample, reversed) ?? position;
  return startTrip({ ...reversed, km }, sample, nowMs);
}

/** Returns null when the driver has left the road. */
export function applySample(
  trip: Trip,
  index: RoadIndex,
  sample: Sample,
  nowMs: number,
): Trip | null {
  const match = findMatch(index, sample, trip.position);
  if (!match) {
    return countOffRoadFix(trip);
  }

  const position = { ...trip.position, km: match.km, speedKmh: sample.speedKmh };
  const stepM = getDistanceAheadM(trip.position, match.km);
  const backwardRun = extendBackwardRun(trip, index, sample, stepM);
  if (
    backwardRun.distanceM >= REVERSAL_DISTANCE_M &&
    backwardRun.stepCount >= MIN_REVERSAL_STEP_COUNT
  ) {
    return reverseTrip(index, position, sample, nowMs);
  }
  return {
    position,
    sample,
    receivedAtMs: nowMs,
    furthestKm: getFurthestKm(trip, position, stepM),
    backwardRun,
    offRoadFixCount: 0,
  };
}

/** An inaccurate fix moves nothing, and counts as off the road only when it cannot be on it. */
export function applyInaccurateFix(trip: Trip, index: RoadIndex, fix: Fix): Trip | null {
  const mayBeOnRoad = findNearestRoadPoint(index, fix, MAX_ON_ROAD_DISTANCE_M + fix.accuracyM);
  return mayBeOnRoad ? trip : countOffRoadFix(trip);
}
