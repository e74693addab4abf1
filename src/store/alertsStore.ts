import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Checkpoint, TrafficEvent } from '../shared/api/types';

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

/** The alerts that the overlay shows: the nearest of each kind that has not been dismissed. */
export interface AlertsState {
  checkpointAlert: CheckpointAlert | null;
  hazardAlert: HazardAlert | null;
}

export function createAlertsStore(): StoreApi<AlertsState> {
  return createStore<AlertsState>(() => ({ checkpointAlert: null, hazardAlert: null }));
}
