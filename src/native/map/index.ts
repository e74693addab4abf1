import { MARKER_SOURCES } from '../../assets/markers';
import { createSvgMap } from '../../shared/components/svgMap/createSvgMap';
import type { MapComponents } from '../../shared/services';
import { GoogleMapView } from './GoogleMapView';
import { GoogleMarker, GooglePolyline } from './GoogleOverlays';

/** Mounting it without a Maps key crashes both platforms. */
export const googleMap: MapComponents = {
  MapView: GoogleMapView,
  Polyline: GooglePolyline,
  Marker: GoogleMarker,
};

export const svgMap = createSvgMap(image => MARKER_SOURCES[image]);
