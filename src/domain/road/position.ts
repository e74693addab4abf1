import type { Route } from './network';
import { findOffsetM } from './offsets';
import { getPointsOnRoute } from './ordering';
import type { RoadPoint } from './roadPoint';

/** Where the driver is. The road point and `offsetM` are on `route`. */
export interface RoadPosition extends RoadPoint {
  offsetM: number;
  speedKmh: number;
  /** The route that the driving display follows. */
  route: Route;
  /** Includes `route`. There are several until the fork has decided, and warnings use them all. */
  possibleRoutes: Route[];
}

export interface ItemAhead<Item> {
  item: Item;
  distanceM: number;
}

/** Negative when `point` is behind the driver, and undefined when no possible route passes it. */
export function findDistanceAheadM(position: RoadPosition, point: RoadPoint): number | undefined {
  for (const route of position.possibleRoutes) {
    const offsetM = findOffsetM(route, point);
    if (offsetM !== undefined) {
      return offsetM - position.offsetM;
    }
  }
  return undefined;
}

/** True when the driver passes `point` on only some of the possible routes. */
export function isBeyondFork(position: RoadPosition, point: RoadPoint): boolean {
  return position.possibleRoutes.some(route => findOffsetM(route, point) === undefined);
}

/** The points ahead on the followed route, nearest first. */
export function getPointsAhead<Point extends RoadPoint>(
  points: Point[],
  position: RoadPosition,
): ItemAhead<Point>[] {
  return getPointsOnRoute(points, position.route)
    .filter(({ offsetM }) => offsetM >= position.offsetM)
    .map(({ item, offsetM }) => ({ item, distanceM: offsetM - position.offsetM }));
}
