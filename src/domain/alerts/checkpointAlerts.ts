import type { Checkpoint } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import { isCheckpointActive } from '../checkpoints';
import { findPointsWithin } from '../road/pointIndex';
import { findDistanceAheadM } from '../road/position';
import {
  hasRecentFix,
  isAboveLimit,
  isStillAhead,
  type VehicleState,
} from '../tracking/vehicleState';
import {
  type AlertLogEntry,
  removeFromAlertLog,
  wasAlertedRecently,
  writeToAlertLog,
} from './alertLog';
import { type CheckpointIndex, mergeColocated } from './checkpointIndex';
import type { AlertSettings, CheckpointAlert, FiredAlert } from './types';

const OVERSPEED_DISTANCE_M = 150;
/** A fix that is further back than this from where an alert fired shows that it fired too early. */
const POSITION_TOLERANCE_M = 100;
/** A long pass renews its log entry, so that a restart in a queue does not repeat the alert. */
const LOG_RENEWAL_INTERVAL_MS = MINUTE_MS;

/** One approach to a checkpoint, from the alert distance until a fix is beyond it. */
export interface CheckpointPass {
  /** With the lowest limit at its location. */
  checkpoint: Checkpoint;
  /** Negative when an estimate is beyond the checkpoint. */
  distanceM: number;
  initialDistanceM: number;
  loggedAtMs: number;
  /** `distanceM` is from a long estimate, which the next fix may contradict. */
  isUnconfirmed: boolean;
  /** The alert log suppressed this pass: it has no tone and no overlay. */
  isSuppressed: boolean;
  isDismissed: boolean;
  hasOverspeedFired: boolean;
}

interface CheckpointInput {
  vehicle: VehicleState;
  checkpoints: CheckpointIndex;
  settings: AlertSettings;
  alertLog: AlertLogEntry[];
  nowMs: number;
  alternativeNowMs?: number;
}

interface CheckpointResult {
  passes: CheckpointPass[];
  firedAlerts: FiredAlert[];
  /** The same array as the input's when it did not change. */
  alertLog: AlertLogEntry[];
}

function isEnabled(
  checkpoint: Checkpoint,
  { settings, nowMs, alternativeNowMs = nowMs }: CheckpointInput,
): boolean {
  return (
    (checkpoint.kind !== 'mobile' || settings.mobileAlerts) &&
    (isCheckpointActive(checkpoint, nowMs) || isCheckpointActive(checkpoint, alternativeNowMs))
  );
}

/** The checkpoint as it is announced, or undefined when it does not alert now. */
function findAlertingCheckpoint(id: string, input: CheckpointInput): Checkpoint | undefined {
  const checkpoint = input.checkpoints.byId.get(id);
  if (!checkpoint || !isEnabled(checkpoint, input) || !isStillAhead(input.vehicle, checkpoint)) {
    return undefined;
  }
  const merged = mergeColocated(input.checkpoints, checkpoint, other => isEnabled(other, input));
  return merged.id === id ? merged : undefined;
}

/** True when the alert that the driver got does not describe `current`, so it must fire again. */
function isAlertOutdated(
  pass: CheckpointPass,
  current: CheckpointPass,
  { settings }: CheckpointInput,
): boolean {
  const isLimitLower = current.checkpoint.limitKmh < pass.checkpoint.limitKmh;
  const hasMovedOutOfRange =
    current.checkpoint.km !== pass.checkpoint.km && current.distanceM > settings.alertDistanceM;
  const hasEstimateRunAhead =
    pass.isUnconfirmed &&
    !current.isUnconfirmed &&
    (pass.distanceM < 0 || current.distanceM > settings.alertDistanceM + POSITION_TOLERANCE_M);
  return isLimitLower || hasMovedOutOfRange || hasEstimateRunAhead;
}

