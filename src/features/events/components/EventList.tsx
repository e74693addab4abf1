import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useFreshness } from '../../../hooks/useFreshness';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import type { TrafficEvent } from '../../../shared/api/types';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { useEventGroups } from '../hooks/useEventGroups';
import { useEventTimeLabels } from '../hooks/useEventTimeLabels';
import type { EventGroup } from '../utils/eventList';
import { MemoizedEventCard } from './EventCard';

interface EventListProps {
  events: TrafficEvent[];
  plannedEvents: TrafficEvent[];
  status: QueryStatus;
  header: ReactElement | null;
  footer: ReactElement;
  emptyState: ReactElement;
  onEventPress: (eventId: string) => void;
}

export function EventList({
  events,
  plannedEvents,
  status,
  header,
  footer,
  emptyState,
  onEventPress,
}: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useRoadLabels();
  const { formatPeriod, formatSince, formatStartDay, formatUntil } = useEventTimeLabels();
  const { isEventOutdated } = useFreshness();
  const groups = useEventGroups(events, plannedEvents);

  function renderCard(event: TrafficEvent, group: EventGroup['key']): ReactElement {
    const isPlanned = group === 'planned';
    return (
      <MemoizedEventCard
        event={event}
        group={group}
        locationText={formatRange(event)}
        startText={isPlanned ? formatStartDay(event) : formatSince(event)}
        periodText={isPlanned ? formatPeriod(event) : formatUntil(event)}
        isOutdated={!isPlanned && isEventOutdated(event)}
        onPress={onEventPress}
      />
    );
  }

  // Each cell has its own margin: a `gap` would be missing from the list's offset estimates.
  return (
    <SectionList<TrafficEvent, EventGroup>
      sections={groups}
      keyExtractor={event => event.id}
      renderItem={({ item, section }) => (
        <View style={styles.cell}>{renderCard(item, section.key)}</View>
      )}
      renderSectionHeader={({ section }) =>
        section.key === 'all' ? null : (
          <View style={styles.cell}>
            <SectionLabel>{t(`events.group.${section.key}`)}</SectionLabel>
          </View>
        )
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={renderRefreshControl(status)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cell: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingBottom: spacing.md },
});
