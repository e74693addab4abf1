import type { MapComponents } from '../../shared/services';
import { GoogleMapView } from './GoogleMapView';
import { GoogleMarker, GooglePolyline } from './GoogleOverlays';

/** Mounting it without a Maps key crashes both platforms. */
export const googleMap: MapComponents = {
  MapView: GoogleMapView,
  Polyline: GooglePolyline,
  Marker: GoogleMarker,
};
