import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrafficEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { getEventAppearance } from '../../../shared/constants/eventAppearance';
import { colors, spacing } from '../../../shared/constants/theme';
import { PLANNED_EVENT_ICON } from '../../../shared/constants/trafficAppearance';
import { getEventName } from '../../../shared/utils/eventTexts';
import type { EventGroup } from '../utils/eventList';
import { EventDistance } from './EventDistance';

/** The event's sheet shows the whole description. */
const MAX_DESCRIPTION_LINE_COUNT = 4;

interface EventCardProps {
  event: TrafficEvent;
  group: EventGroup['key'];
  locationText: string;
  startText: string;
  /** Precedes the description. */
  periodText: string | undefined;
  isOutdated: boolean;
  onPress: (eventId: string) => void;
}

function EventCard({
  event,
  group,
  locationText,
  startText,
  periodText,
  isOutdated,
  onPress,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = getEventAppearance(event, isOutdated);
  const description = [periodText, event.description].filter(Boolean).join('. ');

  return (
    <Card
      accessibilityHint={t('common.showOnMap')}
      onPress={() => onPress(event.id)}
      style={styles.card}
    >
      <IconCircle name={group === 'planned' ? PLANNED_EVENT_ICON : icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <Text variant="button">{getEventName(event, t)}</Text>
            {isOutdated && <Pill label={t('events.outdated')} color={colors.textSecondary} />}
            {group === 'ahead' && !isOutdated && <EventDistance event={event} />}
          </View>
          <Text variant="caption" color={colors.textMuted} style={styles.start}>
            {startText}
          </Text>
        </View>
        <Text variant="captionStrong" color={color}>
          {locationText}
        </Text>
        {description !== '' && (
          <Text
            variant="note"
            color={colors.textSecondary}
            numberOfLines={MAX_DESCRIPTION_LINE_COUNT}
          >
            {description}
          </Text>
        )}
      </View>
    </Card>
  );
}

export const MemoizedEventCard = memo(EventCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  start: { marginTop: spacing.xxs },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
