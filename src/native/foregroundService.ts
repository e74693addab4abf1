import { AppState, DeviceEventEmitter, type EmitterSubscription } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { check, PERMISSIONS } from 'react-native-permissions';

import { colors } from '../shared/constants/theme';
import type { ForegroundService, OngoingNotification } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { NOTIFICATION_ICON_NAME } from './androidResources';
import NativeBackgroundStatusAndroid, {
  type Spec as BackgroundStatus,
} from './specs/NativeBackgroundStatusAndroid';
import type { WakeUpTask } from './wakeUpTask';

export const START_TIMEOUT_MS = 10_000;

/** These events and the `stopActionTitle` option come from the library's patch. */
export const SERVICE_EVENTS = {
  startFailed: 'RNBackgroundActionsStartFailed',
  destroyed: 'RNBackgroundActionsDestroyed',
  stopPressed: 'RNBackgroundActionsStopPressed',
};

/** Background location updates keep an iOS app running. The library's iOS task expires. */
const IOS_SERVICE: ForegroundService = {
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

type NotificationOptions = Record<'taskTitle' | 'taskDesc' | 'stopActionTitle', string>;

function getNotificationOptions({
  title,
  body,
  stopLabel,
}: OngoingNotification): NotificationOptions {
  return { taskTitle: title, taskDesc: body, stopActionTitle: stopLabel };
}

/**
 * Resolves when the task runs, which is after the service has entered the foreground.
 * The library's own promise resolves earlier, and a stop in between crashes the process.
 */
async function startTask(notification: OngoingNotification): Promise<void> {
  let subscription: EmitterSubscription | undefined;
  const taskStart = new Promise<void>((resolve, reject) => {
    function runUntilStopped(): Promise<void> {
      resolve();
      // A task that settles stops the service.
      return new Promise(() => {});
    }

    // In the background, the timeout below cannot fire: timers are paused without a task.
    subscription = DeviceEventEmitter.addListener(SERVICE_EVENTS.startFailed, () =>
      reject(new Error('Android refused the foreground service')),
    );
    BackgroundService.start(runUntilStopped, {
      ...getNotificationOptions(notification),
      taskName: 'CheckpointAlerts',
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: colors.accent,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
  try {
    await rejectAfterTimeout(taskStart, START_TIMEOUT_MS, 'Foreground service start');
  } finally {
    subscription?.remove();
  }
}

async function stopTask(): Promise<void> {
  if (BackgroundService.isRunning()) {
    await BackgroundService.stop();
  }
}

/** On a service that a wake-up has started, this adds the library's task and notification. */
async function startService(
  status: BackgroundStatus,
  notification: OngoingNotification,
): Promise<void> {
  // The library's flag stays true after the system has stopped the service.
  if (BackgroundService.isRunning() && (await status.isServiceRunning())) {
    return BackgroundService.updateNotification(getNotificationOptions(notification));
  }
  await stopTask();
  if ((await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== 'granted') {
    throw new Error('Cannot start the foreground service without ACCESS_FINE_LOCATION');
  }
  // Android would ignore this start and report no error.
  if (AppState.currentState === 'background' && (await status.isBackgroundRestricted())) {
    throw new Error('Cannot start the foreground service while background use is restricted');
  }
  await startTask(notification);
}

export function createForegroundService(wakeUpTask: WakeUpTask): ForegroundService {
  const status = NativeBackgroundStatusAndroid;
  if (!status) {
    return IOS_SERVICE;
  }
  return {
    start: notification => startService(status, notification),
    stop: () => {
      wakeUpTask.finish();
      return stopTask();
    },
    subscribe: ({ onDestroyed, onStopPressed }) => {
      const subscriptions = [
        DeviceEventEmitter.addListener(SERVICE_EVENTS.destroyed, onDestroyed),
        DeviceEventEmitter.addListener(SERVICE_EVENTS.stopPressed, onStopPressed),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
