import { isDrivingSpeed } from '../../domain/tracking/fixHistory';
import { canAlertInBackground } from '../../domain/tracking/locationPolicy';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import type { Fix } from '../../shared/types/geo';
import { getOpenRescue } from '../../store/rescueStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { startGeofenceSync } from './geofenceSync';
import { getLocationConditions } from './locationConditions';
import type { StatusNotices } from './statusNotices';

/** After a wake-up that no drive follows, such as a walk. */
const WAKE_UP_TIMEOUT_MS = 5 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
/** Without automatic start, only opening the app ends a pause. */
const MANUAL_START_IDLE_TIMEOUT_MS = HOUR_MS;
/** How long wake-ups are ignored after Stop was pressed during a trip. */
const STOP_DURATION_MS = HOUR_MS;
/** iOS runs a woken app for 30 s in any case. A later fix proves that it keeps running. */
const WAKE_UP_CONFIRMATION_MS = 40 * SECOND_MS;

export interface PauseControl {
  isPaused: () => boolean;
  pauseAlerts: () => void;
  /** Pauses at the driver's request. During a trip, the next geofences do not undo it. */
  stopAlerts: () => void;
  handleFix: (fix: Fix) => void;
  /** Follows the wake-ups, the app's visibility and the road until the result is called. */
  start: () => () => void;
}

/** Pauses alerts while the phone is idle in the background, and resumes them at a wake-up. */
export function createPauseControl(
  context: RuntimeContext,
  notices: StatusNotices,
  onChange: () => void,
): PauseControl {
  const { services, store } = context;
  const geofenceSync = startGeofenceSync(context);
  // The system also launches the process for other reasons, such as a dismissed notification.
  let isPaused = !isForeground() && !services.appState.wasOpenedByUser();
  let isDrivingNearRoad = false;
  let wokeAtMs: number | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function isForeground(): boolean {
    return store.session.getState().isForeground;
  }

  function isOnRoad(): boolean {
    return store.tracking.getState().position !== null;
  }

  function getIdleTimeoutMs(): number {
    return geofenceSync.isAutomaticStartActive() ? IDLE_TIMEOUT_MS : MANUAL_START_IDLE_TIMEOUT_MS;
  }

  function restartIdleTimer(timeoutMs = getIdleTimeoutMs()): void {
    clearTimeout(idleTimer);
    const isRunning = canAlertInBackground(getLocationConditions(store, isPaused));
    if (isRunning && !isForeground() && !isOnRoad()) {
      idleTimer = setTimeout(handleIdleTimeout, timeoutMs);
    }
  }

  /** A stranded driver is notified of the rescue's status only while the process runs. */
  function handleIdleTimeout(): void {
    if (getOpenRescue(store.rescue.getState())) {
      restartIdleTimer();
    } else {
      pauseWithNotice();
    }
  }

  function finishWakeUp(): void {
    wokeAtMs = null;
    services.geofences.finishWakeUp();
  }

  /** The service stops first, because Android ignores a geofence event while it runs. */
  function pauseAlerts(onRegistered?: () => void): void {
    isPaused = true;
    isDrivingNearRoad = false;
    clearTimeout(idleTimer);
    onChange();
    finishWakeUp();
    geofenceSync.registerGeofences(onRegistered);
  }

  function pauseWithNotice(): void {
    pauseAlerts(() => {
      if (isPaused && !geofenceSync.isAutomaticStartActive()) {
        notices.showPause();
      }
    });
  }

  function resumeAlerts(timeoutMs?: number): void {
    isPaused = false;
    if (store.settings.getState().alertsStoppedAtMs !== null) {
      store.settings.setState({ alertsStoppedAtMs: null });
    }
    notices.cancelNotice();
    onChange();
    restartIdleTimer(timeoutMs);
  }

  function stopAlerts(): void {
    if (geofenceSync.isAutomaticStartActive() && (isOnRoad() || isDrivingNearRoad)) {
      store.settings.setState({ alertsStoppedAtMs: Date.now() });
      notices.showStop(Date.now() + STOP_DURATION_MS);
    }
    pauseWithNotice();
  }

  function handleWakeUp(): void {
    const stoppedAtMs = store.settings.getState().alertsStoppedAtMs;
    const isStopped = stoppedAtMs !== null && Math.abs(Date.now() - stoppedAtMs) < STOP_DURATION_MS;
    if (isStopped || !geofenceSync.isEnabled()) {
      pauseAlerts();
    } else if (isPaused) {
      wokeAtMs = Date.now();
      resumeAlerts(WAKE_UP_TIMEOUT_MS);
    } else {
      finishWakeUp();
      onChange();
    }
  }

  function handleVisibilityChange(): void {
    if (isForeground()) {
      finishWakeUp();
      resumeAlerts();
    } else {
      onChange();
      restartIdleTimer();
    }
  }

  function handleFix(fix: Fix): void {
    if (wokeAtMs !== null && Date.now() - wokeAtMs >= WAKE_UP_CONFIRMATION_MS) {
      finishWakeUp();
    }
    const isDriving = isDrivingSpeed(fix.speedKmh ?? 0);
    isDrivingNearRoad = isDriving && geofenceSync.isNearRoad(fix);
    if (isDrivingNearRoad && geofenceSync.isAutomaticStartActive()) {
      restartIdleTimer();
    } else if (!isDriving && !isOnRoad()) {
      geofenceSync.followPosition(fix);
    }
  }

  function start(): () => void {
    if (!isPaused) {
      handleVisibilityChange();
    }
    return combineUnsubscribes(
      store.session.subscribe((session, previous) => {
        if (session.isForeground !== previous.isForeground) {
          handleVisibilityChange();
        }
      }),
      store.tracking.subscribe((tracking, previous) => {
        if ((tracking.position === null) !== (previous.position === null)) {
          restartIdleTimer();
        }
      }),
      services.geofences.subscribeToWakeUps(handleWakeUp),
      geofenceSync.dispose,
      () => clearTimeout(idleTimer),
    );
  }

  return {
    isPaused: () => isPaused,
    pauseAlerts: () => pauseAlerts(),
    stopAlerts,
    handleFix,
    start,
  };
}
