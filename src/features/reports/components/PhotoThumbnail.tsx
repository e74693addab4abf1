import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '../../../hooks/useRuntime';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Touchable } from '../../../shared/components/Touchable';
import { PhotoViewer } from './PhotoViewer';

export const THUMBNAIL_ASPECT_RATIO = 1.25;

interface PhotoThumbnailProps {
  photoId: string;
  /** All photos of the report, which the viewer pages through. */
  photoIds: string[];
}

export function PhotoThumbnail({ photoId, photoIds }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = photoIds.indexOf(photoId);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('reports.photos.view', { number: index + 1 })} onPress={openViewer}>
        <RemoteImage
          uri={photos.getPhotoUri(photoId)}
          label={t('reports.photos.label', { number: index + 1, total: photoIds.length })}
          style={styles.image}
        />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: THUMBNAIL_ASPECT_RATIO },
});
