import type { Carriageway } from '../../src/domain/road/carriageway';
import { findCarriageway, getRoadNetwork } from '../../src/domain/road/network';
import { findNetworkOffsetM, getRoadPointAt, roundRoadPoint } from '../../src/domain/road/offsets';
import type { CarriagewayKey, RoadPoint, RoadRange } from '../../src/domain/road/roadPoint';
import type { RoadSegment } from '../../src/shared/api/types';

/** A location that exists on any road. */
export interface RelativeLocation {
  /** 0 is the direction in which the main line's km increase. */
  directionIndex: 0 | 1;
  /** On the first branch, or on the main line of a road without one. */
  isOnBranch?: boolean;
  /** 0 at the carriageway's start, and 1 at its end. */
  fraction: number;
}

export function resolveLocation(segments: RoadSegment[], location: RelativeLocation): RoadPoint {
  const network = getRoadNetwork(segments);
  const branch = location.isOnBranch ? (network.branches[0] ?? null) : null;
  const direction = network.directions[location.directionIndex];
  const carriageway = getCarriageway(segments, { branch, direction });
  const { startM, endM } = carriageway;
  const point = getRoadPointAt(carriageway, startM + (endM - startM) * location.fraction);
  return { ...point, km: Number(point.km.toFixed(1)) };
}

/** From `startM` to `endM` after `point` in the driving direction, cut off at the line's ends. */
export function getRangeAround(
  segments: RoadSegment[],
  point: RoadPoint,
  { startM = 0, endM }: { startM?: number; endM: number },
): RoadRange {
  const carriageway = getCarriageway(segments, point);
  const offsetM = findNetworkOffsetM(getRoadNetwork(segments), point)!;
  const getKm = (distanceM: number): number =>
    roundRoadPoint(getRoadPointAt(carriageway, offsetM + distanceM)).km;
  const { branch, direction } = point;
  return { branch, direction, startKm: getKm(startM), endKm: getKm(endM) };
}

function getCarriageway(segments: RoadSegment[], key: CarriagewayKey): Carriageway {
  const carriageway = findCarriageway(getRoadNetwork(segments), key);
  if (!carriageway) {
    throw new Error(`The road has no branch ${key.branch} in direction ${key.direction}.`);
  }
  return carriageway;
}
