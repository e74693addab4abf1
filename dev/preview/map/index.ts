import 'leaflet/dist/leaflet.css';
import './map.css';

import type { MapComponents } from '../../../src/shared/services';
import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker, LeafletPolyline } from './LeafletOverlays';

/** Stands in for Google Maps in the browser: Leaflet without tiles, over a demo base map. */
export const previewMap: MapComponents = {
  MapView: LeafletMapView,
  Polyline: LeafletPolyline,
  Marker: LeafletMarker,
};
