import type { Direction, RoadSegment } from '../shared/api/types';
import { METRES_PER_KM } from '../shared/constants/units';
import type { RoadPosition } from './road/position';

/** 1 when km increases in the driving direction, -1 when it decreases. */
export type KmSign = 1 | -1;

export interface RoadPoint {
  direction: Direction;
  km: number;
}

export type { RoadPosition };

export function getKmSign(segments: RoadSegment[], direction: Direction): KmSign {
  const segment = segments.find(candidate => candidate.direction === direction);
  return segment && segment.endKm < segment.startKm ? -1 : 1;
}

/** Both directions, starting with the one in which km increases. */
export function getDirections(segments: RoadSegment[]): [Direction, Direction] {
  return getKmSign(segments, 'W') === 1 ? ['W', 'E'] : ['E', 'W'];
}

export function getSegmentsInDrivingOrder(
  segments: RoadSegment[],
  direction: Direction,
): RoadSegment[] {
  const kmSign = getKmSign(segments, direction);
  return segments
    .filter(segment => segment.direction === direction)
    .sort((first, second) => (first.startKm - second.startKm) * kmSign);
}

/** The items of one direction, in the order in which a driver passes them. */
export function getPointsInDrivingOrder<Point extends RoadPoint>(
  points: Point[],
  segments: RoadSegment[],
  direction: Direction,
): Point[] {
  const kmSign = getKmSign(segments, direction);
  return points
    .filter(point => point.direction === direction)
    .sort((first, second) => (first.km - second.km) * kmSign);
}

/** A junction belongs to the section that starts there; a km beyond the road, to the nearest end. */
export function findSegmentAt(segments: RoadSegment[], point: RoadPoint): RoadSegment | undefined {
  const kmSign = getKmSign(segments, point.direction);
  const orderedSegments = getSegmentsInDrivingOrder(segments, point.direction);
  const segment = orderedSegments.find(candidate => (candidate.endKm - point.km) * kmSign > 0);
  return segment ?? orderedSegments[orderedSegments.length - 1];
}

/** The distance along the road, which is negative when `km` is behind the driver. */
export function getDistanceAheadM(position: RoadPosition, km: number): number {
  return (
    (km - position.km) * getKmSign(position.route.segments, position.direction) * METRES_PER_KM
  );
}

export interface ItemAhead<Item> {
  item: Item;
  distanceM: number;
}

/** The items ahead in the driver's direction, nearest first. */
export function getPointsAhead<Point extends RoadPoint>(
  points: Point[],
  position: RoadPosition,
): ItemAhead<Point>[] {
  return points
    .filter(point => point.direction === position.direction)
    .map(point => ({ item: point, distanceM: getDistanceAheadM(position, point.km) }))
    .filter(({ distanceM }) => distanceM >= 0)
    .sort((first, second) => first.distanceM - second.distanceM);
}
