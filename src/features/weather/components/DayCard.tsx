import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Forecast } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { FORECAST_APPEARANCES } from '../utils/forecastAppearance';
import { TemperatureRange } from './TemperatureRange';

interface InlineMeasureProps {
  icon: IconName;
  value: string;
  label: string;
}

function InlineMeasure({ icon, value, label }: InlineMeasureProps): ReactElement {
  return (
    <View role="img" aria-label={`${label} ${value}`} style={styles.measure}>
      <Icon name={icon} size={15} color={colors.textSecondary} />
      <Text variant="caption" color={colors.textSecondary}>
        {value}
      </Text>
    </View>
  );
}

export function DayCard({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { icon, color } = FORECAST_APPEARANCES[forecast.icon];

  return (
    <Card accessible style={styles.card}>
      <View role="img" aria-label={t(`weather.condition.${forecast.icon}`)}>
        <Icon name={icon} color={color} size={44} />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle" style={styles.weekday}>
          {formatDate(forecast.date, 'dddd')}
        </Text>
        <View style={styles.measures}>
          <InlineMeasure icon="water" value={`${forecast.rainPct}%`} label={t('weather.rain')} />
          <InlineMeasure
            icon="weather-windy"
            value={`${forecast.windKmh} km/h`}
            label={t('weather.wind')}
          />
        </View>
      </View>
      <TemperatureRange forecast={forecast} size={32} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  weekday: { textTransform: 'capitalize' },
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  measure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
