import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import type { RoadNetwork, Route } from './network';
import { getPointsOnRoute, type ItemOnRoute } from './ordering';
import type { ItemAhead, RoadPosition } from './position';
import type { RoadPoint } from './roadPoint';

/** Each route's points in driving order, so that a look-up does not scan the whole road. */
export type PointIndex<Point> = Map<Route, ItemOnRoute<Point>[]>;

export function createPointIndex<Point extends RoadPoint>(
  network: RoadNetwork,
  points: Point[],
): PointIndex<Point> {
  return new Map(network.routes.map(route => [route, getPointsOnRoute(points, route)]));
}

/** The points up to `maxDistanceM` ahead on any possible route, nearest first, each once. */
export function findPointsWithin<Point extends RoadPoint>(
  index: PointIndex<Point>,
  position: RoadPosition,
  maxDistanceM: number,
): ItemAhead<Point>[] {
  const pointsAhead: ItemAhead<Point>[] = [];
  for (const route of position.possibleRoutes) {
    const points = index.get(route) ?? [];
    const pointsInRange = points.slice(
      findPartitionPoint(points, ({ offsetM }) => offsetM < position.offsetM),
      findPartitionPoint(points, ({ offsetM }) => offsetM <= position.offsetM + maxDistanceM),
    );
    for (const { item, offsetM } of pointsInRange) {
      if (!pointsAhead.some(other => other.item === item)) {
        pointsAhead.push({ item, distanceM: offsetM - position.offsetM });
      }
    }
  }
  return pointsAhead.sort((first, second) => first.distanceM - second.distanceM);
}
