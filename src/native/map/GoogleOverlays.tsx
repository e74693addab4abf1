import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';

import { MARKER_SOURCES } from '../../assets/markers';
import type { MapMarkerProps, MapPolylineProps } from '../../shared/services';
import { toLatLng } from './toLatLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function GooglePolyline({
  coordinates,
  color,
  widthDp,
  zIndex,
}: MapPolylineProps): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={widthDp}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

/**
 * Android's marker has only `image`. On iOS, `image` loads into a view that the SDK, without
 * `tracksViewChanges`, may capture while it is still empty; `icon` sets the bitmap itself.
 */
function getImageProps(source: number): { icon: number } | { image: number } {
  return Platform.OS === 'ios' ? { icon: source } : { image: source };
}

export function GoogleMarker({
  coordinates,
  image,
  label,
  zIndex,
  rotationDeg = 0,
  onPress,
}: MapMarkerProps): ReactElement {
  return (
    <Marker
      coordinate={toLatLng(coordinates)}
      {...getImageProps(MARKER_SOURCES[image])}
      anchor={CENTER_ANCHOR}
      rotation={rotationDeg}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
