import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { check, PERMISSIONS } from 'react-native-permissions';

import { colors } from '../shared/constants/theme';
import type { ForegroundService } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { NOTIFICATION_ICON_NAME } from './androidResources';

export const START_TIMEOUT_MS = 10_000;

type ServiceNotification = Parameters<ForegroundService['start']>[0];

/**
 * Resolves when the task runs, which is after the service has entered the foreground.
 * The library's own promise resolves earlier, and a stop in between crashes the process.
 */
function startTask({ title, body }: ServiceNotification): Promise<void> {
  return new Promise((resolve, reject) => {
    function runUntilStopped(): Promise<void> {
      resolve();
      // A task that settles stops the service.
      return new Promise(() => {});
    }

    BackgroundService.start(runUntilStopped, {
      taskName: 'CheckpointAlerts',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON_NAME, type: 'drawable' },
      color: colors.accent,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

async function startService(notification: ServiceNotification): Promise<void> {
  if (BackgroundService.isRunning()) {
    const { title, body } = notification;
    return BackgroundService.updateNotification({ taskTitle: title, taskDesc: body });
  }
  // Without the permission, Android 14 throws outside the promise and the process crashes.
  if ((await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== 'granted') {
    throw new Error('Cannot start the foreground service without ACCESS_FINE_LOCATION');
  }
  if (AppState.currentState !== 'active') {
    throw new Error(`Cannot start the foreground service in app state "${AppState.currentState}"`);
  }
  try {
    await rejectAfterTimeout(startTask(notification), START_TIMEOUT_MS, 'Foreground service start');
  } catch (error) {
    await stopService();
    throw error;
  }
}

async function stopService(): Promise<void> {
  if (BackgroundService.isRunning()) {
    await BackgroundService.stop();
  }
}

export function createForegroundService(): ForegroundService {
  if (Platform.OS === 'ios') {
    // Background location updates keep the app running. The library's iOS task expires.
    return { start: () => Promise.resolve(), stop: () => Promise.resolve() };
  }

  let latestOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    latestOperation = latestOperation.then(operation, operation);
    return latestOperation;
  }

  return {
    start: notification => enqueueOperation(() => startService(notification)),
    stop: () => enqueueOperation(stopService),
  };
}
