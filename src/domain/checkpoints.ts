import type { Checkpoint } from '../shared/api/types';
import { findCarriagewayMatch } from './road/geometry';
import { findCarriageway, type RoadNetwork } from './road/network';
import { findNetworkOffsetM } from './road/offsets';

/** Checkpoints this near to each other are at one location, such as a gantry. */
export const SAME_LOCATION_M = 25;
/** A checkpoint can stand well beside its carriageway, but not further from it than this. */
const MAX_CARRIAGEWAY_DISTANCE_M = 200;
/** The server keeps an operator's km that is up to 500 m from the coordinates. */
const MAX_LABEL_ERROR_M = 600;
const MIN_LABEL_ERROR_M = 5;

/** The checkpoint with the km of its coordinates, from which its km label can differ. */
export function locateCheckpoint(network: RoadNetwork, checkpoint: Checkpoint): Checkpoint {
  const carriageway = findCarriageway(network, checkpoint);
  const match =
    carriageway && findCarriagewayMatch(carriageway, checkpoint, MAX_CARRIAGEWAY_DISTANCE_M);
  const labelOffsetM = findNetworkOffsetM(network, checkpoint);
  if (!match || labelOffsetM === undefined) {
    return checkpoint;
  }
  const errorM = Math.abs(match.offsetM - labelOffsetM);
  return errorM >= MIN_LABEL_ERROR_M && errorM <= MAX_LABEL_ERROR_M
    ? { ...checkpoint, km: match.km }
    : checkpoint;
}

/** A checkpoint without `activeFrom` or `activeTo` has no limit on that side. */
export function isCheckpointActive(checkpoint: Checkpoint, nowMs: number): boolean {
  const hasStarted = !checkpoint.activeFrom || Date.parse(checkpoint.activeFrom) <= nowMs;
  const hasEnded = !!checkpoint.activeTo && Date.parse(checkpoint.activeTo) < nowMs;
  return hasStarted && !hasEnded;
}

/**
 * The checkpoints that are active at any of `timesMs`. Lowest limit first, so that of two at one
 * location the stricter one is shown.
 */
export function getActiveCheckpoints(checkpoints: Checkpoint[], timesMs: number[]): Checkpoint[] {
  return checkpoints
    .filter(checkpoint => timesMs.some(timeMs => isCheckpointActive(checkpoint, timeMs)))
    .sort((first, second) => first.limitKmh - second.limitKmh);
}
