import { KMH_PER_MPS, SECOND_MS } from '../../shared/constants/units';
import type { Coordinates, Fix } from '../../shared/types/geo';
import { getDistanceBetweenM } from '../road/geometry';

const MAX_ACCURACY_M = 50;
const MIN_DRIVING_SPEED_KMH = 20;
const SPEED_WINDOW_MS = 5 * SECOND_MS;
const MAX_OUT_OF_ORDER_FIX_COUNT = 3;
/** The least ratio of the speed window's displacement to the length of its path. */
const MIN_STRAIGHTNESS_RATIO = 0.7;
/** Delayed fixes catch up with the vehicle at up to 400 km/h. */
const MAX_PLAUSIBLE_SPEED_KMH = 500;
/** After this many outliers in a row, the previous position is the one that was wrong. */
export const MAX_OUTLIER_COUNT = 3;
/** The weight of one sample in `averagePosition`. */
const AVERAGE_WEIGHT = 0.04;
/** At one fix a second, a vehicle stays this near to its average position below 15 km/h. */
const STATIONARY_RADIUS_M = 100;

/** A fix that is accurate enough to move the position. */
export interface Sample extends Coordinates {
  /** The fix's timestamp, corrected so that it still increases after the clock is set back. */
  timeMs: number;
  /** Reported or derived. Zero for a first fix without a speed. */
  speedKmh: number;
  accuracyM: number;
  /** Above 20 km/h, by a speed that drift or multipath at a standstill cannot have given. */
  isDriving: boolean;
}

export interface FixHistory {
  /** Never an outlier. */
  lastFix: Fix | null;
  lastReceivedAtMs: number;
  outOfOrderCount: number;
  outlierCount: number;
  clockOffsetMs: number;
  /** The exponential moving average of the samples, in which drift and multipath cancel out. */
  averagePosition: Coordinates | null;
  /** The samples of the speed window, oldest first. */
  samples: Sample[];
}

export const EMPTY_FIX_HISTORY: FixHistory = {
  lastFix: null,
  lastReceivedAtMs: 0,
  outOfOrderCount: 0,
  outlierCount: 0,
  clockOffsetMs: 0,
  averagePosition: null,
  samples: [],
};

function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function isDrivingSpeed(speedKmh: number): boolean {
  return speedKmh > MIN_DRIVING_SPEED_KMH;
}

function deriveSpeedKmh(origin: Sample | undefined, to: Coordinates, timeMs: number): number {
  if (!origin) {
    return 0;
  }
  const elapsedSeconds = (timeMs - origin.timeMs) / SECOND_MS;
  return (getDistanceBetweenM(origin, to) / elapsedSeconds) * KMH_PER_MPS;
}

/**
 * True when `samples` and `fix` form a straight track whose last step is at driving speed. It is
 * false for noise around a stationary receiver, and after one multipath jump.
 */
function isDrivingTrack(samples: Sample[], fix: Fix, timeMs: number): boolean {
  const [first] = samples;
  if (!first || !isDrivingSpeed(deriveSpeedKmh(samples[samples.length - 1], fix, timeMs))) {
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

/** True for a vehicle that stands or crawls, for a walk, and for the first 100 m of fixes. */
export function isNearAveragePosition(
  { averagePosition }: FixHistory,
  point: Coordinates,
): boolean {
  return !averagePosition || getDistanceBetweenM(averagePosition, point) <= STATIONARY_RADIUS_M;
}

function hasFiniteValues({ lat, lng, timestampMs, accuracyM }: Fix): boolean {
  return Number.isFinite(lat + lng + timestampMs + accuracyM);
}

function isDuplicate(fix: Fix, lastFix: Fix | null): boolean {
  return (
    fix.timestampMs === lastFix?.timestampMs && fix.lat === lastFix.lat && fix.lng === lastFix.lng
  );
}

function isOutlier(previous: Sample | undefined, fix: Fix, timeMs: number): boolean {
  // Over less than a second, ordinary noise implies any speed.
  return (
    previous !== undefined &&
    deriveSpeedKmh(previous, fix, Math.max(timeMs, previous.timeMs + SECOND_MS)) >
      MAX_PLAUSIBLE_SPEED_KMH
  );
}

function updateAverage(average: Coordinates | null, { lat, lng }: Coordinates): Coordinates {
  return average
    ? {
        lat: average.lat + (lat - average.lat) * AVERAGE_WEIGHT,
        lng: average.lng + (lng - average.lng) * AVERAGE_WEIGHT,
      }
    : { lat, lng };
}

function appendSample(history: FixHistory, fix: Fix, timeMs: number): FixRecord {
  const { samples, averagePosition } = history;
  const recentSamples = samples.filter(sample => timeMs - sample.timeMs <= SPEED_WINDOW_MS);
  // After a gap, the last sample before it is the only origin.
  const origin = recentSamples[0] ?? samples[samples.length - 1];
  const speedKmh = fix.speedKmh ?? deriveSpeedKmh(origin, fix, timeMs);
  const { lat, lng, accuracyM } = fix;
  const isSpeedReliable =
    fix.speedKmh !== null ||
    (!isNearAveragePosition(history, fix) && isDrivingTrack(recentSamples, fix, timeMs));
  const isDriving = isSpeedReliable && isDrivingSpeed(speedKmh);
  const sample = { lat, lng, accuracyM, timeMs, speedKmh, isDriving };
  return {
    status: 'usable',
    sample,
    history: {
      ...history,
      outlierCount: 0,
      samples: [...recentSamples, sample],
      averagePosition: updateAverage(averagePosition, fix),
    },
  };
}

/** An `unusable` fix, which is inaccurate or an outlier, can only count towards leaving the road. */
type FixRecord =
  | { status: 'ignored' | 'unusable'; history: FixHistory }
  | { status: 'usable'; history: FixHistory; sample: Sample };

export function recordFix(history: FixHistory, fix: Fix, nowMs: number): FixRecord {
  const { lastFix, outOfOrderCount, outlierCount, samples } = history;
  if (!hasFiniteValues(fix) || isDuplicate(fix, lastFix)) {
    return { status: 'ignored', history };
  }

  let { clockOffsetMs } = history;
  if (lastFix && fix.timestampMs <= lastFix.timestampMs) {
    if (outOfOrderCount < MAX_OUT_OF_ORDER_FIX_COUNT) {
      return { status: 'ignored', history: { ...history, outOfOrderCount: outOfOrderCount + 1 } };
    }
    // The phone's clock may have been set back too, and fixes arrive about once a second.
    const elapsedMs = Math.max(nowMs - history.lastReceivedAtMs, (outOfOrderCount + 1) * SECOND_MS);
    clockOffsetMs += lastFix.timestampMs + elapsedMs - fix.timestampMs;
  }

  const next = {
    ...history,
    lastFix: fix,
    lastReceivedAtMs: nowMs,
    outOfOrderCount: 0,
    clockOffsetMs,
  };
  const timeMs = fix.timestampMs + clockOffsetMs;
  if (!isAccurate(fix)) {
    return { status: 'unusable', history: next };
  }
  if (!isOutlier(samples[samples.length - 1], fix, timeMs)) {
    return appendSample(next, fix, timeMs);
  }
  return outlierCount < MAX_OUTLIER_COUNT
    ? { status: 'unusable', history: { ...history, outlierCount: outlierCount + 1 } }
    : appendSample({ ...next, samples: [], averagePosition: null }, fix, timeMs);
}
