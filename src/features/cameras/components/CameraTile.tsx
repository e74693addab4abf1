import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResolveUrl } from '../../../hooks/useResolveUrl';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Camera } from '../../../shared/api/types';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useShownFrame } from '../hooks/useShownFrame';
import { StalePill } from './StalePill';

interface CameraTileProps {
  camera: Camera;
  /** Defaults to the camera's name. */
  title?: string;
  retryKey: number;
  onPress: (cameraId: string) => void;
}

export function CameraTile({
  camera,
  title = camera.name,
  retryKey,
  onPress,
}: CameraTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatKm } = useFormatter();
  const resolveUrl = useResolveUrl();
  const nowMs = useServerNowMs();
  const { capturedAt, onLoad } = useShownFrame(camera.capturedAt);
  const age = capturedAt && formatAge(capturedAt, nowMs);

  return (
    <Touchable onPress={() => onPress(camera.id)}>
      <RemoteImage
        uri={resolveUrl(camera.thumbUrl)}
        label={t('cameras.thumbnailLabel', { name: camera.name })}
        emptyMessage={t('cameras.noImageShort')}
        retryKey={retryKey}
        onLoad={onLoad}
        style={styles.image}
      >
        <StalePill capturedAt={capturedAt} nowMs={nowMs} />
      </RemoteImage>
      <Text variant="rowTitle" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color={colors.textMuted}>
        {[t('common.km', { km: formatKm(camera.km) }), age].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { marginBottom: spacing.xs },
});
