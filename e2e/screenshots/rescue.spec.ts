import type { Page } from '@playwright/test';

import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { createStoredRescue } from '../../dev/testing/submissionFactories';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/shared/constants/units';
import { expect, test } from './harness';

const PHONE = '+390000000000';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('rescue form and failure', async ({ app, page }) => {
  app.server.setFault({ type: 'no_answer' }, '/rescue');
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.capture('rescue-searching');

  await app.drive({ fromKm: 16.8, toKm: 16.9 });
  await app.capture('rescue-form');

  await pressButton(page, app.t('rescue.title'));
  await app.capture('rescue-confirm');

  await pressButton(page, app.t('rescue.confirm.send'));
  await app.advanceTime(8 * SECOND_MS);
  await app.capture('rescue-failed');
});

test('first rescue request, with every field in view', async ({ app, page }) => {
  await app.open({ route: 'Rescue' });
  await app.drive({ fromKm: 16.8, toKm: 16.9 });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await app.capture('rescue-form-first');
});

test('missing phone number, in the area that a keyboard leaves', async ({ app, page }) => {
  await app.open({ route: 'Rescue' });
  await pressButton(page, app.t('rescue.title'));
  await page.setViewportSize({ width: 360, height: 360 });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await app.capture('rescue-keyboard');
});

test('rescue away from the road', async ({ app }) => {
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.stayAt({ direction: 'W', km: 16.9, speedKmh: 0, offsetM: 900 });
  await app.capture('rescue-off-road');
});

test('rescue confirmation without a direction', async ({ app, page }) => {
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.stayAt({ direction: 'W', km: 16.9, speedKmh: 0 });
  await pressButton(page, app.t('rescue.title'));
  await app.capture('rescue-confirm-direction');
});

test('rescue in a tunnel', async ({ app }) => {
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.drive({ fromKm: 32.9, toKm: 33, speedKmh: 50 });
  await app.loseGps();
  await app.advanceTime(MINUTE_MS);
  await app.capture('rescue-last-known');
});

test('rescue without location', async ({ app, page }) => {
  await app.open({ route: 'Rescue', permissions: DENIED_PERMISSIONS });
  await pressButton(page, app.t('rescue.title'));
  await app.capture('rescue-location-off');

  await page.getByRole('textbox').fill(PHONE);
  await pressButton(page, app.t('rescue.title'));
  await app.capture('rescue-confirm-no-position');

  await pressButton(page, app.t('rescue.position.enter'));
  const kmField = page.getByRole('textbox', { name: app.t('rescue.picker.kmLabel') });
  await kmField.fill('120');
  await kmField.press('Enter');
  await app.capture('rescue-km-post');

  await kmField.fill('66+200');
  await kmField.press('Enter');
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  await app.capture('rescue-km-post-on-two-lines');

  await page.getByRole('radio', { name: app.t('rescue.picker.section') }).click();
  await app.capture('rescue-sections');
});

test('rescue position without road data', async ({ app, page }) => {
  app.server.setFault({ type: 'unreachable' });
  await app.open({ route: 'Rescue' });
  await pressButton(page, app.t('rescue.position.enter'));
  await app.capture('rescue-no-road');
});

test('rescue sending', async ({ app }) => {
  await app.open({ route: 'Rescue' });
  await app.phone.evaluate(
    ({ runtime }, request) => runtime.store.rescue.setState({ request }),
    createStoredRescue({ status: 'sending' }),
  );
  await app.capture('rescue-sending');
});

test('rescue without an answer', async ({ app }) => {
  await app.open({ route: 'Rescue', rescue: { request: createStoredRescue() } });
  await app.capture('rescue-sent');

  await app.advanceTime(2 * MINUTE_MS);
  await app.capture('rescue-overdue');

  await app.setOnline(false);
  await app.capture('rescue-offline');
});

test('rescue on the branch, corrected offline', async ({ app, page }) => {
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.stayAt({ branch: 'Pisa', direction: 'W', km: 66.2, speedKmh: 0 });
  await page.getByRole('radio').first().click();
  await app.capture('rescue-form-branch');

  await pressButton(page, app.t('rescue.title'));
  await page.getByRole('button', { name: app.t('rescue.confirm.send') }).press('Enter');
  await page.getByRole('heading', { name: app.t('rescue.status.sent.title') }).waitFor();
  app.server.setRescueStatus(app.server.data.rescues[0]!.id, 'dispatched');
  await app.capture('rescue-dispatched');

  await app.setOnline(false);
  await pressButton(page, app.t('rescue.edit'));
  await page.getByRole('textbox').fill('+390000000001');
  await app.capture('rescue-edit');

  await pressButton(page, app.t('rescue.editing.send'));
  await app.capture('rescue-change-unsent');

  await app.setOnline(true);
  await app.capture('rescue-change-arrived');
});

test('rescue cancelled offline', async ({ app, page }) => {
  const request = createStoredRescue({ status: 'acknowledged' });
  await app.open({ route: 'Rescue', rescue: { request } });
  await app.capture('rescue-acknowledged');

  await app.setOnline(false);
  await pressButton(page, app.t('rescue.cancellation.action'));
  await app.capture('rescue-cancel-confirm');

  await pressButton(page, app.t('rescue.cancellation.confirm'));
  await app.capture('rescue-cancel-unsent');
});

for (const status of ['closed', 'cancelled', 'unknown'] as const) {
  test(`rescue ${status}`, async ({ app }) => {
    await app.open({ route: 'Rescue', rescue: { request: createStoredRescue({ status }) } });
    await app.capture(`rescue-${status}`);
  });
}

test('rescue without background alerts', async ({ app }) => {
  const request = createStoredRescue({ status: 'acknowledged' });
  await app.open({ route: 'Rescue', rescue: { request }, settings: { backgroundAlerts: false } });
  await app.capture('rescue-keep-open');
});

test('rescue that the desk never closed', async ({ app }) => {
  const request = createStoredRescue({
    status: 'dispatched',
    requestedAtMs: Date.now() - 3 * DAY_MS,
  });
  await app.open({ route: 'Rescue', rescue: { request, phone: PHONE } });
  await app.stayAt({ direction: 'W', km: 16.9, speedKmh: 0 });
  await app.capture('rescue-expired');
});

test('open rescue on Home', async ({ app }) => {
  const request = createStoredRescue({ requestedAtMs: Date.now() - 3 * MINUTE_MS });
  await app.open({ rescue: { request } });
  await app.capture('rescue-banner');
});
