import {
  blockPolling,
  expect,
  pressButton,
  test,
  waitForSocketConnection,
} from './support/fixtures';

test('one click in the simulator drives to a checkpoint alert', async ({ app, simulator }) => {
  await pressButton(simulator, 'Drive to a checkpoint');

  await expect(app.getByText('Fixed checkpoint', { exact: true })).toBeVisible();
  await expect(simulator.getByText('Tone: checkpoint')).toHaveCount(1);
});

test('the driving display shows the section times', async ({ app, simulator }) => {
  await pressButton(simulator, 'Drive');

  await pressButton(app, 'Driving display');

  await expect(app.getByText(/^This section\s*\d+\s*min\s*to Scandicci$/)).toBeVisible();
  await expect(app.getByText(/^Next section\s*\d+\s*min\s*to Lastra a Signa$/)).toBeVisible();
});

test('the driving display shows the camera ahead', async ({ app, simulator, stack }) => {
  await stack.feedSimulator.publishFrames();
  await pressButton(simulator, 'Drive');

  await pressButton(app, 'Driving display');

  const cameraFrame = app.locator('img[src*="/cameras/camera-01/image?q=low"]').first();
  await expect(cameraFrame).toHaveJSProperty('naturalWidth', 480);
});

test('a published accident raises the hazard alert without a poll', async ({
  app,
  page,
  simulator,
}) => {
  const socketConnection = waitForSocketConnection(page);
  await pressButton(simulator, 'Drive');
  await socketConnection;
  await blockPolling(page, '/events');

  await pressButton(simulator, 'Publish ahead');

  await expect(app.getByText('Be ready to stop', { exact: true })).toBeVisible();
  await expect(simulator.getByText('Tone: hazard')).toHaveCount(1);
});
