import 'leaflet/dist/leaflet.css';
import './map.css';

import { createSvgMap } from '../../../src/shared/components/svgMap/createSvgMap';
import type { MapComponents } from '../../../src/shared/services';
import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker, LeafletPolyline } from './LeafletOverlays';
import { getMarkerUrl } from './markerUrls';

/** Stands in for Google Maps in the browser: Leaflet without tiles, over a demo base map. */
export const previewMap: MapComponents = {
  MapView: LeafletMapView,
  Polyline: LeafletPolyline,
  Marker: LeafletMarker,
};

/** The app's own map, for a build without a Maps key. */
export const previewSvgMap = createSvgMap(image => ({ uri: getMarkerUrl(image) }));
