import type { RoadSegment, SpeedState, TravelTime } from '../api/types';

export type SectionState = SpeedState | 'stale';

/** A segment with its travel time. It is `stale` when that is missing or too old. */
export interface RoadSection {
  segment: RoadSegment;
  travelTime: TravelTime | undefined;
  state: SectionState;
}

export interface TravelTotal {
  /** Null when no section has a recent time, or one has never had a time. */
  minutes: number | null;
  delayMinutes: number;
  hasStaleSection: boolean;
  hasClosedSection: boolean;
}
