import { KMH_PER_MPS, SECOND_MS } from '../../shared/constants/units';
import type { Coordinates, Fix } from '../../shared/types/geo';
import { getDistanceBetweenM } from '../roadGeometry';

const MAX_ACCURACY_M = 50;
const MIN_DRIVING_SPEED_KMH = 20;
const SPEED_WINDOW_MS = 5 * SECOND_MS;
const MAX_OUT_OF_ORDER_FIX_COUNT = 3;
/** The least ratio of the speed window's displacement to the length of its path. */
const MIN_STRAIGHTNESS_RATIO = 0.7;

/** A fix that is accurate enough to move the position. */
export interface Sample extends Coordinates {
  /** The fix's timestamp, corrected so that it still increases after the clock is set back. */
  timeMs: number;
  /** Reported or derived. Zero for a first fix without a speed. */
  speedKmh: number;
}

export interface FixHistory {
  lastFix: Fix | null;
  lastReceivedAtMs: number;
  outOfOrderCount: number;
  clockOffsetMs: number;
  /** The samples of the speed window, oldest first. */
  samples: Sample[];
}

export const EMPTY_FIX_HISTORY: FixHistory = {
  lastFix: null,
  lastReceivedAtMs: 0,
  outOfOrderCount: 0,
  clockOffsetMs: 0,
  samples: [],
};

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function isDrivingSpeed(speedKmh: number): boolean {
  return speedKmh > MIN_DRIVING_SPEED_KMH;
}

/** False for noise around a stationary receiver, from which a driving speed can be derived. */
export function isTrackStraight(samples: Sample[]): boolean {
  const [first] = samples;
  if (!first) {
    return false;
  }
  let pathLengthM = 0;
  let last = first;
  for (const sample of samples) {
    pathLengthM += getDistanceBetweenM(last, sample);
    last = sample;
  }
  return getDistanceBetweenM(first, last) >= MIN_STRAIGHTNESS_RATIO * pathLengthM;
}

function hasFiniteValues({ lat, lng, timestampMs, accuracyM }: Fix): boolean {
  return Number.isFinite(lat + lng + timestampMs + accuracyM);
}

function isDuplicate(fix: Fix, lastFix: Fix | null): boolean {
  return (
    fix.timestampMs === lastFix?.timestampMs && fix.lat === lastFix.lat && fix.lng === lastFix.lng
  );
}

function deriveSpeedKmh(origin: Sample | undefined, fix: Fix, timeMs: number): number {
  if (!origin) {
    return 0;
  }
  const elapsedSeconds = (timeMs - origin.timeMs) / SECOND_MS;
  return (getDistanceBetweenM(origin, fix) / elapsedSeconds) * KMH_PER_MPS;
}

function appendSample(samples: Sample[], fix: Fix, timeMs: number): Sample[] {
  const recentSamples = samples.filter(sample => timeMs - sample.timeMs <= SPEED_WINDOW_MS);
  // After a gap, the last sample before it is the only origin.
  const origin = recentSamples[0] ?? samples[samples.length - 1];
  const speedKmh = fix.speedKmh ?? deriveSpeedKmh(origin, fix, timeMs);
  return [...recentSamples, { lat: fix.lat, lng: fix.lng, timeMs, speedKmh }];
}

/** `lastFix` of the result is unchanged when the fix is ignored. */
export function recordFix(history: FixHistory, fix: Fix, nowMs: number): FixHistory {
  const { lastFix, outOfOrderCount, samples } = history;
  if (!hasFiniteValues(fix) || isDuplicate(fix, lastFix)) {
    return history;
  }

  let { clockOffsetMs } = history;
  if (lastFix && fix.timestampMs <= lastFix.timestampMs) {
    if (outOfOrderCount < MAX_OUT_OF_ORDER_FIX_COUNT) {
      return { ...history, outOfOrderCount: outOfOrderCount + 1 };
    }
    // The phone's clock may have been set back too, and fixes arrive about once a second.
    const elapsedMs = Math.max(nowMs - history.lastReceivedAtMs, (outOfOrderCount + 1) * SECOND_MS);
    clockOffsetMs += lastFix.timestampMs + elapsedMs - fix.timestampMs;
  }

  return {
    lastFix: fix,
    lastReceivedAtMs: nowMs,
    outOfOrderCount: 0,
    clockOffsetMs,
    samples: isAccurate(fix)
      ? appendSample(samples, fix, fix.timestampMs + clockOffsetMs)
      : samples,
  };
}
