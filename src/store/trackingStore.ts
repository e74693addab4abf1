import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AverageSpeedZone } from '../domain/alerts/averageSpeed';
import type { RoadPosition } from '../domain/road/position';
import type { Signal } from '../domain/tracking/vehicleState';
import type { Fix } from '../shared/types/geo';

export interface TrackingState {
  /** The latest fix from the receiver, on or off the road. Never an estimate or an outlier. */
  lastFix: Fix | null;
  /** The phone's time when `lastFix` arrived. A fix's own timestamp may be satellite time. */
  lastFixReceivedAtMs: number;
  /** Null while the driver is off the road, or parked beside it. */
  position: RoadPosition | null;
  signal: Signal;
  averageSpeedZone: AverageSpeedZone | null;
}

export function createTrackingStore(): StoreApi<TrackingState> {
  return createStore<TrackingState>(() => ({
    lastFix: null,
    lastFixReceivedAtMs: 0,
    position: null,
    signal: 'measured',
    averageSpeedZone: null,
  }));
}

/** On the road, at a position that is known well enough for alerts. */
export function isLocatedOnRoad({ position, signal }: TrackingState): boolean {
  return position !== null && signal !== 'lost';
}
