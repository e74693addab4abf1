import type { Direction } from '../../shared/api/types';
import { isMoving, type VehicleState } from '../tracking/vehicleState';
import { isRenewalDue, isTooRecentToRepeat } from './alertLog';
import { isWrongWayDriver, SAME_HAZARD_DISTANCE_M, WARNING_DISTANCE_M } from './hazardGroups';
import type { HazardIndex } from './hazardIndex';
import { getHazardWarnings, type HazardWarning } from './hazardWarnings';
import type { AlertSettings, HazardAlert } from './types';

/** More than position jitter, which would otherwise end a pass and start it again. */
const PASSED_DISTANCE_M = 200;
/** How long a card stays when it opened inside its hazard, and so has no distance to count down. */
const INSIDE_CARD_DISTANCE_M = 500;

/** A warning that has fired. It is stored, so that it does not repeat after a restart. */
export interface HazardPass {
  id: string;
  keys: string[];
  severity: number;
  direction: Direction;
  /** The hazard's start when the warning fired. */
  startM: number;
  endM: number;
  firedAtOffsetM: number;
  initialDistanceM: number;
  renewedAtMs: number;
  /** Its card was dismissed, or the driver has reached the hazard. */
  isClosed: boolean;
}

interface HazardInput {
  vehicle: VehicleState;
  hazards: HazardIndex;
  settings: AlertSettings;
  nowMs: number;
}

interface HazardResult {
  /** An unchanged pass keeps its identity. */
  passes: HazardPass[];
  firedAlerts: HazardAlert[];
  /** The alerts that have fired and still apply, most urgent first. */
  openAlerts: HazardAlert[];
}

export function isWrongWayAlert({ subject }: Pick<HazardAlert, 'subject'>): boolean {
  return subject !== null && isWrongWayDriver(subject);
}

function hasSameSubject(pass: HazardPass, warning: HazardWarning): boolean {
  return pass.keys.some(key => warning.keys.includes(key));
}

/** True when the hazard's start is so far from the announced one that the driver is misinformed. */
function hasStartMoved(pass: HazardPass, { startM }: HazardWarning, offsetM: number): boolean {
  return startM < pass.startM
    ? pass.startM - startM > SAME_HAZARD_DISTANCE_M && offsetM < pass.startM
    : startM - pass.startM > WARNING_DISTANCE_M && offsetM < startM;
}

function isCoveredBy(pass: HazardPass, warning: HazardWarning, vehicle: VehicleState): boolean {
  return (
    pass.severity >= warning.severity && !hasStartMoved(pass, warning, vehicle.position.offsetM)
  );
}

function startPass(warning: HazardWarning, { position }: VehicleState, nowMs: number): HazardPass {
  const { keys, severity, startM, endM, distanceM } = warning;
  return {
    id: `${keys[0]}:${nowMs}`,
    keys,
    severity,
    direction: position.direction,
    startM,
    endM,
    firedAtOffsetM: position.offsetM,
    initialDistanceM: distanceM,
    renewedAtMs: nowMs,
    isClosed: false,
  };
}

function hasReachedHazard(
  pass: HazardPass,
  warning: HazardWarning,
  vehicle: VehicleState,
): boolean {
  const canClose =
    pass.initialDistanceM > 0 ||
    vehicle.position.offsetM - pass.firedAtOffsetM > INSIDE_CARD_DISTANCE_M;
  const isInside = vehicle.signal === 'measured' && warning.distanceM === 0;
  return isInside && canClose && !isWrongWayAlert(warning);
}

/** A vehicle at a standstill renews no pass, because it may be parked. */
function continuePass(
  pass: HazardPass,
  warning: HazardWarning,
  vehicle: VehicleState,
  nowMs: number,
): HazardPass {
  const keys = [...new Set([...pass.keys, ...warning.keys])];
  const isClosed = pass.isClosed || hasReachedHazard(pass, warning, vehicle);
  const renewedAtMs =
    isMoving(vehicle) && isRenewalDue(pass.renewedAtMs, nowMs) ? nowMs : pass.renewedAtMs;
  const isUnchanged =
    keys.length === pass.keys.length &&
    isClosed === pass.isClosed &&
    warning.endM === pass.endM &&
    renewedAtMs === pass.renewedAtMs;
  return isUnchanged ? pass : { ...pass, keys, isClosed, endM: warning.endM, renewedAtMs };
}

function isBehind(pass: HazardPass, { trip: { position } }: VehicleState): boolean {
  return position.direction === pass.direction && position.offsetM > pass.endM + PASSED_DISTANCE_M;
}

export function isRecentPass({ renewedAtMs }: HazardPass, nowMs: number): boolean {
  return isTooRecentToRepeat(renewedAtMs, nowMs);
}

function createAlert({ id, initialDistanceM }: HazardPass, warning: HazardWarning): HazardAlert {
  const { distanceM, subject, precedingEvent, lastExitName, delayMinutes, location } = warning;
  const content = { distanceM, subject, precedingEvent, lastExitName, delayMinutes, location };
  return { ...content, id, initialDistanceM };
}

function compareByUrgency(first: HazardAlert, second: HazardAlert): number {
  const wrongWayOrder = Number(isWrongWayAlert(second)) - Number(isWrongWayAlert(first));
  return wrongWayOrder || first.distanceM - second.distanceM;
}

export function evaluateHazards(previousPasses: HazardPass[], input: HazardInput): HazardResult {
  const { vehicle, hazards, settings, nowMs } = input;
  let inactivePasses = previousPasses.filter(pass => !isBehind(pass, vehicle));
  const activePasses: HazardPass[] = [];
  const firedAlerts: HazardAlert[] = [];
  const openAlerts: HazardAlert[] = [];
  const warnings = settings.hazardAlerts ? getHazardWarnings(hazards, vehicle) : [];
  for (const warning of warnings) {
    if (activePasses.some(pass => hasSameSubject(pass, warning))) {
      continue;
    }
    const earlierPasses = inactivePasses.filter(pass => hasSameSubject(pass, warning));
    const coveringPass = earlierPasses.find(pass => isCoveredBy(pass, warning, vehicle));
    if (!coveringPass && (!warning.canFire || vehicle.signal === 'lost')) {
      continue;
    }
    const pass = coveringPass
      ? continuePass(coveringPass, warning, vehicle, nowMs)
      : startPass(warning, vehicle, nowMs);
    activePasses.push(pass);
    inactivePasses = inactivePasses.filter(other => !earlierPasses.includes(other));
    if (!coveringPass) {
      firedAlerts.push(createAlert(pass, warning));
    }
    if (!pass.isClosed) {
      openAlerts.push(createAlert(pass, warning));
    }
  }
  // Kept, so that jitter or a poll that lacks an event causes no repeat. A standstill renews no
  // pass, so it expires none either.
  const keptPasses = inactivePasses.filter(pass => !isMoving(vehicle) || isRecentPass(pass, nowMs));
  return {
    passes: [...activePasses, ...keptPasses],
    firedAlerts: firedAlerts.sort(compareByUrgency),
    openAlerts: openAlerts.sort(compareByUrgency),
  };
}
