import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PowerRestrictions, PowerService } from '../../src/shared/services';

interface FakePower extends PowerService {
  /** Like the phone's settings: the app sees a change at its next check. */
  state: StoreApi<PowerRestrictions>;
}

export function createFakePower(): FakePower {
  const state = createStore<PowerRestrictions>(() => ({
    isBatterySaverOn: false,
    isBackgroundRestricted: false,
  }));
  return { state, checkRestrictions: () => Promise.resolve(state.getState()) };
}
