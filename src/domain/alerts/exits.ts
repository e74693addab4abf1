import type { TrafficEvent } from '../../shared/api/types';
import { getEventKind } from '../../shared/utils/eventKind';
import { getRampJunctions } from '../ramps';
import type { RoadNetwork, Route } from '../road/network';
import { JUNCTION_TOLERANCE_M } from '../road/offsets';
import type { Hazard } from './hazardGroups';

export interface Exit {
  name: string;
  offsetM: number;
  /** The event that closes its ramp, if any. */
  rampClosure: TrafficEvent | undefined;
  /** False when its ramp is closed, or it lies inside a closed carriageway. */
  isOpen: boolean;
}

export function isCarriagewayClosure({ event }: Hazard): boolean {
  return event.type === 'closure' && event.scope === 'carriageway';
}

/** A fork may have no ramp, so it is never named as an exit. */
function getForkNames({ routes }: RoadNetwork): string[] {
  return routes.flatMap(({ segments }) =>
    segments
      .filter((segment, index) => index > 0 && segment.branch !== segments[index - 1]?.branch)
      .map(segment => segment.fromJunction),
  );
}

function isInside(offsetM: number, { startM, endM }: Hazard): boolean {
  return startM + JUNCTION_TOLERANCE_M < offsetM && offsetM <= endM + JUNCTION_TOLERANCE_M;
}

/** The exits of `route` in driving order. `events` are the active events on it. */
export function getExits(network: RoadNetwork, route: Route, events: Hazard[]): Exit[] {
  const forkNames = getForkNames(network);
  const closures = events.filter(isCarriagewayClosure);
  const rampClosuresByJunction = new Map(
    events
      .filter(({ event }) => getEventKind(event) === 'exit_closure')
      .flatMap(closure =>
        getRampJunctions(closure, route).map(name => [name, closure.event] as const),
      ),
  );
  return route.spans
    .filter(({ segment }) => !forkNames.includes(segment.toJunction))
    .map(({ segment: { toJunction: name }, endM: offsetM }) => {
      const rampClosure = rampClosuresByJunction.get(name);
      const isOpen = !rampClosure && !closures.some(closure => isInside(offsetM, closure));
      return { name, offsetM, rampClosure, isOpen };
    });
}
