import type { ReactElement } from 'react';

import { useFreshness } from '../../../hooks/useFreshness';
import { LastUpdatedBadge } from '../../../shared/components/LastUpdatedBadge';

/** The age of the events and travel times, whenever a poll has not renewed them. */
export function OfflineBadge(): ReactElement | null {
  const { events, travelTimes, updatedAtMs } = useFreshness();
  const isOld = [events, travelTimes].some(state => state === 'cached' || state === 'expired');
  return isOld && updatedAtMs !== null ? <LastUpdatedBadge updatedAtMs={updatedAtMs} /> : null;
}
