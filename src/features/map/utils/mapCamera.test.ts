import { createTestRoadSegments, getTestRoadCoordinates } from '../../../../dev/testing/testRoad';
import { MIN_MAP_ZOOM } from '../../../shared/services/map';
import { type MapPoint, projectCoordinates } from '../../../shared/utils/mercator';
import { getLayoutZoom, getRoadCamera, type Viewport } from './mapCamera';

function createViewport(overrides: Partial<Viewport> = {}): Viewport {
  const padding = { top: 100, bottom: 300 };
  return { widthDp: 360, heightDp: 640, padding, buttonsHeightDp: 60, ...overrides };
}

function getScreenPoint(km: number, viewport: Viewport): MapPoint {
  const { center, zoom } = getRoadCamera(createTestRoadSegments(), viewport);
  const point = projectCoordinates(getTestRoadCoordinates('W', km), zoom);
  const centerPoint = projectCoordinates(center, zoom);
  const { widthDp, heightDp, padding } = viewport;
  return {
    x: point.x - centerPoint.x + widthDp / 2,
    y: point.y - centerPoint.y + (padding.top + heightDp - padding.bottom) / 2,
  };
}

describe('getRoadCamera', () => {
  it('fills the width with the road, inside a margin', () => {
    const viewport = createViewport();

    expect(getScreenPoint(30, viewport).x).toBeCloseTo(26, 0);
    expect(getScreenPoint(0, viewport).x).toBeCloseTo(334, 0);
  });

  it('centres the road between the banners and the buttons', () => {
    expect(getScreenPoint(15, createViewport()).y).toBeCloseTo((100 + 280) / 2, 0);
  });

  it('gives a valid zoom when the banners and the panel leave no room', () => {
    const viewport = createViewport({ padding: { top: 400, bottom: 400 } });

    expect(getRoadCamera(createTestRoadSegments(), viewport).zoom).toBeGreaterThan(MIN_MAP_ZOOM);
  });
});

describe('getLayoutZoom', () => {
  it('rounds down', () => {
    expect(getLayoutZoom(10.1)).toBe(10);
  });

  it('ignores the rounding error of a reported zoom', () => {
    expect(getLayoutZoom(10.999)).toBe(11);
  });
});