/** Each pass follows the feed's current copy of its checkpoint, which may have changed or gone. */
function continuePasses(passes: CheckpointPass[], input: CheckpointInput): CheckpointResult {
  const { vehicle, nowMs } = input;
  const result: CheckpointResult = { passes: [], firedAlerts: [], alertLog: input.alertLog };
  for (const pass of passes) {
    const checkpoint = findAlertingCheckpoint(pass.checkpoint.id, input);
    const distanceM = checkpoint && findDistanceAheadM(vehicle.position, checkpoint);
    if (!checkpoint || distanceM === undefined) {
      continue;
    }
    const current = { ...pass, checkpoint, distanceM, isUnconfirmed: !hasRecentFix(vehicle) };
    const isOutdated = isAlertOutdated(pass, current, input);
    // A trip can end during an estimate, so the entry goes as soon as the estimate overruns.
    if (isOutdated || (current.isUnconfirmed && distanceM < 0)) {
      result.alertLog = removeFromAlertLog(result.alertLog, checkpoint.id);
    } else if (nowMs - pass.loggedAtMs >= LOG_RENEWAL_INTERVAL_MS) {
      result.alertLog = writeToAlertLog(result.alertLog, checkpoint.id, nowMs);
      current.loggedAtMs = nowMs;
    }
    if (!isOutdated) {
      result.passes.push(current);
    }
  }
  return result;
}

function startPasses(ongoing: CheckpointResult, input: CheckpointInput): CheckpointResult {
  const { vehicle, checkpoints, settings, nowMs } = input;
  const result = { ...ongoing, passes: [...ongoing.passes], firedAlerts: [...ongoing.firedAlerts] };
  const inRange = findPointsWithin(checkpoints.byRoute, vehicle.position, settings.alertDistanceM);
  for (const { item, distanceM } of inRange) {
    const isNew = !ongoing.passes.some(pass => pass.checkpoint.id === item.id);
    const checkpoint = isNew ? findAlertingCheckpoint(item.id, input) : undefined;
    if (!checkpoint) {
      continue;
    }
    const isSuppressed = wasAlertedRecently(result.alertLog, checkpoint.id, nowMs);
    result.passes.push({
      checkpoint,
      distanceM,
      initialDistanceM: distanceM,
      loggedAtMs: nowMs,
      isUnconfirmed: !hasRecentFix(vehicle),
      isSuppressed,
      isDismissed: false,
      hasOverspeedFired: false,
    });
    if (!isSuppressed) {
      result.firedAlerts.push({ type: 'checkpoint', checkpoint, distanceM });
      result.alertLog = writeToAlertLog(result.alertLog, checkpoint.id, nowMs);
    }
  }
  return result;
}

function isOverspeedDue(pass: CheckpointPass, { position, trip }: VehicleState): boolean {
  const isInRange = pass.distanceM >= 0 && pass.distanceM <= OVERSPEED_DISTANCE_M;
  return (
    isInRange &&
    trip.sample.isDriving &&
    isAboveLimit(position.speedKmh, pass.checkpoint.limitKmh) &&
    !pass.isUnconfirmed &&
    !pass.isSuppressed &&
    !pass.hasOverspeedFired
  );
}

export function evaluateCheckpoints(
  previousPasses: CheckpointPass[],
  input: CheckpointInput,
): CheckpointResult {
  const ongoing = continuePasses(previousPasses, input);
  if (input.vehicle.signal === 'lost') {
    return ongoing;
  }

  const { passes, firedAlerts, alertLog } = startPasses(ongoing, input);
  const speedingPasses = passes.filter(pass => isOverspeedDue(pass, input.vehicle));
  for (const { checkpoint, distanceM } of speedingPasses) {
    firedAlerts.push({ type: 'overspeed', checkpoint, distanceM });
  }
  return {
    passes: passes.map(pass =>
      speedingPasses.includes(pass) ? { ...pass, hasOverspeedFired: true } : pass,
    ),
    firedAlerts,
    alertLog,
  };
}

/** The nearest checkpoint ahead whose alert has fired and has not been dismissed. */
export function getVisibleCheckpointAlert(passes: CheckpointPass[]): CheckpointAlert | null {
  const [nearest] = passes
    .filter(pass => !pass.isSuppressed && !pass.isDismissed)
    .filter(
      ({ distanceM, initialDistanceM }) =>
        distanceM >= 0 && distanceM <= initialDistanceM + POSITION_TOLERANCE_M,
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!nearest) {
    return null;
  }
  const { checkpoint, distanceM, initialDistanceM } = nearest;
  return { checkpoint, distanceM, initialDistanceM };
}
