import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '../constants/theme';
import { Icon } from './Icon';

interface RemoteImageProps {
  /** Null shows the placeholder and downloads nothing. */
  uri: string | null;
  label: string;
  /** Gives the size. The default aspect ratio is 16:9. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** An image with a placeholder while it loads, and a failure state. */
export function RemoteImage({ uri, label, style, children }: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = uri !== null && uri === failedUri;

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <View accessible role="img" aria-label={t('common.imageUnavailable')}>
          <Icon name="image-off-outline" size={28} color={colors.textMuted} />
        </View>
      ) : (
        <Icon name="image-outline" size={28} color={colors.border} />
      )}
      {uri !== null && !hasFailed && (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});
