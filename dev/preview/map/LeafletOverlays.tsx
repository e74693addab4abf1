import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { getMarkerImageSizeDp } from '../../../src/shared/constants/markerImages';
import { useRequiredContext } from '../../../src/shared/hooks/useRequiredContext';
import type { MapMarkerProps, MapPolylineProps } from '../../../src/shared/services';
import { LeafletMapContext } from './LeafletMapView';
import { getMarkerUrl } from './markerUrls';

const OVERLAY_PANE_Z_INDEX = 400;
/** Leaflet adds a marker's vertical position, in pixels, to its `zIndexOffset`. */
const MARKER_Z_INDEX_STEP = 10_000;

/** Leaflet orders polylines by pane, so each `zIndex` has its own. */
function getPolylinePane(map: L.Map, zIndex: number): string {
  const name = `polylines-${zIndex}`;
  const pane = map.getPane(name) ?? map.createPane(name);
  pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  return name;
}

export function LeafletPolyline({ coordinates, color, widthDp, zIndex }: MapPolylineProps): null {
  const map = useRequiredContext(LeafletMapContext, 'LeafletMapContext');

  useEffect(() => {
    const polyline = L.polyline(coordinates, {
      color,
      weight: widthDp,
      pane: getPolylinePane(map, zIndex),
      interactive: false,
      smoothFactor: 0.5,
    }).addTo(map);
    return () => void polyline.remove();
  }, [map, coordinates, color, widthDp, zIndex]);

  return null;
}

export function LeafletMarker({
  coordinates: { lat, lng },
  image,
  label,
  zIndex,
  rotationDeg = 0,
  onPress,
}: MapMarkerProps): ReactElement {
  const map = useRequiredContext(LeafletMapContext, 'LeafletMapContext');
  const [content] = useState(() => document.createElement('div'));
  const sizeDp = getMarkerImageSizeDp(image);
  const isPressable = onPress !== undefined;
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    const icon = L.divIcon({
      html: content,
      className: 'preview-map-marker',
      iconSize: [sizeDp, sizeDp],
    });
    const marker = L.marker([lat, lng], {
      icon,
      interactive: isPressable,
      keyboard: isPressable,
      zIndexOffset: zIndex * MARKER_Z_INDEX_STEP,
    });
    marker.on('click keypress', () => handlePress()).addTo(map);
    return () => void marker.remove();
  }, [map, content, lat, lng, sizeDp, isPressable, zIndex]);

  return createPortal(
    <img
      src={getMarkerUrl(image)}
      alt={label}
      draggable={false}
      style={{ width: sizeDp, rotate: `${rotationDeg}deg` }}
    />,
    content,
  );
}
