import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoadPosition } from '../../../domain/roadOrder';
import { useAlerts, useTracking } from '../../../hooks/useAppStore';
import { GlanceNumber, GlanceText } from '../../../shared/components/GlanceText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { AverageSpeed } from './AverageSpeed';
import { SpeedRing } from './SpeedRing';

const CLOSE_SIZE_DP = 76;

/** A longer destination does not fit between the speed and Close on one line. */
const MAX_SHORT_DESTINATION_LENGTH = 9;

function DestinationName({ name, isCompact }: { name: string; isCompact: boolean }): ReactElement {
  const fullSize = isCompact ? 28 : 32;
  const isLong = name.length > MAX_SHORT_DESTINATION_LENGTH;
  return (
    <GlanceText role="heading" size={isLong ? 19 : fullSize} weight="bold" numberOfLines={2}>
      {name}
    </GlanceText>
  );
}

interface DrivingHeaderProps {
  position: RoadPosition;
  destination: string;
  isCompact: boolean;
}

export function DrivingHeader({
  position,
  destination,
  isCompact,
}: DrivingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  const signal = useTracking(tracking => tracking.signal);
  const zone = useTracking(tracking => tracking.averageSpeedZone);
  const checkpointLimitKmh = useAlerts(alerts => alerts.checkpointAlert?.checkpoint.limitKmh);

  const speedKmh = signal === 'lost' ? null : Math.round(position.speedKmh);
  const limitKmh = checkpointLimitKmh ?? zone?.limitKmh ?? Infinity;
  const isZoneVisible = zone !== null && signal !== 'lost';

  return (
    <View style={styles.header}>
      <SpeedRing
        speedKmh={speedKmh}
        isOverLimit={speedKmh !== null && speedKmh > limitKmh}
        size={isCompact ? 84 : 104}
      />
      <View style={styles.middle}>
        {isZoneVisible ? (
          <AverageSpeed zone={zone} />
        ) : (
          <>
            <GlanceText size={17} weight="regular" color={colors.textSecondary}>
              {t('driving.towards')}
            </GlanceText>
            <DestinationName name={destination} isCompact={isCompact} />
          </>
        )}
        {signal === 'measured' && !isZoneVisible && (
          <GlanceNumber
            value={t('common.km', { km: formatKm(position.km) })}
            size={22}
            color={colors.textSecondary}
          />
        )}
        {signal !== 'measured' && (
          <GlanceText size={16} color={colors.warning}>
            {t('driving.weakSignal')}
          </GlanceText>
        )}
      </View>
      <Touchable onPress={() => navigation.goBack()} style={styles.close}>
        <Icon name="close" size={30} />
        <GlanceText size={15}>{t('common.close')}</GlanceText>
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
