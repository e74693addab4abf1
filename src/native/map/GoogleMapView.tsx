import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  type Camera,
  type Details,
  type MapPressEvent,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { mapColors } from '../../shared/constants/theme';
import {
  type MapCamera,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../shared/services/map';
import { getZoomForSpan } from '../../shared/utils/mercator';
import { DARK_MAP_STYLE } from './darkMapStyle';
import { toLatLng } from './toLatLng';

/**
 * On Android a new `mapPadding` cancels a camera animation, and Fabric runs commands before the
 * prop updates of the same frame. A move therefore waits until those have been applied.
 */
const CAMERA_MOVE_DELAY_MS = 50;

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView({
  ref,
  initialCamera,
  padding,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [widthDp, setWidthDp] = useState(useWindowDimensions().width);
  const [isReady, setIsReady] = useState(false);
  // The initial camera is applied again once the map is ready and has its padding.
  const [move, setMove] = useState({ camera: initialCamera, durationMs: 0 });

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => setMove({ camera, durationMs }) }),
    [],
  );

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const timer = setTimeout(() => {
      // `animateCamera` replaces a duration of 0 with 500 ms.
      if (move.durationMs === 0) {
        mapRef.current?.setCamera(toGoogleCamera(move.camera));
      } else {
        mapRef.current?.animateCamera(toGoogleCamera(move.camera), { duration: move.durationMs });
      }
    }, CAMERA_MOVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, move]);

  function handleRegionChange(region: Region, { isGesture = false }: Details): void {
    const center = { lat: region.latitude, lng: region.longitude };
    onCameraChange({ center, zoom: getZoomForSpan(region.longitudeDelta, widthDp) }, isGesture);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress();
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      loadingBackgroundColor={mapColors.land}
      initialCamera={toGoogleCamera(initialCamera)}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      onLayout={event => setWidthDp(event.nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}
