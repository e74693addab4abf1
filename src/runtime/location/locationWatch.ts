import { SECOND_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import type { Fix } from '../../shared/types/geo';
import type { RuntimeContext } from '../context';

/** The switch can be turned on from the quick settings, which the app is not told about. */
const SWITCHED_OFF_RETRY_MS = 10 * SECOND_MS;
/** A new watch reports within this time that location is still off. */
const SWITCHED_OFF_REPORT_MS = 2 * SECOND_MS;

interface LocationWatch {
  /** Replaces the active watch, if there is one. */
  restart: () => void;
  stop: () => void;
  isActive: () => boolean;
}

/** The app's only location watch. It also keeps `isLocationSwitchedOff` up to date. */
export function createLocationWatch(
  { services, store }: RuntimeContext,
  onFix: (fix: Fix) => void,
): LocationWatch {
  let unsubscribe: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function markSwitchedOn(): void {
    if (store.permissions.getState().isLocationSwitchedOff) {
      clearTimeout(timer);
      store.permissions.setState({ isLocationSwitchedOff: false });
    }
  }

  function handleSwitchedOff(): void {
    // Android reports the same error when it has only approximate location.
    if (store.permissions.getState().permissions.location === 'granted') {
      clearTimeout(timer);
      timer = setTimeout(restart, SWITCHED_OFF_RETRY_MS);
      store.permissions.setState({ isLocationSwitchedOff: true });
    }
  }

  function handleFix(fix: Fix): void {
    markSwitchedOn();
    onFix(fix);
  }

  function stop(): void {
    clearTimeout(timer);
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function restart(): void {
    stop();
    if (store.permissions.getState().isLocationSwitchedOff) {
      timer = setTimeout(markSwitchedOn, SWITCHED_OFF_REPORT_MS);
    }
    unsubscribe = services.location.watchPosition({
      onFix: handleFix,
      onSwitchedOff: handleSwitchedOff,
    });
  }

  return { restart, stop, isActive: () => unsubscribe !== undefined };
}
