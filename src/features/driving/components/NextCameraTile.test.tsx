import { fireEvent, screen } from '@testing-library/react-native';

import { createCamera, createCheckpoint, getIsoTime } from '../../../../dev/testing/factories';
import { openDrivingDisplay } from '../../../../dev/testing/openDrivingDisplay';
import type { RenderedApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';

const FRAME_LABEL = /The road ahead/;

function openWithCamera() {
  return openDrivingDisplay(6, { data: { cameras: [createCamera({ id: 'next', km: 8 })] } });
}

function getFrames() {
  return screen.getAllByLabelText(FRAME_LABEL, { includeHiddenElements: true });
}

function getFrameUris() {
  return getFrames().map(frame => (frame.props.source as { uri: string }).uri);
}

function getVisibleFrameIndex() {
  return getFrames().indexOf(screen.getByLabelText(FRAME_LABEL));
}

async function waitInQueue(app: RenderedApp, minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await app.emitFix({ km: 6, speedKmh: 0 });
    await app.skipTime(MINUTE_MS - SECOND_MS);
  }
}

it('loops five low-quality frames', async () => {
  await openWithCamera();

  expect(getFrameUris().filter(uri => uri.includes('q=low'))).toHaveLength(5);
});

it('changes frame once a second, and starts again after the last', async () => {
  const app = await openWithCamera();
  const frameIndexes = [];

  for (let second = 0; second < 6; second += 1) {
    frameIndexes.push(getVisibleFrameIndex());
    await app.advanceTime(SECOND_MS);
  }

  expect(frameIndexes).toEqual([0, 1, 2, 3, 4, 0]);
});

it('does not change frame before a second has passed', async () => {
  const app = await openWithCamera();

  await app.advanceTime(SECOND_MS - 1);

  expect(getVisibleFrameIndex()).toBe(0);
});

it('pauses during an alert', async () => {
  const app = await openDrivingDisplay(6, {
    data: { cameras: [createCamera({ km: 8 })], checkpoints: [createCheckpoint({ km: 6.4 })] },
  });

  await app.advanceTime(2 * SECOND_MS);

  expect(getVisibleFrameIndex()).toBe(0);
});

it('drops the frames of a camera that the desk has hidden, after 200 s', async () => {
  const app = await openWithCamera();
  app.server.data.cameras = [createCamera({ id: 'next', km: 8, capturedAt: null })];

  await waitInQueue(app, 3);
  await app.emitFix({ km: 6, speedKmh: 0 });
  await app.skipTime(20 * SECOND_MS);
  await app.advanceTime(SECOND_MS);

  expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
});

it('does not load the frames again on returning to the foreground', async () => {
  const app = await openWithCamera();

  await app.setForeground(false);
  await app.setForeground(true);

  expect(app.server.getRequests('/cameras/next/frames')).toHaveLength(1);
});

describe('passing a camera', () => {
  function openBeforeTwoCameras() {
    return openDrivingDisplay(6, {
      data: { cameras: [createCamera({ km: 6.05 }), createCamera({ id: 'second', km: 9 })] },
    });
  }

  it("loads the next camera's frames", async () => {
    const app = await openBeforeTwoCameras();

    await app.drive({ fromKm: 6.02, toKm: 6.1 });

    expect(app.server.getRequests('/cameras/second/frames')).toHaveLength(1);
  });

  it('loads nothing in the background', async () => {
    const app = await openBeforeTwoCameras();
    await app.setForeground(false);

    await app.drive({ fromKm: 6.02, toKm: 6.1 });

    expect(app.server.getRequests('/cameras/second/frames')).toHaveLength(0);
  });
});

it('marks frames older than 10 min as "Stale"', async () => {
  await openDrivingDisplay(6, {
    data: { cameras: [createCamera({ capturedAt: getIsoTime(-12 * MINUTE_MS) })] },
  });

  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

it('shows no picture as the road ahead while the position is unknown', async () => {
  const app = await openWithCamera();

  await app.runAction(() => app.fakes.location.setSwitchedOn(false));

  expect(screen.queryByLabelText(FRAME_LABEL)).not.toBeOnTheScreen();
});

it('skips a frame that fails to load', async () => {
  await openWithCamera();

  fireEvent(screen.getByLabelText(FRAME_LABEL), 'error');

  expect(getFrames()).toHaveLength(4);
});

describe('when the list of frames fails to load', () => {
  function openWithFailingCamera() {
    return openDrivingDisplay(6, {
      data: { cameras: [createCamera()] },
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, '/cameras'),
    });
  }

  it('says that the image is unavailable', async () => {
    await openWithFailingCamera();

    expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
  });

  it('tries again after 30 s', async () => {
    const app = await openWithFailingCamera();
    app.server.clearFaults();

    await app.advanceTime(30 * SECOND_MS);

    expect(getFrames()).toHaveLength(5);
  });
});
