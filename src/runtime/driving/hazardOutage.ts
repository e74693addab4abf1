import { getRoadFreshness, type PollResult } from '../../domain/freshness';
import { MINUTE_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import type { AppStore } from '../../store/appStore';
import { isLocatedOnRoad } from '../../store/trackingStore';
import type { RuntimeContext } from '../context';
import { getNoticeChannel } from '../location/statusNotices';
import type { Notifier } from './notifier';

const NOTIFICATION_ID = 'hazard-outage';
/** Longer than the loss of coverage in most tunnels. */
const NOTICE_DELAY_MS = 2 * MINUTE_MS;

type HazardOutage = 'sourceStopped' | 'noConnection';

function getPollResult<Data>({ queryClient }: AppStore, queryKey: string[]): PollResult<Data> {
  const { data, dataUpdatedAt = 0, status } = queryClient.getQueryState<Data>(queryKey) ?? {};
  return { data, dataUpdatedAt, isError: status === 'error' };
}

/** Why a new hazard may raise no warning for a driver on the road, or null. */
export function getHazardOutage(store: AppStore): HazardOutage | null {
  if (!store.settings.getState().hazardAlerts || !isLocatedOnRoad(store.tracking.getState())) {
    return null;
  }
  const { isConnected } = store.session.getState();
  const eventsPoll = getPollResult(store, store.queries.events.queryKey);
  if (!isConnected || eventsPoll.isError) {
    return 'noConnection';
  }
  const { events } = getRoadFreshness({
    feedStatus: getPollResult(store, store.queries.feedStatus.queryKey),
    events: eventsPoll,
    travelTimes: getPollResult(store, store.queries.travelTimes.queryKey),
    isConnected,
    nowMs: Date.now(),
    serverClockOffsetMs: store.serverClock.getState().offsetMs,
  });
  return events === 'stopped' ? 'sourceStopped' : null;
}

/** Tells a driver in the background of a lasting outage, once for each outage. */
export function startHazardOutageNotice(context: RuntimeContext, notifier: Notifier): Unsubscribe {
  const { store } = context;
  let startedAtMs: number | null = null;
  let isShown = false;

  function updateNotice(): void {
    const outage = getHazardOutage(store);
    if (!outage) {
      startedAtMs = null;
      if (isShown) {
        isShown = false;
        notifier.cancelNotification(NOTIFICATION_ID);
      }
      return;
    }
    startedAtMs ??= Date.now();
    const isLasting = Date.now() - startedAtMs >= NOTICE_DELAY_MS;
    if (isLasting && !isShown && !store.session.getState().isForeground) {
      isShown = true;
      const texts = store.i18n.t(`alertStatus.${outage}`, { returnObjects: true });
      notifier.showNotification({
        id: NOTIFICATION_ID,
        channel: getNoticeChannel(context),
        ...texts,
      });
    }
  }

  // On the road, tracking changes every second.
  return store.tracking.subscribe(updateNotice);
}
