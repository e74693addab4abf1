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

interface CameraMove {
  camera: MapCamera;
  durationMs: number;
}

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
  // Android recreates the map, at its old camera, each time that another screen has covered it.
  const [readyCount, setReadyCount] = useState(0);
  // The latest move is applied each time that the map is ready, until a gesture supersedes it.
  const [move, setMove] = useState<CameraMove | null>({ camera: initialCamera, durationMs: 0 });

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => setMove({ camera, durationMs }) }),
    [],
  );

  useEffect(() => {
    if (readyCount === 0 || !move) {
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
  }, [readyCount, move]);

  function handleRegionChange(region: Region, { isGesture = false }: Details): void {
    if (isGesture) {
      setMove(null);
    }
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
      mapPadding={readyCount > 0 ? { ...padding, left: 0, right: 0 } : undefined}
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
      onMapReady={() => setReadyCount(count => count + 1)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}
