import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SkeletonCards } from '../../../shared/components/Skeleton';
import type { RootStackParamList } from '../../../shared/types/navigation';
import { NavigateButton } from '../components/NavigateButton';
import { ServiceAreaDetails } from '../components/ServiceAreaDetails';

type ServiceAreaScreenProps = NativeStackScreenProps<RootStackParamList, 'ServiceArea'>;

export function ServiceAreaScreen({ navigation, route }: ServiceAreaScreenProps): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const status = useQueryStatus([staticDataQuery]);
  const staticData = staticDataQuery.data;

  if (!staticData) {
    return (
      <Screen title={t('serviceAreas.detailTitle')}>
        <QueryPlaceholder status={status} skeleton={<SkeletonCards count={5} />} />
      </Screen>
    );
  }

  const serviceArea = staticData.serviceAreas.find(({ id }) => id === route.params.serviceAreaId);
  if (!serviceArea) {
    return (
      <Screen title={t('serviceAreas.detailTitle')}>
        <EmptyState
          icon="gas-station-off"
          title={t('serviceAreas.removed.title')}
          message={t('serviceAreas.removed.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      key={serviceArea.id}
      title={serviceArea.name}
      status={status}
      footer={<NavigateButton serviceArea={serviceArea} />}
    >
      <ScrollView
        contentContainerStyle={screenContentStyle}
        refreshControl={renderRefreshControl(status)}
      >
        <ServiceAreaDetails
          staticData={staticData}
          serviceArea={serviceArea}
          onSelectNext={serviceAreaId => navigation.setParams({ serviceAreaId })}
        />
      </ScrollView>
    </Screen>
  );
}
