import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';
import { useNowMs } from '../../../shared/hooks/useNowMs';
import type { StoredRescue } from '../../../store/rescueStore';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 2 * MINUTE_MS;

/** `overdue` is a sent request that the desk has not acknowledged in time. */
export type RescuePhase = StoredRescue['status'] | 'overdue';

export function useRescuePhase({ status, requestedAtMs }: StoredRescue): RescuePhase {
  const nowMs = useNowMs(SECOND_MS);
  const isOverdue = status === 'sent' && nowMs - requestedAtMs >= ACKNOWLEDGEMENT_TIMEOUT_MS;
  return isOverdue ? 'overdue' : status;
}
