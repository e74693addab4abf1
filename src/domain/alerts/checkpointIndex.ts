import type { Checkpoint, CheckpointKind } from '../../shared/api/types';
import { SAME_LOCATION_M } from '../checkpoints';
import type { RoadNetwork } from '../road/network';
import { createPointIndex, type PointIndex } from '../road/pointIndex';

export interface CheckpointIndex {
  byId: Map<string, Checkpoint>;
  byRoute: PointIndex<Checkpoint>;
  /** For a checkpoint's id, the other checkpoints at its location. Most have none. */
  colocatedById: Map<string, Set<Checkpoint>>;
}

function findColocated(byRoute: PointIndex<Checkpoint>): Map<string, Set<Checkpoint>> {
  const colocatedById = new Map<string, Set<Checkpoint>>();

  function addColocated({ id }: Checkpoint, other: Checkpoint): void {
    colocatedById.set(id, (colocatedById.get(id) ?? new Set<Checkpoint>()).add(other));
  }

  for (const points of byRoute.values()) {
    points.forEach(({ item, offsetM }, index) => {
      for (let next = index + 1; next < points.length; next++) {
        const other = points[next]!;
        if (other.offsetM - offsetM > SAME_LOCATION_M) {
          break;
        }
        addColocated(item, other.item);
        addColocated(other.item, item);
      }
    });
  }
  return colocatedById;
}

export function createCheckpointIndex(
  network: RoadNetwork,
  checkpoints: Checkpoint[],
): CheckpointIndex {
  const byRoute = createPointIndex(network, checkpoints);
  return {
    byId: new Map(checkpoints.map(checkpoint => [checkpoint.id, checkpoint])),
    byRoute,
    colocatedById: findColocated(byRoute),
  };
}

/** Lowest first: a zone's start, because its limit continues beyond the location. */
function getKindRank(kind: CheckpointKind): number {
  if (kind === 'average_start') {
    return 0;
  }
  return kind === 'average_end' ? 2 : 1;
}

function compareByPrecedence(first: Checkpoint, second: Checkpoint): number {
  return (
    getKindRank(first.kind) - getKindRank(second.kind) ||
    first.limitKmh - second.limitKmh ||
    first.id.localeCompare(second.id)
  );
}

/**
 * The one checkpoint that alerts for the location of `checkpoint`, with the lowest limit there.
 * Only those for which `isEnabled` is true count.
 */
export function mergeColocated(
  index: CheckpointIndex,
  checkpoint: Checkpoint,
  isEnabled: (other: Checkpoint) => boolean,
): Checkpoint {
  const others = [...(index.colocatedById.get(checkpoint.id) ?? [])].filter(isEnabled);
  if (others.length === 0) {
    return checkpoint;
  }
  const group = [checkpoint, ...others].sort(compareByPrecedence);
  return { ...group[0]!, limitKmh: Math.min(...group.map(({ limitKmh }) => limitKmh)) };
}
