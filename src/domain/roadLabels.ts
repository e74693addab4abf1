import type { TFunction } from 'i18next';

import type { Road, StaticData } from '../shared/api/types';
import type { Carriageway } from './road/carriageway';
import { findCarriageway, getRoadNetwork, type RoadNetwork } from './road/network';
import { type CarriagewayKey, getOppositeDirection } from './road/roadPoint';

/** Where the route over `branch`, or along the main line, ends in `direction`. */
export function getDestination(road: Road, { branch, direction }: CarriagewayKey): string {
  const { destinations } = road.branches.find(({ name }) => name === branch) ?? road;
  return destinations[direction];
}

/** True for the carriageway of a branch that leads to the main line, not away from it. */
function isMergingBranch(network: RoadNetwork, key: CarriagewayKey): boolean {
  const lastJunction = findCarriageway(network, key)?.spans.at(-1)?.segment.toJunction;
  const mainSpans = findCarriageway(network, { ...key, branch: null })?.spans ?? [];
  return (
    key.branch !== null &&
    mainSpans.some(
      ({ segment }) => segment.fromJunction === lastJunction || segment.toJunction === lastJunction,
    )
  );
}

/** Each branch's carriageway that leads away from the main line. */
export function getDivergingBranches(network: RoadNetwork): Carriageway[] {
  return network.carriageways.filter(
    carriageway => carriageway.branch !== null && !isMergingBranch(network, carriageway),
  );
}

/** "Towards Pisa". A merging branch shares its destination with the main line, so: "From Pisa". */
export function formatDirection(
  { road, segments }: Pick<StaticData, 'road' | 'segments'>,
  key: CarriagewayKey,
  t: TFunction,
): string {
  if (isMergingBranch(getRoadNetwork(segments), key)) {
    const direction = getOppositeDirection(key.direction);
    return t('common.from', { origin: getDestination(road, { ...key, direction }) });
  }
  return t('common.towards', { destination: getDestination(road, key) });
}
