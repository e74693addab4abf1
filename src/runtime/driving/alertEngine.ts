import {
  type AlertEvaluation,
  dismissCheckpoint,
  dismissHazard,
  INITIAL_RULE_STATE,
  evaluateAlerts,
} from '../../domain/alerts/evaluateAlerts';
import type { TrackedRoad } from '../../domain/tracking/routeMatch';
import { INITIAL_TRACKER, refreshTracker, trackFix } from '../../domain/tracking/tracker';
import {
  getNextEstimateDelayMs,
  getVehicleState,
  type VehicleState,
} from '../../domain/tracking/vehicleState';
import type { Fix } from '../../shared/types/geo';
import type { AppStore } from '../../store/appStore';
import { combineUnsubscribes } from '../context';
import { type AlertDelivery, getCheckpointAlertId, getHazardAlertId } from './alertDelivery';
import { getRoadData, subscribeToRoadData } from './cachedRoadData';
import { getPreferredBranches, startRouteRecording } from './routePreference';

export interface AlertEngine {
  handleFix: (fix: Fix) => void;
  /** Leaves the road, because no more fixes will arrive. */
  resetTracking: () => void;
  dismissCheckpointAlert: () => void;
  dismissHazardAlert: () => void;
  stop: () => void;
}

function getOpenAlertIds({ ruleState, hazardAlerts }: AlertEvaluation): string[] {
  return [
    ...ruleState.checkpointPasses.map(pass => getCheckpointAlertId(pass.checkpoint.id)),
    ...hazardAlerts.map(alert => getHazardAlertId(alert.event.id)),
  ];
}

/** Runs tracking and the alert rules on each fix, each second without one, and on new data. */
export function startAlertEngine(store: AppStore, delivery: AlertDelivery): AlertEngine {
  let roadData = getRoadData(store);
  let tracker = INITIAL_TRACKER;
  let ruleState = INITIAL_RULE_STATE;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getTrackedRoad(): TrackedRoad {
    const { network } = roadData;
    return { network, preferredBranches: getPreferredBranches(store, network) };
  }

  function publishState(vehicle: VehicleState | null, evaluation: AlertEvaluation): void {
    const { lastFix, lastReceivedAtMs } = tracker.history;
    store.tracking.setState({
      // The last fix outlives a reset of the tracker.
      ...(lastFix && { lastFix, lastFixReceivedAtMs: lastReceivedAtMs }),
      position: vehicle?.position ?? null,
      signal: vehicle?.signal ?? 'measured',
      averageSpeedZone: evaluation.zone,
    });
    const hasOverlay = store.session.getState().isForeground && vehicle?.signal !== 'lost';
    store.alerts.setState({
      checkpointAlert: hasOverlay ? evaluation.checkpointAlert : null,
      hazardAlert: hasOverlay ? (evaluation.hazardAlerts[0] ?? null) : null,
    });
  }

  function runRules(): void {
    const nowMs = Date.now();
    tracker = refreshTracker(tracker, getTrackedRoad(), nowMs);
    const { trip } = tracker;
    clearTimeout(timer);
    timer = trip ? setTimeout(runRules, getNextEstimateDelayMs(trip, nowMs)) : undefined;

    const vehicle = trip && getVehicleState(trip, nowMs);
    const settings = store.settings.getState();
    const alertLog = store.alertLog.getState().entries;
    const evaluation = evaluateAlerts(ruleState, {
      roadData,
      vehicle,
      settings,
      alertLog,
      nowMs: nowMs + store.serverClock.getState().offsetMs,
    });
    ruleState = evaluation.ruleState;

    if (evaluation.alertLog !== alertLog) {
      store.alertLog.setState({ entries: evaluation.alertLog });
    }
    publishState(vehicle, evaluation);
    evaluation.firedAlerts.forEach(alert => delivery.deliverAlert(alert));
    delivery.closeAlertsExcept(getOpenAlertIds(evaluation));
  }

  return {
    handleFix: fix => {
      tracker = trackFix(tracker, getTrackedRoad(), fix, Date.now());
      runRules();
    },
    resetTracking: () => {
      tracker = INITIAL_TRACKER;
      runRules();
    },
    dismissCheckpointAlert: () => {
      const { checkpointAlert } = store.alerts.getState();
      if (checkpointAlert) {
        ruleState = dismissCheckpoint(ruleState, checkpointAlert.checkpoint.id);
        delivery.closeAlert(getCheckpointAlertId(checkpointAlert.checkpoint.id));
        runRules();
      }
    },
    dismissHazardAlert: () => {
      const { hazardAlert } = store.alerts.getState();
      if (hazardAlert) {
        ruleState = dismissHazard(ruleState, hazardAlert.event.id);
        runRules();
      }
    },
    stop: combineUnsubscribes(
      subscribeToRoadData(store, () => {
        roadData = getRoadData(store);
        runRules();
      }),
      startRouteRecording(store),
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
