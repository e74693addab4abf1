import CheapRuler from 'cheap-ruler';

import { findLocation } from '../../src/domain/road/geometry';
import { getRoadNetwork } from '../../src/domain/road/network';
import type { RoadPoint } from '../../src/domain/road/roadPoint';
import type { RoadSegment } from '../../src/shared/api/types';
import { HOUR_MS, SECOND_MS } from '../../src/shared/constants/units';
import type { Fix } from '../../src/shared/types/geo';

const ACCURACY_M = 5;
/** Absorbs the rounding error when the distance is a whole number of steps. */
const STEP_COUNT_TOLERANCE = 1e-6;

export type UntimedFix = Omit<Fix, 'timestampMs'>;

export interface VehiclePosition extends Omit<RoadPoint, 'branch'> {
  /** Default: the main line. */
  branch?: string | null;
  speedKmh: number;
  /** The distance from the carriageway, to the driver's right. */
  offsetM?: number;
}

export function getKmPerSecond(speedKmh: number): number {
  return (speedKmh * SECOND_MS) / HOUR_MS;
}

/** Starts at `fromKm` and ends exactly at `toKm`, so the last step may be shorter. */
export function getKmEachSecond(fromKm: number, toKm: number, speedKmh: number): number[] {
  const stepKm = getKmPerSecond(speedKmh) * Math.sign(toKm - fromKm);
  const length = Math.ceil((toKm - fromKm) / stepKm - STEP_COUNT_TOLERANCE);
  return [...Array.from({ length }, (_, index) => fromKm + index * stepKm), toKm];
}

/** What a good receiver reports at `position`, on any road. */
export function createRoadFix(segments: RoadSegment[], position: VehiclePosition): UntimedFix {
  const { branch = null, direction, km, speedKmh, offsetM = 0 } = position;
  const location = findLocation(getRoadNetwork(segments), { branch, direction, km });
  if (!location) {
    throw new Error(`segments has no carriageway with branch ${branch} and direction ${direction}`);
  }
  const ruler = new CheapRuler(location.lat, 'meters');
  const [lng, lat] = ruler.destination(
    [location.lng, location.lat],
    offsetM,
    location.bearingDeg + 90,
  );
  return { lat, lng, speedKmh, accuracyM: ACCURACY_M, headingDeg: location.bearingDeg };
}
