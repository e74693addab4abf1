import { fireEvent, screen } from '@testing-library/react-native';

import { createCamera, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { TEST_API_BASE_URL } from '../../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';

const THUMBNAIL_LABEL = 'Preview of River Bridge';

describe('CamerasScreen', () => {
  it('groups the cameras by direction, each in driving order', async () => {
    const cameras = [
      createCamera({ name: 'Camera D', direction: 'E', km: 4 }),
      createCamera({ name: 'Camera B', direction: 'W', km: 20 }),
      createCamera({ name: 'Camera C', direction: 'E', km: 25 }),
      createCamera({ name: 'Camera A', direction: 'W', km: 3 }),
    ];

    await renderApp({ route: 'Cameras', data: { cameras } });

    const texts = screen.getAllByText(/^(Towards|Camera) /).map(element => element.children[0]);
    expect(texts).toEqual([
      'Towards Westport',
      'Camera A',
      'Camera B',
      'Towards Eastfield',
      'Camera C',
      'Camera D',
    ]);
  });

  it('marks a thumbnail as stale once it is over 10 min old', async () => {
    const cameras = [
      createCamera({ name: 'Recent', km: 1, capturedAt: getIsoTime(-10 * MINUTE_MS) }),
      createCamera({ name: 'Old', km: 2, capturedAt: getIsoTime(-10 * MINUTE_MS - SECOND_MS) }),
    ];

    await renderApp({ route: 'Cameras', data: { cameras } });

    expect(screen.getByRole('button', { name: 'Old' })).toHaveTextContent(/Stale/);
    expect(screen.getByRole('button', { name: 'Recent' })).not.toHaveTextContent(/Stale/);
  });

  it('does not say "Live" when every picture is stale', async () => {
    const cameras = [createCamera({ capturedAt: getIsoTime(-11 * MINUTE_MS) })];

    await renderApp({ route: 'Cameras', data: { cameras } });

    expect(screen.queryByText('Live')).toBeNull();
  });

  it('mounts only the first thumbnails of a long list', async () => {
    const cameras = Array.from({ length: 220 }, (_, index) => createCamera({ km: index / 10 }));

    await renderApp({ route: 'Cameras', data: { cameras } });

    expect(screen.getAllByLabelText(THUMBNAIL_LABEL).length).toBeLessThanOrEqual(10);
  });

  it('shows the new thumbnail after 60 s', async () => {
    const app = await renderApp({ route: 'Cameras', data: { cameras: [createCamera()] } });
    const updatedCamera = createCamera({ capturedAt: getIsoTime(MINUTE_MS) });
    app.server.data.cameras = [updatedCamera];

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(THUMBNAIL_LABEL)).toHaveProp('source', {
      uri: TEST_API_BASE_URL + updatedCamera.thumbUrl,
    });
  });

  it('loads no new thumbnail while the camera view covers it', async () => {
    const camera = createCamera();
    const app = await renderApp({ route: 'Cameras', data: { cameras: [camera] } });
    await app.press('River Bridge');
    app.server.data.cameras = [createCamera({ capturedAt: getIsoTime(MINUTE_MS) })];

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(THUMBNAIL_LABEL, { includeHiddenElements: true })).toHaveProp(
      'source',
      {
        uri: TEST_API_BASE_URL + camera.thumbUrl,
      },
    );
  });

  it('acceptance check 12: with data saver on, the list does not refresh by itself', async () => {
    const app = await renderApp({
      route: 'Cameras',
      data: { cameras: [createCamera()] },
      settings: { dataSaver: true },
    });

    await app.advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('River Bridge')).toBeOnTheScreen();
    expect(app.server.getRequests('/cameras')).toHaveLength(1);
  });

  it('is not marked offline after reconnecting with data saver on', async () => {
    const app = await renderApp({
      route: 'Cameras',
      data: { cameras: [createCamera()] },
      settings: { dataSaver: true },
    });
    await app.setOnline(false);
    await app.restart({ afterMs: 5 * MINUTE_MS });

    await app.setOnline(true);

    expect(screen.queryByText(/Last updated/)).toBeNull();
  });

  it('does not refresh on foregrounding with data saver on', async () => {
    const app = await renderApp({ route: 'Cameras', settings: { dataSaver: true } });
    await app.setForeground(false);
    await app.skipTime(2 * MINUTE_MS);

    await app.setForeground(true);

    expect(app.server.getRequests('/cameras')).toHaveLength(1);
  });

  it("shows the static data's cameras when the camera list has never loaded", async () => {
    await renderApp({
      route: 'Cameras',
      data: { cameras: [createCamera()] },
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, '/cameras'),
    });

    expect(screen.getByText('River Bridge')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  });

  it('requests a failed thumbnail again on reconnection', async () => {
    const app = await renderApp({ route: 'Cameras', data: { cameras: [createCamera()] } });
    await app.setOnline(false);
    fireEvent(screen.getByLabelText(THUMBNAIL_LABEL), 'error');
    await app.advanceTime(SECOND_MS);

    await app.setOnline(true);

    expect(screen.getByLabelText(THUMBNAIL_LABEL)).toBeOnTheScreen();
  });

  it('says so when the road has no cameras', async () => {
    await renderApp({ route: 'Cameras' });

    expect(screen.getByText('No cameras')).toBeOnTheScreen();
  });
});
