import { type ReactElement, useCallback, useImperativeHandle, useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';

import type { MapPolylineProps, MapViewProps } from '../../services/map';
import { AddPolylineContext, ProjectionContext } from './contexts';
import { createProjection, type Projection } from './projection';
import { useCameraGestures } from './useCameraGestures';

interface PolylineLayerProps {
  polylines: MapPolylineProps[];
  projection: Projection;
}

/** One drawing for all polylines, because Android allocates a bitmap for each `Svg`. */
function PolylineLayer({ polylines, projection }: PolylineLayerProps): ReactElement {
  const orderedPolylines = [...polylines].sort((first, second) => first.zIndex - second.zIndex);
  return (
    <Svg width="100%" height="100%">
      {orderedPolylines.map(({ coordinates, color, widthDp }, index) => (
        <Polyline
          key={index}
          points={coordinates
            .map(projection)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={widthDp}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export function SvgMapView({
  ref,
  padding,
  onPress,
  children,
  ...props
}: MapViewProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number }>();
  const [polylines, setPolylines] = useState<MapPolylineProps[]>([]);

  const { width, height } = measuredSize ?? windowSize;
  const viewCenter = useMemo(
    () => ({ x: width / 2, y: (padding.top + height - padding.bottom) / 2 }),
    [width, height, padding.top, padding.bottom],
  );
  const { camera, setCamera, gesture } = useCameraGestures(props, viewCenter);
  const projection = useMemo(() => createProjection(camera, viewCenter), [camera, viewCenter]);

  useImperativeHandle(ref, () => ({
    moveCamera: nextCamera => {
      setCamera(nextCamera);
      props.onCameraChange(nextCamera, false);
    },
  }));

  const addPolyline = useCallback((polyline: MapPolylineProps) => {
    setPolylines(current => [...current, polyline]);
    return () => setPolylines(current => current.filter(other => other !== polyline));
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={event => setMeasuredSize(event.nativeEvent.layout)} style={styles.map}>
        <Pressable
          testID="map"
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          <PolylineLayer polylines={polylines} projection={projection} />
        </Pressable>
        <AddPolylineContext value={addPolyline}>
          <ProjectionContext value={projection}>{children}</ProjectionContext>
        </AddPolylineContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // `zIndex` keeps the markers below the views that the app draws over the map.
  map: { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden' },
});
