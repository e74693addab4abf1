import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import { findSegmentAt } from '../../../domain/road/offsets';
import { useSections } from '../../../hooks/useRoadData';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Camera } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { renderRefreshControl } from '../../../shared/components/renderRefreshControl';
import { RoundButton } from '../../../shared/components/RoundButton';
import { screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { ShowOnMapButton } from '../../../shared/components/ShowOnMapButton';
import { Text } from '../../../shared/components/Text';
import { TravelTimeRow } from '../../../shared/components/TravelTimeRow';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { RootStackParamList } from '../../../shared/types/navigation';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import type { CameraFeed } from '../hooks/useCameraFeed';
import { getNeighbours } from '../utils/cameraOrder';
import { CameraTile } from './CameraTile';
import { TileRow } from './TileRow';

function CaptureTime({ capturedAt }: Pick<Camera, 'capturedAt'>): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatTime } = useFormatter();
  const nowMs = useServerNowMs();
  const label = capturedAt
    ? t('cameras.takenAt', { time: formatTime(capturedAt), age: formatAge(capturedAt, nowMs) })
    : t('cameras.noImage');
  return <Text variant="rowTitle">{label}</Text>;
}

interface CameraDetailsProps {
  camera: Camera;
  /** Of the picture on screen. */
  capturedAt: string | null;
  feed: CameraFeed;
  status: QueryStatus;
}

/** Everything below the image: its time, the traffic there, and the neighbouring cameras. */
export function CameraDetails({
  camera,
  capturedAt,
  feed,
  status,
}: CameraDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Camera'>>();
  const network = getRoadNetwork(feed.staticData.segments);
  const locationLabel = useRoadLabels().formatLocation(camera);
  const segment = findSegmentAt(network, camera);
  const section = useSections().find(candidate => candidate.segment.id === segment?.id);
  const { previous, next } = getNeighbours(camera, feed.cameras, network);

  function renderNeighbour(neighbour: Camera, title: string): ReactElement {
    return (
      <CameraTile
        key={neighbour.id}
        camera={neighbour}
        title={title}
        retryKey={feed.refreshedAtMs}
        onPress={cameraId => navigation.setParams({ cameraId })}
      />
    );
  }

  const tiles = [
    previous && renderNeighbour(previous, `‹ ${previous.name}`),
    next && renderNeighbour(next, `${next.name} ›`),
  ].filter(Boolean);

  return (
    <ScrollView
      contentContainerStyle={screenContentStyle}
      refreshControl={renderRefreshControl(status)}
    >
      <View style={styles.summary}>
        <View style={styles.texts}>
          <CaptureTime capturedAt={capturedAt} />
          <Text variant="caption" color={colors.textMuted}>
            {locationLabel}
          </Text>
        </View>
        <RoundButton
          icon="refresh"
          label={t('cameras.refresh')}
          isBusy={status.isRefreshing}
          onPress={status.refresh}
        />
      </View>
      {section && (
        <>
          <SectionLabel>{t('cameras.onThisSection')}</SectionLabel>
          <Card style={styles.section}>
            <TravelTimeRow section={section} />
          </Card>
        </>
      )}
      {tiles.length > 0 && (
        <>
          <SectionLabel>{t('cameras.alongTheRoad')}</SectionLabel>
          <TileRow left={tiles[0]} right={tiles[1]} />
        </>
      )}
      <View style={styles.spacer} />
      <ShowOnMapButton selection={{ kind: 'camera', id: camera.id }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  texts: { flex: 1 },
  section: { paddingVertical: spacing.xs },
  spacer: { flexGrow: 1 },
});
