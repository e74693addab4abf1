import type { FrameLocator, Locator, Page } from '@playwright/test';

import { RESCUES_PATH } from './support/desk';
import {
  blockPolling,
  expect,
  getApp,
  getSimulator,
  pressButton,
  stopOnRoad,
  test,
  waitForSocketConnection,
} from './support/fixtures';

async function requestRescue(app: FrameLocator, phone: string): Promise<void> {
  await pressButton(app, 'SOS: request rescue');
  await app.getByRole('radio', { name: 'Breakdown' }).click();
  await app.getByRole('textbox', { name: 'Number to call you back' }).fill(phone);
  await pressButton(app, 'Request rescue');
  // The app ignores a second click at the same spot straight after the first.
  await app.getByRole('button', { name: 'Send request', exact: true }).press('Enter');
  await expect(app.getByText('Request sent', { exact: true })).toBeVisible();
}

async function findRowByPhone(desk: Page, phone: string): Promise<Locator> {
  await desk.goto(RESCUES_PATH);
  return desk.getByRole('row').filter({ hasText: phone });
}

async function driveAt(simulator: Locator, speedKmh: number): Promise<void> {
  await simulator.getByLabel('Speed', { exact: true }).fill(String(speedKmh));
  await pressButton(simulator, 'Drive');
}

test("the desk's change of a rescue's status reaches the app over the socket", async ({
  app,
  desk,
  page,
  simulator,
}) => {
  const phone = '+390000000001';
  const socketConnection = waitForSocketConnection(page);
  await stopOnRoad(simulator);
  await requestRescue(app, phone);
  await socketConnection;
  await blockPolling(page, '/status');

  await pressButton(await findRowByPhone(desk, phone), 'Dispatch');

  await expect(app.getByRole('heading', { name: 'Help is on the way' })).toBeVisible();
});

test('a correction made offline reaches the desk on reconnection', async ({
  app,
  desk,
  simulator,
}) => {
  const correctedPhone = '0000000004';
  await stopOnRoad(simulator);
  await requestRescue(app, '+390000000003');
  await pressButton(simulator, 'Offline');
  await app.getByRole('button', { name: 'Edit', exact: true }).click();
  await app.getByRole('textbox', { name: 'Number to call you back' }).fill('000/0000004');
  await app.getByRole('button', { name: 'Send changes' }).press('Enter');
  await expect(app.getByText(/^The operator may not have your change yet/)).toBeVisible();

  await pressButton(simulator, 'Offline');

  await expect(app.getByText(/^Your change reached the operator/)).toBeVisible();
  await expect(await findRowByPhone(desk, correctedPhone)).toHaveCount(1);
});

test("the server confirms the driver's cancellation", async ({ app, simulator }) => {
  await stopOnRoad(simulator);
  await requestRescue(app, '+390000000005');

  await pressButton(app, 'Cancel request');
  await app.getByRole('button', { name: 'I no longer need help' }).press('Enter');

  await expect(app.getByRole('heading', { name: 'Request cancelled' })).toBeVisible();
});

test('Warn drivers turns one phone’s rescue request into a tone on the phone behind', async ({
  app,
  browser,
  desk,
  previewUrl,
  simulator,
}) => {
  const phone = '+390000000002';
  await driveAt(simulator, 160);
  await expect(simulator.getByText(/km 0\.[4-9]$/)).toBeVisible();
  await pressButton(simulator, 'Stop');
  await requestRescue(app, phone);

  const pageBehind = await browser.newPage();
  const socketConnection = waitForSocketConnection(pageBehind);
  await pageBehind.goto(previewUrl);
  await driveAt(getSimulator(pageBehind), 25);
  await socketConnection;
  await blockPolling(pageBehind, '/events');

  await pressButton(await findRowByPhone(desk, phone), 'Warn drivers');

  await expect(
    getApp(pageBehind)
      .getByText(/^Stopped vehicle/)
      .first(),
  ).toBeVisible();
  await expect(getSimulator(pageBehind).getByText('Tone: hazard')).toHaveCount(1);
  await pageBehind.close();
});
