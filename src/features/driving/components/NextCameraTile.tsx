import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlerts, useAppStore, useSession } from '../../../hooks/useAppStore';
import type { Camera } from '../../../shared/api/types';
import { colors, radii } from '../../../shared/constants/theme';
import { CAMERA_ICON } from '../../../shared/constants/trafficAppearance';
import { createCameraFramesQuery } from '../../../store/cameraFramesQuery';
import { useHasAlert } from '../../alerts/components/AlertCard';
import { useIsSignalLost } from '../hooks/useIsSignalLost';
import { CameraMessage } from './CameraMessage';
import { FrameLoop } from './FrameLoop';

function CameraFrames({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAppStore();
  const isForeground = useSession(session => session.isForeground);
  const isCollapsed = useAlerts(alerts => alerts.isCollapsed);
  const hasFullAlert = useHasAlert() && !isCollapsed;
  const { data: loop, errorUpdateCount } = useQuery({
    ...createCameraFramesQuery(api, camera.id),
    enabled: isForeground,
  });

  if (loop) {
    return (
      <FrameLoop
        key={loop.loadedAtMs}
        cameraName={camera.name}
        frames={loop.frames}
        isPlaying={isForeground && !hasFullAlert}
      />
    );
  }
  if (errorUpdateCount > 0) {
    return <CameraMessage icon="image-off-outline" message={t('common.imageUnavailable')} />;
  }
  return <CameraMessage icon={CAMERA_ICON} message={camera.name} />;
}

interface NextCameraTileProps {
  /** Undefined when no camera is ahead. */
  camera: Camera | undefined;
}

function TileContent({ camera }: NextCameraTileProps): ReactElement {
  const { t } = useTranslation();
  // Without a signal, the car may already have passed `camera`.
  if (useIsSignalLost()) {
    return <CameraMessage icon={CAMERA_ICON} message={t('driving.cameraUnknown')} />;
  }
  if (!camera) {
    return <CameraMessage icon="cctv-off" message={t('driving.noCamera')} />;
  }
  return <CameraFrames key={camera.id} camera={camera} />;
}

function NextCameraTile({ camera }: NextCameraTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <TileContent camera={camera} />
    </View>
  );
}

export const MemoizedNextCameraTile = memo(NextCameraTile);

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
});
