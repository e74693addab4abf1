import { AppRegistry } from 'react-native';

import type { Unsubscribe } from '../shared/services';
import { WAKE_UP_TASK_NAME } from './androidResources';

/** The task of a foreground service that a geofence event has started on Android. */
export interface WakeUpTask {
  isRunning: () => boolean;
  subscribe: (onStart: () => void) => Unsubscribe;
  /** Android stops the service when its last task has finished. */
  finish: () => void;
}

export function registerWakeUpTask(): WakeUpTask {
  const listeners = new Set<() => void>();
  const resolvers: (() => void)[] = [];

  function runTask(): Promise<void> {
    return new Promise(resolve => {
      resolvers.push(resolve);
      listeners.forEach(listener => listener());
    });
  }

  AppRegistry.registerHeadlessTask(WAKE_UP_TASK_NAME, () => runTask);
  return {
    isRunning: () => resolvers.length > 0,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    finish: () => resolvers.splice(0).forEach(resolve => resolve()),
  };
}
