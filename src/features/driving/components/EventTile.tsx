import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findDrivingEvent } from '../../../domain/events';
import type { RoadPosition } from '../../../domain/roadOrder';
import { useTracking } from '../../../hooks/useAppStore';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useActiveEvents, useEventsQuery, useHasFeedStopped } from '../../../hooks/useRoadData';
import { GlanceNumber, GlanceText } from '../../../shared/components/GlanceText';
import { Icon } from '../../../shared/components/Icon';
import { colors, getTint, radii, spacing } from '../../../shared/constants/theme';
import { EVENT_APPEARANCES } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';

const DISTANCE_SIZE = 42;

/** Promises a clear road only from live data. */
function NoEventTile(): ReactElement {
  const { t } = useTranslation();
  const { isLive } = useQueryStatus([useEventsQuery()]);
  const hasFeedStopped = useHasFeedStopped();
  const isClear = isLive && !hasFeedStopped;
  return (
    <View accessible style={styles.tile}>
      <Icon
        name={isClear ? 'check-circle-outline' : 'cloud-off-outline'}
        size={36}
        color={isClear ? colors.success : colors.textMuted}
      />
      <GlanceText size={22} color={colors.textSecondary} style={styles.title}>
        {t(isClear ? 'driving.noEvent' : 'driving.eventsUnknown')}
      </GlanceText>
    </View>
  );
}

export function EventTile({ position }: { position: RoadPosition }): ReactElement {
  const { t } = useTranslation();
  const { getDistanceQuantity } = useFormatter();
  const isSignalLost = useTracking(tracking => tracking.signal === 'lost');
  const nearest = findDrivingEvent(useActiveEvents(), position);

  if (!nearest) {
    return <NoEventTile />;
  }
  const { icon, color } = EVENT_APPEARANCES[nearest.item.type];
  const distance =
    nearest.distanceM === 0 ? { value: t('common.now') } : getDistanceQuantity(nearest.distanceM);
  return (
    <View accessible style={[styles.tile, { borderColor: color, backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={36} color={color} />
      <GlanceText size={30} weight="bold" style={styles.title}>
        {t(`common.eventType.${nearest.item.type}`)}
      </GlanceText>
      {!isSignalLost && <GlanceNumber {...distance} size={DISTANCE_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 2,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
});
