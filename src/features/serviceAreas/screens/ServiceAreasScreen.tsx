import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { ServiceAreaList } from '../components/ServiceAreaList';
import { ServiceAreaListSkeleton } from '../components/ServiceAreaListSkeleton';

export function ServiceAreasScreen(): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const status = useQueryStatus([staticDataQuery]);

  return (
    <Screen title={t('serviceAreas.title')} status={status}>
      {staticDataQuery.data ? (
        <ServiceAreaList staticData={staticDataQuery.data} status={status} />
      ) : (
        <QueryPlaceholder status={status} skeleton={<ServiceAreaListSkeleton />} />
      )}
    </Screen>
  );
}
