import { EVENT_EMITTER_METHODS, type Host } from './system';

interface TaskOptions {
  taskName: string;
  taskTitle: string;
  stopActionTitle?: string;
}

/** The patched service of react-native-background-actions, and React Native's headless tasks. */
export function createServiceModules(host: Host) {
  const { system } = host;
  /** A task outlives a service that the system has stopped. */
  const taskIds = new Set<number>();
  let lastTaskId = 0;
  let isRunning = false;
  let wasStartedByLibrary = false;
  let notification: TaskOptions | null = null;

  function destroyService(): void {
    if (isRunning) {
      isRunning = false;
      notification = null;
      host.schedule(() => host.emitDeviceEvent('RNBackgroundActionsDestroyed'));
    }
  }

  function runService(options: TaskOptions): void {
    isRunning = true;
    notification = options;
    lastTaskId += 1;
    taskIds.add(lastTaskId);
    host.startHeadlessTask(lastTaskId, options.taskName);
  }

  const RNBackgroundActions = {
    ...EVENT_EMITTER_METHODS,
    start: (options: TaskOptions) => {
      if (wasStartedByLibrary) {
        destroyService();
      }
      wasStartedByLibrary = true;
      if (!system.isForeground && !isRunning && host.getNowMs() > system.startExemptionEndMs) {
        return Promise.reject(new Error('ForegroundServiceStartNotAllowedException'));
      }
      host.schedule(() => runService(options));
      return Promise.resolve();
    },
    stop: () => {
      if (wasStartedByLibrary) {
        destroyService();
      }
      wasStartedByLibrary = false;
      return Promise.resolve();
    },
    // The library posts this whether or not the service runs.
    updateNotification: (options: TaskOptions) => {
      notification = options;
      return Promise.resolve();
    },
  };

  const HeadlessJsTaskSupport = {
    notifyTaskFinished: (taskId: number) => {
      taskIds.delete(taskId);
      if (taskIds.size === 0) {
        destroyService();
      }
    },
  };

  const BackgroundStatusAndroid = {
    wasActivityCreated: () => system.wasActivityCreated,
    isServiceRunning: () => Promise.resolve(isRunning),
    isBackgroundRestricted: () => Promise.resolve(false),
    getLocationPowerSaveMode: () => Promise.resolve(system.isBatterySaverOn ? 1 : 0),
  };

  return {
    isRunning: () => isRunning,
    hasHeadlessTask: () => taskIds.size > 0,
    getNotification: () => notification,
    /** What LocationService.kt does. */
    startByGeofence: () => runService({ taskName: 'GeofenceWakeUp', taskTitle: 'Stored title' }),
    stopBySystem: destroyService,
    pressStop: () => host.emitDeviceEvent('RNBackgroundActionsStopPressed'),
    modules: {
      RNBackgroundActions,
      ...(system.platform === 'android' && { HeadlessJsTaskSupport, BackgroundStatusAndroid }),
    },
  };
}
