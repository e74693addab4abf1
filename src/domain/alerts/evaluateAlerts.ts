import { MINUTE_MS } from '../../shared/constants/units';
import { isWithinAge } from '../../shared/utils/isWithinAge';
import type { VehicleState } from '../tracking/vehicleState';
import { type AlertLogEntry, dismissPass, isRecentEntry } from './alertLog';
import {
  type AverageSpeedZone,
  evaluateZone,
  IDLE_ZONE_TIMER,
  type ZoneTimer,
} from './averageSpeed';
import { evaluateCheckpoints } from './checkpointAlerts';
import { evaluateHazards, type HazardPass, isRecentPass } from './hazardAlerts';
import type { RoadData } from './roadData';
import { applyRollback, type Rollback } from './rollback';
import type { AlertSettings, CheckpointAlert, FiredAlert, HazardAlert } from './types';

/** Longer than multipath keeps a car off the road. */
const MAX_EXCURSION_MS = MINUTE_MS;

interface PassState {
  alertLog: AlertLogEntry[];
  hazardPasses: HazardPass[];
  zoneTimer: ZoneTimer;
}

/** The state that one evaluation gives to the next. */
export interface AlertRuleState extends PassState {
  rollback: Rollback<PassState> | null;
}

export const INITIAL_RULE_STATE: AlertRuleState = {
  alertLog: [],
  hazardPasses: [],
  zoneTimer: IDLE_ZONE_TIMER,
  rollback: null,
};

interface AlertInput {
  /** Null while the driver is off the road. */
  vehicle: VehicleState | null;
  roadData: RoadData;
  settings: AlertSettings;
  /** The server's time, as are all times in `roadData` and the rule state. */
  nowMs: number;
  /** A checkpoint that is active at any of these times alerts. Default: `nowMs` alone. */
  possibleTimesMs?: number[];
}

export interface AlertEvaluation {
  ruleState: AlertRuleState;
  /** In delivery order: checkpoints before hazards. */
  firedAlerts: FiredAlert[];
  /** Nearest first. */
  checkpointAlerts: CheckpointAlert[];
  /** Most urgent first. */
  hazardAlerts: HazardAlert[];
  zone: AverageSpeedZone | null;
}

/** Applies a change that a rollback must not undo. */
function updatePermanently(
  { rollback, ...state }: AlertRuleState,
  getChange: (state: PassState) => Partial<PassState>,
): AlertRuleState {
  function applyChange(target: PassState): PassState {
    return { ...target, ...getChange(target) };
  }

  return {
    ...applyChange(state),
    rollback: rollback && { ...rollback, confirmedState: applyChange(rollback.confirmedState) },
  };
}

/** The passes are kept, so that a driver who rejoins the road continues them. */
function evaluateOffRoad(ruleState: AlertRuleState, nowMs: number): AlertEvaluation {
  const leftAtMs = ruleState.rollback?.evaluatedAtMs ?? -Infinity;
  const isExcursion = isWithinAge(leftAtMs, nowMs, MAX_EXCURSION_MS);
  return {
    ruleState: updatePermanently(ruleState, ({ alertLog, hazardPasses }) => ({
      alertLog: alertLog.filter(entry => isExcursion || isRecentEntry(entry, nowMs)),
      hazardPasses: hazardPasses.filter(pass => isExcursion || isRecentPass(pass, nowMs)),
      zoneTimer: IDLE_ZONE_TIMER,
    })),
    firedAlerts: [],
    checkpointAlerts: [],
    hazardAlerts: [],
    zone: null,
  };
}

export function evaluateAlerts(ruleState: AlertRuleState, input: AlertInput): AlertEvaluation {
  const { vehicle, roadData, settings, nowMs, possibleTimesMs = [nowMs] } = input;
  if (!vehicle) {
    return evaluateOffRoad(ruleState, nowMs);
  }

  const { rollback: previousRollback, ...previousState } = ruleState;
  const { rollback, state } = applyRollback(previousRollback, previousState, vehicle, nowMs);
  const checkpoints = evaluateCheckpoints(state.alertLog, {
    vehicle,
    checkpoints: roadData.checkpoints,
    settings,
    nowMs,
    possibleTimesMs,
  });
  const hazards = evaluateHazards(state.hazardPasses, {
    vehicle,
    hazards: roadData.hazards,
    settings,
    nowMs,
  });
  const { timer, zone, isWarningDue } = evaluateZone(state.zoneTimer, {
    vehicle,
    zones: roadData.zones,
    possibleTimesMs,
  });
  const firedAlerts = [...checkpoints.firedAlerts];
  if (zone && isWarningDue) {
    firedAlerts.push({ type: 'average', zone });
  }
  hazards.firedAlerts.forEach(alert => firedAlerts.push({ type: 'hazard', ...alert }));
  return {
    ruleState: {
      alertLog: checkpoints.alertLog,
      hazardPasses: hazards.passes,
      zoneTimer: timer,
      rollback,
    },
    firedAlerts,
    checkpointAlerts: checkpoints.openAlerts,
    hazardAlerts: hazards.openAlerts,
    zone,
  };
}

export function dismissCheckpoint(ruleState: AlertRuleState, checkpointId: string): AlertRuleState {
  return updatePermanently(ruleState, ({ alertLog }) => ({
    alertLog: dismissPass(alertLog, checkpointId),
  }));
}

export function dismissHazard(ruleState: AlertRuleState, alertId: string): AlertRuleState {
  return updatePermanently(ruleState, ({ hazardPasses }) => ({
    hazardPasses: hazardPasses.map(pass =>
      pass.id === alertId ? { ...pass, isClosed: true } : pass,
    ),
  }));
}
