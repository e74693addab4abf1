import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SessionState {
  isForeground: boolean;
  isConnected: boolean;
  /** The socket is open, so that road changes arrive without a poll. */
  isPushConnected: boolean;
  isDrivingDisplayOpen: boolean;
}

export function createSessionStore(isForeground: boolean): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isForeground,
    isConnected: true,
    isPushConnected: false,
    isDrivingDisplayOpen: false,
  }));
}
