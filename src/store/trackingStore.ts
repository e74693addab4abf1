import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RoadPosition } from '../domain/roadOrder';
import type { Fix } from '../shared/types/geo';

export interface AverageSpeedZone {
  limitKmh: number;
  /** Null for a driver who joined inside the zone. */
  averageKmh: number | null;
  remainingM: number;
}

export interface TrackingState {
  /** The latest fix from the receiver, on or off the road. Never an estimate. */
  lastFix: Fix | null;
  /** Null while the driver is off the road. */
  position: RoadPosition | null;
  /** `estimated` while `position` is extrapolated, and `lost` once that estimate has expired. */
  signal: 'measured' | 'estimated' | 'lost';
  averageSpeedZone: AverageSpeedZone | null;
}

export function createTrackingStore(): StoreApi<TrackingState> {
  return createStore<TrackingState>(() => ({
    lastFix: null,
    position: null,
    signal: 'measured',
    averageSpeedZone: null,
  }));
}
