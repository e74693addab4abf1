import L from 'leaflet';
import {
  createContext,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { SECOND_MS } from '../../../src/shared/constants/units';
import {
  type MapCamera,
  type MapPadding,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../../src/shared/services/map';
import { addBaseMap } from './baseMap';

export const LeafletMapContext = createContext<L.Map | null>(null);

const MAP_OPTIONS: L.MapOptions = {
  minZoom: MIN_MAP_ZOOM,
  maxZoom: MAX_MAP_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
};

/** From the centre of the area that `padding` leaves free to the centre of the container. */
function getCenterOffset({ top, bottom }: MapPadding): L.Point {
  return L.point(0, (bottom - top) / 2);
}

function getContainerCenter(map: L.Map, camera: MapCamera, padding: MapPadding): L.LatLng {
  const point = map.project(camera.center, camera.zoom).add(getCenterOffset(padding));
  return map.unproject(point, camera.zoom);
}

function getCamera(map: L.Map, padding: MapPadding): MapCamera {
  const point = map.project(map.getCenter()).subtract(getCenterOffset(padding));
  const { lat, lng } = map.unproject(point);
  return { center: { lat, lng }, zoom: map.getZoom() };
}

export function LeafletMapView({
  ref,
  initialCamera,
  padding,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const isGestureRef = useRef(false);
  const [map, setMap] = useState<L.Map | null>(null);
  const [move, setMove] = useState({ camera: initialCamera, durationMs: 0 });

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => setMove({ camera, durationMs }) }),
    [],
  );

  /** Leaflet does not say what caused a move, so the input that can cause one is recorded. */
  function markGesture(): void {
    isGestureRef.current = true;
  }

  const handlePress = useEffectEvent(onPress);
  const handleMoveEnd = useEffectEvent((target: L.Map) => {
    onCameraChange(getCamera(target, padding), isGestureRef.current);
  });
  const applyMove = useEffectEvent((target: L.Map, { camera, durationMs }: typeof move) => {
    isGestureRef.current = false;
    target.invalidateSize({ animate: false });
    const center = getContainerCenter(target, camera, padding);
    target.flyTo(center, camera.zoom, {
      animate: durationMs > 0,
      duration: durationMs / SECOND_MS,
    });
  });
  const createMap = useEffectEvent((container: HTMLElement) => {
    const created = L.map(container, MAP_OPTIONS);
    created.setView(getContainerCenter(created, initialCamera, padding), initialCamera.zoom);
    addBaseMap(created);
    return created;
  });

  useEffect(() => {
    const created = createMap(containerRef.current!);
    created.on('click', () => handlePress());
    created.on('dragstart dblclick', markGesture);
    // Markers move only on a zoom change, which a flight that skips its frames may not have.
    created.on('zoomend', () => created.fire('viewreset'));
    created.on('moveend', () => handleMoveEnd(created));
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => {
    if (map) {
      applyMove(map, move);
    }
  }, [map, move]);

  return (
    <div
      ref={containerRef}
      className="preview-map"
      onTouchMoveCapture={markGesture}
      onWheelCapture={markGesture}
      onKeyDownCapture={markGesture}
    >
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
}
