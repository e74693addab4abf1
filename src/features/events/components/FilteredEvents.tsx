import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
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
import type { RootStackParamList } from '../../../shared/types/navigation';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { filterEvents, NO_EVENT_FILTER, selectActiveEvents } from '../utils/eventList';
import { formatFreshnessProblem } from '../utils/freshnessText';
import { EventFilters } from './EventFilters';
import { EventList } from './EventList';
import { NoEvents } from './NoEvents';
import { PlannedEventsFailure } from './PlannedEventsFailure';

interface FilteredEventsProps {
  staticData: StaticData;
  status: QueryStatus;
}

export function FilteredEvents({ staticData, status }: FilteredEventsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { saveEventFilter } = useRuntime().session;
  const savedFilter = useSession(session => session.savedEventFilter);
  const [filter, setFilter] = useState(savedFilter ?? NO_EVENT_FILTER);
  useEffect(() => saveEventFilter(null), [saveEventFilter]);

  const network = getRoadNetwork(staticData.segments);
  const allEvents = useActiveEvents();
  const planned = usePlannedEvents({ shouldFetch: true });
  const problem = formatFreshnessProblem(useFreshness().events, t);
  const events = useMemo(
    () => selectActiveEvents(network, allEvents, filter),
    [network, allEvents, filter],
  );
  const plannedEvents = useMemo(
    () => filterEvents(planned.events, filter),
    [planned.events, filter],
  );

  const showOnMap = useCallback(
    (id: string) => {
      saveEventFilter(filter);
      navigation.popTo('Home', { selection: { kind: 'event', id } });
    },
    [filter, navigation, saveEventFilter],
  );

  const noEventsProps = {
    roadName: staticData.road.name,
    hiddenCount: allEvents.length,
    onClearFilter: () => setFilter(NO_EVENT_FILTER),
  };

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
        events={events}
        plannedEvents={plannedEvents}
        status={status}
        header={renderHeader()}
        footer={<PlannedEventsFailure planned={planned} />}
        emptyState={<NoEvents {...noEventsProps} />}
        onEventPress={showOnMap}
      />
    </>
  );
}
