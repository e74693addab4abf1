import type { DirectionChoice } from '../shared/types/listFilters';
import type { RoadNetwork } from './road/network';
import { sortByLineInDrivingOrder } from './road/ordering';
import type { RoadPoint } from './road/roadPoint';

/** One direction's items in driving order, or both directions' in km order, line by line. */
export function selectInListOrder<Item>(
  network: RoadNetwork,
  choice: DirectionChoice,
  items: Item[],
  getPoint: (item: Item) => RoadPoint,
): Item[] {
  if (choice !== 'both') {
    return sortByLineInDrivingOrder(network, choice, items, getPoint);
  }
  const [direction] = network.directions;
  return sortByLineInDrivingOrder(network, direction, items, item => {
    const { branch, km } = getPoint(item);
    return { branch, direction, km };
  });
}
