import {
  canAlertInBackground,
  type LocationConditions,
  shouldWatchLocation,
} from '../../domain/tracking/locationPolicy';
import { MINUTE_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import type { AlertEngine } from './alertEngine';
import { createBackgroundService } from './backgroundService';
import { createLocationWatch } from './locationWatch';
import type { Notifier } from './notifier';

const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;
const PAUSED_NOTIFICATION_ID = 'paused';

/** Decides when the location watch and the foreground service run. */
export function startLocationLifecycle(
  context: RuntimeContext,
  engine: AlertEngine,
  notifier: Notifier,
): Unsubscribe {
  const { store } = context;
  const watch = createLocationWatch(context, engine.handleFix);
  const service = createBackgroundService(context);
  let isPaused = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function getConditions(): LocationConditions {
    return {
      permissions: store.permissions.getState().permissions,
      backgroundAlerts: store.settings.getState().backgroundAlerts,
      isForeground: store.session.getState().isForeground,
      isPaused,
    };
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    const isOffRoad = store.tracking.getState().position === null;
    if (watch.isActive() && isOffRoad && !store.session.getState().isForeground) {
      idleTimer = setTimeout(pauseAlerts, IDLE_TIMEOUT_MS);
    }
  }

  function updateService(): void {
    if (canAlertInBackground(getConditions())) {
      service.start();
    } else {
      service.stop();
    }
  }

  function applyConditions(): void {
    const conditions = getConditions();
    if (!shouldWatchLocation(conditions)) {
      watch.stop();
      engine.resetTracking();
    } else if (conditions.isForeground || !watch.isActive()) {
      // A watch that began with location off or approximate stays silent until it is recreated.
      watch.restart();
    }
    updateService();
    restartIdleTimer();
  }

  function pauseAlerts(): void {
    isPaused = true;
    const texts = store.i18n.t('notifications.paused', { returnObjects: true });
    notifier.showNotification({ id: PAUSED_NOTIFICATION_ID, channel: 'status', ...texts });
    applyConditions();
  }

  function handleVisibilityChange(): void {
    if (store.session.getState().isForeground) {
      isPaused = false;
      // Unconditional, because the notification outlives the process that posted it.
      notifier.cancelNotification(PAUSED_NOTIFICATION_ID);
    }
    applyConditions();
  }

  handleVisibilityChange();
  // Starting a running service updates the texts of its notification.
  store.i18n.on('languageChanged', updateService);
  return combineUnsubscribes(
    store.session.subscribe((session, previous) => {
      if (session.isForeground !== previous.isForeground) {
        handleVisibilityChange();
      }
    }),
    store.settings.subscribe((settings, previous) => {
      if (settings.backgroundAlerts !== previous.backgroundAlerts) {
        applyConditions();
      }
    }),
    store.permissions.subscribe((state, previous) => {
      if (state.permissions !== previous.permissions) {
        applyConditions();
      } else if (previous.hasBackgroundServiceFailed && !state.hasBackgroundServiceFailed) {
        updateService();
      }
    }),
    store.tracking.subscribe((tracking, previous) => {
      if ((tracking.position === null) !== (previous.position === null)) {
        restartIdleTimer();
      }
    }),
    () => store.i18n.off('languageChanged', updateService),
    () => clearTimeout(idleTimer),
    watch.stop,
    service.stop,
  );
}
