import { useSession } from '../../../hooks/useAppStore';
import { useStatusFreshness } from '../../../hooks/useStatusFreshness';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';
import { useNowMs } from '../../../shared/hooks/useNowMs';
import { isWithinAge } from '../../../shared/utils/isWithinAge';
import type { StoredRescue } from '../../../store/rescueStore';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 2 * MINUTE_MS;
/** The status polling interval plus a request's timeout, with a margin. */
const MAX_STATUS_AGE_MS = 90 * SECOND_MS;

/**
 * Two phases refine the status `sent`:
 * - `overdue`: the server confirms that the desk has not acknowledged the request in time.
 * - `unchecked`: the status cannot be fetched, so the desk may have acknowledged it.
 */
export type RescuePhase = StoredRescue['status'] | 'overdue' | 'unchecked';

export function useRescuePhase({ status, requestedAtMs }: StoredRescue): RescuePhase {
  const nowMs = useNowMs(SECOND_MS);
  const freshness = useStatusFreshness();
  const isConnected = useSession(session => session.isConnected);
  if (status !== 'sent') {
    return status;
  }

  const checkedAtMs = Math.max(requestedAtMs, freshness?.updatedAtMs ?? 0);
  const isLive = freshness?.isLive ?? isConnected;
  if (!isLive || !isWithinAge(checkedAtMs, nowMs, MAX_STATUS_AGE_MS)) {
    return 'unchecked';
  }
  return nowMs - requestedAtMs >= ACKNOWLEDGEMENT_TIMEOUT_MS ? 'overdue' : 'sent';
}
