import type { RoadSegment, SpeedState, TravelTime } from '../api/types';

export type SectionState = SpeedState | 'stale';

/** A segment with its travel time. It is `stale` when that is missing or too old. */
export interface RoadSection {
  segment: RoadSegment;
  travelTime: TravelTime | undefined;
  state: SectionState;
  lengthM: number;
  /** Whole minutes, estimated from the length without a `travelTime`. Null if no section has one. */
  freeFlowMinutes: number | null;
  /** Whole minutes. Null when the section is stale or closed. */
  minutes: number | null;
}

export interface TravelTotal {
  /** Null when no section has a recent time. */
  minutes: number | null;
  delayMinutes: number;
  hasStaleSection: boolean;
  hasClosedSection: boolean;
}
