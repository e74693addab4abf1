import type { FrameLocator, Locator, Page } from '@playwright/test';

import { readSceneFrame } from '../dev/demo-data/cameraFrames';
import {
  blockPolling,
  expect,
  pressButton,
  test,
  waitForSocketConnection,
} from './support/fixtures';

const PHOTOS = ['queue', 'roadworks'].map(scene => ({
  name: `${scene}.jpg`,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(readSceneFrame(scene, 0)),
}));

/** Completes onboarding, and leaves the car standing at the start of the road. */
async function stopOnRoad(simulator: Locator): Promise<void> {
  await pressButton(simulator, 'Drive');
  await pressButton(simulator, 'Stop');
}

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

async function findDeskRows(desk: Page, listPath: string, text: string): Promise<Locator> {
  await desk.goto(listPath);
  return desk.getByRole('row').filter({ hasText: text });
}

test('a report written offline survives a reload and arrives once, with its photos', async ({
  app,
  desk,
  page,
  simulator,
}) => {
  const text = 'A ladder is lying in the right lane.';
  await stopOnRoad(simulator);
  await pressButton(simulator, 'Offline');
  await writeReport(app, text);
  await attachPhotos(page, app);
  await pressButton(app, 'Send report');
  await expect(app.getByText('Sending', { exact: true })).toBeVisible();

  await page.reload();
  await pressButton(app, 'More');
  await pressButton(app, /^My reports/);
  await expect(app.getByText('Sending', { exact: true })).toBeVisible();
  await pressButton(simulator, 'Offline');

  await expect(app.getByRole('progressbar', { name: 'Pending' })).toBeVisible();
  const rows = await findDeskRows(desk, '/desk/reports/report/', text);
  await expect(rows).toHaveCount(1);
  await expect(rows.getByRole('img')).toHaveCount(PHOTOS.length);
  for (const photo of await rows.getByRole('img').all()) {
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

  await pressButton(await findDeskRows(desk, '/desk/reports/report/', text), 'Mark received');

  await expect(app.getByText('The operator has read your report.')).toBeVisible();
});

test("the desk's change of a rescue's status reaches the app over the socket", async ({
  app,
  desk,
  page,
  simulator,
}) => {
  const phone = '+390000000000';
  const socketConnection = waitForSocketConnection(page);
  await stopOnRoad(simulator);
  await pressButton(app, 'SOS: request rescue');
  await app.getByRole('radio', { name: 'Breakdown' }).click();
  await app.getByRole('textbox', { name: 'Number to call you back' }).fill(phone);
  await pressButton(app, 'Request rescue');
  await pressButton(app, 'Send request');
  await expect(app.getByText('Request sent', { exact: true })).toBeVisible();
  await socketConnection;
  await blockPolling(page, '/status');

  await pressButton(await findDeskRows(desk, '/desk/rescue/rescue/', phone), 'Dispatch');

  await expect(app.getByRole('heading', { name: 'Help is on the way' })).toBeVisible();
});
