import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Forecast } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getForecastDays } from '../utils/forecastDays';
import { DayCard } from './DayCard';
import { TodayCard } from './TodayCard';

interface ProvinceForecastProps {
  forecasts: Forecast[];
  province: string;
  /** The current date in the road's time zone. */
  date: string;
}

export function ProvinceForecast({
  forecasts,
  province,
  date,
}: ProvinceForecastProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useServerNowMs();
  const { today, nextDays } = getForecastDays(forecasts, province, date);
  const firstDay = today ?? nextDays[0];

  if (!firstDay) {
    return (
      <EmptyState
        icon="weather-cloudy-clock"
        color={colors.info}
        title={t('weather.empty.title')}
        message={t('weather.empty.message')}
      />
    );
  }
  return (
    <>
      {today && <TodayCard forecast={today} />}
      {nextDays.length > 0 && <SectionLabel>{t('weather.nextDays')}</SectionLabel>}
      {nextDays.map(forecast => (
        <DayCard key={forecast.date} forecast={forecast} />
      ))}
      <Text variant="caption" color={colors.textMuted} style={styles.updated}>
        {t('weather.updated', { time: formatDateTime(firstDay.updatedAt, nowMs) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  updated: { textAlign: 'center' },
});
