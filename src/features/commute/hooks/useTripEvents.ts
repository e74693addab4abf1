import { useIsFocused } from '@react-navigation/native';

import { type CommuteTrip, getEventsOnTrip } from '../../../domain/commute';
import { compareByStartTime } from '../../../domain/events';
import { type PlannedEvents, usePlannedEvents } from '../../../hooks/usePlannedEvents';
import { useActiveEvents } from '../../../hooks/useRoadData';
import type { TrafficEvent } from '../../../shared/api/types';

export interface TripEvents {
  /** In driving order. */
  activeEvents: TrafficEvent[];
  planned: PlannedEvents;
}

export function useTripEvents(trip: CommuteTrip): TripEvents {
  const activeEvents = getEventsOnTrip(useActiveEvents(), trip);
  // Home stays mounted under the driving display, which needs no planned events.
  const planned = usePlannedEvents({ shouldFetch: useIsFocused() });
  const events = getEventsOnTrip(planned.events, trip).sort(compareByStartTime);
  return { activeEvents, planned: { ...planned, events } };
}
