/** A `timeMs` far in the future, left by a clock that was set back, is not recent either. */
export function isWithinAge(timeMs: number, nowMs: number, maxAgeMs: number): boolean {
  return Math.abs(nowMs - timeMs) <= maxAgeMs;
}
