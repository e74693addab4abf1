import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AverageSpeedZone } from '../../../domain/alerts/averageSpeed';
import { GlanceNumber, GlanceText } from '../../../shared/components/GlanceText';
import { SpeedLimitSign } from '../../../shared/components/SpeedLimitSign';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function AverageSpeed({ zone }: { zone: AverageSpeedZone }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distance = formatDistance(zone.remainingM);
  const averageKmh = zone.averageKmh === null ? null : Math.round(zone.averageKmh);
  const isOverLimit = averageKmh !== null && averageKmh > zone.limitKmh;

  function getCaption(): string {
    if (averageKmh === null) {
      return t('driving.averageZone', { distance });
    }
    return t(isOverLimit ? 'driving.averageOverLimit' : 'driving.average', { distance });
  }

  return (
    <>
      <GlanceText size={15} weight="regular" color={colors.textSecondary} numberOfLines={2}>
        {getCaption()}
      </GlanceText>
      <View style={styles.values}>
        {averageKmh !== null && (
          <GlanceNumber
            value={String(averageKmh)}
            size={46}
            color={isOverLimit ? colors.error : colors.success}
          />
        )}
        <SpeedLimitSign limitKmh={zone.limitKmh} size={46} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
