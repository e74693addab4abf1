import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrafficEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { EVENT_APPEARANCES } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { EventDistance } from './EventDistance';

/** The event's sheet shows the whole description. */
const MAX_DESCRIPTION_LINE_COUNT = 4;

interface EventCardProps {
  event: TrafficEvent;
  destination: string;
  /** The start time for today's event, or the date for an older one. */
  startText: string;
  isAhead: boolean;
  onPress: (eventId: string) => void;
}

function EventCard({
  event,
  destination,
  startText,
  isAhead,
  onPress,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatKmRange } = useFormatter();
  const { icon, color } = EVENT_APPEARANCES[event.type];
  const kmText = t('common.km', { km: formatKmRange(event.startKm, event.endKm) });

  return (
    <Card
      accessibilityHint={t('common.showOnMap')}
      onPress={() => onPress(event.id)}
      style={styles.card}
    >
      <IconCircle name={icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <Text variant="button">{t(`common.eventType.${event.type}`)}</Text>
            {isAhead && <EventDistance event={event} />}
          </View>
          <Text variant="caption" color={colors.textMuted}>
            {t('events.since', { time: startText })}
          </Text>
        </View>
        <Text variant="captionStrong" color={color}>
          {`${t('common.towards', { destination })} · ${kmText}`}
        </Text>
        {event.description !== '' && (
          <Text
            color={colors.textSecondary}
            numberOfLines={MAX_DESCRIPTION_LINE_COUNT}
            style={styles.description}
          >
            {event.description}
          </Text>
        )}
      </View>
    </Card>
  );
}

export const MemoizedEventCard = memo(EventCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: { fontSize: 15, lineHeight: 20 },
});
