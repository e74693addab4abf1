import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../../hooks/useAppStore';
import { useResolveUrl } from '../../../hooks/useResolveUrl';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Camera } from '../../../shared/api/types';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import type { ShownFrame } from '../hooks/useShownFrame';
import { StalePill } from './StalePill';
import { ZoomableView } from './ZoomableView';

interface CameraImageProps {
  camera: Camera;
  shownFrame: ShownFrame;
  retryKey: number;
}

/** The latest frame at full width: high quality, or low quality with data saver on. */
export function CameraImage({ camera, shownFrame, retryKey }: CameraImageProps): ReactElement {
  const { t } = useTranslation();
  const dataSaver = useSettings(settings => settings.dataSaver);
  const resolveUrl = useResolveUrl();
  const nowMs = useServerNowMs();

  return (
    <RemoteImage
      uri={resolveUrl(dataSaver ? camera.thumbUrl : camera.imageUrl)}
      previewUri={resolveUrl(camera.thumbUrl)}
      label={t('cameras.imageLabel', { name: camera.name })}
      emptyMessage={t('cameras.noImageShort')}
      retryKey={retryKey}
      onLoad={shownFrame.onLoad}
      hasRetryButton
      resizeMode="contain"
      ImageWrapper={ZoomableView}
      style={styles.image}
    >
      <StalePill capturedAt={shownFrame.capturedAt} nowMs={nowMs} />
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: 0 },
});
