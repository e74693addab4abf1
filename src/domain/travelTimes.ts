import type { RoadSegment, TravelTime } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import type { RoadSection, TravelTotal } from '../shared/types/traffic';
import { getSegmentLengthM, type SegmentSpan } from './road/carriageway';

const MAX_TRAVEL_TIME_AGE_MS = 15 * MINUTE_MS;

function isRecent(travelTime: TravelTime, nowMs: number): boolean {
  return nowMs - Date.parse(travelTime.updatedAt) <= MAX_TRAVEL_TIME_AGE_MS;
}

const segmentLengthsM = new WeakMap<RoadSegment, number>();

function getCachedLengthM(segment: RoadSegment): number {
  const lengthM = segmentLengthsM.get(segment) ?? getSegmentLengthM(segment);
  segmentLengthsM.set(segment, lengthM);
  return lengthM;
}

/** Sections are rounded before they are added, so that a total is the sum of the rows shown. */
function roundMinutes(minutes: number): number {
  return Math.max(1, Math.round(minutes));
}

/** The mean free-flow minutes per metre of the segments that have a travel time, if any has. */
function findFreeFlowPace(
  segments: RoadSegment[],
  travelTimesBySegmentId: Map<string, TravelTime>,
): number | undefined {
  let minutes = 0;
  let lengthM = 0;
  for (const segment of segments) {
    const travelTime = travelTimesBySegmentId.get(segment.id);
    if (travelTime) {
      minutes += travelTime.freeFlowMinutes;
      lengthM += getCachedLengthM(segment);
    }
  }
  return lengthM > 0 ? minutes / lengthM : undefined;
}

export function getSections(
  segments: RoadSegment[],
  travelTimes: TravelTime[],
  nowMs: number,
): RoadSection[] {
  const travelTimesBySegmentId = new Map(travelTimes.map(time => [time.segmentId, time]));
  const minutesPerM = findFreeFlowPace(segments, travelTimesBySegmentId);

  return segments.map(segment => {
    const travelTime = travelTimesBySegmentId.get(segment.id);
    const state = travelTime && isRecent(travelTime, nowMs) ? travelTime.speedState : 'stale';
    const lengthM = getCachedLengthM(segment);
    const freeFlowMinutes = travelTime?.freeFlowMinutes ?? (minutesPerM && minutesPerM * lengthM);
    const isMeasured = travelTime !== undefined && state !== 'stale' && state !== 'closed';
    return {
      segment,
      travelTime,
      state,
      lengthM,
      freeFlowMinutes: freeFlowMinutes === undefined ? null : roundMinutes(freeFlowMinutes),
      minutes: isMeasured ? roundMinutes(travelTime.minutes) : null,
    };
  });
}

/** The sections of `spans`, in their order. */
export function selectSections(sections: RoadSection[], spans: SegmentSpan[]): RoadSection[] {
  const sectionsBySegmentId = new Map(sections.map(section => [section.segment.id, section]));
  return spans.flatMap(({ segment }) => sectionsBySegmentId.get(segment.id) ?? []);
}

/** A stale or closed section has no usable time, so it counts at its free-flow time. */
export function getTravelTotal(sections: RoadSection[]): TravelTotal {
  let minutes = 0;
  let freeFlowMinutes = 0;
  for (const section of sections) {
    minutes += section.minutes ?? section.freeFlowMinutes ?? 0;
    freeFlowMinutes += section.freeFlowMinutes ?? 0;
  }
  return {
    minutes: sections.some(section => section.minutes !== null) ? minutes : null,
    delayMinutes: Math.max(0, minutes - freeFlowMinutes),
    hasStaleSection: sections.some(section => section.state === 'stale'),
    hasClosedSection: sections.some(section => section.state === 'closed'),
  };
}

/** True when every travel time was already stale when it was fetched. */
export function hasFeedStopped(travelTimes: TravelTime[], fetchedAtMs: number): boolean {
  return travelTimes.every(travelTime => !isRecent(travelTime, fetchedAtMs));
}
