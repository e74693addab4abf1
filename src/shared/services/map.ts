import type { ComponentType, ReactNode, Ref } from 'react';

import type { MarkerImageName } from '../constants/markerImages';
import type { Coordinates } from '../types/geo';

/** `zoom` is the Web Mercator level, possibly fractional: the world is 256 × 2^zoom dp wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export const MIN_MAP_ZOOM = 6;
export const MAX_MAP_ZOOM = 17;

export interface MapHandle {
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapPolylineProps {
  coordinates: Coordinates[];
  color: string;
  widthDp: number;
  zIndex: number;
}

export interface MapMarkerProps {
  /** The image is centred on this point. */
  coordinates: Coordinates;
  image: MarkerImageName;
  label: string;
  /** Android reads it only on mount. */
  zIndex: number;
  rotationDeg?: number;
  onPress?: () => void;
}

export const MAP_LABEL_SIZE_DP = { width: 76, height: 34 } as const;

export interface MapLabelProps {
  /** The text is centred on this point, within `MAP_LABEL_SIZE_DP`. */
  coordinates: Coordinates;
  text: string;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  /** The area that other views cover. A camera's `center` is the centre of the remainder. */
  padding: MapPadding;
  /** Called when a gesture or `moveCamera` ends. */
  onCameraChange: (camera: MapCamera, isGesture: boolean) => void;
  /** Called for a press on the map itself, not on a marker. */
  onPress: () => void;
  children: ReactNode;
}

/** A north-up map that fills its parent. It only draws: the caller computes every position. */
export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Marker: ComponentType<MapMarkerProps>;
  /** Present on a map that has no place names of its own. */
  Label?: ComponentType<MapLabelProps>;
}
