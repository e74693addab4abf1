import {
  findRescueRow,
  findRow,
  recordTones,
  REPORTS_PATH,
  RESCUES_PATH,
  signIn,
} from './support/desk';
import { sendReport, sendRescue } from './support/driver';
import { expect, pressButton, test } from './support/fixtures';

const CAMERAS_PATH = '/desk/cameras/camera/';

test('a rescue request shows without a reload, until it is acknowledged', async ({ desk }) => {
  const alarm = desk.getByText('1 new rescue request');

  const { number } = await sendRescue(desk.request);

  await expect(alarm).toBeVisible();
  await pressButton(findRescueRow(desk, number), 'Acknowledge');
  await expect(alarm).toBeHidden();
});

test('an unacknowledged rescue request sounds the alarm', async ({ desk }) => {
  const getTones = await recordTones(desk);

  await sendRescue(desk.request);

  await expect.poll(getTones).toContain('square');
});

test('a new report sounds one tone', async ({ desk }) => {
  const getTones = await recordTones(desk);

  await sendReport(desk.request);

  await expect.poll(getTones).toContain('sine');
  await desk.waitForResponse('/desk/alarm/');
  expect(await getTones()).toEqual(['sine']);
});

test('opening a photo leaves the desk on screen', async ({ desk }) => {
  const number = await sendReport(desk.request);
  await desk.goto(REPORTS_PATH);
  const photoTab = desk.waitForEvent('popup');

  await findRow(desk, number).getByRole('link', { name: 'Photo 1' }).click();

  await expect(await photoTab).toHaveURL(/photos\/0$/);
  await expect(desk).toHaveURL(REPORTS_PATH);
});

test('a desk that cannot refresh says so and sounds', async ({ desk }) => {
  const getTones = await recordTones(desk);

  await desk.context().setOffline(true);

  await expect(desk.getByText('Cannot refresh.')).toBeVisible();
  await expect.poll(getTones).toContain('sawtooth');
});

test('clicks that meet a lost server leave the alarm on screen', async ({ desk }) => {
  const { number } = await sendRescue(desk.request);
  await desk.reload();
  await expect(desk.getByText('1 new rescue request')).toBeVisible();
  await desk.context().setOffline(true);

  await desk.getByRole('link', { name: 'Events', exact: true }).click();
  await pressButton(findRescueRow(desk, number), 'Acknowledge');

  await expect(desk.getByText('The server did not answer.')).toBeVisible();
  await expect(desk.getByText('1 new rescue request')).toBeVisible();
});

test('a desk whose session has ended says so and sounds', async ({ desk }) => {
  const getTones = await recordTones(desk);

  await desk.context().clearCookies({ name: 'sessionid' });

  await expect(desk.getByText('Your session has ended.')).toBeVisible();
  await expect.poll(getTones).toContain('sawtooth');
});

test('a desk that cannot refresh does not claim that a list is empty', async ({ desk }) => {
  await desk.goto(`${RESCUES_PATH}?q=nothing`);
  await expect(desk.getByText('No match')).toBeVisible();

  await desk.context().clearCookies({ name: 'sessionid' });

  await expect(desk.getByText('No match')).toBeHidden();
});

test('a desk that cannot refresh does not vouch for its sources', async ({ desk }) => {
  await expect(desk.locator('#live-sources')).toBeVisible();

  await desk.context().setOffline(true);

  await expect(desk.locator('#live-sources')).toBeHidden();
});

test('a page that does not refresh says only that the alarm was checked', async ({ desk }) => {
  await desk.goto('/desk/traffic/trafficevent/');

  await expect(desk.getByText(/^Alarm checked/)).toBeVisible();
});

test("the camera list shows a colleague's change without a reload", async ({
  desk,
  secondDesk,
}) => {
  await Promise.all([desk.goto(CAMERAS_PATH), secondDesk.goto(CAMERAS_PATH)]);

  await secondDesk.getByRole('button', { name: 'Hide' }).last().click();

  await expect(desk.getByText('Hidden from drivers')).toBeVisible();
  await pressButton(desk.getByRole('main'), 'Show again');
  await expect(desk.getByText(/^Drivers see .* again/)).toBeVisible();
});

test("the open page's buttons work after signing in again", async ({ desk, stack }) => {
  const { number } = await sendRescue(desk.request);
  await desk.context().clearCookies({ name: 'sessionid' });
  const signInTab = desk.waitForEvent('popup');
  await desk.getByRole('link', { name: 'Sign in again' }).click();
  await signIn(await signInTab, stack.server);

  await pressButton(findRescueRow(desk, number), 'Acknowledge');

  await expect(findRescueRow(desk, number)).toContainText('Acknowledged');
});
