import { MINUTE_MS } from '../../shared/constants/units';

const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;
/** A long pass renews its time, so that a restart in a queue does not repeat the alert. */
const RENEWAL_INTERVAL_MS = MINUTE_MS;

/** One approach to a checkpoint, from the alert distance until a fix is beyond it. */
export interface CheckpointPass {
  /** The checkpoint's offset and limit when the pass started. */
  offsetM: number;
  limitKmh: number;
  initialDistanceM: number;
  /** A second pass within the repeat interval, which has no tone and no card. */
  isSuppressed: boolean;
  isDismissed: boolean;
  hasOverspeedFired: boolean;
}

export interface AlertLogEntry {
  checkpointId: string;
  firedAt: string;
  /** Null once a fix has been beyond the checkpoint. */
  pass: CheckpointPass | null;
}

/** A time far in the future, left by a clock that was set back, is not recent either. */
export function isTooRecentToRepeat(firedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - firedAtMs) < REPEAT_INTERVAL_MS;
}

export function isRenewalDue(renewedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - renewedAtMs) >= RENEWAL_INTERVAL_MS;
}

export function dismissPass(log: AlertLogEntry[], checkpointId: string): AlertLogEntry[] {
  return log.map(entry =>
    entry.checkpointId === checkpointId && entry.pass
      ? { ...entry, pass: { ...entry.pass, isDismissed: true } }
      : entry,
  );
}

export function isRecentEntry({ firedAt }: AlertLogEntry, nowMs: number): boolean {
  return isTooRecentToRepeat(Date.parse(firedAt), nowMs);
}
