import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckpointAlert, HazardAlert } from '../domain/alerts/types';

/** The alerts that the overlay shows: the most urgent of each kind that has not been dismissed. */
export interface AlertsState {
  checkpointAlert: CheckpointAlert | null;
  hazardAlert: HazardAlert | null;
  /** True at low speed, when a full card would cover the screen for minutes. */
  isCollapsed: boolean;
}

export function createAlertsStore(): StoreApi<AlertsState> {
  return createStore<AlertsState>(() => ({
    checkpointAlert: null,
    hazardAlert: null,
    isCollapsed: false,
  }));
}
