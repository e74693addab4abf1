import { HOUR_MS } from '../../shared/constants/units';
import { applyReportStatus } from '../../store/reportsStore';
import { applyRescueStatus, dismissRescue } from '../../store/rescueStore';
import type { RuntimeContext } from '../context';

/** After this time, a failed or ended request is hidden. */
const MAX_ENDED_RESCUE_AGE_MS = HOUR_MS;

/** Fetches and applies `/status`, unless the phone holds no report and no rescue request. */
export async function fetchStatuses({ services, store }: RuntimeContext): Promise<void> {
  const rescueState = store.rescue.getState();
  const hasRescue = rescueState.request !== null || rescueState.expiredRequest !== null;
  if (store.reports.getState().reports.length === 0 && !hasRescue) {
    return;
  }
  try {
    const { reports, rescues } = await store.api.getDeviceStatus();
    store.statusFetch.setState({ succeededAtMs: Date.now(), hasLatestFailed: false });
    reports.forEach(update => applyReportStatus(store.reports, update));

    const { request } = store.rescue.getState();
    rescues.forEach(update => applyRescueStatus(store.rescue, update));
    const isUnchanged = request !== null && request === store.rescue.getState().request;
    if (isUnchanged && Date.now() - request.requestedAtMs > MAX_ENDED_RESCUE_AGE_MS) {
      dismissRescue(store.rescue);
    }
  } catch (error) {
    store.statusFetch.setState({ hasLatestFailed: true });
    services.logger.warn('Cannot fetch report and rescue statuses', error);
  }
}
