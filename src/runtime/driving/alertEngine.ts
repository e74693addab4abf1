import { shallow } from 'zustand/vanilla/shallow';

import { shouldCollapseCard } from '../../domain/alerts/deliveryPlan';
import {
  type AlertEvaluation,
  type AlertRuleState,
  dismissCheckpoint,
  dismissHazard,
  INITIAL_RULE_STATE,
  evaluateAlerts,
} from '../../domain/alerts/evaluateAlerts';
import { isRoadDataCurrent } from '../../domain/alerts/roadData';
import { isPositionConfirmed } from '../../domain/alerts/rollback';
import type { TrackedRoad } from '../../domain/tracking/routeMatch';
import type { Sample } from '../../domain/tracking/sample';
import {
  INITIAL_TRACKER,
  refreshTracker,
  resetTracker,
  trackFix,
} from '../../domain/tracking/tracker';
import type { Trip } from '../../domain/tracking/trip';
import {
  getNextEstimateDelayMs,
  getVehicleState,
  type VehicleState,
} from '../../domain/tracking/vehicleState';
import type { Fix } from '../../shared/types/geo';
import type { AppStore } from '../../store/appStore';
import { getPossibleServerTimesMs, getServerNowMs } from '../../store/serverClockStore';
import { combineUnsubscribes } from '../context';
import { type AlertDelivery, getCheckpointAlertId, ZONE_ALERT_ID } from './alertDelivery';
import { getEarliestServerNowMs, getRoadData, subscribeToRoadData } from './cachedRoadData';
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

function getOpenAlertIds({ checkpointAlerts, hazardAlerts, zone }: AlertEvaluation): string[] {
  return [
    ...checkpointAlerts.map(alert => getCheckpointAlertId(alert.checkpoint.id)),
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
  let ruleState = INITIAL_RULE_STATE;
  /** False at an unconfirmed position, so that a restart does not use up its alerts. */
  let isRuleStateStored = true;
  /** The last fix on the road before a suspension. */
  let suspendedSample: Sample | undefined;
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

  /** The store holds the part that outlasts a restart. */
  function getRuleState(): AlertRuleState {
    const { entries, hazardPasses } = store.alertLog.getState();
    return isRuleStateStored ? { ...ruleState, alertLog: entries, hazardPasses } : ruleState;
  }

  function setRuleState(state: AlertRuleState): void {
    ruleState = state;
    isRuleStateStored = isPositionConfirmed(state.rollback, getServerNowMs(store.serverClock));
    const { alertLog, hazardPasses } = state;
    const saved = store.alertLog.getState();
    const isSaved = shallow(alertLog, saved.entries) && shallow(hazardPasses, saved.hazardPasses);
    if (isRuleStateStored && !isSaved) {
      store.alertLog.setState({ entries: alertLog, hazardPasses });
    }
  }

  function publishState(vehicle: VehicleState | null, evaluation: AlertEvaluation): void {
    const { lastFix, lastReceivedAtMs } = tracker.history;
    store.tracking.setState({
      // The last fix outlives a reset of the tracker.
      ...(lastFix && { lastFix, lastFixReceivedAtMs: lastReceivedAtMs }),
      position: vehicle?.position ?? null,
      // Off the road, the last `signal` distinguishes a lost position from an exit.
      ...(vehicle && { signal: vehicle.signal }),
      averageSpeedZone: evaluation.zone,
    });
    const hasOverlay = store.session.getState().isForeground && vehicle?.signal !== 'lost';
    const speedKmh = vehicle?.position.speedKmh ?? Infinity;
    const checkpointAlert = evaluation.checkpointAlerts.find(alert => !alert.isDismissed);
    store.alerts.setState({
      isCollapsed: shouldCollapseCard(speedKmh, store.alerts.getState().isCollapsed),
      checkpointAlert: hasOverlay ? (checkpointAlert ?? null) : null,
      hazardAlert: hasOverlay ? (evaluation.hazardAlerts[0] ?? null) : null,
    });
  }

  function runRules(): void {
    const nowMs = Date.now();
    if (!isRoadDataCurrent(roadData, getEarliestServerNowMs(store))) {
      roadData = getRoadData(store);
    }
    tracker = refreshTracker(tracker, getTrackedRoad(), nowMs);
    const { trip } = tracker;
    clearTimeout(timer);
    timer = trip ? setTimeout(runRules, getNextEstimateDelayMs(trip, nowMs)) : undefined;

    const vehicle = trip && getVehicle(trip, nowMs);
    const settings = store.settings.getState();
    const evaluation = evaluateAlerts(getRuleState(), {
      roadData,
      vehicle,
      settings,
      nowMs: getServerNowMs(store.serverClock),
      possibleTimesMs: getPossibleServerTimesMs(store.serverClock.getState(), nowMs),
    });

    setRuleState(evaluation.ruleState);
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
      tracker = resetTracker(tracker);
      runRules();
    },
    suspendTracking: () => {
      suspendedSample = tracker.trip?.sample;
      runRules();
    },
    dismissCheckpointAlert: () => {
      const { checkpointAlert } = store.alerts.getState();
      if (checkpointAlert) {
        setRuleState(dismissCheckpoint(getRuleState(), checkpointAlert.checkpoint.id));
        delivery.closeAlert(getCheckpointAlertId(checkpointAlert.checkpoint.id));
        runRules();
      }
    },
    dismissHazardAlert: () => {
      const { hazardAlert } = store.alerts.getState();
      if (hazardAlert) {
        setRuleState(dismissHazard(getRuleState(), hazardAlert.id));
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
