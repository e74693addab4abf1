import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CheckpointAlert, HazardAlert } from '../domain/alerts/types';

/** The alerts that the overlay shows: the most urgent of each kind that has not been dismissed. */
export interface AlertsState {
  checkpointAlert: CheckpointAlert | null;
  hazardAlert: HazardAlert | null;
  /** The driver is slow, so that a card would cover the screen for long. */
  isCollapsed: boolean;
}

export function createAlertsStore(): StoreApi<AlertsState> {
  return createStore<AlertsState>(() => ({
    checkpointAlert: null,
    hazardAlert: null,
    isCollapsed: false,
  }));
}
