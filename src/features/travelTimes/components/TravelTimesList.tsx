import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getDirections, getSegmentsInDrivingOrder } from '../../../domain/roadOrder';
import { getSections, getTravelTotal } from '../../../domain/travelTimes';
import { useTracking } from '../../../hooks/useAppStore';
import { useCommute } from '../../../hooks/useCommute';
import { useHasFeedStopped } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Direction, StaticData, TravelTime } from '../../../shared/api/types';
import { DirectionControl } from '../../../shared/components/DirectionControls';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Divider } from '../../../shared/components/RowGroup';
import { screenContentStyle } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TravelTimeRow } from '../../../shared/components/TravelTimeRow';
import { TotalMinutes, TotalStatusPill } from '../../../shared/components/TravelTotalParts';
import { colors, spacing } from '../../../shared/constants/theme';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import type { TravelTotal } from '../../../shared/types/traffic';
import { CommuteCard } from './CommuteCard';
import { CommutePrompt } from './CommutePrompt';

function RoadTotal({ total }: { total: TravelTotal }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.total}>
      <Text variant="label" color={colors.textMuted} style={styles.totalLabel}>
        {t('travelTimes.wholeRoad')}
      </Text>
      <TotalStatusPill total={total} />
      <TotalMinutes total={total} size={26} />
    </View>
  );
}

interface TravelTimesListProps {
  staticData: StaticData;
  travelTimes: TravelTime[];
  status: QueryStatus;
}

export function TravelTimesList({
  staticData,
  travelTimes,
  status,
}: TravelTimesListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const commute = useCommute();
  const hasFeedStopped = useHasFeedStopped();
  const drivingDirection = useTracking(tracking => tracking.position?.direction);
  const [chosenDirection, setChosenDirection] = useState<Direction>();

  const directions = getDirections(staticData.segments);
  const commuteDirection = commute.status === 'ready' ? commute.direction : undefined;
  const direction = chosenDirection ?? drivingDirection ?? commuteDirection ?? directions[0];
  const sections = getSections(
    getSegmentsInDrivingOrder(staticData.segments, direction),
    travelTimes,
    nowMs,
  );
  const hasTravelTimes = travelTimes.length > 0;

  const header = (
    <View style={styles.header}>
      {hasTravelTimes && hasFeedStopped && <Notice message={t('common.feedStopped')} />}
      {commute.status === 'ready' ? (
        <CommuteCard commute={commute} />
      ) : (
        <CommutePrompt isJunctionRemoved={commute.status === 'junction_removed'} />
      )}
      <DirectionControl
        directions={directions}
        destinations={staticData.road.destinations}
        value={direction}
        onChange={setChosenDirection}
      />
      {hasTravelTimes && <RoadTotal total={getTravelTotal(sections)} />}
    </View>
  );

  return (
    <FlatList
      data={hasTravelTimes ? sections : []}
      keyExtractor={section => section.segment.id}
      renderItem={({ item }) => <TravelTimeRow section={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="timer-outline"
          title={t('travelTimes.empty.title')}
          message={t('travelTimes.empty.message')}
        />
      }
      refreshControl={renderRefreshControl(status)}
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  totalLabel: { flex: 1 },
});
