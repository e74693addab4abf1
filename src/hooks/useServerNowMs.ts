import { useStore } from 'zustand';

import { useNowMs } from '../shared/hooks/useNowMs';
import { getPossibleServerTimesMs } from '../store/serverClockStore';
import { useAppStore } from './useAppStore';

/** The server's time minus the phone's, at the last reply. */
export function useReplyOffsetMs(): number {
  return useStore(useAppStore().serverClock, state => state.replyOffsetMs);
}

/** `useNowMs` on the server's clock. An item is shown if it is active at any of these times. */
export function usePossibleServerTimesMs(): number[] {
  return getPossibleServerTimesMs(useStore(useAppStore().serverClock), useNowMs());
}

/** The latest possible time, so that the age of a timestamp from the server is never too low. */
export function useServerNowMs(): number {
  return Math.max(...usePossibleServerTimesMs());
}

/** `useServerNowMs` on the phone's clock as it was at the last reply, for the age of a reply. */
export function useReplyClockNowMs(): number {
  return useServerNowMs() - useReplyOffsetMs();
}
