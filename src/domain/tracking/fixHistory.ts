import { SECOND_MS } from '../../shared/constants/units';
import type { Coordinates, Fix } from '../../shared/types/geo';
import { getDistanceBetweenM } from '../road/geometry';
import { deriveSpeedKmh, isDrivingSpeed, isDrivingTrack, isOutlier, type Sample } from './sample';

const MAX_ACCURACY_M = 50;
/** The rules count fixes, so a faster receiver is reduced to about one fix a second. */
const MIN_FIX_INTERVAL_MS = 750;
const SPEED_WINDOW_MS = 5 * SECOND_MS;
const MAX_OUT_OF_ORDER_FIX_COUNT = 3;
/** After this many outliers in a row, the previous position is the one that was wrong. */
export const MAX_OUTLIER_COUNT = 5;
/** The time constant of `averagePosition`. */
const AVERAGE_PERIOD_MS = 25 * SECOND_MS;
/** Below 15 km/h, a vehicle stays this near to its average position. */
const STATIONARY_RADIUS_M = 100;
/** Further than drift and multipath move the average position. */
const MIN_MOVEMENT_M = 50;

interface Movement extends Coordinates {
  timeMs: number;
}

export interface FixHistory {
  /** Never an outlier. */
  lastFix: Fix | null;
  lastReceivedAtMs: number;
  /** Of the last fix that was not ignored, outliers included. */
  lastTimestampMs: number;
  outOfOrderCount: number;
  outlierCount: number;
  clockOffsetMs: number;
  /** The exponential moving average of the samples, in which drift and multipath cancel out. */
  averagePosition: Coordinates | null;
  /** The average position when it last completed `MIN_MOVEMENT_M`, or the vehicle was driving. */
  lastMovement: Movement | null;
  /** The samples of the speed window, oldest first. It reaches back at least one sample. */
  samples: Sample[];
}

export const EMPTY_FIX_HISTORY: FixHistory = {
  lastFix: null,
  lastReceivedAtMs: 0,
  lastTimestampMs: -Infinity,
  outOfOrderCount: 0,
  outlierCount: 0,
  clockOffsetMs: 0,
  averagePosition: null,
  lastMovement: null,
  samples: [],
};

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

function isTooSoon(fix: Fix, { lastTimestampMs }: FixHistory): boolean {
  const elapsedMs = fix.timestampMs - lastTimestampMs;
  return elapsedMs > 0 && elapsedMs < MIN_FIX_INTERVAL_MS;
}

function updateAverage(
  { averagePosition: average, samples }: FixHistory,
  { lat, lng }: Coordinates,
  timeMs: number,
): Coordinates {
  const last = samples[samples.length - 1];
  if (!average || !last) {
    return { lat, lng };
  }
  // The limit keeps the first fix after a gap from replacing the average.
  const weight = Math.min(timeMs - last.timeMs, SPEED_WINDOW_MS) / AVERAGE_PERIOD_MS;
  return {
    lat: average.lat + (lat - average.lat) * weight,
    lng: average.lng + (lng - average.lng) * weight,
  };
}

function updateMovement(last: Movement | null, average: Coordinates, timeMs: number): Movement {
  return last && getDistanceBetweenM(last, average) < MIN_MOVEMENT_M
    ? last
    : { lat: average.lat, lng: average.lng, timeMs };
}

function appendSample(history: FixHistory, fix: Fix, timeMs: number): FixRecord {
  const { samples } = history;
  const recentSamples = samples.filter(
    (sample, index) => timeMs - sample.timeMs <= SPEED_WINDOW_MS || index === samples.length - 1,
  );
  const speedKmh = fix.speedKmh ?? deriveSpeedKmh(recentSamples[0], fix, timeMs);
  const { lat, lng, accuracyM } = fix;
  const isSpeedReliable =
    fix.speedKmh !== null ||
    (!isNearAveragePosition(history, fix) && isDrivingTrack(recentSamples, fix, timeMs));
  const isDriving = isSpeedReliable && isDrivingSpeed(speedKmh);
  const averagePosition = updateAverage(history, fix, timeMs);
  const lastMovement = updateMovement(
    isDriving ? null : history.lastMovement,
    averagePosition,
    timeMs,
  );
  const standstillMs = timeMs - lastMovement.timeMs;
  const sample = { lat, lng, accuracyM, timeMs, speedKmh, isDriving, standstillMs };
  return {
    status: 'usable',
    sample,
    history: {
      ...history,
      outlierCount: 0,
      samples: [...recentSamples, sample],
      averagePosition,
      lastMovement,
    },
  };
}

/** An `unusable` fix, which is inaccurate or an outlier, can only count towards leaving the road. */
type FixRecord =
  | { status: 'ignored' | 'unusable'; history: FixHistory }
  | { status: 'usable'; history: FixHistory; sample: Sample };

export function recordFix(history: FixHistory, fix: Fix, nowMs: number): FixRecord {
  const { lastFix, outOfOrderCount, outlierCount, samples } = history;
  if (!hasFiniteValues(fix) || isDuplicate(fix, lastFix) || isTooSoon(fix, history)) {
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

  const lastTimestampMs = fix.timestampMs;
  const next = {
    ...history,
    lastTimestampMs,
    lastFix: fix,
    lastReceivedAtMs: nowMs,
    outOfOrderCount: 0,
    clockOffsetMs,
  };
  const timeMs = fix.timestampMs + clockOffsetMs;
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return { status: 'unusable', history: next };
  }
  if (!isOutlier(samples, fix, timeMs)) {
    return appendSample(next, fix, timeMs);
  }
  return outlierCount < MAX_OUTLIER_COUNT
    ? {
        status: 'unusable',
        history: { ...history, lastTimestampMs, outlierCount: outlierCount + 1 },
      }
    : appendSample({ ...next, samples: [], averagePosition: null }, fix, timeMs);
}
