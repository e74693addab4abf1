import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCamera, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { TEST_API_BASE_URL } from '../../../../dev/testing/testPhone';
import type { Camera } from '../../../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';
import type { Settings } from '../../../store/settingsStore';

const IMAGE_LABEL = 'Camera image of River Bridge';

function renderCamera(
  camera: Camera,
  { otherCameras = [], settings }: { otherCameras?: Camera[]; settings?: Partial<Settings> } = {},
): Promise<RenderedApp> {
  return renderApp({
    route: { name: 'Camera', params: { cameraId: camera.id } },
    data: { cameras: [camera, ...otherCameras] },
    settings,
  });
}

function expectImage(path: string | null): void {
  expect(screen.getByLabelText(IMAGE_LABEL)).toHaveProp('source', {
    uri: TEST_API_BASE_URL + path,
  });
}

describe('the camera image', () => {
  it('acceptance check 11: an image captured 12 min ago is marked "Stale"', async () => {
    await renderCamera(createCamera({ capturedAt: getIsoTime(-12 * MINUTE_MS) }));

    expect(screen.getByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('Taken at 07:48 · 12 min ago')).toBeOnTheScreen();
  });

  it('becomes stale while it is on screen', async () => {
    const app = await renderCamera(createCamera({ capturedAt: getIsoTime(-10 * MINUTE_MS) }));
    expect(screen.queryByText('Stale')).not.toBeOnTheScreen();

    await app.advanceTime(30 * SECOND_MS);

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('is the high-quality one by default', async () => {
    const camera = createCamera();

    await renderCamera(camera);

    expectImage(camera.imageUrl);
  });

  it('acceptance check 12: with data saver on, the view loads only the low-quality image', async () => {
    const camera = createCamera();

    await renderCamera(camera, { settings: { dataSaver: true } });

    expectImage(camera.thumbUrl);
    expect(screen.getAllByLabelText(IMAGE_LABEL, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('falls back to the thumbnail when the high-quality image fails', async () => {
    const camera = createCamera();
    await renderCamera(camera);

    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'error');

    expectImage(camera.thumbUrl);
  });

  it('can be retried after it has failed', async () => {
    const camera = createCamera();
    const app = await renderCamera(camera, { settings: { dataSaver: true } });
    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'error');

    await app.press('Try again');

    expectImage(camera.thumbUrl);
  });

  it('offers no zoom after it has failed', async () => {
    await renderCamera(createCamera(), { settings: { dataSaver: true } });

    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'error');

    expect(screen.queryByRole('button', { name: 'Zoom in' })).not.toBeOnTheScreen();
  });

  it('says so when the camera has none', async () => {
    await renderCamera(createCamera({ capturedAt: null }));

    expect(screen.getByText('No image from this camera')).toBeOnTheScreen();
  });

  it('zooms in on a double tap', async () => {
    const app = await renderCamera(createCamera());

    await app.runAction(() => fireGestureHandler(getByGestureTestId('zoom-double-tap')));

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('zooms in on a pinch', async () => {
    const app = await renderCamera(createCamera());

    await app.runAction(() =>
      fireGestureHandler(getByGestureTestId('zoom-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });
});

describe('refreshing the camera view', () => {
  it('happens after 60 s and no sooner', async () => {
    const app = await renderCamera(createCamera());

    await app.advanceTime(59 * SECOND_MS);
    expect(app.server.getRequests('/cameras')).toHaveLength(1);
    await app.advanceTime(SECOND_MS);
    expect(app.server.getRequests('/cameras')).toHaveLength(2);
  });

  it('happens at once with the refresh button', async () => {
    const app = await renderCamera(createCamera({ capturedAt: getIsoTime(-MINUTE_MS) }));
    const updatedCamera = createCamera();
    app.server.data.cameras = [updatedCamera];

    await app.press('Refresh image');

    expectImage(updatedCamera.imageUrl);
  });

  it("keeps the old picture's time while the new picture stalls", async () => {
    const app = await renderCamera(createCamera({ capturedAt: getIsoTime(-12 * MINUTE_MS) }));
    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'load');
    app.server.data.cameras = [createCamera()];

    await app.press('Refresh image');

    expect(screen.getByText('Taken at 07:48 · 12 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it("shows the new picture's time once it has loaded", async () => {
    const app = await renderCamera(createCamera({ capturedAt: getIsoTime(-12 * MINUTE_MS) }));
    app.server.data.cameras = [createCamera()];
    await app.press('Refresh image');

    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'load');

    expect(screen.getByText('Taken at 08:00 · just now')).toBeOnTheScreen();
  });

  it('removes the picture of a camera that the operator has hidden', async () => {
    const app = await renderCamera(createCamera());
    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'load');
    app.server.data.cameras = [createCamera({ capturedAt: null })];

    await app.press('Refresh image');

    expect(screen.queryByLabelText(IMAGE_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the image mounted when the frame is unchanged', async () => {
    const app = await renderCamera(createCamera());
    const image = screen.getByLabelText(IMAGE_LABEL);

    await app.advanceTime(MINUTE_MS);

    expect(image).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const app = await renderCamera(createCamera());

    await app.setForeground(false);
    await app.skipTime(3 * MINUTE_MS);

    expect(app.server.getRequests('/cameras')).toHaveLength(1);
  });

  it('resumes at once on foregrounding', async () => {
    const app = await renderCamera(createCamera());
    await app.setForeground(false);
    await app.skipTime(2 * MINUTE_MS);

    await app.setForeground(true);

    expect(app.server.getRequests('/cameras')).toHaveLength(2);
  });

  it('stops when the driver leaves the screen', async () => {
    const app = await renderCamera(createCamera());

    await app.press('Back');
    await app.skipTime(3 * MINUTE_MS);

    expect(app.server.getRequests('/cameras')).toHaveLength(1);
  });
});

describe('CameraScreen', () => {
  it("shows the travel time of the camera's section", async () => {
    await renderCamera(createCamera({ direction: 'E', km: 12 }));

    expect(screen.getByText('Delta › Charlie')).toBeOnTheScreen();
  });

  it('offers the nearest camera on each side, in its direction', async () => {
    const otherCameras = [
      createCamera({ name: 'Before', direction: 'E', km: 14 }),
      createCamera({ name: 'After', direction: 'E', km: 6 }),
      createCamera({ name: 'Further', direction: 'E', km: 2 }),
      createCamera({ name: 'Opposite', direction: 'W', km: 11 }),
    ];

    await renderCamera(createCamera({ direction: 'E', km: 10 }), { otherCameras });

    const titles = screen.getAllByText(/^‹ | ›$/).map(element => element.children[0]);
    expect(titles).toEqual(['‹ Before', 'After ›']);
  });

  it('moves to a neighbouring camera', async () => {
    const otherCameras = [createCamera({ name: 'Hilltop', km: 14 })];
    const app = await renderCamera(createCamera(), { otherCameras });

    await app.press('Hilltop ›');

    expect(screen.getByRole('heading', { name: 'Hilltop' })).toBeOnTheScreen();
  });

  it('opens the camera on the map', async () => {
    const app = await renderCamera(createCamera());

    await app.press('Show on map');
    await app.finishAnimations();

    expect(screen.getByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
  });

  it('says so when the operator has removed the camera', async () => {
    const app = await renderCamera(createCamera());
    app.server.data.cameras = [];

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText('The operator has removed this camera.')).toBeOnTheScreen();
  });
});
