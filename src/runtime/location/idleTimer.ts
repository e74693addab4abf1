import { HOUR_MS, MINUTE_MS } from '../../shared/constants/units';
import { getOpenRescue } from '../../store/rescueStore';
import type { RuntimeContext } from '../context';

/** After a wake-up that no drive follows, such as a walk. */
export const WAKE_UP_TIMEOUT_MS = 5 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
/** Without automatic start, only opening the app ends a pause. */
const MANUAL_START_IDLE_TIMEOUT_MS = HOUR_MS;

interface IdleTimerOptions {
  isIdle: () => boolean;
  isAutomaticStartActive: () => boolean;
  onTimeout: () => void;
}

interface IdleTimer {
  /** Only stops the timer while `isIdle` is false. `timeoutMs` overrides the default timeout. */
  restart: (timeoutMs?: number) => void;
  stop: () => void;
}

export function createIdleTimer(
  { store }: RuntimeContext,
  { isIdle, isAutomaticStartActive, onTimeout }: IdleTimerOptions,
): IdleTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getIdleTimeoutMs(): number {
    return isAutomaticStartActive() ? IDLE_TIMEOUT_MS : MANUAL_START_IDLE_TIMEOUT_MS;
  }

  function restart(timeoutMs = getIdleTimeoutMs()): void {
    clearTimeout(timer);
    if (isIdle()) {
      timer = setTimeout(handleTimeout, timeoutMs);
    }
  }

  /** The status of an open rescue request arrives only while the process runs. */
  function handleTimeout(): void {
    if (getOpenRescue(store.rescue.getState())) {
      restart();
    } else {
      onTimeout();
    }
  }

  return { restart, stop: () => clearTimeout(timer) };
}
