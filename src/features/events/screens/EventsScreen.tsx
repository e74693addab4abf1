import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness } from '../../../hooks/useFreshness';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useEventsQuery, useStaticDataQuery } from '../../../hooks/useRoadData';
import { LivePill } from '../../../shared/components/LivePill';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { SkeletonCards, SkeletonControl } from '../../../shared/components/Skeleton';
import { FilteredEvents } from '../components/FilteredEvents';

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
  const isLive = useFreshness().events === 'live' && status.isLive;

  return (
    <Screen title={t('events.title')} status={status} headerAccessory={isLive && <LivePill />}>
      {staticDataQuery.data && status.phase === 'ready' ? (
        <FilteredEvents staticData={staticDataQuery.data} status={status} />
      ) : (
        <QueryPlaceholder status={status} skeleton={<EventsSkeleton />} />
      )}
    </Screen>
  );
}
