import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getPointsOnTrip, isBlockingClosure } from '../../../domain/commute';
import { getRoadNetwork } from '../../../domain/road/network';
import { useSettings } from '../../../hooks/useAppStore';
import type { CommuteSummary } from '../../../hooks/useCommute';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { StaticData } from '../../../shared/api/types';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';
import { MINUTE_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { CameraTileRow } from '../../cameras/components/CameraTileRow';
import { useCameraFeed } from '../../cameras/hooks/useCameraFeed';
import { groupIntoRows } from '../../cameras/utils/cameraOrder';
import { PlannedEventsFailure } from '../../events/components/PlannedEventsFailure';
import { useTripEvents } from '../hooks/useTripEvents';
import { CommuteCard } from './CommuteCard';
import { TripEventList } from './TripEventList';
import { UsualTimesCard } from './UsualTimesCard';

// Every mounted row downloads its thumbnails, so the list mounts little beyond the viewport.
const INITIAL_ROW_COUNT = 1;
const WINDOW_SIZE_VIEWPORTS = 2;

interface CommuteOverviewProps {
  commute: CommuteSummary;
  staticData: StaticData;
}

function TripSummary({ commute, staticData }: CommuteOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useServerNowMs();
  const { activeEvents, planned } = useTripEvents(commute);
  const { minutes, hasClosedSection } = commute.total;

  const isBlocked = hasClosedSection || activeEvents.some(isBlockingClosure);
  const arrival =
    minutes === null || isBlocked
      ? undefined
      : t('commute.arrival', { time: formatTime(nowMs + minutes * MINUTE_MS) });

  return (
    <View style={styles.summary}>
      <CommuteCard commute={commute} details={isBlocked ? t('commute.blocked') : arrival} />
      <UsualTimesCard
        commute={commute}
        closures={[...activeEvents, ...planned.events].filter(isBlockingClosure)}
        timeZone={staticData.road.timeZone}
      />
      <SectionLabel>{t('commute.onYourTrip')}</SectionLabel>
      <TripEventList
        network={getRoadNetwork(staticData.segments)}
        commute={commute}
        activeEvents={activeEvents}
        planned={planned}
      />
      <PlannedEventsFailure planned={planned} />
    </View>
  );
}

/** The trip's time, usual times and events, above its cameras. */
export function CommuteOverview({
  commute,
  staticData,
  status,
}: CommuteOverviewProps & { status: QueryStatus }): ReactElement {
  const navigation = useNavigation();
  const autoRefresh = useSettings(settings => !settings.dataSaver);
  const { feed, status: cameraStatus } = useCameraFeed({ autoRefresh });

  function refresh(): void {
    status.refresh();
    cameraStatus.refresh();
  }

  return (
    <FlatList
      data={groupIntoRows(getPointsOnTrip(feed?.cameras ?? [], commute))}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE_VIEWPORTS}
      ListHeaderComponent={<TripSummary commute={commute} staticData={staticData} />}
      renderItem={({ item }) => (
        <CameraTileRow
          row={item}
          retryKey={feed?.refreshedAtMs ?? 0}
          onPress={cameraId => navigation.navigate('Camera', { cameraId })}
        />
      )}
      refreshControl={renderRefreshControl({ isRefreshing: status.isRefreshing, refresh })}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
