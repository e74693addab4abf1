import type { RoadSegment } from '../../../shared/api/types';
import {
  type MapCamera,
  type MapPadding,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../../shared/services/map';
import { type MapPoint, projectCoordinates, unprojectPoint } from '../../../shared/utils/mercator';
import { getSegmentCoordinates } from './carriageways';

/** Leaves room for the markers at the road's ends. */
const FIT_HORIZONTAL_MARGIN_DP = 26;
const FIT_VERTICAL_MARGIN_DP = 44;
/** On a crowded screen the margins shrink before the road does. */
const MAX_VERTICAL_MARGIN_RATIO = 0.3;
const MIN_FIT_SIZE_DP = 48;

const LAYOUT_ZOOM_STEP = 0.125;
/** A map reports the zoom that it was given with a small rounding error. */
const ZOOM_TOLERANCE = 0.01;

export interface Viewport {
  widthDp: number;
  heightDp: number;
  padding: MapPadding;
  /** The row of floating buttons above `padding.bottom`, which the fitted road stays clear of. */
  buttonsHeightDp: number;
}

function getRange(values: number[]): { size: number; middle: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { size: max - min, middle: (min + max) / 2 };
}

/** The camera that shows the whole road between the banners and the buttons. */
export function getRoadCamera(segments: RoadSegment[], viewport: Viewport): MapCamera {
  const { widthDp, heightDp, padding, buttonsHeightDp } = viewport;
  const points = segments.flatMap(getSegmentCoordinates).map(point => projectCoordinates(point, 0));
  const horizontal = getRange(points.map(point => point.x));
  const vertical = getRange(points.map(point => point.y));

  const freeHeightDp = heightDp - padding.top - padding.bottom - buttonsHeightDp;
  const marginDp = Math.min(FIT_VERTICAL_MARGIN_DP, freeHeightDp * MAX_VERTICAL_MARGIN_RATIO);
  const scale = Math.min(
    Math.max(MIN_FIT_SIZE_DP, widthDp - 2 * FIT_HORIZONTAL_MARGIN_DP) / horizontal.size,
    Math.max(MIN_FIT_SIZE_DP, freeHeightDp - 2 * marginDp) / vertical.size,
  );
  const zoom = Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, Math.log2(scale)));

  const center = { x: horizontal.middle, y: vertical.middle + buttonsHeightDp / 2 / 2 ** zoom };
  return { center: unprojectPoint(center, 0), zoom };
}

/**
 * The zoom at which overlays are laid out. It changes in steps, so that a pan redraws nothing,
 * and rounds down, so that markers are never closer on screen than in the layout.
 */
export function getLayoutZoom(zoom: number): number {
  return Math.floor((zoom + ZOOM_TOLERANCE) / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP;
}

/** True on screen, and for at least half a screen around it, so that a pan finds markers ready. */
export function isNearViewport(point: MapPoint, center: MapPoint, viewport: Viewport): boolean {
  return (
    Math.abs(point.x - center.x) <= viewport.widthDp &&
    Math.abs(point.y - center.y) <= viewport.heightDp
  );
}
