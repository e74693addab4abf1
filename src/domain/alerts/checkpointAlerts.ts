import type { Checkpoint } from '../../shared/api/types';
import { isCheckpointActive } from '../checkpoints';
import { findPointsWithin } from '../road/pointIndex';
import { POSITION_TOLERANCE_M } from '../tracking/trip';
import {
  hasPassed,
  hasRecentFix,
  isAboveLimit,
  isMoving,
  type VehicleState,
} from '../tracking/vehicleState';
import { type AlertLogEntry, type CheckpointPass, isRecentEntry, isRenewalDue } from './alertLog';
import { type CheckpointIndex, mergeColocated } from './checkpointIndex';
import type { AlertSettings, CheckpointAlert, FiredAlert } from './types';

const OVERSPEED_DISTANCE_M = 150;

interface CheckpointInput {
  vehicle: VehicleState;
  checkpoints: CheckpointIndex;
  settings: AlertSettings;
  nowMs: number;
  possibleTimesMs: number[];
}

interface CheckpointResult {
  /** An unchanged entry keeps its identity. */
  alertLog: AlertLogEntry[];
  firedAlerts: FiredAlert[];
  /** The checkpoints ahead whose alert has fired, nearest first. */
  openAlerts: CheckpointAlert[];
}

interface EntryResult {
  entry: AlertLogEntry | undefined;
  hasFired: boolean;
}

/** The feed's current copy of a checkpoint ahead, with the lowest limit at its location. */
interface Approach {
  checkpoint: Checkpoint;
  offsetM: number;
  distanceM: number;
}

function isEnabled(
  checkpoint: Checkpoint,
  { settings, possibleTimesMs }: CheckpointInput,
): boolean {
  return (
    (checkpoint.kind !== 'mobile' || settings.mobileAlerts) &&
    possibleTimesMs.some(timeMs => isCheckpointActive(checkpoint, timeMs))
  );
}

/** Nearest first. They reach beyond the alert distance, so that jitter does not close a card. */
function getApproaches(input: CheckpointInput): Approach[] {
  const { vehicle, checkpoints, settings } = input;
  const maxDistanceM = settings.alertDistanceM + POSITION_TOLERANCE_M;
  return findPointsWithin(checkpoints.byRoute, vehicle.position, maxDistanceM)
    .filter(({ item }) => isEnabled(item, input) && !hasPassed(vehicle, item))
    .flatMap(({ item, distanceM }) => {
      const checkpoint = mergeColocated(checkpoints, item, other => isEnabled(other, input));
      const offsetM = vehicle.position.offsetM + distanceM;
      return checkpoint.id === item.id ? [{ checkpoint, offsetM, distanceM }] : [];
    });
}

function endCompletedPass(entry: AlertLogEntry, input: CheckpointInput): AlertLogEntry {
  const checkpoint = entry.pass && input.checkpoints.byId.get(entry.checkpointId);
  return checkpoint && hasPassed(input.vehicle, checkpoint) ? { ...entry, pass: null } : entry;
}

/** True when the alert that the driver got no longer describes the checkpoint. */
function isOutdated(pass: CheckpointPass, { checkpoint, offsetM }: Approach): boolean {
  const hasMoved = Math.abs(offsetM - pass.offsetM) > POSITION_TOLERANCE_M;
  return hasMoved || checkpoint.limitKmh < pass.limitKmh;
}

function startPass(
  { checkpoint, offsetM, distanceM }: Approach,
  isSuppressed: boolean,
): CheckpointPass {
  return {
    offsetM,
    limitKmh: checkpoint.limitKmh,
    initialDistanceM: distanceM,
    isSuppressed,
    isDismissed: false,
    hasOverspeedFired: false,
  };
}

/** Starts or renews the pass. A vehicle at a standstill does neither, because it may be parked. */
function updateEntry(
  entry: AlertLogEntry | undefined,
  approach: Approach,
  { vehicle, settings, nowMs }: CheckpointInput,
): EntryResult {
  if (!isMoving(vehicle) || approach.distanceM > settings.alertDistanceM) {
    return { entry, hasFired: false };
  }
  const firedAt = new Date(nowMs).toISOString();
  if (!entry || (entry.pass && isOutdated(entry.pass, approach))) {
    const pass = startPass(approach, false);
    return { entry: { checkpointId: approach.checkpoint.id, firedAt, pass }, hasFired: true };
  }
  if (!entry.pass) {
    return { entry: { ...entry, pass: startPass(approach, true) }, hasFired: false };
  }
  const shouldRenew = !entry.pass.isSuppressed && isRenewalDue(Date.parse(entry.firedAt), nowMs);
  return { entry: shouldRenew ? { ...entry, firedAt } : entry, hasFired: false };
}

function isSpeeding({ checkpoint, distanceM }: Approach, vehicle: VehicleState): boolean {
  return (
    distanceM <= OVERSPEED_DISTANCE_M &&
    hasRecentFix(vehicle) &&
    vehicle.trip.sample.isDriving &&
    isAboveLimit(vehicle.position.speedKmh, checkpoint.limitKmh)
  );
}

/** An entry outlasts the repeat interval only while its pass is under way. */
function getCurrentEntries(
  log: AlertLogEntry[],
  approaches: Approach[],
  input: CheckpointInput,
): AlertLogEntry[] {
  return log
    .map(entry => endCompletedPass(entry, input))
    .filter(
      entry =>
        isRecentEntry(entry, input.nowMs) ||
        (entry.pass && approaches.some(({ checkpoint }) => checkpoint.id === entry.checkpointId)),
    );
}

export function evaluateCheckpoints(
  previousLog: AlertLogEntry[],
  input: CheckpointInput,
): CheckpointResult {
  const approaches = getApproaches(input);
  const entriesById = new Map(
    getCurrentEntries(previousLog, approaches, input).map(entry => [entry.checkpointId, entry]),
  );
  const firedAlerts: FiredAlert[] = [];
  const openAlerts: CheckpointAlert[] = [];
  for (const approach of approaches) {
    const { checkpoint, distanceM } = approach;
    const { entry, hasFired } = updateEntry(entriesById.get(checkpoint.id), approach, input);
    if (!entry?.pass) {
      continue;
    }
    entriesById.set(checkpoint.id, entry);
    const { isSuppressed, isDismissed, initialDistanceM, hasOverspeedFired } = entry.pass;
    if (isSuppressed) {
      continue;
    }
    openAlerts.push({ checkpoint, distanceM, initialDistanceM, isDismissed });
    if (hasFired) {
      firedAlerts.push({ type: 'checkpoint', checkpoint, distanceM });
    }
    if (!hasOverspeedFired && isSpeeding(approach, input.vehicle)) {
      firedAlerts.push({ type: 'overspeed', checkpoint, distanceM });
      entriesById.set(checkpoint.id, {
        ...entry,
        pass: { ...entry.pass, hasOverspeedFired: true },
      });
    }
  }
  return { alertLog: [...entriesById.values()], firedAlerts, openAlerts };
}
