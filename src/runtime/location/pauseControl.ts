import { EMPTY_FIX_HISTORY, recordFix } from '../../domain/tracking/fixHistory';
import { canAlertInBackground } from '../../domain/tracking/locationPolicy';
import type { Sample } from '../../domain/tracking/sample';
import { HOUR_MS, SECOND_MS } from '../../shared/constants/units';
import type { Unsubscribe } from '../../shared/services';
import type { Fix } from '../../shared/types/geo';
import { refreshPermissions } from '../../store/permissionsStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { startGeofenceSync } from './geofenceSync';
import { createIdleTimer, WAKE_UP_TIMEOUT_MS } from './idleTimer';
import { getLocationConditions } from './locationConditions';
import type { StatusNotices } from './statusNotices';

/** How long wake-ups are ignored after Stop was pressed during a trip. */
const STOP_DURATION_MS = HOUR_MS;
/** iOS runs a woken app for 30 s in any case. A later fix proves that it keeps running. */
const WAKE_UP_CONFIRMATION_MS = 40 * SECOND_MS;

interface PauseControl {
  isPaused: () => boolean;
  pauseAlerts: () => void;
  /** Pauses at the driver's request. During a trip, the next geofences do not undo it. */
  stopAlerts: () => void;
  handleFix: (fix: Fix) => void;
  /** Follows the wake-ups, the app's visibility and the road until the result is called. */
  start: () => Unsubscribe;
}

/** Pauses alerts while the phone is idle in the background, and resumes them at a wake-up. */
export function createPauseControl(
  context: RuntimeContext,
  notices: StatusNotices,
  onChange: () => void,
): PauseControl {
  const { services, store } = context;
  const geofenceSync = startGeofenceSync(context);
  const idleTimer = createIdleTimer(context, {
    isIdle,
    isAutomaticStartActive: geofenceSync.isAutomaticStartActive,
    onTimeout: pauseWithNotice,
  });
  // The system also launches the process for other reasons, such as a dismissed notification.
  let isPaused = !isForeground() && !services.appState.wasOpenedByUser();
  let isDrivingNearRoad = false;
  let wokeAtMs: number | null = null;
  let fixHistory = EMPTY_FIX_HISTORY;

  function isForeground(): boolean {
    return store.session.getState().isForeground;
  }

  function isOnRoad(): boolean {
    return store.tracking.getState().position !== null;
  }

  function isIdle(): boolean {
    const isRunning = canAlertInBackground(getLocationConditions(store, isPaused));
    return isRunning && !isForeground() && !isOnRoad();
  }

  function finishWakeUp(): void {
    wokeAtMs = null;
    services.geofences.finishWakeUp();
  }

  /** The service stops first, because Android ignores a geofence event while it runs. */
  function pauseAlerts(onRegistered?: () => void): void {
    isPaused = true;
    isDrivingNearRoad = false;
    idleTimer.stop();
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
    idleTimer.restart(timeoutMs);
  }

  function stopAlerts(): void {
    if (geofenceSync.isAutomaticStartActive() && (isOnRoad() || isDrivingNearRoad)) {
      store.settings.setState({ alertsStoppedAtMs: Date.now() });
      notices.showStop(Date.now() + STOP_DURATION_MS);
    }
    pauseWithNotice();
  }

  function startWakeUp(): void {
    wokeAtMs = Date.now();
    resumeAlerts(WAKE_UP_TIMEOUT_MS);
  }

  /** The permission may have returned in the phone's settings, with the app in the background. */
  async function startWakeUpIfPermitted(): Promise<void> {
    // While paused, a change of permissions would stop the service that the wake-up has started.
    isPaused = false;
    await refreshPermissions(services, store.permissions);
    if (geofenceSync.isEnabled()) {
      startWakeUp();
    } else {
      pauseAlerts();
    }
  }

  function handleWakeUp(): void {
    const stoppedAtMs = store.settings.getState().alertsStoppedAtMs;
    const isStopped = stoppedAtMs !== null && Math.abs(Date.now() - stoppedAtMs) < STOP_DURATION_MS;
    if (geofenceSync.lacksPermission() && !isForeground() && !isStopped) {
      void startWakeUpIfPermitted();
    } else if (!isPaused) {
      // An event of an overlapping geofence must not end the wait for confirmation.
      if (wokeAtMs === null) {
        finishWakeUp();
      }
      onChange();
    } else if (isStopped || !geofenceSync.isEnabled()) {
      pauseAlerts();
    } else {
      startWakeUp();
    }
  }

  function handleVisibilityChange(): void {
    if (isForeground()) {
      finishWakeUp();
      resumeAlerts();
    } else {
      onChange();
      idleTimer.restart();
    }
  }

  function handleFix(fix: Fix): void {
    if (wokeAtMs !== null && Date.now() - wokeAtMs >= WAKE_UP_CONFIRMATION_MS) {
      finishWakeUp();
    }
    const record = recordFix(fixHistory, fix, Date.now());
    fixHistory = record.history;
    // Indoors, inaccurate fixes and outliers can report any speed.
    if (record.status === 'usable') {
      handleSample(record.sample);
    }
  }

  function handleSample(sample: Sample): void {
    const { isDriving } = sample;
    isDrivingNearRoad = isDriving && geofenceSync.isNearRoad(sample);
    if (isDrivingNearRoad && geofenceSync.isAutomaticStartActive()) {
      idleTimer.restart();
    } else if (!isDriving && !isOnRoad()) {
      geofenceSync.followPosition(sample);
    }
  }

  function start(): Unsubscribe {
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
          idleTimer.restart();
        }
      }),
      services.geofences.subscribeToWakeUps(handleWakeUp),
      geofenceSync.dispose,
      idleTimer.stop,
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
