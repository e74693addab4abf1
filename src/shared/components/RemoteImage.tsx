import { type ComponentType, Fragment, type ReactElement, type ReactNode, useState } from 'react';
import {
  Image,
  type ImageResizeMode,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, radii } from '../constants/theme';
import { ImageFailure, ImagePlaceholder } from './ImageStates';

interface RemoteImageProps {
  /** Null shows the placeholder and downloads nothing. */
  uri: string | null;
  /** A smaller copy, shown until the first `uri` has loaded and whenever `uri` fails. */
  previewUri?: string | null;
  label: string;
  /** Explains a null `uri`. */
  emptyMessage?: string;
  /** A failed image is requested again each time this value changes. */
  retryKey?: number;
  /** Needs a large image that is not itself inside a button. */
  hasRetryButton?: boolean;
  resizeMode?: ImageResizeMode;
  /** Wraps the image, but not its placeholder or its failure state. */
  ImageWrapper?: ComponentType<{ children: ReactNode }>;
  /** Gives the size. The default aspect ratio is 16:9. */
  style?: StyleProp<ViewStyle>;
  /** Called when `uri`, or `previewUri` in its place, has replaced the previous image. */
  onLoad?: () => void;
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
  emptyMessage,
  retryKey,
  hasRetryButton = false,
  resizeMode = 'cover',
  ImageWrapper = Fragment,
  style,
  onLoad,
  children,
}: RemoteImageProps): ReactElement {
  const [backdropUri, setBackdropUri] = useState(previewUri);
  const [failures, setFailures] = useState({ retryKey, uris: new Array<string>() });
  const failedUris = failures.retryKey === retryKey ? failures.uris : [];

  // An image that was withdrawn must not return as the backdrop of a later one.
  if (uri === null && backdropUri !== null) {
    setBackdropUri(null);
  }

  function handleLoad(loadedUri: string): void {
    setBackdropUri(loadedUri);
    onLoad?.();
  }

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
      onLoad={layerUri === activeUri ? () => handleLoad(layerUri) : undefined}
      onError={() => recordFailure(layerUri)}
      style={StyleSheet.absoluteFill}
    />
  ));

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <ImageFailure onRetry={hasRetryButton ? clearFailures : undefined} />
      ) : (
        <ImagePlaceholder message={uri === null ? emptyMessage : undefined} />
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
});
