import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';
import type { Unsubscribe } from '../shared/services';
import { isWithinAge } from '../shared/utils/isWithinAge';
import type { AppStore } from '../store/appStore';
import { CLOCK_TOLERANCE_MS } from '../store/serverClockStore';
import { combineUnsubscribes, type RuntimeContext } from './context';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;
/** Longer than the slowest polling interval. */
const MAX_CONFIRMATION_AGE_MS = 10 * MINUTE_MS;

/** Without a recent reply, the phone's clock may have been corrected while the app was closed. */
export function isClockOffsetConfirmed({ queryClient, queries }: AppStore): boolean {
  const repliedAtMs = queryClient.getQueryState(queries.events.queryKey)?.dataUpdatedAt ?? 0;
  return isWithinAge(repliedAtMs, Date.now(), MAX_CONFIRMATION_AGE_MS);
}

/**
 * Resets the stored offset when the phone's clock jumps by that offset, which needs no server.
 * Any other jump is ignored, because it looks the same as the phone having slept.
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
      }
      scheduleCheck();
    }, CHECK_INTERVAL_MS);
  }

  scheduleCheck();
  return combineUnsubscribes(serverClock.subscribe(scheduleCheck), () => clearTimeout(timer));
}
