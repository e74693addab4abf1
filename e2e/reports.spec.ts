import type { FrameLocator, Locator, Page } from '@playwright/test';

import { readSceneFrame } from '../dev/demo-data/cameraFrames';
import { REPORTS_PATH } from './support/desk';
import {
  blockPolling,
  expect,
  pressButton,
  stopOnRoad,
  test,
  waitForSocketConnection,
} from './support/fixtures';

const PHOTOS = ['queue', 'roadworks'].map(scene => ({
  name: `${scene}.jpg`,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(readSceneFrame(scene, 0)),
}));

async function writeReport(app: FrameLocator, text: string): Promise<void> {
  await pressButton(app, 'Report to operator');
  await app.getByRole('radio', { name: 'Debris' }).click();
  await app.getByRole('textbox', { name: 'What did you see?' }).fill(text);
}

async function attachPhotos(page: Page, app: FrameLocator): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(app, 'Gallery');
  await (await fileChooser).setFiles(PHOTOS);
  await expect(app.getByRole('button', { name: /^Remove photo/ })).toHaveCount(PHOTOS.length);
}

async function findDeskRows(desk: Page, text: string): Promise<Locator> {
  await desk.goto(REPORTS_PATH);
  return desk.getByRole('row').filter({ hasText: text });
}

test('a report written offline is sent once after a reload', async ({
  app,
  desk,
  page,
  simulator,
}) => {
  const text = 'A ladder is lying in the right lane.';
  await stopOnRoad(simulator);
  await pressButton(simulator, 'Offline');
  await writeReport(app, text);
  await pressButton(app, 'Send report');
  await expect(app.getByText('Sending', { exact: true })).toBeVisible();

  await page.reload();
  await pressButton(app, 'More');
  await pressButton(app, /^My reports/);
  await pressButton(simulator, 'Offline');

  await expect(app.getByRole('progressbar', { name: 'Pending' })).toBeVisible();
  await expect(await findDeskRows(desk, text)).toHaveCount(1);
});

test('a preset reaches the desk with its kind of danger', async ({ app, desk, simulator }) => {
  await stopOnRoad(simulator);
  await pressButton(app, 'Report to operator');
  await app.getByRole('checkbox', { name: 'Stopped vehicle' }).click();

  await pressButton(app, 'Send report');

  await expect(app.getByRole('progressbar', { name: 'Pending' })).toBeVisible();
  await expect(await findDeskRows(desk, 'A vehicle has stopped on the road.')).toContainText(
    'Stopped vehicle',
  );
});

test("a report's photos reach the desk at full size", async ({ app, desk, page, simulator }) => {
  const text = 'A crate is lying in the left lane.';
  await stopOnRoad(simulator);
  await writeReport(app, text);
  await attachPhotos(page, app);

  await pressButton(app, 'Send report');

  await expect(app.getByRole('progressbar', { name: 'Pending' })).toBeVisible();
  const photos = (await findDeskRows(desk, text)).getByRole('img');
  await expect(photos).toHaveCount(PHOTOS.length);
  for (const photo of await photos.all()) {
    await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  }
});

test("the desk's change of a report's status reaches the app over the socket", async ({
  app,
  desk,
  page,
  simulator,
}) => {
  const text = 'A tyre is lying on the hard shoulder.';
  const socketConnection = waitForSocketConnection(page);
  await stopOnRoad(simulator);
  await writeReport(app, text);
  await pressButton(app, 'Send report');
  await expect(app.getByRole('progressbar', { name: 'Pending' })).toBeVisible();
  await socketConnection;
  await blockPolling(page, '/status');

  await pressButton(await findDeskRows(desk, text), 'Mark received');

  await expect(app.getByText('The operator has read your report.')).toBeVisible();
});
