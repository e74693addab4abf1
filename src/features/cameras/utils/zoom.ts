const MAX_SCALE = 4;
const TOGGLE_SCALE = 2.5;

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** A scale about the centre, followed by a translation of `x` and `y` dp. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Moves the content by `delta`, but never so far that an edge comes into view. */
export function panZoom(zoom: Zoom, delta: Point, size: Size): Zoom {
  'worklet';
  const maxX = (size.width * (zoom.scale - 1)) / 2;
  const maxY = (size.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + delta.x, -maxX, maxX),
    y: clampValue(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the content under `focus` (from the top left corner) in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, size: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x + size.width / 2 - focus.x) * growth,
    y: (zoom.y + size.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, delta, size);
}

/** Zooms in on `focus`, or all the way out when already zoomed in. */
export function toggleZoom(zoom: Zoom, focus: Point, size: Size): Zoom {
  'worklet';
  return zoom.scale > 1 ? NO_ZOOM : scaleZoom(zoom, TOGGLE_SCALE, focus, size);
}
