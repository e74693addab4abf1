import { type ComponentType, Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  type ImageResizeMode,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, MIN_TOUCH_TARGET_DP, radii, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ImageFailure({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const icon = <Icon name="image-off-outline" size={28} color={colors.textMuted} />;

  if (!onRetry) {
    return (
      <View accessible role="img" aria-label={t('common.imageUnavailable')}>
        {icon}
      </View>
    );
  }
  return (
    <>
      {icon}
      <Text color={colors.textSecondary}>{t('common.imageUnavailable')}</Text>
      <Touchable onPress={onRetry} style={styles.retry}>
        <Text variant="button" color={colors.accent}>
          {t('common.retry')}
        </Text>
      </Touchable>
    </>
  );
}

interface RemoteImageProps {
  /** Null shows the placeholder and downloads nothing. */
  uri: string | null;
  /** A smaller copy, shown until the first `uri` has loaded and whenever `uri` fails. */
  previewUri?: string | null;
  label: string;
  /** A failed image is requested again each time this value changes. */
  retryKey?: number;
  /** Needs a large image that is not itself inside a button. */
  hasRetryButton?: boolean;
  resizeMode?: ImageResizeMode;
  /** Wraps the image, but not its placeholder or its failure state. */
  ImageWrapper?: ComponentType<{ children: ReactNode }>;
  /** Gives the size. The default aspect ratio is 16:9. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/**
 * An image with a placeholder and a failure state. When `uri` changes, the previous image stays
 * until the new one has loaded or failed; give the component a `key` to start afresh instead.
 */
export function RemoteImage({
  uri,
  previewUri = null,
  label,
  retryKey,
  hasRetryButton = false,
  resizeMode = 'cover',
  ImageWrapper = Fragment,
  style,
  children,
}: RemoteImageProps): ReactElement {
  const [backdropUri, setBackdropUri] = useState(previewUri);
  const [failures, setFailures] = useState({ retryKey, uris: new Array<string>() });
  const failedUris = failures.retryKey === retryKey ? failures.uris : [];

  function isUsable(candidate: string | null): candidate is string {
    return candidate !== null && !failedUris.includes(candidate);
  }

  function recordFailure(failedUri: string): void {
    setFailures(previous => {
      const previousUris = previous.retryKey === retryKey ? previous.uris : [];
      return { retryKey, uris: [...previousUris, failedUri] };
    });
  }

  function clearFailures(): void {
    setFailures({ retryKey, uris: [] });
  }

  const activeUri = [uri, previewUri].find(isUsable);
  const hasFailed = uri !== null && activeUri === undefined;
  const layerUris = activeUri ? [...new Set([backdropUri, activeUri])].filter(isUsable) : [];
  const layers = layerUris.map(layerUri => (
    <Image
      key={layerUri}
      accessible
      accessibilityLabel={label}
      aria-hidden={layerUri !== activeUri}
      source={{ uri: layerUri }}
      resizeMode={resizeMode}
      // Android's fade-in would show the placeholder once the backdrop is removed.
      fadeDuration={0}
      onLoad={layerUri === activeUri ? () => setBackdropUri(layerUri) : undefined}
      onError={() => recordFailure(layerUri)}
      style={StyleSheet.absoluteFill}
    />
  ));

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <ImageFailure onRetry={hasRetryButton ? clearFailures : undefined} />
      ) : (
        <Icon name="image-outline" size={28} color={colors.border} />
      )}
      {layers.length > 0 && <ImageWrapper>{layers}</ImageWrapper>}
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
  retry: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
