import type { Checkpoint } from '../shared/api/types';

/** A checkpoint without `activeFrom` or `activeTo` has no limit on that side. */
export function isCheckpointActive(checkpoint: Checkpoint, nowMs: number): boolean {
  const hasStarted = !checkpoint.activeFrom || Date.parse(checkpoint.activeFrom) <= nowMs;
  const hasEnded = !!checkpoint.activeTo && Date.parse(checkpoint.activeTo) < nowMs;
  return hasStarted && !hasEnded;
}
