import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getPointsOnTrip } from '../../../domain/commute';
import { useSettings } from '../../../hooks/useAppStore';
import type { CommuteSummary } from '../../../hooks/useCommute';
import type { StaticData } from '../../../shared/api/types';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { spacing } from '../../../shared/constants/theme';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { CameraTileRow } from '../../cameras/components/CameraTileRow';
import { useCameraFeed } from '../../cameras/hooks/useCameraFeed';
import { groupIntoRows } from '../../cameras/utils/cameraOrder';
import { TripSummary } from './TripSummary';

// Every mounted row downloads its thumbnails, so the list mounts little beyond the viewport.
const INITIAL_ROW_COUNT = 1;
const WINDOW_SIZE_VIEWPORTS = 2;

interface CommuteOverviewProps {
  commute: CommuteSummary;
  staticData: StaticData;
  status: QueryStatus;
}

/** The trip's time, usual times and events, above its cameras. */
export function CommuteOverview({
  commute,
  staticData,
  status,
}: CommuteOverviewProps): ReactElement {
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
});
