import type { Fix } from '../../shared/types/geo';
import { EMPTY_FIX_HISTORY, type FixHistory, recordFix } from './fixHistory';
import { evaluateResumption, type ResumableTrip, createResumableTrip } from './resumption';
import { findEntryMatch, findEntryPosition } from './roadEntry';
import type { TrackedRoad } from './routeMatch';
import type { Sample } from './sample';
import { isParked } from './standstill';
import {
  applySample,
  applyUnusableFix,
  hasTimedOut,
  startTrip,
  transferTrip,
  type Trip,
} from './trip';

export interface Tracker {
  history: FixHistory;
  /** Off the road: the previous fix, if it passed the on-road test. */
  entryCandidate: Sample | null;
  /** Null while the driver is off the road, which includes being parked beside it. */
  trip: Trip | null;
  /** Null on the road. */
  resumableTrip: ResumableTrip | null;
}

export const INITIAL_TRACKER: Tracker = {
  history: EMPTY_FIX_HISTORY,
  entryCandidate: null,
  trip: null,
  resumableTrip: null,
};

/** A null `trip` leaves the road. */
function replaceTrip({ history, trip: previous }: Tracker, trip: Trip | null): Tracker {
  const resumableTrip = !trip && previous ? createResumableTrip(previous) : null;
  return { history, entryCandidate: null, trip, resumableTrip };
}

/** Applies what changes without a fix: the timeout, and a new version of the road. */
export function refreshTracker(tracker: Tracker, road: TrackedRoad, nowMs: number): Tracker {
  const { trip } = tracker;
  return trip
    ? replaceTrip(tracker, hasTimedOut(trip, nowMs) ? null : transferTrip(trip, road))
    : tracker;
}

/** Leaves the road and discards the fixes. The last trip can still resume. */
export function resetTracker(tracker: Tracker): Tracker {
  const { resumableTrip } = tracker.trip ? replaceTrip(tracker, null) : tracker;
  return { ...INITIAL_TRACKER, resumableTrip };
}

function trackEntry(tracker: Tracker, road: TrackedRoad, current: Sample, nowMs: number): Tracker {
  const { history, entryCandidate: previous } = tracker;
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

function trackOffRoad(tracker: Tracker, road: TrackedRoad, sample: Sample, nowMs: number): Tracker {
  if (!tracker.resumableTrip) {
    return trackEntry(tracker, road, sample, nowMs);
  }
  const input = { road, history: tracker.history, sample, nowMs };
  const { resumableTrip, position } = evaluateResumption(tracker.resumableTrip, input);
  return position
    ? replaceTrip(tracker, startTrip(position, sample, nowMs))
    : trackEntry({ ...tracker, resumableTrip }, road, sample, nowMs);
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
