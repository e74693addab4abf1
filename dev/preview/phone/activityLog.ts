import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_ENTRY_COUNT = 30;

export interface Activity {
  id: number;
  timeMs: number;
  text: string;
}

/** What the app asked the phone to do outside its own screen, newest first. */
export interface ActivityLog {
  state: StoreApi<Activity[]>;
  addEntry: (text: string) => void;
}

export function createActivityLog(): ActivityLog {
  const state = createStore<Activity[]>(() => []);
  return {
    state,
    addEntry: text => {
      const entries = state.getState();
      const entry = { id: (entries[0]?.id ?? 0) + 1, timeMs: Date.now(), text };
      state.setState([entry, ...entries].slice(0, MAX_ENTRY_COUNT), true);
    },
  };
}
