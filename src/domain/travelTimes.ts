import type { RoadSegment, TravelTime } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import type { RoadSection, TravelTotal } from '../shared/types/traffic';

const MAX_TRAVEL_TIME_AGE_MS = 15 * MINUTE_MS;

function isRecent(travelTime: TravelTime, nowMs: number): boolean {
  return nowMs - Date.parse(travelTime.updatedAt) <= MAX_TRAVEL_TIME_AGE_MS;
}

export function getSections(
  segments: RoadSegment[],
  travelTimes: TravelTime[],
  nowMs: number,
): RoadSection[] {
  const travelTimesBySegmentId = new Map(travelTimes.map(time => [time.segmentId, time]));
  return segments.map(segment => {
    const travelTime = travelTimesBySegmentId.get(segment.id);
    const state = travelTime && isRecent(travelTime, nowMs) ? travelTime.speedState : 'stale';
    return { segment, travelTime, state };
  });
}

/** A stale or closed section has no usable time, so it counts at its free-flow time. */
export function getTravelTotal(sections: RoadSection[]): TravelTotal {
  let minutes = 0;
  let freeFlowMinutes = 0;
  for (const { travelTime, state } of sections) {
    if (travelTime) {
      const isMeasured = state !== 'stale' && state !== 'closed';
      minutes += isMeasured ? travelTime.minutes : travelTime.freeFlowMinutes;
      freeFlowMinutes += travelTime.freeFlowMinutes;
    }
  }
  const isKnown =
    sections.every(section => section.travelTime) &&
    sections.some(section => section.state !== 'stale' && section.state !== 'closed');
  return {
    minutes: isKnown ? minutes : null,
    delayMinutes: isKnown ? Math.max(0, minutes - freeFlowMinutes) : 0,
    hasStaleSection: sections.some(section => section.state === 'stale'),
    hasClosedSection: sections.some(section => section.state === 'closed'),
  };
}

/** True when every travel time was already stale when it was fetched. */
export function hasFeedStopped(travelTimes: TravelTime[], fetchedAtMs: number): boolean {
  return travelTimes.every(travelTime => !isRecent(travelTime, fetchedAtMs));
}
