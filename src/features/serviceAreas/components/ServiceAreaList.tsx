import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getLowestPrices } from '../../../domain/fuelPrices';
import { selectInListOrder } from '../../../domain/listOrder';
import { getRoadNetwork } from '../../../domain/road/network';
import { useTracking } from '../../../hooks/useAppStore';
import { useCommuteTrip } from '../../../hooks/useCommute';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { StaticData } from '../../../shared/api/types';
import { DirectionFilter } from '../../../shared/components/DirectionControls';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Pill } from '../../../shared/components/Pill';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { screenContentStyle } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { SERVICE_AREA_ICON } from '../../../shared/constants/trafficAppearance';
import type { DirectionChoice } from '../../../shared/types/listFilters';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { LOWEST_PRICE_ICON } from './FuelPriceGrid';
import { ServiceAreaCard } from './ServiceAreaCard';

function PriceLegend({ hasLowestPrice }: { hasLowestPrice: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Text variant="caption" color={colors.textMuted} style={styles.units}>
        {t('serviceAreas.units')}
      </Text>
      {hasLowestPrice && (
        <Pill
          icon={LOWEST_PRICE_ICON}
          label={t('serviceAreas.lowestPrice')}
          color={colors.success}
        />
      )}
    </View>
  );
}

interface ServiceAreaListProps {
  staticData: StaticData;
  status: QueryStatus;
}

export function ServiceAreaList({ staticData, status }: ServiceAreaListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerNowMs();
  const drivingDirection = useTracking(tracking => tracking.position?.direction);
  const commuteDirection = useCommuteTrip()?.route.direction;
  const [direction, setDirection] = useState<DirectionChoice>(
    drivingDirection ?? commuteDirection ?? 'both',
  );

  const { road, segments } = staticData;
  const network = getRoadNetwork(segments);
  const roadHasServiceAreas = staticData.serviceAreas.length > 0;
  const serviceAreas = selectInListOrder(network, direction, staticData.serviceAreas, area => area);
  const lowestPrices = getLowestPrices(serviceAreas, nowMs);

  return (
    <>
      {roadHasServiceAreas && (
        <View style={styles.filter}>
          <DirectionFilter
            directions={network.directions}
            destinations={road.destinations}
            value={direction}
            onChange={setDirection}
          />
        </View>
      )}
      <FlatList
        // A new filter starts from the top.
        key={direction}
        data={serviceAreas}
        contentContainerStyle={screenContentStyle}
        refreshControl={renderRefreshControl(status)}
        ListHeaderComponent={
          serviceAreas.length > 0 ? (
            <PriceLegend hasLowestPrice={Object.keys(lowestPrices).length > 0} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SERVICE_AREA_ICON}
            title={t('serviceAreas.empty.title')}
            message={t(
              roadHasServiceAreas ? 'serviceAreas.emptyDirection' : 'serviceAreas.empty.message',
            )}
          />
        }
        renderItem={({ item }) => (
          <ServiceAreaCard
            serviceArea={item}
            lowestPrices={lowestPrices}
            onPress={serviceAreaId => navigation.navigate('ServiceArea', { serviceAreaId })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  units: { flex: 1 },
});
