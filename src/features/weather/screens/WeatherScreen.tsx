import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Skeleton, SkeletonCards, SkeletonControl } from '../../../shared/components/Skeleton';
import { HOUR_MS } from '../../../shared/constants/units';
import { getZonedTime } from '../../../shared/utils/zonedTime';
import { ProvinceForecast } from '../components/ProvinceForecast';
import { useForecastsQuery } from '../hooks/useForecastsQuery';

/** Forecasts change slowly, so they count as live for longer than traffic. */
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
  const road = staticDataQuery.data?.road;
  const nowMs = useServerNowMs();
  const today = road && getZonedTime(nowMs, road.timeZone).date;
  const forecastsQuery = useForecastsQuery(today);
  const status = useQueryStatus([staticDataQuery, forecastsQuery], MAX_LIVE_AGE_MS);
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <Screen title={t('weather.title')} status={status}>
      {road && today && forecastsQuery.data ? (
        <ScrollView
          contentContainerStyle={screenContentStyle}
          refreshControl={renderRefreshControl(status)}
        >
          <SegmentedControl
            label={t('weather.province')}
            options={road.provinces.map((province, index) => ({ value: index, label: province }))}
            value={selectedIndex}
            onChange={setSelectedIndex}
          />
          <ProvinceForecast
            forecasts={forecastsQuery.data}
            province={road.provinces[selectedIndex] ?? ''}
            date={today}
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
