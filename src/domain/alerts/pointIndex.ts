import type { Direction } from '../../shared/api/types';
import { METRES_PER_KM } from '../../shared/constants/units';
import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import { getPointsAhead, type ItemAhead, type RoadPoint, type RoadPosition } from '../roadOrder';

/** Each direction's points by ascending km, so that a look-up does not scan the whole road. */
export type PointIndex<Point> = Record<Direction, Point[]>;

export function createPointIndex<Point extends RoadPoint>(points: Point[]): PointIndex<Point> {
  const sortedPoints = [...points].sort((first, second) => first.km - second.km);
  return {
    E: sortedPoints.filter(point => point.direction === 'E'),
    W: sortedPoints.filter(point => point.direction === 'W'),
  };
}

/** The points ahead in the driver's direction, up to `maxDistanceM`, nearest first. */
export function findPointsWithin<Point extends RoadPoint>(
  index: PointIndex<Point>,
  position: RoadPosition,
  maxDistanceM: number,
): ItemAhead<Point>[] {
  const points = index[position.direction];
  // One metre more, so that a point at exactly `maxDistanceM` is in the slice.
  const marginKm = (maxDistanceM + 1) / METRES_PER_KM;
  const nearbyPoints = points.slice(
    findPartitionPoint(points, ({ km }) => km < position.km - marginKm),
    findPartitionPoint(points, ({ km }) => km < position.km + marginKm),
  );
  return getPointsAhead(nearbyPoints, position).filter(
    ({ distanceM }) => distanceM <= maxDistanceM,
  );
}
