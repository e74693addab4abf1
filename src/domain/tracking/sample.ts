import { KMH_PER_MPS, SECOND_MS } from '../../shared/constants/units';
import type { Coordinates, Fix } from '../../shared/types/geo';
import { getDistanceBetweenM } from '../road/geometry';

const MIN_DRIVING_SPEED_KMH = 20;
/** The least ratio of the speed window's displacement to the length of its path. */
const MIN_STRAIGHTNESS_RATIO = 0.7;
/** Delayed fixes catch up with the vehicle at up to 400 km/h, which is this far in a second. */
const MAX_CATCH_UP_M = 110;
const MAX_ACCELERATION_MPS2 = 2;

/** A fix that is accurate enough to move the position. */
export interface Sample extends Coordinates {
  /** The fix's timestamp, corrected so that it still increases after the clock is set back. */
  timeMs: number;
  /** Reported or derived. Zero for a first fix without a speed. */
  speedKmh: number;
  accuracyM: number;
  /** Above 20 km/h, by a speed that drift or multipath at a standstill cannot have given. */
  isDriving: boolean;
  /** The time since the vehicle was last driving, or its average position moved another 50 m. */
  standstillMs: number;
}

export function isDrivingSpeed(speedKmh: number): boolean {
  return speedKmh > MIN_DRIVING_SPEED_KMH;
}

export function deriveSpeedKmh(
  origin: Sample | undefined,
  to: Coordinates,
  timeMs: number,
): number {
  if (!origin) {
    return 0;
  }
  const elapsedSeconds = (timeMs - origin.timeMs) / SECOND_MS;
  return (getDistanceBetweenM(origin, to) / elapsedSeconds) * KMH_PER_MPS;
}

/**
 * True when `samples` and `fix` form a straight track that was at driving speed before `fix`, and
 * still is. It is false for noise around a stationary receiver, and for one multipath jump.
 */
export function isDrivingTrack(samples: Sample[], fix: Fix, timeMs: number): boolean {
  const [first] = samples;
  const last = samples[samples.length - 1];
  if (
    !first ||
    !last ||
    !isDrivingSpeed(Math.min(last.speedKmh, deriveSpeedKmh(last, fix, timeMs)))
  ) {
    return false;
  }
  let pathLengthM = 0;
  let previous: Coordinates = first;
  for (const point of [...samples, fix]) {
    pathLengthM += getDistanceBetweenM(previous, point);
    previous = point;
  }
  return getDistanceBetweenM(first, fix) >= MIN_STRAIGHTNESS_RATIO * pathLengthM;
}

function isReachable(origin: Sample, fix: Fix, timeMs: number): boolean {
  const elapsedSeconds = (timeMs - origin.timeMs) / SECOND_MS;
  const speedMps = Math.max(origin.speedKmh, fix.speedKmh ?? 0) / KMH_PER_MPS;
  const maxTravelM = speedMps * elapsedSeconds + (MAX_ACCELERATION_MPS2 * elapsedSeconds ** 2) / 2;
  return getDistanceBetweenM(origin, fix) <= maxTravelM + MAX_CATCH_UP_M;
}

/** Compares `fix` with the last two of `samples`, because the last one may itself be wrong. */
export function isOutlier(samples: Sample[], fix: Fix, timeMs: number): boolean {
  // Without a reported speed, the first sample has none to compare with.
  const minSampleCount = fix.speedKmh === null ? 2 : 1;
  return (
    samples.length >= minSampleCount &&
    !samples.slice(-2).some(origin => isReachable(origin, fix, timeMs))
  );
}
