import { useStore } from 'zustand';

import { useNowMs } from '../shared/hooks/useNowMs';
import { useAppStore } from './useAppStore';

export function useServerClockOffsetMs(): number {
  return useStore(useAppStore().serverClock, state => state.offsetMs);
}

/** `useNowMs` on the server's clock, for comparison with any timestamp from the server. */
export function useServerNowMs(): number {
  return useNowMs() + useServerClockOffsetMs();
}
