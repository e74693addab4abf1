import { MINUTE_MS } from '../../shared/constants/units';
import { refreshPowerRestrictions } from '../../store/permissionsStore';
import type { RuntimeContext } from '../context';
import type { StatusNotices } from './statusNotices';

const CHECK_INTERVAL_MS = MINUTE_MS;
/** Until then the position is estimated, as in a tunnel, and alerts continue. */
const MAX_SIGNAL_GAP_MS = 5 * MINUTE_MS;

interface SignalWatchdog {
  /** Counts the time without a fix from now. */
  restart: () => void;
  stop: () => void;
}

/** Posts a notification when the location watch delivers no fixes in the background. */
export function createSignalWatchdog(
  { services, store }: RuntimeContext,
  notices: StatusNotices,
): SignalWatchdog {
  let timer: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function restart(): void {
    stop();
    const wasOnRoad = store.tracking.getState().position !== null;
    let gapMs = 0;

    async function checkGap(): Promise<void> {
      gapMs += CHECK_INTERVAL_MS;
      // Battery Saver can switch itself on during a trip.
      await refreshPowerRestrictions(services, store.permissions);
      const { isLocationSwitchedOff, isBatterySaverOn } = store.permissions.getState();
      if (timer !== ownTimer || isLocationSwitchedOff) {
        return;
      }
      if (isBatterySaverOn) {
        notices.showInterruption('batterySaver');
      } else if (wasOnRoad && gapMs >= MAX_SIGNAL_GAP_MS) {
        notices.showInterruption('noSignal');
      }
    }

    const ownTimer = setInterval(() => void checkGap(), CHECK_INTERVAL_MS);
    timer = ownTimer;
  }

  return { restart, stop };
}
