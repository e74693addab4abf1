import type { Direction } from '../../shared/api/types';
import type { RoadNetwork, Route } from './network';
import { findNetworkOffsetM, findOffsetM } from './offsets';
import type { RoadPoint } from './roadPoint';

export interface ItemOnRoute<Item> {
  item: Item;
  offsetM: number;
}

/** The points that `route` passes, in driving order. */
export function getPointsOnRoute<Point extends RoadPoint>(
  points: Point[],
  route: Route,
): ItemOnRoute<Point>[] {
  return points
    .flatMap(item => {
      const offsetM = findOffsetM(route, item);
      return offsetM === undefined ? [] : [{ item, offsetM }];
    })
    .sort((first, second) => first.offsetM - second.offsetM);
}

/**
 * The items of `direction` on every line, for a list. The main line comes first, then each branch,
 * each in driving order. An item on a branch that the road lacks comes last.
 */
export function sortByLineInDrivingOrder<Item>(
  network: RoadNetwork,
  direction: Direction,
  items: Item[],
  getPoint: (item: Item) => RoadPoint,
): Item[] {
  const lines = [null, ...network.branches];
  return items
    .map(item => ({ item, point: getPoint(item) }))
    .filter(({ point }) => point.direction === direction)
    .map(({ item, point }) => ({
      item,
      lineIndex: lines.includes(point.branch) ? lines.indexOf(point.branch) : lines.length,
      offsetM: findNetworkOffsetM(network, point) ?? 0,
    }))
    .sort((first, second) => first.lineIndex - second.lineIndex || first.offsetM - second.offsetM)
    .map(({ item }) => item);
}
