import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Skeleton, SkeletonCards, SkeletonControl } from '../../../shared/components/Skeleton';
import { HOUR_MS } from '../../../shared/constants/units';
import { ProvinceForecast } from '../components/ProvinceForecast';

/** Forecasts change slowly and are not polled, so they count as live for longer than traffic. */
const MAX_LIVE_AGE_MS = HOUR_MS;

function WeatherSkeleton(): ReactElement {
  return (
    <>
      <SkeletonControl />
      <Skeleton style={styles.todaySkeleton} />
      <SkeletonCards count={2} />
    </>
  );
}

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const forecastsQuery = useQuery(useAppStore().queries.forecasts);
  const status = useQueryStatus([staticDataQuery, forecastsQuery], MAX_LIVE_AGE_MS);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const provinces = staticDataQuery.data?.road.provinces;

  return (
    <Screen title={t('weather.title')} status={status}>
      {provinces && forecastsQuery.data ? (
        <ScrollView
          contentContainerStyle={screenContentStyle}
          refreshControl={renderRefreshControl(status)}
        >
          <SegmentedControl
            label={t('weather.province')}
            options={provinces.map((province, index) => ({ value: index, label: province }))}
            value={selectedIndex}
            onChange={setSelectedIndex}
          />
          <ProvinceForecast
            forecasts={forecastsQuery.data}
            province={provinces[selectedIndex] ?? ''}
          />
        </ScrollView>
      ) : (
        <QueryPlaceholder status={status} skeleton={<WeatherSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  todaySkeleton: { height: 280 },
});
