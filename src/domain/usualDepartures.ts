import type { TrafficEvent, UsualTravelTimes } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import { getZonedTime } from '../shared/utils/zonedTime';
import { isActiveDuringTrip } from './commute';
import type { SegmentSpan } from './road/carriageway';

const QUARTER_MINUTES = 15;
const QUARTER_MS = QUARTER_MINUTES * MINUTE_MS;
const DEPARTURE_COUNT = 16;
const MAX_PAST_DEPARTURE_COUNT = 7;
const MIN_SAVING_MINUTES = 5;

export interface Departure {
  timeMs: number;
  /** Whole minutes. Null when a section has too little history for the time that it is reached. */
  minutes: number | null;
}

interface BetterDeparture {
  timeMs: number;
  savedMinutes: number;
}

/** `nowMs` and the quarters of an hour before and after it. None is before the road's midnight. */
export function getDepartureTimesMs(nowMs: number, timeZone: string): number[] {
  const quarterOfDay = Math.floor(getZonedTime(nowMs, timeZone).minuteOfDay / QUARTER_MINUTES);
  const pastCount = Math.min(MAX_PAST_DEPARTURE_COUNT, quarterOfDay);
  const firstQuarter = Math.floor(nowMs / QUARTER_MS) - pastCount;
  return Array.from({ length: DEPARTURE_COUNT }, (_, index) =>
    index === pastCount ? nowMs : (firstQuarter + index) * QUARTER_MS,
  );
}

/** Each section takes its usual time at the moment that the vehicle reaches it. */
export function getUsualDeparture(
  spans: SegmentSpan[],
  days: UsualTravelTimes[],
  departureMs: number,
  timeZone: string,
): Departure {
  let minutes = 0;
  for (const { segment } of spans) {
    const { weekday, minuteOfDay } = getZonedTime(departureMs + minutes * MINUTE_MS, timeZone);
    const sections = days.find(day => day.weekday === weekday)?.sections;
    const section = sections?.find(({ segmentId }) => segmentId === segment.id);
    const sectionMinutes = section?.minutes[Math.floor(minuteOfDay / QUARTER_MINUTES)] ?? null;
    if (sectionMinutes === null) {
      return { timeMs: departureMs, minutes: null };
    }
    minutes += sectionMinutes;
  }
  return { timeMs: departureMs, minutes: Math.max(1, Math.round(minutes)) };
}

interface BetterDepartureInput {
  departures: Departure[];
  nowMs: number;
  /** The trip's measured time now, if it is known. */
  liveMinutes: number | null;
  /** Those that block the trip, active or planned. */
  closures: TrafficEvent[];
}

/**
 * The earliest later departure that saves 5 min or more. The saving is against the lower of the
 * usual and the live time, because today's extra delay may last, and today's lighter traffic too.
 */
export function findBetterDeparture({
  departures,
  nowMs,
  liveMinutes,
  closures,
}: BetterDepartureInput): BetterDeparture | undefined {
  const usualMinutes = departures.find(({ timeMs }) => timeMs === nowMs)?.minutes ?? null;
  if (usualMinutes === null) {
    return undefined;
  }
  const currentMinutes = Math.min(usualMinutes, liveMinutes ?? Infinity);
  for (const { timeMs, minutes } of departures) {
    const isCandidate =
      timeMs > nowMs && minutes !== null && currentMinutes - minutes >= MIN_SAVING_MINUTES;
    if (isCandidate && !closures.some(closure => isActiveDuringTrip(closure, timeMs, minutes))) {
      return { timeMs, savedMinutes: currentMinutes - minutes };
    }
  }
  return undefined;
}
