import type { Checkpoint, TrafficEvent } from '../../shared/api/types';
import type { RoadRange } from '../road/roadPoint';
import type { AverageSpeedZone } from './averageSpeed';

export interface CheckpointAlert {
  checkpoint: Checkpoint;
  distanceM: number;
  /** The distance at which the alert fired. */
  initialDistanceM: number;
  /** It has no card, but can still sound the second tone. */
  isDismissed: boolean;
}

export interface EventAhead {
  event: TrafficEvent;
  /** To its start, and 0 for a driver who is inside its range. */
  distanceM: number;
}

/** What a hazard warning says. */
export interface HazardContent {
  /** To the last exit when one is named, and otherwise to the first hazard. */
  distanceM: number;
  /** The most serious hazard. Null for a delay that no event explains. */
  subject: EventAhead | null;
  /** A hazard that starts well before `subject`, such as the queue behind an accident. */
  precedingEvent: TrafficEvent | null;
  lastExitName: string | null;
  delayMinutes: number | null;
  /** Where the hazard or the delay is, which may be beyond the fork. */
  location: RoadRange;
}

export interface HazardAlert extends HazardContent {
  id: string;
  /** `distanceM` when the alert fired. */
  initialDistanceM: number;
}

/** One warning to deliver. */
export type FiredAlert =
  | { type: 'checkpoint' | 'overspeed'; checkpoint: Checkpoint; distanceM: number }
  | { type: 'average'; zone: AverageSpeedZone }
  | ({ type: 'hazard' } & HazardAlert);

export interface AlertSettings {
  alertDistanceM: number;
  mobileAlerts: boolean;
  hazardAlerts: boolean;
}
