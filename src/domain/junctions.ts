import type { Carriageway } from './road/carriageway';
import type { RoadNetwork } from './road/network';
import { getEndPoint, getStartPoint, type RoadPoint } from './road/roadPoint';
import { getDivergingBranches } from './roadLabels';

export interface Junction extends RoadPoint {
  name: string;
}

/** The main line or a branch. */
interface JunctionLine {
  carriageway: Carriageway;
  /** In the driving order of `carriageway`. */
  junctions: Junction[];
}

/** A branch starts at the fork, which the main line lists. */
function getJunctions({ branch, spans }: Carriageway): Junction[] {
  const { segment: first } = spans[0]!;
  const ends = spans.map(({ segment }) => ({ name: segment.toJunction, ...getEndPoint(segment) }));
  return branch === null ? [{ name: first.fromJunction, ...getStartPoint(first) }, ...ends] : ends;
}

/** Every junction once: the main line's in km order, then each branch's away from the fork. */
export function getJunctionLines(network: RoadNetwork): JunctionLine[] {
  const main = network.carriageways.filter(
    ({ branch, direction }) => branch === null && direction === network.directions[0],
  );
  const branches = getDivergingBranches(network);
  return [...main, ...branches].map(carriageway => ({
    carriageway,
    junctions: getJunctions(carriageway),
  }));
}
