import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Road, TrafficEvent } from '../../../shared/api/types';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { RootStackParamList } from '../../../shared/types/navigation';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { useEventGroups } from '../hooks/useEventGroups';
import type { EventGroup } from '../utils/eventList';
import { MemoizedEventCard } from './EventCard';

interface EventListProps {
  events: TrafficEvent[];
  road: Road;
  status: QueryStatus;
  notice: ReactElement | null;
  emptyState: ReactElement;
}

export function EventList({
  events,
  road,
  status,
  notice,
  emptyState,
}: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useFormatter();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const nowMs = useServerNowMs();
  const groups = useEventGroups(events);

  const showOnMap = useCallback(
    (id: string) => navigation.popTo('Home', { selection: { kind: 'event', id } }),
    [navigation],
  );

  // Each cell has its own margin: a `gap` would be missing from the list's offset estimates.
  return (
    <SectionList<TrafficEvent, EventGroup>
      sections={groups}
      keyExtractor={event => event.id}
      renderItem={({ item, section }) => (
        <View style={styles.cell}>
          <MemoizedEventCard
            event={item}
            destination={road.destinations[item.direction]}
            startText={formatTimeOrDate(item.startedAt, nowMs)}
            isAhead={section.key === 'ahead'}
            onPress={showOnMap}
          />
        </View>
      )}
      renderSectionHeader={({ section }) =>
        section.key === 'all' ? null : (
          <View style={styles.cell}>
            <SectionLabel>{t(`events.group.${section.key}`)}</SectionLabel>
          </View>
        )
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={notice && <View style={styles.cell}>{notice}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={renderRefreshControl(status)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cell: { paddingBottom: spacing.md },
});
