import type { ReactElement } from 'react';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useEventsQuery, useTravelTimesQuery } from '../../../hooks/useRoadData';
import { LastUpdatedBadge } from '../../../shared/components/LastUpdatedBadge';

/** The age of the events and travel times, whenever they are not live. */
export function OfflineBadge(): ReactElement | null {
  const { phase, isLive, updatedAtMs } = useQueryStatus([useEventsQuery(), useTravelTimesQuery()]);
  return phase === 'ready' && !isLive ? <LastUpdatedBadge updatedAtMs={updatedAtMs} /> : null;
}
