/** Undoes what the alert rules did at a position that a later fix shows to be wrong. */
import { KMH_PER_MPS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import { isWithinAge } from '../../shared/utils/isWithinAge';
import { POSITION_TOLERANCE_M } from '../tracking/trip';
import { hasRecentFix, type VehicleState } from '../tracking/vehicleState';

/** A position is confirmed this long after the last jump or GPS gap. */
const CONFIRMATION_DELAY_MS = MINUTE_MS;
/** Keeps a speed that reads slightly low from adding up to a jump. */
const SPEED_TOLERANCE_FACTOR = 1.1;

/** The last evaluation on the road. */
export interface Rollback<State> {
  vehicle: VehicleState;
  evaluatedAtMs: number;
  /** The state before the position became unconfirmed. */
  confirmedState: State;
  /** The time of the last jump or GPS gap. */
  unconfirmedAtMs: number;
  /** The furthest offset since the last jump, estimates included. */
  furthestOffsetM: number;
  /** How much further the position has moved since the last jump than its speed accounts for. */
  excessM: number;
}

interface RollbackResult<State> {
  rollback: Rollback<State>;
  /** The state to evaluate `vehicle` with. */
  state: State;
}

/** A GPS gap stops the delay, because only fixes can confirm a position. */
function isWithinDelay({ vehicle }: Rollback<unknown>, timeMs: number, nowMs: number): boolean {
  return !hasRecentFix(vehicle) || isWithinAge(timeMs, nowMs, CONFIRMATION_DELAY_MS);
}

/** False while a correction would undo what the rules have done since `confirmedState`. */
export function isPositionConfirmed(rollback: Rollback<unknown> | null, nowMs: number): boolean {
  return !rollback || !isWithinDelay(rollback, rollback.unconfirmedAtMs, nowMs);
}

function getExcessM(
  previous: Rollback<unknown>,
  { position }: VehicleState,
  nowMs: number,
): number {
  const elapsedSeconds = (nowMs - previous.evaluatedAtMs) / SECOND_MS;
  const maxStepM = (position.speedKmh / KMH_PER_MPS) * elapsedSeconds * SPEED_TOLERANCE_FACTOR;
  const stepM = position.offsetM - previous.vehicle.position.offsetM;
  return Math.max(0, previous.excessM + stepM - maxStepM);
}

function hasJumpedBack(previous: Rollback<unknown>, { position }: VehicleState): boolean {
  // A receiver that delays its fixes falls behind a short estimate, but never behind its last fix.
  const mayBeDelayed =
    hasRecentFix(previous.vehicle) && position.offsetM >= previous.vehicle.trip.position.offsetM;
  return !mayBeDelayed && previous.furthestOffsetM - position.offsetM > POSITION_TOLERANCE_M;
}

/** Restores the confirmed state when `vehicle` is over 100 m behind an unconfirmed position. */
export function applyRollback<State>(
  previous: Rollback<State> | null,
  state: State,
  vehicle: VehicleState,
  nowMs: number,
): RollbackResult<State> {
  const { direction, offsetM } = vehicle.position;
  const rollback: Rollback<State> = {
    vehicle,
    evaluatedAtMs: nowMs,
    confirmedState: state,
    unconfirmedAtMs: -Infinity,
    furthestOffsetM: offsetM,
    excessM: 0,
  };
  if (
    previous?.vehicle.position.direction !== direction ||
    !isWithinDelay(previous, previous.evaluatedAtMs, nowMs)
  ) {
    return { rollback, state };
  }

  if (!isPositionConfirmed(previous, nowMs)) {
    rollback.confirmedState = previous.confirmedState;
  }
  const excessM = getExcessM(previous, vehicle, nowMs);
  const isCorrection = hasJumpedBack(previous, vehicle);
  if (isCorrection || excessM > POSITION_TOLERANCE_M) {
    return {
      rollback: { ...rollback, unconfirmedAtMs: nowMs },
      state: isCorrection ? rollback.confirmedState : state,
    };
  }
  const unconfirmedAtMs = hasRecentFix(previous.vehicle) ? previous.unconfirmedAtMs : nowMs;
  const furthestOffsetM = Math.max(previous.furthestOffsetM, offsetM);
  return { rollback: { ...rollback, unconfirmedAtMs, furthestOffsetM, excessM }, state };
}
