import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getRoadNetwork } from '../../../domain/road/network';
import type { RoadPoint } from '../../../domain/road/roadPoint';
import type { RoadSegment } from '../../../shared/api/types';
import type { MapCamera, MapHandle } from '../../../shared/services';
import type { Coordinates } from '../../../shared/types/geo';
import { getLayoutZoom, getRoadCamera, type Viewport } from '../utils/mapCamera';
import { findSelectedMarkerCoordinates } from '../utils/markerLayout';

const CAMERA_MOVE_DURATION_MS = 250;
const SELECTION_MIN_ZOOM = 11;
const POINT_MIN_ZOOM = 12;

/** What the camera shows while nothing is selected. `free` leaves it where the driver put it. */
export type MapFocus = { kind: 'road' | 'free' } | { kind: 'point'; center: Coordinates };

interface MapCameraInput {
  segments: RoadSegment[];
  viewport: Viewport;
  focus: MapFocus;
  selectedPoint: RoadPoint | undefined;
}

interface MapCameraState {
  mapRef: RefObject<MapHandle | null>;
  /** Where the map is, or is moving to. */
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
}

/** Moves the map to the selected item, or else to `focus`, and again when the viewport changes. */
export function useMapCamera({
  segments,
  viewport,
  focus,
  selectedPoint,
}: MapCameraInput): MapCameraState {
  const mapRef = useRef<MapHandle>(null);
  const roadCamera = useMemo(() => getRoadCamera(segments, viewport), [segments, viewport]);
  const [camera, setCamera] = useState(roadCamera);
  const durationMs = useReducedMotion() ? 0 : CAMERA_MOVE_DURATION_MS;

  function getTargetCamera(): MapCamera | undefined {
    if (selectedPoint) {
      const zoom = getLayoutZoom(Math.max(camera.zoom, SELECTION_MIN_ZOOM));
      const center = findSelectedMarkerCoordinates(getRoadNetwork(segments), selectedPoint, zoom);
      return center && { center, zoom };
    }
    if (focus.kind === 'point') {
      return { center: focus.center, zoom: Math.max(camera.zoom, POINT_MIN_ZOOM) };
    }
    return focus.kind === 'road' ? roadCamera : undefined;
  }

  const moveToTarget = useEffectEvent(() => {
    const target = getTargetCamera();
    if (target) {
      setCamera(target);
      mapRef.current?.moveCamera(target, durationMs);
    }
  });

  // A pan beside an open sheet changes `focus`, and must not centre the selection again.
  const activeFocus = selectedPoint ? undefined : focus;
  useEffect(() => {
    moveToTarget();
  }, [activeFocus, selectedPoint?.branch, selectedPoint?.direction, selectedPoint?.km, roadCamera]);

  return { mapRef, camera, setCamera };
}
