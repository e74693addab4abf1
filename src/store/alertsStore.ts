import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckpointAlert, HazardAlert } from '../domain/alerts/types';

/** The alerts that the overlay shows: the nearest of each kind that has not been dismissed. */
export interface AlertsState {
  checkpointAlert: CheckpointAlert | null;
  hazardAlert: HazardAlert | null;
}

export function createAlertsStore(): StoreApi<AlertsState> {
  return createStore<AlertsState>(() => ({ checkpointAlert: null, hazardAlert: null }));
}
