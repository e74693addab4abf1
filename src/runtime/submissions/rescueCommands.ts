import { v4 as createUuid } from 'uuid';

import {
  applyRescueStatus,
  dismissRescue,
  getOpenRescue,
  hasRescueEnded,
  isRescueConfirmed,
  type RescueDetails,
  type RescueStore,
  type StoredRescue,
  updateRescue,
} from '../../store/rescueStore';
import type { RuntimeContext } from '../context';
import type { ReportQueue } from './reportQueue';
import { createRescueRequestBody, hasSameDetails } from './rescueRequestBody';

export interface RescueCommands {
  /**
   * Makes one attempt to send a new request, or to repeat a failed one. A request that the server
   * has confirmed is corrected instead. It waits for neither storage nor the connection state.
   */
  sendRescue: (details: RescueDetails) => Promise<void>;
  /** The correction of a confirmed request is sent until it arrives. A failed one only changes. */
  correctRescue: (details: RescueDetails) => void;
  /** The cancellation is sent until it arrives. */
  cancelRescue: () => void;
  /** Drops a cancellation that has not arrived. */
  keepRescue: () => void;
  dismissRescue: () => void;
  dismissExpiredRescue: () => void;
}

/** Leaves any other status, which the server gave while the request was in flight. */
export function failSendingRescue(rescueStore: RescueStore): void {
  if (rescueStore.getState().request?.status === 'sending') {
    updateRescue(rescueStore, { status: 'failed' });
  }
}

/** An unconfirmed request may have arrived, so its id is reused, even after it was discarded. */
function createAttempt(previous: StoredRescue | null, details: RescueDetails): StoredRescue {
  const unconfirmed = previous && !isRescueConfirmed(previous) ? previous : null;
  return {
    id: unconfirmed?.id ?? createUuid(),
    number: null,
    details,
    detailsVersion: unconfirmed ? unconfirmed.detailsVersion + 1 : 0,
    status: 'sending',
    statusUpdatedAt: null,
    requestedAtMs: Date.now(),
    hasUnsentCorrection:
      unconfirmed !== null &&
      (unconfirmed.hasUnsentCorrection || !hasSameDetails(unconfirmed.details, details)),
    hasUnsentCancellation: false,
    hasChangeFailed: false,
    correctedAtMs: null,
    isDismissed: false,
  };
}

export function createRescueCommands(
  { services, store }: RuntimeContext,
  reportQueue: ReportQueue,
): RescueCommands {
  function correctRescue(details: RescueDetails): void {
    const request = getOpenRescue(store.rescue.getState());
    if (request && !hasSameDetails(request.details, details)) {
      store.rescue.setState({
        request: {
          ...request,
          details,
          detailsVersion: request.detailsVersion + 1,
          hasUnsentCorrection: true,
          hasChangeFailed: false,
        },
        phone: details.phone,
      });
    }
  }

  async function sendAttempt(attempt: StoredRescue): Promise<void> {
    const { id, details } = attempt;
    const isLatestAttempt = (): boolean => store.rescue.getState().request?.details === details;
    const resumeUploads = reportQueue.suspendUploads();
    store.rescue.setState({ request: attempt, expiredRequest: null, phone: details.phone });
    try {
      const update = await store.api.requestRescue(createRescueRequestBody(attempt));
      if (isLatestAttempt() && !hasRescueEnded(update)) {
        updateRescue(store.rescue, { hasUnsentCorrection: false });
      }
      applyRescueStatus(store.rescue, update);
    } catch (error) {
      services.logger.warn(`Cannot send rescue request ${id}`, error);
      if (isLatestAttempt()) {
        failSendingRescue(store.rescue);
      }
    } finally {
      resumeUploads();
    }
  }

  async function sendRescue(details: RescueDetails): Promise<void> {
    const openRequest = getOpenRescue(store.rescue.getState());
    if (openRequest && isRescueConfirmed(openRequest)) {
      correctRescue(details);
      return;
    }

    const previous = store.rescue.getState().request;
    await sendAttempt(createAttempt(previous, details));

    // The reused id belongs to a request that the desk has closed, so this one needs its own.
    const { request } = store.rescue.getState();
    if (previous?.isDismissed && request?.id === previous.id && hasRescueEnded(request)) {
      await sendAttempt(createAttempt(null, details));
    }
  }

  return {
    sendRescue,
    correctRescue,
    cancelRescue: () =>
      updateRescue(store.rescue, { hasUnsentCancellation: true, hasChangeFailed: false }),
    keepRescue: () => updateRescue(store.rescue, { hasUnsentCancellation: false }),
    dismissRescue: () => dismissRescue(store.rescue),
    dismissExpiredRescue: () => store.rescue.setState({ expiredRequest: null }),
  };
}
