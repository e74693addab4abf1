import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import { useSettings } from '../../../hooks/useAppStore';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { colors, spacing } from '../../../shared/constants/theme';
import { CAMERA_ICON } from '../../../shared/constants/trafficAppearance';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import type { CameraFeed } from '../hooks/useCameraFeed';
import { type CameraRow, type CameraGroup, getCameraGroups } from '../utils/cameraOrder';
import { CameraTileRow } from './CameraTileRow';

// Every mounted row downloads its thumbnails, so the list mounts little beyond the viewport.
const INITIAL_ROW_COUNT = 5;
const WINDOW_SIZE_VIEWPORTS = 2;

interface CameraListProps {
  feed: CameraFeed;
  status: QueryStatus;
}

export function CameraList({ feed, status }: CameraListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataSaver = useSettings(settings => settings.dataSaver);
  const { cameras, refreshedAtMs } = feed;
  const { formatDirection } = useRoadLabels();
  const network = getRoadNetwork(feed.staticData.segments);
  const groups = useMemo(() => getCameraGroups(cameras, network), [cameras, network]);

  return (
    <SectionList<CameraRow, CameraGroup>
      sections={groups}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE_VIEWPORTS}
      stickySectionHeadersEnabled
      contentContainerStyle={styles.content}
      refreshControl={renderRefreshControl(status)}
      ListHeaderComponent={
        dataSaver ? (
          <Notice icon="leaf" color={colors.info} message={t('cameras.dataSaver')} />
        ) : null
      }
      ListHeaderComponentStyle={styles.notice}
      ListEmptyComponent={
        <EmptyState
          icon={CAMERA_ICON}
          title={t('cameras.empty.title')}
          message={t('cameras.empty.message')}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionLabel>{formatDirection(section)}</SectionLabel>
        </View>
      )}
      renderItem={({ item }) => (
        <CameraTileRow
          row={item}
          retryKey={refreshedAtMs}
          onPress={cameraId => navigation.navigate('Camera', { cameraId })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  heading: { paddingBottom: spacing.sm, backgroundColor: colors.background },
  notice: { paddingBottom: spacing.md },
});
