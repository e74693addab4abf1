import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findDrivingEvent, getEventsAhead } from '../../../domain/events';
import type { ItemAhead, RoadPosition } from '../../../domain/road/position';
import { getDestination } from '../../../domain/roadLabels';
import { useFreshness } from '../../../hooks/useFreshness';
import { useActiveEvents } from '../../../hooks/useRoadData';
import type { Road, TrafficEvent } from '../../../shared/api/types';
import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { getEventAppearance } from '../../../shared/constants/eventAppearance';
import { colors, getTint, hudSizes, radii, spacing } from '../../../shared/constants/theme';
import { getEventName } from '../../../shared/utils/eventTexts';
import { useDistanceAhead } from '../../alerts/hooks/useDistanceAhead';
import { useIsSignalLost } from '../hooks/useIsSignalLost';

const ICON_SIZE_DP = 36;
const MIN_HEIGHT_DP = 64;
/** A longer name takes two lines of a smaller size. */
const MAX_LARGE_NAME_LENGTH = 9;

interface NoEventTileProps {
  icon: IconName;
  color?: string;
  text: string;
}

function NoEventTile({ icon, color = colors.textMuted, text }: NoEventTileProps): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <Icon name={icon} size={ICON_SIZE_DP} color={color} />
      <HudText
        size={hudSizes.title}
        color={colors.textSecondary}
        numberOfLines={2}
        style={styles.texts}
      >
        {text}
      </HudText>
    </View>
  );
}

interface NearestEventTileProps {
  nearest: ItemAhead<TrafficEvent>;
  isOutdated: boolean;
}

function NearestEventTile({ nearest, isOutdated }: NearestEventTileProps): ReactElement {
  const { t } = useTranslation();
  const { getDistanceQuantity } = useDistanceAhead();
  const { icon, color } = getEventAppearance(nearest.item, isOutdated);
  const textColor = isOutdated ? colors.textSecondary : colors.text;
  const name = getEventName(nearest.item, t);
  const isNameLarge = name.length <= MAX_LARGE_NAME_LENGTH && !isOutdated;
  const distance =
    nearest.distanceM === 0 ? { value: t('common.now') } : getDistanceQuantity(nearest.distanceM);

  return (
    <View accessible style={[styles.tile, { borderColor: color, backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={ICON_SIZE_DP} color={color} />
      <View style={styles.texts}>
        <HudText
          size={isNameLarge ? hudSizes.heading : hudSizes.title}
          weight="bold"
          color={textColor}
          numberOfLines={isOutdated ? 1 : 2}
        >
          {name}
        </HudText>
        {isOutdated && (
          <HudText size={hudSizes.caption} weight="regular" color={textColor}>
            {t('events.outdated')}
          </HudText>
        )}
      </View>
      <HudNumber {...distance} size={hudSizes.largeValue} color={textColor} />
    </View>
  );
}

export function EventTile({
  road,
  position,
}: {
  road: Road;
  position: RoadPosition;
}): ReactElement {
  const { t } = useTranslation();
  const events = useActiveEvents();
  const { events: state, isEventOutdated } = useFreshness();
  const isSignalLost = useIsSignalLost();
  // An outdated event must not hide a current one behind it.
  const currentEvents = events.filter(event => !isEventOutdated(event));
  const nearest = findDrivingEvent(currentEvents, position) ?? findDrivingEvent(events, position);

  if (isSignalLost) {
    return <NoEventTile icon="crosshairs-question" text={t('driving.positionUnknown')} />;
  }
  if (nearest) {
    return <NearestEventTile nearest={nearest} isOutdated={isEventOutdated(nearest.item)} />;
  }
  if (state !== 'live') {
    return <NoEventTile icon="cloud-off-outline" text={t('common.eventsUnknown')} />;
  }
  const hasEventOnOtherRoute = position.possibleRoutes.some(
    route => getEventsAhead(events, { ...position, route }).length > 0,
  );
  const text = hasEventOnOtherRoute
    ? t('driving.noEventTowards', { destination: getDestination(road, position.route) })
    : t('driving.noEvent');
  return <NoEventTile icon="check-circle-outline" color={colors.success} text={text} />;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 2,
    minHeight: MIN_HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
