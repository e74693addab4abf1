import type { ReactElement } from 'react';

import { LastUpdatedBadge } from '../../../shared/components/LastUpdatedBadge';
import { useQueryStatus } from '../../../store/hooks/useQueryStatus';
import { useEventsQuery, useTravelTimesQuery } from '../../../store/hooks/useRoadData';

/** The age of the events and travel times, whenever they are not live. */
export function OfflineBadge(): ReactElement | null {
  const { phase, isLive, updatedAtMs } = useQueryStatus([useEventsQuery(), useTravelTimesQuery()]);
  return phase === 'ready' && !isLive ? <LastUpdatedBadge updatedAtMs={updatedAtMs} /> : null;
}
