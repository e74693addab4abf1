import { screen } from '@testing-library/react-native';

import { createCamera } from '../../dev/testing/factories';
import { openDrivingDisplay } from '../../dev/testing/openDrivingDisplay';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { SECOND_MS } from '../shared/constants/units';

const FRAME_LABEL = /The road ahead/;

function openWithCamera(): Promise<RenderedApp> {
  return openDrivingDisplay(6, { data: { cameras: [createCamera({ id: 'next', km: 8 })] } });
}

function pushHiddenCamera(app: RenderedApp, cameraId: string): Promise<void> {
  return app.runAction(() => app.fakes.socket.emit('camera:hidden', { cameraId }));
}

describe('the driving display', () => {
  it("drops a hidden camera's frames at once", async () => {
    const app = await openWithCamera();

    await pushHiddenCamera(app, 'next');

    expect(screen.queryByLabelText(FRAME_LABEL)).not.toBeOnTheScreen();
  });

  it('keeps its frames when another camera is hidden', async () => {
    const app = await openWithCamera();

    await pushHiddenCamera(app, 'other');

    expect(screen.getByLabelText(FRAME_LABEL)).toBeOnTheScreen();
  });

  it('drops the frames on reconnection when the push was lost', async () => {
    const app = await openWithCamera();
    await app.runAction(() => app.fakes.socket.setReachable(false));
    app.server.data.cameras = [createCamera({ id: 'next', km: 8, capturedAt: null })];

    await app.runAction(() => app.fakes.socket.setReachable(true));

    expect(screen.queryByLabelText(FRAME_LABEL)).not.toBeOnTheScreen();
  });

  it('ignores a list that was requested before the push', async () => {
    const app = await openDrivingDisplay(6, {
      data: { cameras: [createCamera({ id: 'next', km: 8 })] },
      beforeLaunch: ({ server }) =>
        server.setFault({ type: 'delay', delayMs: 5 * SECOND_MS }, '/cameras'),
    });

    await pushHiddenCamera(app, 'next');
    await app.advanceTime(5 * SECOND_MS);

    expect(screen.queryByLabelText(FRAME_LABEL)).not.toBeOnTheScreen();
  });
});

it("Cameras drops a hidden camera's picture at once", async () => {
  const app = await renderApp({
    route: 'Cameras',
    data: { cameras: [createCamera({ id: 'next' })] },
  });
  await app.drive({ fromKm: 1, toKm: 1.05 });

  await pushHiddenCamera(app, 'next');

  expect(screen.getByText('No image')).toBeOnTheScreen();
});
