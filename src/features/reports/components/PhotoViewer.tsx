import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

const PHOTO_HEIGHT_RATIO = 0.55;

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  const total = photoIds.length;
  const photoId = photoIds[index];
  const label = t('reports.photos.label', { number: index + 1, total });
  const aspectRatio = width / (height * PHOTO_HEIGHT_RATIO);

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {label}
        </Text>
        {total > 1 && (
          <>
            <RoundButton
              icon="chevron-left"
              label={t('reports.photos.previous')}
              onPress={() => setIndex((index + total - 1) % total)}
            />
            <RoundButton
              icon="chevron-right"
              label={t('reports.photos.next')}
              onPress={() => setIndex((index + 1) % total)}
            />
          </>
        )}
      </View>
      <RemoteImage
        uri={photoId === undefined ? null : photos.getPhotoUri(photoId)}
        label={label}
        resizeMode="contain"
        style={{ aspectRatio }}
      />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
});
