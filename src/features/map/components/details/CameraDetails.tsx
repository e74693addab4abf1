import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera } from '../../../../shared/api/types';
import { Button } from '../../../../shared/components/Button';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { CAMERA_ICON } from '../../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNowMs } from '../../../../shared/hooks/useNowMs';
import { useItemTexts } from '../../hooks/useItemTexts';
import { useLatestCamera } from '../../hooks/useLatestCamera';
import { CameraThumbnail } from './CameraThumbnail';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type DetailsProps } from './DetailHeader';

export function CameraDetails({
  camera,
  staticData,
  onClose,
}: DetailsProps & { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { formatLocation } = useItemTexts(staticData);
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const latestCamera = useLatestCamera(camera.id);
  const capturedAt = latestCamera?.capturedAt;

  return (
    <>
      <DetailHeader
        icon={<IconCircle name={CAMERA_ICON} size={DETAIL_ICON_SIZE_DP} />}
        title={camera.name}
        subtitle={formatLocation(camera)}
        onClose={onClose}
      />
      <CameraThumbnail
        camera={latestCamera}
        caption={capturedAt ? formatAge(capturedAt, nowMs) : undefined}
      />
      <Button
        icon="fullscreen"
        label={t('map.camera.open')}
        onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      />
    </>
  );
}
