import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SessionState {
  isForeground: boolean;
  isConnected: boolean;
  isDrivingDisplayOpen: boolean;
}

export function createSessionStore(isForeground: boolean): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isForeground,
    isConnected: true,
    isDrivingDisplayOpen: false,
  }));
}
