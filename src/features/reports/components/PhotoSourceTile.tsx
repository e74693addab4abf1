import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii } from '../../../shared/constants/theme';
import type { PhotoSource } from '../../../shared/services';
import { THUMBNAIL_ASPECT_RATIO } from './PhotoThumbnail';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' } as const;

interface PhotoSourceTileProps {
  source: PhotoSource;
  /** The source that is being picked from, if any. */
  activeSource: PhotoSource | null;
  onPress: () => void;
}

export function PhotoSourceTile({
  source,
  activeSource,
  onPress,
}: PhotoSourceTileProps): ReactElement {
  const { t } = useTranslation();
  const isBusy = source === activeSource;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={activeSource !== null}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={SOURCE_ICONS[source]} size={26} color={colors.accent} />
      )}
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {t(`reports.photos.${source}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
