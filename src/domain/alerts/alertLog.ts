import { MINUTE_MS } from '../../shared/constants/units';

const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

export interface AlertLogEntry {
  checkpointId: string;
  firedAt: string;
}

/** A time far in the future, left by a clock that was set back, is not recent either. */
export function isTooRecentToRepeat(firedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - firedAtMs) < REPEAT_INTERVAL_MS;
}

function getRecentEntries(log: AlertLogEntry[], nowMs: number): AlertLogEntry[] {
  return log.filter(entry => isTooRecentToRepeat(Date.parse(entry.firedAt), nowMs));
}

export function wasAlertedRecently(
  log: AlertLogEntry[],
  checkpointId: string,
  nowMs: number,
): boolean {
  return getRecentEntries(log, nowMs).some(entry => entry.checkpointId === checkpointId);
}

/** Returns `log` itself when it has no entry for `checkpointId`. */
export function removeFromAlertLog(log: AlertLogEntry[], checkpointId: string): AlertLogEntry[] {
  const otherEntries = log.filter(entry => entry.checkpointId !== checkpointId);
  return otherEntries.length < log.length ? otherEntries : log;
}

/** Replaces the checkpoint's entry, and drops the entries that no longer suppress anything. */
export function writeToAlertLog(
  log: AlertLogEntry[],
  checkpointId: string,
  nowMs: number,
): AlertLogEntry[] {
  return [
    ...removeFromAlertLog(getRecentEntries(log, nowMs), checkpointId),
    { checkpointId, firedAt: new Date(nowMs).toISOString() },
  ];
}
