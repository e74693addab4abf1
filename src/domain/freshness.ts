import type { TravelTime } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import { isWithinAge } from '../shared/utils/isWithinAge';
import { hasFeedStopped } from './travelTimes';

/** Longer than the slowest polling interval plus a request's timeout. */
export const MAX_LIVE_AGE_MS = 4 * MINUTE_MS;
export const MAX_DATA_AGE_MS = 30 * MINUTE_MS;

const EVENTS_FEED_SECTION = 'events';
/** Travel times and the queues among the events are derived from these. */
const TRAFFIC_FEED_SECTIONS = ['sensorReadings', 'travelTimes'];

/**
 * - `live`: the latest poll is recent and succeeded, and every source publishes.
 * - `cached`: not live, and at most 30 min old.
 * - `stopped`: the server answers, but a source has stopped publishing.
 * - `expired`: over 30 min old.
 * - `missing`: never loaded.
 */
export type FreshnessState = 'live' | 'cached' | 'stopped' | 'expired' | 'missing';

export interface PollResult<Data> {
  /** Undefined until a poll has succeeded. */
  data: Data | undefined;
  /** The phone's time of the latest successful poll. */
  dataUpdatedAt: number;
  isError: boolean;
}

interface FreshnessInput {
  feedStatus: PollResult<{ staleSections: string[] }>;
  events: PollResult<unknown>;
  travelTimes: PollResult<TravelTime[]>;
  isConnected: boolean;
  /** The phone's time. */
  nowMs: number;
  serverClockOffsetMs: number;
}

export interface RoadFreshness {
  events: FreshnessState;
  travelTimes: FreshnessState;
  /** Both are live. */
  isLive: boolean;
  /** Only then may a screen say that there are no events. */
  canReportNoEvents: boolean;
  /** The polled events may have ended long ago. */
  isEventListOutdated: boolean;
  /** The older of the two poll times, or null when neither has loaded. */
  updatedAtMs: number | null;
}

/** Data that was received over 30 min ago raises no warning, and is drawn as outdated. */
export function isExpired(receivedAtMs: number, nowMs: number): boolean {
  return !isWithinAge(receivedAtMs, nowMs, MAX_DATA_AGE_MS);
}

function isPollLive(poll: PollResult<unknown>, { isConnected, nowMs }: FreshnessInput): boolean {
  return isConnected && !poll.isError && isWithinAge(poll.dataUpdatedAt, nowMs, MAX_LIVE_AGE_MS);
}

function getFreshnessState(
  poll: PollResult<unknown>,
  hasSourceStopped: boolean,
  input: FreshnessInput,
): FreshnessState {
  if (poll.data === undefined) {
    return 'missing';
  }
  if (isExpired(poll.dataUpdatedAt, input.nowMs)) {
    return 'expired';
  }
  if (hasSourceStopped) {
    return 'stopped';
  }
  // Without the feed's status, a stopped source would go unnoticed.
  return isPollLive(poll, input) && isPollLive(input.feedStatus, input) ? 'live' : 'cached';
}

/** A closed section's time comes from its closure, so it does not show that traffic is measured. */
function wereAllStaleWhenFetched({ travelTimes, serverClockOffsetMs }: FreshnessInput): boolean {
  const measuredTimes = (travelTimes.data ?? []).filter(time => time.speedState !== 'closed');
  const fetchedAtMs = travelTimes.dataUpdatedAt + serverClockOffsetMs;
  return measuredTimes.length > 0 && hasFeedStopped(measuredTimes, fetchedAtMs);
}

export function getRoadFreshness(input: FreshnessInput): RoadFreshness {
  const staleSections = input.feedStatus.data?.staleSections ?? [];
  const haveEventsStopped = staleSections.includes(EVENTS_FEED_SECTION);
  const hasTrafficStopped =
    TRAFFIC_FEED_SECTIONS.some(section => staleSections.includes(section)) ||
    wereAllStaleWhenFetched(input);
  const hasNoTravelTimes = input.travelTimes.data?.length === 0;

  const events = getFreshnessState(input.events, haveEventsStopped || hasTrafficStopped, input);
  const travelTimes = getFreshnessState(
    input.travelTimes,
    hasTrafficStopped || hasNoTravelTimes,
    input,
  );
  const pollTimesMs = [input.events, input.travelTimes]
    .filter(poll => poll.data !== undefined)
    .map(poll => poll.dataUpdatedAt);
  return {
    events,
    travelTimes,
    isLive: events === 'live' && travelTimes === 'live',
    canReportNoEvents: events === 'live' || events === 'cached',
    isEventListOutdated: events === 'expired' || haveEventsStopped,
    updatedAtMs: pollTimesMs.length > 0 ? Math.min(...pollTimesMs) : null,
  };
}
