import { SECOND_MS } from '../shared/constants/units';
import type { Unsubscribe } from '../shared/services';
import { CLOCK_TOLERANCE_MS } from '../store/serverClockStore';
import { combineUnsubscribes, type RuntimeContext } from './context';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Resets the stored offset when the phone's clock jumps by that offset, which needs no server.
 * A launch or any other jump, such as sleep, can hide a correction, so it unconfirms the offset.
 */
export function startClockCorrection({ store: { serverClock } }: RuntimeContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    clearTimeout(timer);
    const { offsetMs } = serverClock.getState();
    if (offsetMs === 0) {
      return;
    }
    const expectedTimeMs = Date.now() + CHECK_INTERVAL_MS;
    timer = setTimeout(() => {
      const jumpMs = Date.now() - expectedTimeMs;
      if (Math.abs(jumpMs - offsetMs) < CLOCK_TOLERANCE_MS) {
        serverClock.setState({ offsetMs: 0 });
      } else if (Math.abs(jumpMs) >= CLOCK_TOLERANCE_MS) {
        serverClock.setState({ isConfirmed: false });
      }
      scheduleCheck();
    }, CHECK_INTERVAL_MS);
  }

  if (serverClock.getState().isConfirmed) {
    serverClock.setState({ isConfirmed: false });
  }
  scheduleCheck();
  return combineUnsubscribes(serverClock.subscribe(scheduleCheck), () => clearTimeout(timer));
}
