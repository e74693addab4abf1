import type { Checkpoint } from '../../shared/api/types';
import { SAME_LOCATION_M } from '../checkpoints';
import type { OffsetRange } from '../road/carriageway';
import type { RoadNetwork, Route } from '../road/network';
import { getPointsOnRoute, type ItemOnRoute } from '../road/ordering';

/** An average-speed zone on one route. */
export interface Zone extends OffsetRange {
  start: Checkpoint;
  end: Checkpoint;
}

/** Where two zones share a gantry, the first one's end precedes the second one's start. */
function getPairingOffsetM({ item, offsetM }: ItemOnRoute<Checkpoint>): number {
  return item.kind === 'average_end' ? offsetM - SAME_LOCATION_M : offsetM;
}

/** Pairs each `average_end` with the `average_start` just before it, in driving order. */
export function getZones(checkpoints: Checkpoint[], route: Route): Zone[] {
  const gantries = getPointsOnRoute(
    checkpoints.filter(({ kind }) => kind === 'average_start' || kind === 'average_end'),
    route,
  ).sort((first, second) => getPairingOffsetM(first) - getPairingOffsetM(second));
  return gantries.flatMap((start, index) => {
    const end = gantries[index + 1];
    return start.item.kind === 'average_start' && end?.item.kind === 'average_end'
      ? [{ start: start.item, end: end.item, startM: start.offsetM, endM: end.offsetM }]
      : [];
  });
}

/** The zone that `checkpoint` starts or ends, if it does. */
export function findZone(
  network: RoadNetwork,
  checkpoints: Checkpoint[],
  checkpoint: Checkpoint,
): Zone | undefined {
  return network.routes
    .flatMap(route => getZones(checkpoints, route))
    .find(({ start, end }) => start.id === checkpoint.id || end.id === checkpoint.id);
}
