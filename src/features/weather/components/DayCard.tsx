import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Forecast } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import type { Stat } from '../../../shared/components/StatRow';
import { Text } from '../../../shared/components/Text';
import { colors, numberSizes, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useForecastStats } from '../hooks/useForecastStats';
import { FORECAST_APPEARANCES } from '../utils/forecastAppearance';
import { TemperatureRange } from './TemperatureRange';

function InlineStat({ icon, value, label }: Stat): ReactElement {
  return (
    <View role="img" aria-label={`${label} ${value}`} style={styles.stat}>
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
  const stats = useForecastStats(forecast);

  return (
    <Card accessible style={styles.card}>
      <View role="img" aria-label={t(`weather.condition.${forecast.icon}`)}>
        <Icon name={icon} color={color} size={44} />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle" style={styles.weekday}>
          {formatDate(forecast.date, 'dddd')}
        </Text>
        <View style={styles.stats}>
          {stats.map(stat => (
            <InlineStat key={stat.label} {...stat} />
          ))}
        </View>
      </View>
      <TemperatureRange forecast={forecast} size={numberSizes.xl} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  weekday: { textTransform: 'capitalize' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stat: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
