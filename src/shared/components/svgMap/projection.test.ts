import { MAX_MAP_ZOOM } from '../../services/map';
import { createProjection, panCamera, zoomCamera } from './projection';

const CAMERA = { center: { lat: 45, lng: 10 }, zoom: 10 };
const VIEW_CENTER = { x: 200, y: 300 };

it("shows the camera's centre at the view's centre", () => {
  expect(createProjection(CAMERA, VIEW_CENTER)(CAMERA.center)).toEqual(VIEW_CENTER);
});

it('moves the map with a drag', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -20 });

  const point = createProjection(camera, VIEW_CENTER)(CAMERA.center);

  expect(point).toEqual({ x: expect.closeTo(230) as number, y: expect.closeTo(280) as number });
});

it('keeps the point under a pinch in place', () => {
  const coordinates = { lat: 45.1, lng: 10.1 };
  const focus = createProjection(CAMERA, { x: 0, y: 0 })(coordinates);

  const point = createProjection(zoomCamera(CAMERA, 3, focus), { x: 0, y: 0 })(coordinates);

  expect(point.x).toBeCloseTo(focus.x);
  expect(point.y).toBeCloseTo(focus.y);
});

it('stops at the maximum zoom', () => {
  expect(zoomCamera(CAMERA, 1_000, { x: 0, y: 0 }).zoom).toBe(MAX_MAP_ZOOM);
});
