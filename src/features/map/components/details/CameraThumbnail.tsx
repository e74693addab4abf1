import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useResolveUrl } from '../../../../hooks/useResolveUrl';
import { useCamerasQuery } from '../../../../hooks/useRoadData';
import { useServerNowMs } from '../../../../hooks/useServerNowMs';
import type { Camera } from '../../../../shared/api/types';
import { RemoteImage } from '../../../../shared/components/RemoteImage';
import { Text } from '../../../../shared/components/Text';
import { colors, radii, spacing } from '../../../../shared/constants/theme';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { StalePill } from '../../../cameras/components/StalePill';

interface CameraThumbnailProps {
  camera: Camera;
  isAgeVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the frame that /cameras names: the one in the static data may be long gone. */
export function CameraThumbnail({
  camera,
  isAgeVisible = false,
  style,
}: CameraThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const resolveUrl = useResolveUrl();
  const nowMs = useServerNowMs();
  const latestCamera = useCamerasQuery().data?.find(({ id }) => id === camera.id);
  const capturedAt = latestCamera?.capturedAt ?? null;

  return (
    <RemoteImage
      key={camera.id}
      uri={resolveUrl(latestCamera?.thumbUrl ?? null)}
      label={t('map.camera.image', { name: camera.name })}
      style={style}
    >
      <StalePill capturedAt={capturedAt} nowMs={nowMs} />
      {isAgeVisible && capturedAt !== null && (
        <Text variant="captionStrong" style={styles.age}>
          {formatAge(capturedAt, nowMs)}
        </Text>
      )}
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  age: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    paddingVertical: 3,
    paddingHorizontal: 10,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
