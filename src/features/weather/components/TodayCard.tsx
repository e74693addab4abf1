import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Forecast } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { StatRow } from '../../../shared/components/StatRow';
import { Text } from '../../../shared/components/Text';
import { colors, numberSizes, spacing, withOpacity } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useForecastStats } from '../hooks/useForecastStats';
import { FORECAST_APPEARANCES } from '../utils/forecastAppearance';
import { TemperatureRange } from './TemperatureRange';

function SkyGradient({ glowColor }: { glowColor: string }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={colors.info} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.info} stopOpacity={0} />
          </LinearGradient>
          <RadialGradient id="glow" cx="80%" cy="30%" fx="80%" fy="30%" r="45%">
            <Stop offset="0" stopColor={glowColor} stopOpacity={0.22} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
}

export function TodayCard({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { icon, color } = FORECAST_APPEARANCES[forecast.icon];
  const stats = useForecastStats(forecast);

  return (
    <Card style={styles.card}>
      <SkyGradient glowColor={color} />
      <View accessible>
        <Text variant="label" color={colors.textSecondary}>
          {t('weather.today', { date: formatDate(forecast.date, 'ddd D MMM') })}
        </Text>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <TemperatureRange
              forecast={forecast}
              size={numberSizes.display}
              allowFontScaling={false}
            />
            <Text variant="title">{t(`weather.condition.${forecast.icon}`)}</Text>
          </View>
          <Icon name={icon} color={color} size={92} />
        </View>
      </View>
      <StatRow stats={stats} style={styles.stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, overflow: 'hidden' },
  summary: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  texts: { flex: 1 },
  stats: {
    padding: 0,
    paddingTop: spacing.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: withOpacity(colors.info, 0.2),
    backgroundColor: colors.transparent,
  },
});
