import type { Checkpoint } from '../../shared/api/types';
import { isCheckpointActive } from '../checkpoints';
import { getDistanceAheadM } from '../roadOrder';
import { hasPassed, type Progress } from '../tracking/progress';
import { type AlertLogEntry, appendToAlertLog, wasAlertedRecently } from './alertLog';
import { createPointIndex, findPointsWithin, type PointIndex } from './pointIndex';
import type { AlertSettings, CheckpointAlert, FiredAlert } from './types';

const OVERSPEED_DISTANCE_M = 150;
/** A fix further back than this from where an alert fired shows that an estimate ran ahead. */
const MAX_OVERLAY_RETREAT_M = 100;

export interface CheckpointIndex {
  byId: Map<string, Checkpoint>;
  byKm: PointIndex<Checkpoint>;
}

/** One approach to a checkpoint, from the alert distance until a fix is beyond it. */
export interface CheckpointPass {
  checkpoint: Checkpoint;
  initialDistanceM: number;
  /** The alert log suppressed this pass: it has no tone and no overlay. */
  isSuppressed: boolean;
  isDismissed: boolean;
  hasOverspeedFired: boolean;
}

interface CheckpointInput {
  progress: Progress;
  checkpoints: CheckpointIndex;
  settings: AlertSettings;
  alertLog: AlertLogEntry[];
  nowMs: number;
}

interface CheckpointResult {
  passes: CheckpointPass[];
  firedAlerts: FiredAlert[];
  /** The same array as the input's when no alert fired. */
  alertLog: AlertLogEntry[];
}

export function createCheckpointIndex(checkpoints: Checkpoint[]): CheckpointIndex {
  return {
    byId: new Map(checkpoints.map(checkpoint => [checkpoint.id, checkpoint])),
    byKm: createPointIndex(checkpoints),
  };
}

function isEligible(
  checkpoint: Checkpoint,
  { progress, settings, nowMs }: CheckpointInput,
): boolean {
  return (
    checkpoint.direction === progress.position.direction &&
    !hasPassed(progress, checkpoint.km) &&
    (checkpoint.kind !== 'mobile' || settings.mobileAlerts) &&
    isCheckpointActive(checkpoint, nowMs)
  );
}

/** True when the feed has moved `checkpoint` beyond the alert distance, which ends its pass. */
function hasMovedOutOfRange(
  pass: CheckpointPass,
  checkpoint: Checkpoint,
  { progress, settings }: CheckpointInput,
): boolean {
  return (
    checkpoint.km !== pass.checkpoint.km &&
    getDistanceAheadM(progress.position, checkpoint.km) > settings.alertDistanceM
  );
}

/** Each pass follows the feed's current copy of its checkpoint, which may have moved or gone. */
function getOngoingPasses(passes: CheckpointPass[], input: CheckpointInput): CheckpointPass[] {
  return passes.flatMap(pass => {
    const checkpoint = input.checkpoints.byId.get(pass.checkpoint.id);
    const isOngoing =
      checkpoint && isEligible(checkpoint, input) && !hasMovedOutOfRange(pass, checkpoint, input);
    return isOngoing ? [{ ...pass, checkpoint }] : [];
  });
}

function getNewPasses(ongoingPasses: CheckpointPass[], input: CheckpointInput): CheckpointPass[] {
  const { progress, checkpoints, settings, alertLog, nowMs } = input;
  return findPointsWithin(checkpoints.byKm, progress.position, settings.alertDistanceM)
    .filter(({ item }) => !ongoingPasses.some(pass => pass.checkpoint.id === item.id))
    .filter(({ item }) => isEligible(item, input))
    .map(({ item, distanceM }) => ({
      checkpoint: item,
      initialDistanceM: distanceM,
      isSuppressed: wasAlertedRecently(alertLog, item.id, nowMs),
      isDismissed: false,
      hasOverspeedFired: false,
    }));
}

function isOverspeedDue(pass: CheckpointPass, distanceM: number, speedKmh: number): boolean {
  const isInRange = distanceM >= 0 && distanceM <= OVERSPEED_DISTANCE_M;
  return (
    isInRange &&
    speedKmh > pass.checkpoint.limitKmh &&
    !pass.isSuppressed &&
    !pass.hasOverspeedFired
  );
}

export function evaluateCheckpoints(
  previousPasses: CheckpointPass[],
  input: CheckpointInput,
): CheckpointResult {
  const { position, signal } = input.progress;
  const ongoingPasses = getOngoingPasses(previousPasses, input);
  const result: CheckpointResult = { passes: [], firedAlerts: [], alertLog: input.alertLog };
  if (signal === 'lost') {
    return { ...result, passes: ongoingPasses };
  }

  const newPasses = getNewPasses(ongoingPasses, input);
  for (const { checkpoint, initialDistanceM, isSuppressed } of newPasses) {
    if (!isSuppressed) {
      result.firedAlerts.push({ type: 'checkpoint', checkpoint, distanceM: initialDistanceM });
      result.alertLog = appendToAlertLog(result.alertLog, checkpoint.id, input.nowMs);
    }
  }

  for (const pass of [...ongoingPasses, ...newPasses]) {
    const distanceM = getDistanceAheadM(position, pass.checkpoint.km);
    if (isOverspeedDue(pass, distanceM, position.speedKmh)) {
      result.firedAlerts.push({ type: 'overspeed', checkpoint: pass.checkpoint, distanceM });
      result.passes.push({ ...pass, hasOverspeedFired: true });
    } else {
      result.passes.push(pass);
    }
  }
  return result;
}

/** The nearest checkpoint ahead whose alert has fired and has not been dismissed. */
export function getVisibleCheckpointAlert(
  passes: CheckpointPass[],
  { position }: Progress,
): CheckpointAlert | null {
  const [nearest] = passes
    .filter(pass => !pass.isSuppressed && !pass.isDismissed)
    .map(({ checkpoint, initialDistanceM }) => ({
      checkpoint,
      initialDistanceM,
      distanceM: getDistanceAheadM(position, checkpoint.km),
    }))
    .filter(
      ({ distanceM, initialDistanceM }) =>
        distanceM >= 0 && distanceM <= initialDistanceM + MAX_OVERLAY_RETREAT_M,
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest ?? null;
}
