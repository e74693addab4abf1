import type { Checkpoint, TrafficEvent } from '../../shared/api/types';

export interface CheckpointAlert {
  checkpoint: Checkpoint;
  distanceM: number;
  /** The distance at which the alert fired. */
  initialDistanceM: number;
}

export interface HazardAlert {
  event: TrafficEvent;
  /** To the event, or to `exitName` for a closure that has an exit before it. */
  distanceM: number;
  initialDistanceM: number;
  exitName: string | null;
}

/** One warning to deliver. Its `type` is also the name of its tone. */
export type FiredAlert =
  | { type: 'checkpoint' | 'overspeed'; checkpoint: Checkpoint; distanceM: number }
  | { type: 'hazard'; event: TrafficEvent; distanceM: number; exitName: string | null };

export interface AlertSettings {
  alertDistanceM: number;
  mobileAlerts: boolean;
  hazardAlerts: boolean;
}
