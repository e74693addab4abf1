import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import {
  useActiveEvents,
  useEventsQuery,
  useHasFeedStopped,
  useStaticDataQuery,
} from '../../../hooks/useRoadData';
import { LivePill } from '../../../shared/components/LivePill';
import { Notice } from '../../../shared/components/Notice';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { SkeletonCards, SkeletonControl } from '../../../shared/components/Skeleton';
import { EventFilters } from '../components/EventFilters';
import { EventList } from '../components/EventList';
import { NoEvents, NoMatchingEvents } from '../components/NoEvents';
import { filterEvents, NO_EVENT_FILTER } from '../utils/eventList';

function EventsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonControl />
      <SkeletonCards count={7} />
    </>
  );
}

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const status = useQueryStatus([staticDataQuery, useEventsQuery()]);
  const events = useActiveEvents();
  const hasFeedStopped = useHasFeedStopped();
  const [filter, setFilter] = useState(NO_EVENT_FILTER);
  const matchingEvents = useMemo(() => filterEvents(events, filter), [events, filter]);

  const staticData = staticDataQuery.data;
  if (!staticData || status.phase !== 'ready') {
    return (
      <Screen title={t('events.title')}>
        <QueryPlaceholder status={status} skeleton={<EventsSkeleton />} />
      </Screen>
    );
  }

  const { road } = staticData;
  const hasEvents = events.length > 0;
  const emptyState = hasEvents ? (
    <NoMatchingEvents
      hiddenCount={events.length}
      onClearFilter={() => setFilter(NO_EVENT_FILTER)}
    />
  ) : (
    <NoEvents roadName={road.name} isLive={status.isLive} hasFeedStopped={hasFeedStopped} />
  );

  return (
    <Screen
      title={t('events.title')}
      status={status}
      headerAccessory={status.isLive && !hasFeedStopped && <LivePill />}
    >
      <EventFilters staticData={staticData} filter={filter} onChange={setFilter} />
      <EventList
        events={matchingEvents}
        road={road}
        status={status}
        notice={hasEvents && hasFeedStopped ? <Notice message={t('common.feedStopped')} /> : null}
        emptyState={emptyState}
      />
    </Screen>
  );
}
