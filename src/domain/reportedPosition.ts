import type { Direction, RoadSegment } from '../shared/api/types';
import { HOUR_MS, METRES_PER_KM } from '../shared/constants/units';
import type { Coordinates, Fix } from '../shared/types/geo';
import { getSegmentLengthM } from './road/carriageway';
import { findLocation, findMatches, type RoadMatch } from './road/geometry';
import type { RoadNetwork } from './road/network';
import { roundRoadPoint } from './road/offsets';
import type { RoadPoint } from './road/roadPoint';

const MAX_ROAD_DISTANCE_M = 200;
const MAX_EXACT_ACCURACY_M = 100;
/** A driver who reads a whole km from the nearest post is at most half a km from it. */
const WHOLE_KM_ACCURACY_M = 500;
const FRACTIONAL_KM_ACCURACY_M = 100;
/** The most that a car is assumed to have moved since its last fix: the length of a long tunnel. */
const MAX_UNOBSERVED_DISTANCE_M = 5_000;
/** For a fix without a speed. */
const ASSUMED_SPEED_KMH = 90;

/** A position as it is sent to the operator. */
export interface ReportedPosition extends Coordinates {
  /** `manual` is the driver's own input, placed on the road's geometry. */
  source: 'gps' | 'manual';
  accuracyM: number;
  /** Null on the main line, and whenever `km` is null. */
  branch: string | null;
  /** Null away from the road, and when an inaccurate fix could be on either line of a fork. */
  km: number | null;
}

/** False when the km must be presented as approximate. */
export function isExactPosition({ accuracyM }: Pick<ReportedPosition, 'accuracyM'>): boolean {
  return accuracyM <= MAX_EXACT_ACCURACY_M;
}

function findUnambiguousMatch(network: RoadNetwork, fix: Fix): RoadMatch | undefined {
  const radiusM = Math.max(MAX_ROAD_DISTANCE_M, fix.accuracyM);
  const [nearest, ...others] = findMatches(network.carriageways, fix, radiusM);
  if (!nearest || nearest.distanceM > MAX_ROAD_DISTANCE_M) {
    return undefined;
  }
  const isAmbiguous =
    !isExactPosition(fix) && others.some(({ branch }) => branch !== nearest.branch);
  return isAmbiguous ? undefined : nearest;
}

export function getFixPosition(network: RoadNetwork, fix: Fix): ReportedPosition {
  const { lat, lng, accuracyM } = fix;
  const match = findUnambiguousMatch(network, fix);
  const { branch, km } = match ? roundRoadPoint(match) : { branch: null, km: null };
  return { source: 'gps', lat, lng, accuracyM, branch, km };
}

/** The position of an old fix, with an accuracy that covers the distance driven in `ageMs`. */
export function getLastKnownPosition(
  network: RoadNetwork,
  fix: Fix,
  ageMs: number,
): ReportedPosition {
  const drivenM = ((fix.speedKmh ?? ASSUMED_SPEED_KMH) * METRES_PER_KM * ageMs) / HOUR_MS;
  const accuracyM = Math.round(fix.accuracyM + Math.min(drivenM, MAX_UNOBSERVED_DISTANCE_M));
  return { ...getFixPosition(network, fix), accuracyM };
}

/** Without a `direction` it uses either carriageway, because they are only metres apart. */
export function getRoadPoint(
  network: RoadNetwork,
  { branch, km }: Omit<RoadPoint, 'direction'>,
  direction: Direction | null,
): RoadPoint {
  return { branch, km, direction: direction ?? network.directions[0] };
}

export function getKmPostPosition(network: RoadNetwork, point: RoadPoint): ReportedPosition {
  const { branch, km } = point;
  const location = findLocation(network, point);
  if (!location) {
    throw new RangeError(`The road has no branch "${branch}" in direction ${point.direction}`);
  }
  const accuracyM = Number.isInteger(km) ? WHOLE_KM_ACCURACY_M : FRACTIONAL_KM_ACCURACY_M;
  return { source: 'manual', lat: location.lat, lng: location.lng, accuracyM, branch, km };
}

/** The middle of `segment`, with an accuracy that covers all of it. */
export function getSectionPosition(network: RoadNetwork, segment: RoadSegment): ReportedPosition {
  const middle = roundRoadPoint({ ...segment, km: (segment.startKm + segment.endKm) / 2 });
  const accuracyM = Math.round(getSegmentLengthM(segment) / 2);
  return { ...getKmPostPosition(network, middle), accuracyM };
}
