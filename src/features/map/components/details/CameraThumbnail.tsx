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
import { useShownFrame } from '../../../cameras/hooks/useShownFrame';

interface CameraThumbnailProps {
  camera: Camera;
  isAgeVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the frame that /cameras names: the one in the static data may have been deleted. */
export function CameraThumbnail({
  camera,
  isAgeVisible = false,
  style,
}: CameraThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const resolveUrl = useResolveUrl();
  const nowMs = useServerNowMs();
  const camerasQuery = useCamerasQuery();
  const latestCamera = camerasQuery.data?.find(({ id }) => id === camera.id);
  const { capturedAt, onLoad } = useShownFrame(latestCamera?.capturedAt ?? null);

  return (
    <RemoteImage
      uri={resolveUrl(latestCamera?.thumbUrl ?? null)}
      label={t('map.camera.image', { name: camera.name })}
      emptyMessage={camerasQuery.isPending ? undefined : t('cameras.noImageShort')}
      onLoad={onLoad}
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
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
