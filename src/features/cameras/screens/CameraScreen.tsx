import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import type { RootStackParamList } from '../../../shared/types/navigation';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { CameraDetails } from '../components/CameraDetails';
import { CameraImage } from '../components/CameraImage';
import { CameraViewSkeleton } from '../components/CameraSkeletons';
import { type CameraFeed, useCameraFeed } from '../hooks/useCameraFeed';
import { useShownFrame } from '../hooks/useShownFrame';

interface CameraViewProps {
  camera: Camera;
  feed: CameraFeed;
  status: QueryStatus;
}

function CameraView({ camera, feed, status }: CameraViewProps): ReactElement {
  const shownFrame = useShownFrame(camera.capturedAt);
  return (
    <>
      <CameraImage camera={camera} shownFrame={shownFrame} retryKey={feed.refreshedAtMs} />
      <CameraDetails
        camera={camera}
        capturedAt={shownFrame.capturedAt}
        feed={feed}
        status={status}
      />
    </>
  );
}

type CameraScreenProps = NativeStackScreenProps<RootStackParamList, 'Camera'>;

export function CameraScreen({ route }: CameraScreenProps): ReactElement {
  const { t } = useTranslation();
  const { feed, status } = useCameraFeed({ autoRefresh: true });

  if (!feed) {
    return (
      <Screen title={t('cameras.detailTitle')}>
        <QueryPlaceholder status={status} skeleton={<CameraViewSkeleton />} />
      </Screen>
    );
  }

  // The map can show a camera that is newer than the cached camera list.
  const knownCameras = [...feed.cameras, ...feed.staticData.cameras];
  const camera = knownCameras.find(({ id }) => id === route.params.cameraId);
  if (!camera) {
    return (
      <Screen title={t('cameras.detailTitle')}>
        <EmptyState
          icon="cctv-off"
          title={t('cameras.removed.title')}
          message={t('cameras.removed.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen key={camera.id} title={camera.name} status={status}>
      <CameraView camera={camera} feed={feed} status={status} />
    </Screen>
  );
}
