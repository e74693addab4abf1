import { HOUR_MS, MINUTE_MS } from '../../shared/constants/units';
import type { Fix } from '../../shared/types/geo';
import { EMPTY_FIX_HISTORY, type FixHistory, recordFix } from './fixHistory';
import { type Sample } from './sample';
import { findEntryMatch, findEntryPosition } from './roadEntry';
import type { TrackedRoad } from './routeMatch';
import { canResumeTrip, isParked } from './standstill';
import { applySample, applyUnusableFix, startTrip, transferTrip, type Trip } from './trip';

const FIX_TIMEOUT_MS = 10 * MINUTE_MS;
/** Ends the trip of a car that is parked too near to the carriageway to be told from a queue. */
const STANDSTILL_TIMEOUT_MS = HOUR_MS;

export interface Tracker {
  history: FixHistory;
  /** Off the road: the previous fix, if it passed the on-road test. */
  entryCandidate: Sample | null;
  /** Null while the driver is off the road, which includes being parked beside it. */
  trip: Trip | null;
  /** Off the road: the trip, if it ended below driving speed, where multipath can be the cause. */
  suspendedTrip: Trip | null;
}

export const INITIAL_TRACKER: Tracker = {
  history: EMPTY_FIX_HISTORY,
  entryCandidate: null,
  trip: null,
  suspendedTrip: null,
};

function refreshTrip(trip: Trip | null, road: TrackedRoad, nowMs: number): Trip | null {
  const isCurrent =
    trip &&
    nowMs - trip.receivedAtMs < FIX_TIMEOUT_MS &&
    nowMs - trip.lastAdvance.atMs < STANDSTILL_TIMEOUT_MS;
  return isCurrent ? transferTrip(trip, road) : null;
}

/** Applies what changes without a fix: the timeouts, and a new version of the road. */
export function refreshTracker(tracker: Tracker, road: TrackedRoad, nowMs: number): Tracker {
  return {
    ...tracker,
    trip: refreshTrip(tracker.trip, road, nowMs),
    suspendedTrip: refreshTrip(tracker.suspendedTrip, road, nowMs),
  };
}

/** A null `trip` leaves the road. */
function replaceTrip({ history, trip: previous }: Tracker, trip: Trip | null): Tracker {
  const isSuspended = !trip && previous && !previous.sample.isDriving;
  return { history, entryCandidate: null, trip, suspendedTrip: isSuspended ? previous : null };
}

function trackOffRoad(
  tracker: Tracker,
  road: TrackedRoad,
  current: Sample,
  nowMs: number,
): Tracker {
  const { history, entryCandidate: previous, suspendedTrip } = tracker;
  if (suspendedTrip && canResumeTrip(suspendedTrip, road.network, history, current)) {
    return replaceTrip(tracker, applySample(suspendedTrip, road, current, nowMs));
  }

  const match = findEntryMatch(road.network, current);
  if (!match) {
    return { ...tracker, entryCandidate: null };
  }
  const oldest = history.samples[0] ?? current;
  const position = previous && findEntryPosition(road, { oldest, previous, current }, match);
  return position
    ? replaceTrip(tracker, startTrip(position, current, nowMs))
    : { ...tracker, entryCandidate: current };
}

/** `nowMs` is the phone's time, which need not agree with the fix's timestamp. */
export function trackFix(tracker: Tracker, road: TrackedRoad, fix: Fix, nowMs: number): Tracker {
  const record = recordFix(tracker.history, fix, nowMs);
  const next = { ...refreshTracker(tracker, road, nowMs), history: record.history };
  const { trip, history } = next;
  if (record.status === 'ignored') {
    return next;
  }
  if (record.status !== 'usable') {
    return trip
      ? replaceTrip(next, applyUnusableFix(trip, road.network, fix))
      : { ...next, entryCandidate: null };
  }

  const { sample } = record;
  if (!trip) {
    return trackOffRoad(next, road, sample, nowMs);
  }
  const hasParked = isParked(road.network, history, sample);
  return replaceTrip(next, hasParked ? null : applySample(trip, road, sample, nowMs));
}
