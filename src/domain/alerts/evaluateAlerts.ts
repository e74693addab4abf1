import type { Progress } from '../tracking/progress';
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
import { evaluateHazards, getOpenHazardAlerts, type HazardPass } from './hazardAlerts';
import type { RoadData } from './roadData';
import type { AlertSettings, CheckpointAlert, FiredAlert, HazardAlert } from './types';

/** What the rules remember between two evaluations. */
export interface AlertMemory {
  checkpointPasses: CheckpointPass[];
  hazardPasses: HazardPass[];
  zoneTimer: ZoneTimer;
}

export const EMPTY_ALERT_MEMORY: AlertMemory = {
  checkpointPasses: [],
  hazardPasses: [],
  zoneTimer: IDLE_ZONE_TIMER,
};

interface AlertInput {
  /** Null while the driver is off the road. */
  progress: Progress | null;
  roadData: RoadData;
  settings: AlertSettings;
  alertLog: AlertLogEntry[];
  /** The server's time, as are all times in `roadData` and `alertLog`. */
  nowMs: number;
}

export interface AlertEvaluation {
  memory: AlertMemory;
  /** The same array as the input's when no checkpoint alert fired. */
  alertLog: AlertLogEntry[];
  /** In delivery order: checkpoints before hazards. */
  firedAlerts: FiredAlert[];
  checkpointAlert: CheckpointAlert | null;
  /** Nearest first. */
  hazardAlerts: HazardAlert[];
  zone: AverageSpeedZone | null;
}

export function evaluateAlerts(memory: AlertMemory, input: AlertInput): AlertEvaluation {
  const { progress, roadData, settings, alertLog, nowMs } = input;
  const hazardInput = { progress, hazards: roadData.hazards, settings, nowMs };
  const hazards = evaluateHazards(memory.hazardPasses, hazardInput);
  if (!progress) {
    return {
      memory: { ...EMPTY_ALERT_MEMORY, hazardPasses: hazards.passes },
      alertLog,
      firedAlerts: [],
      checkpointAlert: null,
      hazardAlerts: [],
      zone: null,
    };
  }

  const checkpointInput = {
    progress,
    checkpoints: roadData.checkpoints,
    settings,
    alertLog,
    nowMs,
  };
  const checkpoints = evaluateCheckpoints(memory.checkpointPasses, checkpointInput);
  const { timer, zone } = evaluateZone(memory.zoneTimer, {
    progress,
    zones: roadData.zones,
    nowMs,
  });
  return {
    memory: {
      checkpointPasses: checkpoints.passes,
      hazardPasses: hazards.passes,
      zoneTimer: timer,
    },
    alertLog: checkpoints.alertLog,
    firedAlerts: [...checkpoints.firedAlerts, ...hazards.firedAlerts],
    checkpointAlert: getVisibleCheckpointAlert(checkpoints.passes, progress),
    hazardAlerts: getOpenHazardAlerts(hazards.passes, hazardInput),
    zone,
  };
}

export function dismissCheckpoint(memory: AlertMemory, checkpointId: string): AlertMemory {
  const checkpointPasses = memory.checkpointPasses.map(pass =>
    pass.checkpoint.id === checkpointId ? { ...pass, isDismissed: true } : pass,
  );
  return { ...memory, checkpointPasses };
}

export function dismissHazard(memory: AlertMemory, eventId: string): AlertMemory {
  const hazardPasses = memory.hazardPasses.map(pass =>
    pass.eventId === eventId ? { ...pass, isDismissed: true } : pass,
  );
  return { ...memory, hazardPasses };
}
