import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE_DP = 32;

// One for the whole app: the first tap often replaces its control with another.
let previousTap = { timeMs: -Infinity, x: 0, y: 0 };

/**
 * Records a tap, and returns true if it closely follows the previous one at the same point.
 * It uses the event's own time, because rendering the first tap's result can delay the second.
 * An activation without coordinates, as by a screen reader, is never a repeated tap.
 */
export function detectRepeatedTap(event: GestureResponderEvent | undefined): boolean {
  if (event?.nativeEvent?.pageX === undefined) {
    return false;
  }
  const tap = { timeMs: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  const intervalMs = Math.abs(tap.timeMs - previousTap.timeMs);
  const distanceDp = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
  previousTap = tap;
  return intervalMs < MAX_INTERVAL_MS && distanceDp < MAX_DISTANCE_DP;
}
