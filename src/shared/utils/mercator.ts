import type { Coordinates } from '../types/geo';

const WORLD_SIZE_AT_ZOOM_0_DP = 256;
const FULL_CIRCLE_DEG = 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_LENGTH_M = 40_075_000;

/** A position on the Web Mercator plane at some zoom, in dp. `y` grows southwards. */
export interface MapPoint {
  x: number;
  y: number;
}

function getWorldSizeDp(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0_DP * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const worldSizeDp = getWorldSizeDp(zoom);
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: worldSizeDp * (0.5 + lng / FULL_CIRCLE_DEG),
    y: worldSizeDp * (0.5 - northing / (2 * Math.PI)),
  };
}

export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const worldSizeDp = getWorldSizeDp(zoom);
  const northing = (0.5 - y / worldSizeDp) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / worldSizeDp - 0.5) * FULL_CIRCLE_DEG,
  };
}

export function getMetresPerDp(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizeDp(zoom);
}

/** The zoom at which `longitudeSpanDeg` fills `widthDp`. */
export function getZoomForSpan(longitudeSpanDeg: number, widthDp: number): number {
  return Math.log2((widthDp * FULL_CIRCLE_DEG) / (longitudeSpanDeg * WORLD_SIZE_AT_ZOOM_0_DP));
}

export function getDistanceDp(first: MapPoint, second: MapPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
