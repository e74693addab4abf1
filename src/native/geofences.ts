import type { GeofenceService, WakeUpNotifications } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { getChannelId } from './notifications';
import NativeGeofencing from './specs/NativeGeofencing';
import type { WakeUpTask } from './wakeUpTask';

const CALL_TIMEOUT_MS = 10_000;
const FALLBACK_DELAY_S = 60;

/** The keys that LocationService.kt, FallbackNotification.kt and GeofenceMonitor.m read. */
function getNativeOptions({ ongoing, fallback }: WakeUpNotifications): object {
  return {
    serviceTitle: ongoing.title,
    serviceBody: ongoing.body,
    fallbackTitle: fallback.title,
    fallbackBody: fallback.body,
    fallbackChannelId: getChannelId(fallback.channel),
    hasFallbackSound: fallback.channel === 'notice',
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
