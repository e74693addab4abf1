import { HOUR_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import { getOpenRescue, isRescueConfirmed } from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';

const RESCUE_LIFETIME_MS = 6 * HOUR_MS;

/** Ends the request after its lifetime, so that one that the desk never closed blocks no other. */
export function startRescueExpiry({ store }: RuntimeContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateExpiry(): void {
    clearTimeout(timer);
    const { request } = store.rescue.getState();
    if (!request) {
      return;
    }
    const remainingMs = request.requestedAtMs + RESCUE_LIFETIME_MS - Date.now();
    if (remainingMs > 0) {
      timer = setTimeout(updateExpiry, Math.min(remainingMs, RESCUE_LIFETIME_MS));
      return;
    }
    const isOpenAtDesk =
      getOpenRescue(store.rescue.getState()) !== null && isRescueConfirmed(request);
    store.rescue.setState({ request: null, expiredRequest: isOpenAtDesk ? request : null });
  }

  updateExpiry();
  return combineUnsubscribes(
    store.rescue.subscribe(updateExpiry),
    // Timers do not advance while the phone sleeps.
    store.session.subscribe(updateExpiry),
    () => clearTimeout(timer),
  );
}
