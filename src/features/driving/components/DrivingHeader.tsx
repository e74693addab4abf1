import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoadPosition } from '../../../domain/road/position';
import { isAboveLimit } from '../../../domain/tracking/vehicleState';
import { useAlerts, useTracking } from '../../../hooks/useAppStore';
import type { Road } from '../../../shared/api/types';
import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, hudSizes, radii, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsLocationOff } from '../hooks/useIsLocationOff';
import { useIsSignalLost } from '../hooks/useIsSignalLost';
import { AverageSpeed } from './AverageSpeed';
import { DestinationSummary } from './DestinationSummary';
import { SpeedRing } from './SpeedRing';

const CLOSE_SIZE_DP = 76;
const CLOSE_ICON_SIZE_DP = 30;
const RING_SIZE_DP = 104;
const COMPACT_RING_SIZE_DP = 84;

/** Why the position is not measured, or null when it is. */
function useSignalProblem(): string | null {
  const { t } = useTranslation();
  const signal = useTracking(tracking => tracking.signal);
  if (useIsLocationOff()) {
    return t('driving.locationOff');
  }
  return signal === 'measured' ? null : t(`driving.signal.${signal}`);
}

interface DrivingHeaderProps {
  road: Road;
  position: RoadPosition;
  isCompact: boolean;
}

export function DrivingHeader({ road, position, isCompact }: DrivingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  const isSignalLost = useIsSignalLost();
  const zone = useTracking(tracking => (isSignalLost ? null : tracking.averageSpeedZone));
  const checkpointLimitKmh = useAlerts(alerts => alerts.checkpointAlert?.checkpoint.limitKmh);
  const signalProblem = useSignalProblem();
  const limitKmh = Math.min(checkpointLimitKmh ?? Infinity, zone?.limitKmh ?? Infinity);

  return (
    <View style={styles.header}>
      <SpeedRing
        speedKmh={isSignalLost ? null : Math.round(position.speedKmh)}
        isOverLimit={!isSignalLost && isAboveLimit(position.speedKmh, limitKmh)}
        size={isCompact ? COMPACT_RING_SIZE_DP : RING_SIZE_DP}
      />
      <View style={styles.middle}>
        {zone ? (
          <AverageSpeed zone={zone} />
        ) : (
          <DestinationSummary road={road} position={position} isCompact={isCompact} />
        )}
        {signalProblem === null && !zone && (
          <HudNumber
            value={t('common.km', { km: formatKm(position.km) })}
            size={hudSizes.title}
            color={colors.textSecondary}
          />
        )}
        {signalProblem !== null && (
          <HudText size={hudSizes.caption} color={colors.warning}>
            {signalProblem}
          </HudText>
        )}
      </View>
      <Touchable onPress={() => navigation.goBack()} style={styles.close}>
        <Icon name="close" size={CLOSE_ICON_SIZE_DP} />
        <HudText size={hudSizes.caption}>{t('common.close')}</HudText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  middle: { flex: 1 },
  close: {
    width: CLOSE_SIZE_DP,
    height: CLOSE_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
});
