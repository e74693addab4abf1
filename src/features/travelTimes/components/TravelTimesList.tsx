import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import { getDestination } from '../../../domain/roadLabels';
import { getTravelTotal } from '../../../domain/travelTimes';
import { useTracking } from '../../../hooks/useAppStore';
import { useCommute } from '../../../hooks/useCommute';
import { useFreshness } from '../../../hooks/useFreshness';
import { useSections } from '../../../hooks/useRoadData';
import { useSelectedRoutes } from '../../../hooks/useSelectedRoutes';
import type { Direction, StaticData } from '../../../shared/api/types';
import { DirectionControl } from '../../../shared/components/DirectionControls';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { Divider } from '../../../shared/components/RowGroup';
import { screenContentStyle } from '../../../shared/components/Screen';
import { TravelTimeRow } from '../../../shared/components/TravelTimeRow';
import { spacing } from '../../../shared/constants/theme';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import type { RoadSection } from '../../../shared/types/traffic';
import { formatSegmentsRoute } from '../../../shared/utils/formatRoute';
import { CommuteLinkCard } from '../../commute/components/CommuteLinkCard';
import { CommutePrompt } from '../../commute/components/CommutePrompt';
import { groupSections, type SectionGroup } from '../utils/sectionGroups';
import { BranchSwitch } from './BranchSwitch';
import { GroupTotal } from './GroupTotal';

interface TravelTimesListProps {
  staticData: StaticData;
  initialDirection: Direction | undefined;
  status: QueryStatus;
}

export function TravelTimesList({
  staticData,
  initialDirection,
  status,
}: TravelTimesListProps): ReactElement {
  const { t } = useTranslation();
  const commute = useCommute();
  const freshness = useFreshness();
  const sections = useSections();
  const network = getRoadNetwork(staticData.segments);
  const routes = useSelectedRoutes(network);
  const drivingDirection = useTracking(tracking => tracking.position?.direction);
  const [chosenDirection, setChosenDirection] = useState(initialDirection);

  const commuteDirection = commute.status === 'ready' ? commute.route.direction : undefined;
  const direction =
    chosenDirection ?? drivingDirection ?? commuteDirection ?? network.directions[0];
  const route = routes.find(candidate => candidate.direction === direction);
  const hasTravelTimes = sections.some(section => section.travelTime);
  const branch = route?.branch ?? null;
  const destinations = {
    E: getDestination(staticData.road, { branch, direction: 'E' }),
    W: getDestination(staticData.road, { branch, direction: 'W' }),
  };

  function formatGroupTitle({ data }: SectionGroup): string {
    return network.branches.length === 0 ? t('travelTimes.wholeRoad') : formatSegmentsRoute(data);
  }

  const header = (
    <View style={styles.header}>
      {hasTravelTimes && freshness.travelTimes === 'stopped' && (
        <Notice message={t('common.freshness.stopped')} />
      )}
      {commute.status === 'ready' ? (
        <CommuteLinkCard commute={commute} />
      ) : (
        <CommutePrompt isJunctionRemoved={commute.status === 'junction_removed'} />
      )}
      <DirectionControl
        directions={network.directions}
        destinations={destinations}
        value={direction}
        onChange={setChosenDirection}
      />
      <BranchSwitch staticData={staticData} title={t('travelTimes.route')} />
    </View>
  );

  return (
    <SectionList<RoadSection, SectionGroup>
      sections={route && hasTravelTimes ? groupSections(network, route, sections) : []}
      keyExtractor={section => section.segment.id}
      renderItem={({ item }) => <TravelTimeRow section={item} />}
      renderSectionHeader={({ section: group }) => (
        <GroupTotal title={formatGroupTitle(group)} total={getTravelTotal(group.data)} />
      )}
      stickySectionHeadersEnabled={false}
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
  header: { gap: spacing.sm },
});
