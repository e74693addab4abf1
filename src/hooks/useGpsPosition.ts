import { useMemo } from 'react';

import {
  getFixPosition,
  getLastKnownPosition,
  type ReportedPosition,
} from '../domain/reportedPosition';
import { HOUR_MS, SECOND_MS } from '../shared/constants/units';
import { useNowMs } from '../shared/hooks/useNowMs';
import { isWithinAge } from '../shared/utils/isWithinAge';
import { useTracking } from './useAppStore';
import { useRoadNetwork } from './useRoadNetwork';

const MAX_CURRENT_AGE_MS = 15 * SECOND_MS;
const MAX_LAST_KNOWN_AGE_MS = HOUR_MS;

export interface LastKnownPosition {
  position: ReportedPosition;
  ageMs: number;
}

/** At most one of the two is set, depending on the age of the latest fix. */
interface GpsPosition {
  current: ReportedPosition | null;
  lastKnown: LastKnownPosition | null;
}

/** It re-renders every second. */
export function useGpsPosition(): GpsPosition {
  const fix = useTracking(tracking => tracking.lastFix);
  // The fix's own timestamp is satellite time, which the phone's clock may not match.
  const receivedAtMs = useTracking(tracking => tracking.lastFixReceivedAtMs);
  const network = useRoadNetwork();
  const nowMs = useNowMs(SECOND_MS);

  return useMemo(() => {
    if (!fix || !isWithinAge(receivedAtMs, nowMs, MAX_LAST_KNOWN_AGE_MS)) {
      return { current: null, lastKnown: null };
    }
    const ageMs = nowMs - receivedAtMs;
    if (ageMs <= MAX_CURRENT_AGE_MS) {
      return { current: getFixPosition(network, fix), lastKnown: null };
    }
    return {
      current: null,
      lastKnown: { position: getLastKnownPosition(network, fix, ageMs), ageMs },
    };
  }, [network, fix, receivedAtMs, nowMs]);
}
