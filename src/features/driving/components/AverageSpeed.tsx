import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AverageSpeedZone } from '../../../domain/alerts/averageSpeed';
import { isAboveLimit } from '../../../domain/tracking/vehicleState';
import { HudNumber, HudText } from '../../../shared/components/HudText';
import { SpeedLimitSign } from '../../../shared/components/SpeedLimitSign';
import { colors, hudSizes, spacing } from '../../../shared/constants/theme';
import { useDistanceAhead } from '../../alerts/hooks/useDistanceAhead';

const SIGN_SIZE_DP = 46;

export function AverageSpeed({ zone }: { zone: AverageSpeedZone }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceAhead();
  // A no-break space keeps the unit with its number when the caption wraps.
  const distance = formatDistance(zone.remainingM).replace(' ', '\u00a0');
  const averageKmh = zone.averageKmh === null ? null : Math.round(zone.averageKmh);
  const isOverLimit = averageKmh !== null && isAboveLimit(averageKmh, zone.limitKmh);

  function getCaption(): string {
    if (averageKmh === null) {
      return t('driving.averageZone', { distance });
    }
    return t(isOverLimit ? 'driving.averageOverLimit' : 'driving.average', { distance });
  }

  return (
    <>
      <HudText
        size={hudSizes.caption}
        weight="regular"
        color={colors.textSecondary}
        numberOfLines={2}
      >
        {getCaption()}
      </HudText>
      <View style={styles.values}>
        {averageKmh !== null && (
          <HudNumber
            value={String(averageKmh)}
            size={hudSizes.largeValue}
            color={isOverLimit ? colors.error : colors.success}
          />
        )}
        <SpeedLimitSign limitKmh={zone.limitKmh} size={SIGN_SIZE_DP} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
