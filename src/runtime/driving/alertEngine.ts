import {
  type AlertEvaluation,
  dismissCheckpoint,
  dismissHazard,
  EMPTY_ALERT_MEMORY,
  evaluateAlerts,
} from '../../domain/alerts/evaluateAlerts';
import { getProgress, getProgressDelayMs, type Progress } from '../../domain/tracking/progress';
import { expireTrip, INITIAL_TRACKER, trackFix } from '../../domain/tracking/tracker';
import type { Fix } from '../../shared/types/geo';
import type { AppStore } from '../../store/appStore';
import { combineUnsubscribes } from '../context';
import { type AlertDelivery, getCheckpointAlertId, getHazardAlertId } from './alertDelivery';
import { getRoadData, subscribeToRoadData } from './cachedRoadData';

export interface AlertEngine {
  handleFix: (fix: Fix) => void;
  /** Leaves the road, because no more fixes will arrive. */
  resetTracking: () => void;
  dismissCheckpointAlert: () => void;
  dismissHazardAlert: () => void;
  stop: () => void;
}

function getOpenAlertIds({ memory, hazardAlerts }: AlertEvaluation): string[] {
  return [
    ...memory.checkpointPasses.map(pass => getCheckpointAlertId(pass.checkpoint.id)),
    ...hazardAlerts.map(alert => getHazardAlertId(alert.event.id)),
  ];
}

/** Runs tracking and the alert rules on each fix, each second without one, and on new data. */
export function startAlertEngine(store: AppStore, delivery: AlertDelivery): AlertEngine {
  let roadData = getRoadData(store);
  let tracker = INITIAL_TRACKER;
  let memory = EMPTY_ALERT_MEMORY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishState(progress: Progress | null, evaluation: AlertEvaluation): void {
    const { lastFix, lastReceivedAtMs } = tracker.history;
    store.tracking.setState({
      // The last fix outlives a reset of the tracker.
      ...(lastFix && { lastFix, lastFixReceivedAtMs: lastReceivedAtMs }),
      position: progress?.position ?? null,
      signal: progress?.signal ?? 'measured',
      averageSpeedZone: evaluation.zone,
    });
    const hasOverlay = store.session.getState().isForeground && progress?.signal !== 'lost';
    store.alerts.setState({
      checkpointAlert: hasOverlay ? evaluation.checkpointAlert : null,
      hazardAlert: hasOverlay ? (evaluation.hazardAlerts[0] ?? null) : null,
    });
  }

  function runRules(): void {
    const nowMs = Date.now();
    tracker = expireTrip(tracker, nowMs);
    const { trip } = tracker;
    clearTimeout(timer);
    timer = trip ? setTimeout(runRules, getProgressDelayMs(trip, nowMs)) : undefined;

    const progress = trip && getProgress(trip, roadData.roadIndex, nowMs);
    const settings = store.settings.getState();
    const alertLog = store.alertLog.getState().entries;
    const evaluation = evaluateAlerts(memory, {
      roadData,
      progress,
      settings,
      alertLog,
      nowMs: nowMs + store.serverClock.getState().offsetMs,
    });
    memory = evaluation.memory;

    if (evaluation.alertLog !== alertLog) {
      store.alertLog.setState({ entries: evaluation.alertLog });
    }
    publishState(progress, evaluation);
    evaluation.firedAlerts.forEach(alert => delivery.deliverAlert(alert));
    delivery.closeAlertsExcept(getOpenAlertIds(evaluation));
  }

  return {
    handleFix: fix => {
      tracker = trackFix(tracker, roadData.roadIndex, fix, Date.now());
      runRules();
    },
    resetTracking: () => {
      tracker = INITIAL_TRACKER;
      runRules();
    },
    dismissCheckpointAlert: () => {
      const { checkpointAlert } = store.alerts.getState();
      if (checkpointAlert) {
        memory = dismissCheckpoint(memory, checkpointAlert.checkpoint.id);
        delivery.closeAlert(getCheckpointAlertId(checkpointAlert.checkpoint.id));
        runRules();
      }
    },
    dismissHazardAlert: () => {
      const { hazardAlert } = store.alerts.getState();
      if (hazardAlert) {
        memory = dismissHazard(memory, hazardAlert.event.id);
        runRules();
      }
    },
    stop: combineUnsubscribes(
      subscribeToRoadData(store, () => {
        roadData = getRoadData(store);
        runRules();
      }),
      store.settings.subscribe(runRules),
      store.session.subscribe((session, previous) => {
        if (session.isForeground !== previous.isForeground) {
          runRules();
        }
      }),
      () => clearTimeout(timer),
    ),
  };
}
