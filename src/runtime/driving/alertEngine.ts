import { shallow } from 'zustand/vanilla/shallow';

import { shouldCollapseCard } from '../../domain/alerts/deliveryPlan';
import {
  type AlertEvaluation,
  dismissCheckpoint,
  dismissHazard,
  INITIAL_RULE_STATE,
  evaluateAlerts,
} from '../../domain/alerts/evaluateAlerts';
import { isRoadDataCurrent } from '../../domain/alerts/roadData';
import type { TrackedRoad } from '../../domain/tracking/routeMatch';
import { INITIAL_TRACKER, refreshTracker, trackFix } from '../../domain/tracking/tracker';
import type { Trip } from '../../domain/tracking/trip';
import {
  getNextEstimateDelayMs,
  getVehicleState,
  type VehicleState,
} from '../../domain/tracking/vehicleState';
import type { Fix } from '../../shared/types/geo';
import type { AppStore } from '../../store/appStore';
import { getServerNowMs } from '../../store/serverClockStore';
import { combineUnsubscribes } from '../context';
import { type AlertDelivery, getCheckpointAlertId, ZONE_ALERT_ID } from './alertDelivery';
import { getRoadData, subscribeToRoadData } from './cachedRoadData';
import { getPreferredBranches, startRouteRecording } from './routePreference';

export interface AlertEngine {
  handleFix: (fix: Fix) => void;
  /** Leaves the road, because no more fixes will arrive. */
  resetTracking: () => void;
  /** Fixes have stopped for now. The position counts as lost until the next one on the road. */
  suspendTracking: () => void;
  dismissCheckpointAlert: () => void;
  dismissHazardAlert: () => void;
  stop: () => void;
}

function getOpenAlertIds({ ruleState, hazardAlerts, zone }: AlertEvaluation): string[] {
  return [
    ...ruleState.checkpointPasses.map(pass => getCheckpointAlertId(pass.checkpoint.id)),
    ...hazardAlerts.map(alert => alert.id),
    ...(zone ? [ZONE_ALERT_ID] : []),
  ];
}

/** Runs tracking and the alert rules on each fix, each second without one, and on new data. */
export function startAlertEngine(
  store: AppStore,
  delivery: Omit<AlertDelivery, 'playTestTone'>,
): AlertEngine {
  let roadData = getRoadData(store);
  let tracker = INITIAL_TRACKER;
  let ruleState = { ...INITIAL_RULE_STATE, hazardPasses: store.alertLog.getState().hazardPasses };
  /** The last fix on the road before a suspension. */
  let suspendedSample: Trip['sample'] | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getTrackedRoad(): TrackedRoad {
    const { network } = roadData;
    return { network, preferredBranches: getPreferredBranches(store, network) };
  }

  function getVehicle(trip: Trip, nowMs: number): VehicleState {
    return trip.sample === suspendedSample
      ? { ...getVehicleState(trip, trip.receivedAtMs), signal: 'lost' }
      : getVehicleState(trip, nowMs);
  }

  function saveAlertLog({ alertLog, ruleState: { hazardPasses } }: AlertEvaluation): void {
    const saved = store.alertLog.getState();
    if (alertLog !== saved.entries || !shallow(hazardPasses, saved.hazardPasses)) {
      store.alertLog.setState({ entries: alertLog, hazardPasses });
    }
  }

  function publishState(vehicle: VehicleState | null, evaluation: AlertEvaluation): void {
    const { lastFix, lastReceivedAtMs } = tracker.history;
    store.tracking.setState({
      // The last fix outlives a reset of the tracker.
      ...(lastFix && { lastFix, lastFixReceivedAtMs: lastReceivedAtMs }),
      position: vehicle?.position ?? null,
      // Off the road it stays, and tells a lost position from an exit.
      ...(vehicle && { signal: vehicle.signal }),
      averageSpeedZone: evaluation.zone,
    });
    const hasOverlay = store.session.getState().isForeground && vehicle?.signal !== 'lost';
    const speedKmh = vehicle?.position.speedKmh ?? Infinity;
    store.alerts.setState({
      isCollapsed: shouldCollapseCard(speedKmh, store.alerts.getState().isCollapsed),
      checkpointAlert: hasOverlay ? evaluation.checkpointAlert : null,
      hazardAlert: hasOverlay ? (evaluation.hazardAlerts[0] ?? null) : null,
    });
  }

  function runRules(): void {
    const nowMs = Date.now();
    const serverNowMs = getServerNowMs(store.serverClock);
    if (!isRoadDataCurrent(roadData, serverNowMs)) {
      roadData = getRoadData(store);
    }
    tracker = refreshTracker(tracker, getTrackedRoad(), nowMs);
    const { trip } = tracker;
    clearTimeout(timer);
    timer = trip ? setTimeout(runRules, getNextEstimateDelayMs(trip, nowMs)) : undefined;

    const vehicle = trip && getVehicle(trip, nowMs);
    const settings = store.settings.getState();
    const alertLog = store.alertLog.getState().entries;
    const evaluation = evaluateAlerts(ruleState, {
      roadData,
      vehicle,
      settings,
      alertLog,
      nowMs: serverNowMs,
      alternativeNowMs: store.serverClock.getState().isConfirmed ? undefined : nowMs,
    });
    ruleState = evaluation.ruleState;

    saveAlertLog(evaluation);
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
    suspendTracking: () => {
      suspendedSample = tracker.trip?.sample;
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
        ruleState = dismissHazard(ruleState, hazardAlert.id);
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
