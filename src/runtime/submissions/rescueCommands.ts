import { v4 as createUuid } from 'uuid';

import type { RescueRequest } from '../../shared/api/types';
import {
  applyRescueStatus,
  getOpenRescue,
  type RescueDetails,
  type StoredRescue,
  updateRescue,
} from '../../store/rescueStore';
import type { RuntimeContext } from '../context';
import type { ReportQueue } from './reportQueue';

function createRequestBody({ id, details }: StoredRescue): RescueRequest {
  const { kind, phone, direction, position } = details;
  const { lat, lng, accuracyM, km } = position;
  return { id, kind, phone, direction, lat, lng, accuracyM, km };
}

function createAttempt(openRescue: StoredRescue | null, details: RescueDetails): StoredRescue {
  const attempt: StoredRescue = {
    id: openRescue?.id ?? createUuid(),
    details,
    status: 'sending',
    statusUpdatedAt: null,
    requestedAtMs: Date.now(),
    hasUnsentCorrection: false,
    isDismissed: false,
  };
  if (!openRescue) {
    return attempt;
  }
  const hasUnsentCorrection =
    openRescue.hasUnsentCorrection ||
    JSON.stringify(createRequestBody(attempt)) !== JSON.stringify(createRequestBody(openRescue));
  const isConfirmed = openRescue.statusUpdatedAt !== null;
  return { ...(isConfirmed ? openRescue : attempt), details, hasUnsentCorrection };
}

/** Leaves any other status, which the server gave while the request was in flight. */
export function failSendingRescue({ store }: RuntimeContext): void {
  if (store.rescue.getState().request?.status === 'sending') {
    updateRescue(store.rescue, { status: 'failed' });
  }
}

/**
 * Makes one attempt to send a new request, or to repeat or correct the open one under its id.
 * It waits for neither storage nor the connection state, so that neither can delay it.
 */
export async function sendRescue(
  context: RuntimeContext,
  reportQueue: ReportQueue,
  details: RescueDetails,
): Promise<void> {
  const { services, store } = context;
  const attempt = createAttempt(getOpenRescue(store.rescue.getState()), details);
  const isLatestAttempt = (): boolean => store.rescue.getState().request?.details === details;

  const resumeUploads = reportQueue.suspendUploads();
  store.rescue.setState({ request: attempt, phone: details.phone });
  try {
    applyRescueStatus(store.rescue, await store.api.requestRescue(createRequestBody(attempt)));
    if (isLatestAttempt()) {
      updateRescue(store.rescue, { hasUnsentCorrection: false });
    }
  } catch (error) {
    services.logger.warn(`Cannot send rescue request ${attempt.id}`, error);
    if (isLatestAttempt()) {
      failSendingRescue(context);
    }
  } finally {
    resumeUploads();
  }
}
