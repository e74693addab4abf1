import type { VehicleState } from '../tracking/vehicleState';
import type { AlertLogEntry } from './alertLog';
import {
  type AverageSpeedZone,
  evaluateZone,
  IDLE_ZONE_TIMER,
  type ZoneTimer,
} from './averageSpeed';
import {
  type CheckpointPass,
  evaluateCheckpoints,
  getVisibleCheckpointAlert,
} from './checkpointAlerts';
import { evaluateHazards, type HazardPass } from './hazardAlerts';
import type { RoadData } from './roadData';
import type { AlertSettings, CheckpointAlert, FiredAlert, HazardAlert } from './types';

/** The state that one evaluation passes to the next. */
export interface AlertRuleState {
  checkpointPasses: CheckpointPass[];
  hazardPasses: HazardPass[];
  zoneTimer: ZoneTimer;
}

export const INITIAL_RULE_STATE: AlertRuleState = {
  checkpointPasses: [],
  hazardPasses: [],
  zoneTimer: IDLE_ZONE_TIMER,
};

interface AlertInput {
  /** Null while the driver is off the road. */
  vehicle: VehicleState | null;
  roadData: RoadData;
  settings: AlertSettings;
  alertLog: AlertLogEntry[];
  /** The server's time, as are all times in `roadData` and `alertLog`. */
  nowMs: number;
  /** Set while `nowMs` is uncertain. A checkpoint that is active at either time alerts. */
  alternativeNowMs?: number;
}

export interface AlertEvaluation {
  ruleState: AlertRuleState;
  /** The same array as the input's when it did not change. */
  alertLog: AlertLogEntry[];
  /** In delivery order: checkpoints before hazards. */
  firedAlerts: FiredAlert[];
  checkpointAlert: CheckpointAlert | null;
  /** Most urgent first. */
  hazardAlerts: HazardAlert[];
  zone: AverageSpeedZone | null;
}

export function evaluateAlerts(ruleState: AlertRuleState, input: AlertInput): AlertEvaluation {
  const { vehicle, roadData, settings, alertLog, nowMs } = input;
  const hazards = evaluateHazards(ruleState.hazardPasses, {
    vehicle,
    hazards: roadData.hazards,
    settings,
    nowMs,
  });
  if (!vehicle) {
    return {
      ruleState: { ...INITIAL_RULE_STATE, hazardPasses: hazards.passes },
      alertLog,
      firedAlerts: [],
      checkpointAlert: null,
      hazardAlerts: [],
      zone: null,
    };
  }

  const checkpointInput = {
    vehicle,
    checkpoints: roadData.checkpoints,
    settings,
    alertLog,
    nowMs,
    alternativeNowMs: input.alternativeNowMs,
  };
  const checkpoints = evaluateCheckpoints(ruleState.checkpointPasses, checkpointInput);
  const { timer, zone, isWarningDue } = evaluateZone(ruleState.zoneTimer, {
    vehicle,
    zones: roadData.zones,
    nowMs,
  });
  const firedAlerts = [...checkpoints.firedAlerts];
  if (zone && isWarningDue) {
    firedAlerts.push({ type: 'average', zone });
  }
  hazards.firedAlerts.forEach(alert => firedAlerts.push({ type: 'hazard', ...alert }));
  return {
    ruleState: {
      checkpointPasses: checkpoints.passes,
      hazardPasses: hazards.passes,
      zoneTimer: timer,
    },
    alertLog: checkpoints.alertLog,
    firedAlerts,
    checkpointAlert: getVisibleCheckpointAlert(checkpoints.passes),
    hazardAlerts: hazards.openAlerts,
    zone,
  };
}

export function dismissCheckpoint(ruleState: AlertRuleState, checkpointId: string): AlertRuleState {
  const checkpointPasses = ruleState.checkpointPasses.map(pass =>
    pass.checkpoint.id === checkpointId ? { ...pass, isDismissed: true } : pass,
  );
  return { ...ruleState, checkpointPasses };
}

export function dismissHazard(ruleState: AlertRuleState, alertId: string): AlertRuleState {
  const hazardPasses = ruleState.hazardPasses.map(pass =>
    pass.id === alertId ? { ...pass, isClosed: true } : pass,
  );
  return { ...ruleState, hazardPasses };
}
