import { KMH_PER_MPS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import { getRoadPointAt } from '../road/offsets';
import { findDistanceAheadM, type RoadPosition } from '../road/position';
import type { RoadPoint } from '../road/roadPoint';
import { isDrivingSpeed } from './sample';
import type { Trip } from './trip';

const ESTIMATE_DELAY_MS = 2 * SECOND_MS;
const ESTIMATE_INTERVAL_MS = SECOND_MS;
const MAX_ESTIMATE_AGE_MS = 5 * MINUTE_MS;
/** Below driving speed nothing is extrapolated, so the position is outdated sooner. */
const MAX_STANDSTILL_FIX_AGE_MS = MINUTE_MS;
const MAX_SPEED_AGE_MS = 10 * SECOND_MS;
const MIN_STANDSTILL_MS = 30 * SECOND_MS;

/** `estimated` while the position is extrapolated, and `lost` once that estimate has expired. */
export type Signal = 'measured' | 'estimated' | 'lost';

/** Where the vehicle is now, as far as is known. */
export interface VehicleState {
  position: RoadPosition;
  signal: Signal;
  /** The time since the last usable fix. */
  fixAgeMs: number;
  /** When the vehicle is at `position`, on the clock of `Sample.timeMs`. */
  timeMs: number;
  trip: Trip;
}

/** Follows the displayed route, and keeps the possible routes of the last fix. */
function extrapolatePosition(position: RoadPosition, elapsedMs: number): RoadPosition {
  const travelledM = (position.speedKmh / KMH_PER_MPS) * (elapsedMs / SECOND_MS);
  const offsetM = Math.min(position.offsetM + travelledM, position.route.endM);
  return { ...position, ...getRoadPointAt(position.route, offsetM), offsetM };
}

export function getVehicleState(trip: Trip, nowMs: number): VehicleState {
  const { position } = trip;
  const fixAgeMs = nowMs - trip.receivedAtMs;
  if (fixAgeMs < ESTIMATE_DELAY_MS) {
    return { position, signal: 'measured', fixAgeMs, timeMs: trip.sample.timeMs, trip };
  }

  const elapsedMs = Math.min(fixAgeMs, MAX_ESTIMATE_AGE_MS);
  const state = { fixAgeMs, timeMs: trip.sample.timeMs + elapsedMs, trip };
  if (!isDrivingSpeed(position.speedKmh)) {
    return {
      ...state,
      position,
      signal: fixAgeMs > MAX_STANDSTILL_FIX_AGE_MS ? 'lost' : 'measured',
    };
  }
  return {
    ...state,
    position: extrapolatePosition(position, elapsedMs),
    signal: fixAgeMs > MAX_ESTIMATE_AGE_MS ? 'lost' : 'estimated',
  };
}

/** The delay after which `getVehicleState` must be called again if no fix arrives. */
export function getNextEstimateDelayMs(trip: Trip, nowMs: number): number {
  const ageMs = Math.max(0, nowMs - trip.receivedAtMs);
  return ageMs < ESTIMATE_DELAY_MS ? ESTIMATE_DELAY_MS - ageMs : ESTIMATE_INTERVAL_MS;
}

/** False in a long GPS gap, in which the driver may have braked or stopped. */
export function hasRecentFix({ signal, fixAgeMs }: VehicleState): boolean {
  return signal !== 'lost' && fixAgeMs <= MAX_SPEED_AGE_MS;
}

/** Compares the speed as the screen shows it, so 90.4 km/h is not above a limit of 90. */
export function isAboveLimit(speedKmh: number, limitKmh: number): boolean {
  return Math.round(speedKmh) > limitKmh;
}

/** False once the signal is lost, and at a standstill, where a change of position is drift. */
export function isMoving({ signal, trip }: VehicleState): boolean {
  return signal !== 'lost' && trip.sample.standstillMs < MIN_STANDSTILL_MS;
}

/** True when a fix has been beyond `point`. An estimate passes nothing, and jitter undoes nothing. */
export function hasPassed({ trip }: VehicleState, point: RoadPoint): boolean {
  const distanceM = findDistanceAheadM(trip.position, point);
  return distanceM !== undefined && distanceM < trip.furthestOffsetM - trip.position.offsetM;
}
