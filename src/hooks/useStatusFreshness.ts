import { useStore } from 'zustand';

import type { Freshness } from '../shared/types/queryStatus';
import { useAppStore, useSession } from './useAppStore';

/** The age of the report and rescue statuses. Undefined until they have been fetched once. */
export function useStatusFreshness(): Freshness | undefined {
  const { succeededAtMs, hasLatestFailed } = useStore(useAppStore().statusFetch);
  const isConnected = useSession(session => session.isConnected);

  if (succeededAtMs === null) {
    return undefined;
  }
  return { phase: 'ready', isLive: isConnected && !hasLatestFailed, updatedAtMs: succeededAtMs };
}
