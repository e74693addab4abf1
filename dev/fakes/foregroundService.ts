import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AppStateService,
  ForegroundService,
  ForegroundServiceListener,
  OngoingNotification,
} from '../../src/shared/services';
import { type Failable, runUnlessFailing } from './failure';

/** Android allows a start for this long after the app was visible. */
export const START_EXEMPTION_MS = 5_000;

export interface FakeForegroundService extends ForegroundService, Failable {
  /** The ongoing notification. Null while the service is not running. */
  state: StoreApi<OngoingNotification | null>;
  readonly isRunning: boolean;
  readonly notification: OngoingNotification | null;
  /** As for an app that is exempt from battery optimisation. */
  canStartFromBackground: boolean;
  /** Starts the service as the geofence receiver does, which Android allows. */
  startBySystem: (notification: OngoingNotification) => void;
  /** Stops the service and leaves the process running. */
  stopBySystem: () => void;
  pressStop: () => void;
}

/** Android's foreground service, which cannot normally start from the background. */
export function createFakeForegroundService(appState: AppStateService): FakeForegroundService {
  const state = createStore<OngoingNotification | null>(() => null);
  const listeners = new Set<ForegroundServiceListener>();
  let hiddenAtMs = -Infinity;
  appState.subscribe(() => {
    hiddenAtMs = Date.now();
  });

  function isStartAllowed(): boolean {
    const isExempt = service.canStartFromBackground || Date.now() - hiddenAtMs < START_EXEMPTION_MS;
    return service.isRunning || appState.isForeground() || isExempt;
  }

  function destroyService(): void {
    if (service.isRunning) {
      state.setState(null, true);
      queueMicrotask(() => listeners.forEach(listener => listener.onDestroyed()));
    }
  }

  const service: FakeForegroundService = {
    shouldFail: false,
    canStartFromBackground: false,
    state,
    get isRunning() {
      return state.getState() !== null;
    },
    get notification() {
      return state.getState();
    },
    start: notification =>
      isStartAllowed()
        ? runUnlessFailing(service, 'start', () => state.setState(notification, true))
        : Promise.reject(new Error('Android refused a start from the background')),
    stop: () => Promise.resolve(destroyService()),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    startBySystem: notification => state.setState(notification, true),
    stopBySystem: destroyService,
    pressStop: () => listeners.forEach(listener => listener.onStopPressed()),
  };
  return service;
}
