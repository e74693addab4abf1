import { HOUR_MS, SECOND_MS } from '../../shared/constants/units';
import { clampKm, type RoadIndex } from '../roadGeometry';
import { getDistanceAheadM, type RoadPosition } from '../roadOrder';
import { isDrivingSpeed } from './fixHistory';
import type { Trip } from './trip';

const ESTIMATE_DELAY_MS = 2 * SECOND_MS;
const ESTIMATE_INTERVAL_MS = SECOND_MS;
const MAX_ESTIMATE_AGE_MS = 60 * SECOND_MS;

/** `estimated` while the position is extrapolated, and `lost` once that estimate has expired. */
export type Signal = 'measured' | 'estimated' | 'lost';

/** Where the driver is now, as far as is known. */
export interface Progress {
  position: RoadPosition;
  signal: Signal;
  /** When the driver is at `position`, on the clock of `Sample.timeMs`. */
  timeMs: number;
  trip: Trip;
}

export function getProgress(trip: Trip, index: RoadIndex, nowMs: number): Progress {
  const { position } = trip;
  const { timeMs } = trip.sample;
  const ageMs = nowMs - trip.receivedAtMs;
  if (ageMs < ESTIMATE_DELAY_MS) {
    return { position, signal: 'measured', timeMs, trip };
  }

  const elapsedMs = Math.min(ageMs, MAX_ESTIMATE_AGE_MS);
  const isDriving = isDrivingSpeed(position.speedKmh);
  const travelledKm = isDriving ? (position.speedKmh * elapsedMs) / HOUR_MS : 0;
  const km = clampKm(index, { ...position, km: position.km + travelledKm * position.kmSign });
  const recentSignal = isDriving ? 'estimated' : 'measured';
  return {
    position: { ...position, km },
    signal: ageMs > MAX_ESTIMATE_AGE_MS ? 'lost' : recentSignal,
    timeMs: timeMs + elapsedMs,
    trip,
  };
}

/** The delay after which `getProgress` must be called again if no fix arrives. */
export function getProgressDelayMs(trip: Trip, nowMs: number): number {
  const ageMs = Math.max(0, nowMs - trip.receivedAtMs);
  return ageMs < ESTIMATE_DELAY_MS ? ESTIMATE_DELAY_MS - ageMs : ESTIMATE_INTERVAL_MS;
}

/** True once a fix has been beyond `km`. An estimate passes nothing, and jitter undoes nothing. */
export function hasPassed({ trip }: Progress, km: number): boolean {
  return getDistanceAheadM(trip.position, km) < getDistanceAheadM(trip.position, trip.furthestKm);
}
