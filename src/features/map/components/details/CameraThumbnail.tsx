import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isFrameStale } from '../../../../domain/cameras';
import type { Camera } from '../../../../shared/api/types';
import { Pill } from '../../../../shared/components/Pill';
import { RemoteImage } from '../../../../shared/components/RemoteImage';
import { Text } from '../../../../shared/components/Text';
import { colors, radii } from '../../../../shared/constants/theme';
import { useNowMs } from '../../../../shared/hooks/useNowMs';
import { useResolveUrl } from '../../../../shared/hooks/useResolveUrl';

interface CameraThumbnailProps {
  /** Undefined shows the placeholder. */
  camera: Camera | undefined;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function CameraThumbnail({ camera, caption, style }: CameraThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const resolveUrl = useResolveUrl();
  const nowMs = useNowMs();
  const capturedAt = camera?.capturedAt;

  return (
    <RemoteImage
      uri={resolveUrl(camera?.thumbUrl ?? null)}
      label={t('map.camera.image', { name: camera?.name })}
      style={style}
    >
      {!!capturedAt && isFrameStale(capturedAt, nowMs) && (
        <View style={styles.staleMark}>
          <Pill isSolid label={t('common.stale')} color={colors.warning} />
        </View>
      )}
      {caption !== undefined && (
        <Text variant="captionStrong" style={styles.caption}>
          {caption}
        </Text>
      )}
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  staleMark: { position: 'absolute', top: 6, left: 6 },
  caption: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingVertical: 3,
    paddingHorizontal: 10,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
