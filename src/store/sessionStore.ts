import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EventFilter } from '../shared/types/listFilters';

export interface SessionState {
  isForeground: boolean;
  isConnected: boolean;
  isDrivingDisplayOpen: boolean;
  /** The filter that Events had when it closed to show an event on the map, until it reopens. */
  savedEventFilter: EventFilter | null;
}

export function createSessionStore(isForeground: boolean): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isForeground,
    isConnected: true,
    isDrivingDisplayOpen: false,
    savedEventFilter: null,
  }));
}
