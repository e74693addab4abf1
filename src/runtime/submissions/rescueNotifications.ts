import { EMERGENCY_NUMBER } from '../../shared/constants/emergency';
import type { Unsubscribe } from '../../shared/services';
import type { StoredRescue } from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import type { Notifier } from '../driving/notifier';

const NOTIFICATION_ID = 'rescue-status';
/** A cancellation whose reply was lost can take effect after the driver has kept the request. */
const NOTIFIED_STATUSES: StoredRescue['status'][] = [
  'dispatched',
  'closed',
  'cancelled',
  'unknown',
];

/** Notifies of a status change in the background. The notification holds no personal data. */
export function startRescueNotifications(
  { store }: RuntimeContext,
  notifier: Notifier,
): Unsubscribe {
  let isNotificationShown = false;

  function removeNotification(): void {
    if (isNotificationShown) {
      isNotificationShown = false;
      notifier.cancelNotification(NOTIFICATION_ID);
    }
  }

  function updateNotification(status: StoredRescue['status'] | undefined): void {
    if (!status || !NOTIFIED_STATUSES.includes(status)) {
      removeNotification();
      return;
    }
    isNotificationShown = true;
    notifier.showNotification({
      id: NOTIFICATION_ID,
      channel: 'notice',
      title: store.i18n.t(`rescue.banner.${status}`),
      body: store.i18n.t(`rescue.status.${status}.message`, { number: EMERGENCY_NUMBER }),
    });
  }

  return combineUnsubscribes(
    store.rescue.subscribe(({ request }, previous) => {
      if (request?.status !== previous.request?.status && !store.session.getState().isForeground) {
        updateNotification(request?.status);
      }
    }),
    store.session.subscribe(({ isForeground }) => {
      if (isForeground) {
        removeNotification();
      }
    }),
  );
}
