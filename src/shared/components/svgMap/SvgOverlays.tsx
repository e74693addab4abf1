import { type ReactElement, useLayoutEffect } from 'react';
import {
  Image,
  type ImageSourcePropType,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { getMarkerImageSizeDp } from '../../constants/markerImages';
import { colors } from '../../constants/theme';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import {
  MAP_LABEL_SIZE_DP,
  type MapLabelProps,
  type MapMarkerProps,
  type MapPolylineProps,
} from '../../services/map';
import type { Coordinates } from '../../types/geo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AddPolylineContext, ProjectionContext } from './contexts';

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

function useCenteredFrame(coordinates: Coordinates, width: number, height: number): Frame {
  const { x, y } = useRequiredContext(ProjectionContext, 'ProjectionContext')(coordinates);
  return { left: x - width / 2, top: y - height / 2, width, height };
}

export function SvgPolyline({ coordinates, color, widthDp, zIndex }: MapPolylineProps): null {
  const addPolyline = useRequiredContext(AddPolylineContext, 'AddPolylineContext');
  useLayoutEffect(
    () => addPolyline({ coordinates, color, widthDp, zIndex }),
    [addPolyline, coordinates, color, widthDp, zIndex],
  );
  return null;
}

export function SvgMarker({
  coordinates,
  image,
  source,
  label,
  zIndex,
  rotationDeg = 0,
  onPress,
}: MapMarkerProps & { source: ImageSourcePropType }): ReactElement {
  const sizeDp = getMarkerImageSizeDp(image);
  const frame = useCenteredFrame(coordinates, sizeDp, sizeDp);
  const style = [styles.overlay, frame, { zIndex, transform: [{ rotate: `${rotationDeg}deg` }] }];
  const content = <Image aria-hidden source={source} fadeDuration={0} style={styles.image} />;

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[style, styles.passive]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export function SvgLabel({ coordinates, text }: MapLabelProps): ReactElement {
  const frame = useCenteredFrame(coordinates, MAP_LABEL_SIZE_DP.width, MAP_LABEL_SIZE_DP.height);
  const maxLeft = useWindowDimensions().width - frame.width;
  // A label that is mostly on screen moves inside it, so that the road's ends stay readable.
  const visibleLeft = Math.min(maxLeft, Math.max(0, frame.left));
  const left = Math.abs(visibleLeft - frame.left) < frame.width / 2 ? visibleLeft : frame.left;
  return (
    <View aria-hidden style={[styles.overlay, styles.passive, frame, { left }]}>
      <Text
        variant="footnote"
        color={colors.textSecondary}
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.label}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
  label: { textAlign: 'center' },
});
