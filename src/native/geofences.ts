import type {
  GeofenceNotifications,
  GeofenceService,
  StoredNotification,
} from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { getChannelId } from './notifications';
import NativeGeofencing from './specs/NativeGeofencing';
import type { WakeUpTask } from './wakeUpTask';

const CALL_TIMEOUT_MS = 10_000;
const FALLBACK_DELAY_S = 60;

/** The keys that StoredNotification.kt and GeofenceMonitor.m read. */
function getNativeNotification({ title, body, channel }: StoredNotification): object {
  return {
    title,
    body,
    channelId: getChannelId(channel),
    hasSound: channel === 'notice',
    isTimeSensitive: channel !== 'status',
  };
}

function getNativeOptions(notifications: GeofenceNotifications): object {
  return {
    ongoing: notifications.ongoing,
    fallback: getNativeNotification(notifications.fallback),
    permissionLost: getNativeNotification(notifications.permissionLost),
    reminder: getNativeNotification(notifications.reminder),
    fallbackDelayS: FALLBACK_DELAY_S,
  };
}

/** A wake-up arrives as `wakeUpTask` on Android, and as the module's event on iOS. */
export function createGeofenceService(wakeUpTask: WakeUpTask): GeofenceService {
  return {
    setGeofences: (geofences, notifications) =>
      rejectAfterTimeout(
        NativeGeofencing.setRegions(geofences, getNativeOptions(notifications)),
        CALL_TIMEOUT_MS,
        'Geofence registration',
      ),
    getLastPosition: () =>
      rejectAfterTimeout(NativeGeofencing.getLastPosition(), CALL_TIMEOUT_MS, 'Last position'),
    subscribeToWakeUps: listener => {
      const unsubscribeFromTask = wakeUpTask.subscribe(listener);
      const subscription = NativeGeofencing.onWakeUp(listener);
      if (wakeUpTask.isRunning() || NativeGeofencing.hasPendingWakeUp()) {
        listener();
      }
      return () => {
        unsubscribeFromTask();
        subscription.remove();
      };
    },
    finishWakeUp: () => NativeGeofencing.finishWakeUp(),
  };
}
