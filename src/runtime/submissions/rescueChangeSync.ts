import { SECOND_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import {
  applyRescueStatus,
  getOpenRescue,
  hasRescueEnded,
  isRescueConfirmed,
  type RescueState,
  type StoredRescue,
  updateRescue,
} from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import type { ReportQueue } from './reportQueue';
import { createRescueRequestBody } from './rescueRequestBody';

const RETRY_DELAY_MS = 15 * SECOND_MS;

function findChangedRescue(state: RescueState): StoredRescue | null {
  const request = getOpenRescue(state);
  const hasChange = request?.hasUnsentCorrection || request?.hasUnsentCancellation;
  return hasChange && isRescueConfirmed(request) ? request : null;
}

/** Sends each correction or cancellation of a confirmed request in turn, until it arrives. */
export function startRescueChangeSync(
  { services, store }: RuntimeContext,
  reportQueue: ReportQueue,
): Unsubscribe {
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendCorrection(request: StoredRescue): Promise<void> {
    const update = await store.api.requestRescue(createRescueRequestBody(request));
    applyRescueStatus(store.rescue, update);
    // The server ignores the correction of an ended request, so it stays unsent for a reopening.
    if (!hasRescueEnded(update) && store.rescue.getState().request?.details === request.details) {
      updateRescue(store.rescue, { hasUnsentCorrection: false, correctedAtMs: Date.now() });
    }
  }

  async function sendCancellation({ id }: StoredRescue): Promise<void> {
    applyRescueStatus(store.rescue, await store.api.cancelRescue(id));
    updateRescue(store.rescue, { hasUnsentCancellation: false });
  }

  async function sendChange(): Promise<void> {
    const request = findChangedRescue(store.rescue.getState());
    if (!request || isSending || isStopped) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    const resumeUploads = reportQueue.suspendUploads();
    let retryDelayMs = 0;
    try {
      await (request.hasUnsentCancellation ? sendCancellation(request) : sendCorrection(request));
    } catch (error) {
      services.logger.warn(`Cannot change rescue request ${request.id}`, error);
      updateRescue(store.rescue, { hasChangeFailed: true });
      retryDelayMs = RETRY_DELAY_MS;
    }
    resumeUploads();
    isSending = false;
    // After a success, this sends a change that the driver made in the meantime.
    retryTimer = setTimeout(() => void sendChange(), retryDelayMs);
  }

  void sendChange();
  return combineUnsubscribes(
    store.rescue.subscribe(() => void sendChange()),
    store.session.subscribe((session, previous) => {
      if (session.isConnected && !previous.isConnected) {
        void sendChange();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  );
}
