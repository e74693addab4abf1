import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoadLabels } from '../../../../hooks/useRoadLabels';
import type { Camera } from '../../../../shared/api/types';
import { Button } from '../../../../shared/components/Button';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { CAMERA_ICON } from '../../../../shared/constants/trafficAppearance';
import { CameraThumbnail } from './CameraThumbnail';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';

export function CameraSheetContent({
  camera,
  onClose,
}: SheetContentProps & { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const locationLabel = useRoadLabels().formatLocation(camera);
  const navigation = useNavigation();

  return (
    <>
      <DetailHeader
        icon={<IconCircle name={CAMERA_ICON} size={DETAIL_ICON_SIZE_DP} />}
        title={camera.name}
        subtitle={locationLabel}
        onClose={onClose}
      />
      <CameraThumbnail key={camera.id} camera={camera} isAgeVisible />
      <Button
        icon="fullscreen"
        label={t('map.camera.open')}
        onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      />
    </>
  );
}
