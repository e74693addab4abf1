import { createCamera } from '../../dev/testing/factories';
import { expect, test } from './harness';
import { testNetworkStates } from './networkStates';

const LONG_NAME = 'Svincolo Interporto Toscano Amerigo Vespucci Est';

function getCameraRoute(cameraId: string): { name: 'Camera'; params: { cameraId: string } } {
  return { name: 'Camera', params: { cameraId } };
}

testNetworkStates('cameras', 'Cameras');
testNetworkStates('camera', getCameraRoute('camera-03'));

test('cameras', async ({ app }) => {
  await app.open({ route: 'Cameras' });
  await app.capture('cameras');
});

test('cameras empty', async ({ app }) => {
  app.server.data.cameras = [];
  await app.open({ route: 'Cameras' });
  await app.capture('cameras-empty');
});

test('cameras with data saver, and a long name without an image', async ({ app, page }) => {
  app.server.data.cameras.push(createCamera({ name: LONG_NAME, km: 5, capturedAt: null }));
  await app.open({ route: 'Cameras', settings: { dataSaver: true } });
  await app.capture('cameras-data-saver');
  await page.getByText(LONG_NAME).click();
  await app.capture('camera-no-image');
});

test('cameras downloads only the thumbnails near the viewport', async ({ app, page }) => {
  const { cameras } = app.server.data;
  app.server.data.cameras = Array.from({ length: cameras.length * 10 }, (_, index) =>
    createCamera({ id: `camera-${index}`, name: `Camera ${index}`, km: index / 3 }),
  );
  await app.open({ route: 'Cameras' });
  await expect(page.getByText('Camera 7', { exact: true })).toBeVisible();

  const imageRequests = app.server.requests.filter(({ path }) => path.endsWith('/image'));
  expect(new Set(imageRequests.map(({ path }) => path)).size).toBeLessThanOrEqual(24);
});

test('camera stale, then zoomed by a double tap', async ({ app, page }) => {
  await app.open({ route: getCameraRoute('camera-04') });
  await app.capture('camera-stale');
  await page.mouse.dblclick(200, 220, { delay: 20 });
  await expect(page.getByRole('button', { name: app.t('cameras.zoomOut') })).toBeVisible();
  await app.capture('camera-zoomed');
});

test('camera at the start of the road', async ({ app }) => {
  await app.open({ route: getCameraRoute('camera-01') });
  await app.capture('camera-first');
});

test('camera image failed', async ({ app, page }) => {
  await page.route(/\/cameras\/.+\/image/, route => route.fulfill({ body: 'not an image' }));
  await app.open({ route: getCameraRoute('camera-03') });
  await app.capture('camera-image-failed');
});

test('camera removed', async ({ app }) => {
  await app.open({ route: getCameraRoute('unknown') });
  await app.capture('camera-removed');
});
