import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRoadNetwork } from '../../../domain/road/network';
import { useSession } from '../../../hooks/useAppStore';
import { useFreshness } from '../../../hooks/useFreshness';
import { usePlannedEvents } from '../../../hooks/usePlannedEvents';
import { useActiveEvents } from '../../../hooks/useRoadData';
import { useRuntime } from '../../../hooks/useRuntime';
import type { StaticData } from '../../../shared/api/types';
import { Notice } from '../../../shared/components/Notice';
import { useShowOnMap } from '../../../shared/hooks/useShowOnMap';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { filterEvents, NO_EVENT_FILTER, selectListedEvents } from '../utils/eventList';
import { formatFreshnessProblem } from '../utils/freshnessText';
import { EventFilters } from './EventFilters';
import { EventList } from './EventList';
import { HiddenEventsRow } from './HiddenEventsRow';
import { NoEvents } from './NoEvents';
import { PlannedEventsFailure } from './PlannedEventsFailure';

interface FilteredEventsProps {
  staticData: StaticData;
  status: QueryStatus;
}

export function FilteredEvents({ staticData, status }: FilteredEventsProps): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const { saveEventFilter } = useRuntime().session;
  const savedFilter = useSession(session => session.savedEventFilter);
  const [filter, setFilter] = useState(savedFilter ?? NO_EVENT_FILTER);
  // The saved filter applies only to the first visit after an event was shown on the map.
  useEffect(() => saveEventFilter(null), [saveEventFilter]);

  const network = getRoadNetwork(staticData.segments);
  const allEvents = useActiveEvents();
  const planned = usePlannedEvents({ shouldFetch: true });
  const problem = formatFreshnessProblem(useFreshness().events, t);
  const events = useMemo(
    () => selectListedEvents(network, allEvents, filter),
    [network, allEvents, filter],
  );
  const plannedEvents = useMemo(
    () => filterEvents(planned.events, filter),
    [planned.events, filter],
  );

  const handleEventPress = useCallback(
    (id: string) => {
      saveEventFilter(filter);
      showOnMap({ kind: 'event', id });
    },
    [filter, saveEventFilter, showOnMap],
  );

  const filterProps = {
    hiddenCount: allEvents.length - events.length,
    onClearFilter: () => setFilter(NO_EVENT_FILTER),
  };
  const noEventsProps = { ...filterProps, roadName: staticData.road.name };

  function renderHeader(): ReactElement | null {
    if (events.length > 0) {
      return problem === undefined ? null : <Notice message={problem} />;
    }
    return plannedEvents.length > 0 ? <NoEvents isCompact {...noEventsProps} /> : null;
  }

  return (
    <>
      <EventFilters staticData={staticData} filter={filter} onChange={setFilter} />
      <EventList
        // A new filter starts from the top.
        key={`${filter.direction}:${filter.type}`}
        events={events}
        plannedEvents={plannedEvents}
        status={status}
        header={renderHeader()}
        footer={
          <>
            {events.length > 0 && <HiddenEventsRow {...filterProps} />}
            <PlannedEventsFailure planned={planned} />
          </>
        }
        emptyState={<NoEvents {...noEventsProps} />}
        onEventPress={handleEventPress}
      />
    </>
  );
}
