import type { Direction, RoadSegment } from '../shared/api/types';
import { METRES_PER_KM } from '../shared/constants/units';
import type { Coordinates, Fix } from '../shared/types/geo';
import { findNearestRoadPoint, getLocationAtKm, getRoadIndex } from './roadGeometry';
import { getDirections } from './roadOrder';

const MAX_ROAD_DISTANCE_M = 200;
/** A driver who reads a whole km from the nearest sign is at most half a km from it. */
const WHOLE_KM_ACCURACY_M = 500;
const FRACTIONAL_KM_ACCURACY_M = 100;

/** A position as it is given to the operator. */
export interface StatedPosition extends Coordinates {
  /** `manual` is the driver's own statement, placed on the road's geometry. */
  source: 'gps' | 'manual';
  accuracyM: number;
  /** Null away from the road. */
  km: number | null;
}

function roundKm(km: number): number {
  return Math.round(km * METRES_PER_KM) / METRES_PER_KM;
}

export function getFixPosition(segments: RoadSegment[], fix: Fix): StatedPosition {
  const { lat, lng, accuracyM } = fix;
  const roadPoint = findNearestRoadPoint(getRoadIndex(segments), fix, MAX_ROAD_DISTANCE_M);
  return { source: 'gps', lat, lng, accuracyM, km: roadPoint ? roundKm(roadPoint.km) : null };
}

/** Without a `direction`, it uses either carriageway, because they are only metres apart. */
export function getKmPostPosition(
  segments: RoadSegment[],
  km: number,
  direction: Direction | null,
): StatedPosition {
  const roadPoint = { km, direction: direction ?? getDirections(segments)[0] };
  const { lat, lng } = getLocationAtKm(getRoadIndex(segments), roadPoint);
  const accuracyM = Number.isInteger(km) ? WHOLE_KM_ACCURACY_M : FRACTIONAL_KM_ACCURACY_M;
  return { source: 'manual', lat, lng, accuracyM, km };
}

/** The middle of `segment`, with an accuracy that covers all of it. */
export function getSectionPosition(segments: RoadSegment[], segment: RoadSegment): StatedPosition {
  const { startKm, endKm, direction } = segment;
  const middle = getKmPostPosition(segments, roundKm((startKm + endKm) / 2), direction);
  return { ...middle, accuracyM: Math.round((Math.abs(endKm - startKm) * METRES_PER_KM) / 2) };
}
