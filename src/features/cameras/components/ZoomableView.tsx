import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../../shared/components/IconButton';
import {
  colors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  withOpacity,
} from '../../../shared/constants/theme';
import { NO_ZOOM, panZoom, type Point, scaleZoom, toggleZoom } from '../utils/zoom';

/** Fills its parent. Zooms its content by pinch, double tap or a button, and pans it while zoomed in. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue({ ...NO_ZOOM });

  function toggleZoomAt(focus: Point): void {
    const target = toggleZoom(zoom.get(), focus, size);
    zoom.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
    setIsZoomed(target.scale > 1);
  }

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  // Disabled at normal size, where it would take the swipe that goes back on iOS.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.viewport}>
          <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isZoomed ? 'cameras.zoomOut' : 'cameras.zoomIn')}
        color={colors.text}
        onPress={() => toggleZoomAt({ x: size.width / 2, y: size.height / 2 })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.background, 0.7),
  },
});
