import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getEventsAhead } from '../../../domain/events';
import { useTracking } from '../../../hooks/useAppStore';
import type { TrafficEvent } from '../../../shared/api/types';
import { type EventGroup, groupEvents } from '../utils/eventList';

/** A fix renders the caller again only when it changes the order. */
export function useEventGroups(
  events: TrafficEvent[],
  plannedEvents: TrafficEvent[],
): EventGroup[] {
  const aheadIds = useTracking(
    useShallow(({ position }) =>
      position ? getEventsAhead(events, position).map(({ item }) => item.id) : [],
    ),
  );
  return useMemo(
    () => groupEvents(events, aheadIds, plannedEvents),
    [events, aheadIds, plannedEvents],
  );
}
