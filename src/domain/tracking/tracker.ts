import { MINUTE_MS } from '../../shared/constants/units';
import type { Fix } from '../../shared/types/geo';
import type { RoadIndex } from '../roadGeometry';
import {
  EMPTY_FIX_HISTORY,
  type FixHistory,
  isAccurate,
  isTrackStraight,
  recordFix,
  type Sample,
} from './fixHistory';
import { findEntryMatch, findEntryPosition } from './roadEntry';
import { applyInaccurateFix, applySample, startTrip, type Trip } from './trip';

const TRIP_TIMEOUT_MS = 10 * MINUTE_MS;

export interface Tracker {
  history: FixHistory;
  /** Off the road: the previous fix, if it passed the on-road test. */
  entryCandidate: Sample | null;
  /** Null while the driver is off the road. */
  trip: Trip | null;
}

export const INITIAL_TRACKER: Tracker = {
  history: EMPTY_FIX_HISTORY,
  entryCandidate: null,
  trip: null,
};

/** Leaves the road when no usable fix has arrived for too long. */
export function expireTrip(tracker: Tracker, nowMs: number): Tracker {
  const hasExpired = tracker.trip && nowMs - tracker.trip.receivedAtMs >= TRIP_TIMEOUT_MS;
  return hasExpired ? { ...tracker, trip: null } : tracker;
}

function trackOffRoad(tracker: Tracker, index: RoadIndex, current: Sample, nowMs: number): Tracker {
  const { history, entryCandidate: previous } = tracker;
  const match = findEntryMatch(index, current);
  const isSpeedFromNoise = history.lastFix?.speedKmh === null && !isTrackStraight(history.samples);
  if (!match || isSpeedFromNoise) {
    return { history, entryCandidate: null, trip: null };
  }
  const oldest = history.samples[0] ?? current;
  const position = previous && findEntryPosition(index, { oldest, previous, current }, match);
  return position
    ? { history, entryCandidate: null, trip: startTrip(position, current, nowMs) }
    : { history, entryCandidate: current, trip: null };
}

/** `nowMs` is the phone's time, which need not agree with the fix's timestamp. */
export function trackFix(tracker: Tracker, index: RoadIndex, fix: Fix, nowMs: number): Tracker {
  const history = recordFix(tracker.history, fix, nowMs);
  const next = { ...expireTrip(tracker, nowMs), history };
  if (history.lastFix === tracker.history.lastFix) {
    return next;
  }

  const { trip } = next;
  const sample = isAccurate(fix) ? history.samples[history.samples.length - 1] : undefined;
  if (!sample) {
    return { history, entryCandidate: null, trip: trip && applyInaccurateFix(trip, index, fix) };
  }
  return trip
    ? { ...next, trip: applySample(trip, index, sample, nowMs) }
    : trackOffRoad(next, index, sample, nowMs);
}
