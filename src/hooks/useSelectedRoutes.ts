import { findRoute, type RoadNetwork, type Route } from '../domain/road/network';
import { useCommuteState } from './useCommute';

/** The route of the branch switch in each direction, in display order. */
export function useSelectedRoutes(network: RoadNetwork): Route[] {
  const selectedBranch = useCommuteState(state => state.selectedBranch);
  const branch = network.branches.find(name => name === selectedBranch) ?? null;
  return network.directions.flatMap(direction => findRoute(network, { branch, direction }) ?? []);
}
