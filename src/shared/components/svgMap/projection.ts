import { type MapCamera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../services/map';
import type { Coordinates } from '../../types/geo';
import { type MapPoint, projectCoordinates, unprojectPoint } from '../../utils/mercator';

/** Converts coordinates to dp from the view's top left corner. */
export type Projection = (coordinates: Coordinates) => MapPoint;

/** `viewCenter` is where the view shows `camera.center`. */
export function createProjection({ center, zoom }: MapCamera, viewCenter: MapPoint): Projection {
  const origin = projectCoordinates(center, zoom);
  return coordinates => {
    const { x, y } = projectCoordinates(coordinates, zoom);
    return { x: x - origin.x + viewCenter.x, y: y - origin.y + viewCenter.y };
  };
}

/** The camera after the map has been dragged by `delta` dp. */
export function panCamera({ center, zoom }: MapCamera, delta: MapPoint): MapCamera {
  const { x, y } = projectCoordinates(center, zoom);
  return { center: unprojectPoint({ x: x - delta.x, y: y - delta.y }, zoom), zoom };
}

/** Scales by `factor`, keeping in place the point that is `focus` dp from the camera's centre. */
export function zoomCamera(camera: MapCamera, factor: number, focus: MapPoint): MapCamera {
  const zoom = Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, camera.zoom + Math.log2(factor)));
  const { center } = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ center, zoom }, focus);
}
