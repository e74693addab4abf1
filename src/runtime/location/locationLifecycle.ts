import {
  canAlertInBackground,
  type LocationConditions,
  shouldWatchLocation,
} from '../../domain/tracking/locationPolicy';
import type { Unsubscribe } from '../../shared/services';
import type { Fix } from '../../shared/types/geo';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import type { AlertEngine } from '../driving/alertEngine';
import type { Notifier } from '../driving/notifier';
import { createBackgroundService } from './backgroundService';
import { getLocationConditions } from './locationConditions';
import { createLocationWatch } from './locationWatch';
import { createPauseControl } from './pauseControl';
import { createSignalWatchdog } from './signalWatchdog';
import { createStatusNotices } from './statusNotices';

/** Runs the location watch and the foreground service whenever the conditions allow them. */
export function startLocationLifecycle(
  context: RuntimeContext,
  engine: AlertEngine,
  notifier: Notifier,
): Unsubscribe {
  const { store } = context;
  const notices = createStatusNotices(context, notifier);
  const watchdog = createSignalWatchdog(context, notices);
  const watch = createLocationWatch(context, handleFix);
  const pauseControl = createPauseControl(context, notices, applyConditions);
  const service = createBackgroundService(context, {
    onFailure: handleServiceFailure,
    onStopPressed: pauseControl.stopAlerts,
  });

  function isWatchingInBackground(): boolean {
    return watch.isActive() && !store.session.getState().isForeground;
  }

  function restartWatchdog(): void {
    if (isWatchingInBackground()) {
      watchdog.restart();
    } else {
      watchdog.stop();
    }
  }

  function handleFix(fix: Fix): void {
    engine.handleFix(fix);
    pauseControl.handleFix(fix);
    notices.cancelInterruption();
    restartWatchdog();
  }

  /** Without the service, Android delivers a few fixes an hour. A wake-up may start it again. */
  function handleServiceFailure(): void {
    if (isWatchingInBackground()) {
      notices.showInterruption('serviceFailed');
      pauseControl.pauseAlerts();
    }
  }

  function handleLocationSwitchedOff(): void {
    engine.suspendTracking();
    if (isWatchingInBackground()) {
      notices.showInterruption('locationOff');
    }
  }

  /** Backgrounding only suspends the trip, so that the driving display is still open after it. */
  function stopTracking(conditions: LocationConditions): void {
    if (!conditions.isPaused && shouldWatchLocation({ ...conditions, isForeground: true })) {
      engine.suspendTracking();
    } else {
      engine.resetTracking();
    }
  }

  function applyConditions(): void {
    const conditions = getLocationConditions(store, pauseControl.isPaused());
    if (!shouldWatchLocation(conditions)) {
      watch.stop();
      stopTracking(conditions);
    } else if (conditions.isForeground || !watch.isActive()) {
      // A watch that began with location off or approximate delivers no fix until it is recreated.
      watch.restart();
    }
    if (canAlertInBackground(conditions)) {
      service.start();
    } else {
      service.stop();
    }
    restartWatchdog();
  }

  return combineUnsubscribes(
    pauseControl.start(),
    store.settings.subscribe((settings, previous) => {
      if (settings.backgroundAlerts !== previous.backgroundAlerts) {
        applyConditions();
      }
    }),
    store.permissions.subscribe((state, previous) => {
      // Resetting the failure is a retry.
      const isRetry = previous.hasBackgroundServiceFailed && !state.hasBackgroundServiceFailed;
      if (isRetry || state.permissions !== previous.permissions) {
        applyConditions();
      }
      if (state.isLocationSwitchedOff && !previous.isLocationSwitchedOff) {
        handleLocationSwitchedOff();
      }
    }),
    watchdog.stop,
    watch.stop,
    service.dispose,
  );
}
