import { useMemo } from 'react';

import { getFixPosition, type StatedPosition } from '../domain/statedPosition';
import { SECOND_MS } from '../shared/constants/units';
import { useNowMs } from '../shared/hooks/useNowMs';
import { isWithinAge } from '../shared/utils/isWithinAge';
import { useTracking } from './useAppStore';
import { useStaticDataQuery } from './useRoadData';

const MAX_FIX_AGE_MS = 15 * SECOND_MS;

/** The position of the latest fix, or null once that is too old. It re-renders every second. */
export function useGpsPosition(): StatedPosition | null {
  const fix = useTracking(tracking => tracking.lastFix);
  // The fix's own timestamp is satellite time, which the phone's clock may not match.
  const receivedAtMs = useTracking(tracking => tracking.lastFixReceivedAtMs);
  const segments = useStaticDataQuery().data?.segments;
  const nowMs = useNowMs(SECOND_MS);
  const recentFix = isWithinAge(receivedAtMs, nowMs, MAX_FIX_AGE_MS) ? fix : null;
  return useMemo(
    () => recentFix && getFixPosition(segments ?? [], recentFix),
    [segments, recentFix],
  );
}
