import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { createStoredRescue } from '../../dev/testing/submissionFactories';
import { MINUTE_MS, SECOND_MS } from '../../src/shared/constants/units';
import { test } from './harness';

const PHONE = '+390000000000';

test('rescue form and failure', async ({ app, page }) => {
  app.server.setFault({ type: 'no_answer' }, '/rescue');
  await app.open({ route: 'Rescue', rescue: { phone: PHONE } });
  await app.capture('rescue-searching');

  await app.stayAt({ direction: 'W', km: 16.9, speedKmh: 0 });
  await page.getByRole('radio').first().click();
  await app.capture('rescue-form');

  await page.getByRole('button', { name: app.t('rescue.title') }).click();
  await app.capture('rescue-confirm');

  await page.getByRole('button', { name: app.t('rescue.confirm.send') }).click();
  await app.advanceTime(8 * SECOND_MS);
  await app.capture('rescue-failed');
});

test('rescue without location', async ({ app, page }) => {
  await app.open({ route: 'Rescue', permissions: DENIED_PERMISSIONS });
  await page.getByRole('button', { name: app.t('rescue.title') }).click();
  await app.capture('rescue-location-off');

  await page.getByRole('textbox').fill(PHONE);
  await page.getByRole('button', { name: app.t('rescue.title') }).click();
  await app.capture('rescue-confirm-no-position');

  await page.getByText(app.t('rescue.position.enter'), { exact: true }).last().click();
  await page.getByRole('textbox', { name: app.t('rescue.picker.kmLabel') }).fill('120');
  await page.getByRole('button', { name: app.t('rescue.picker.useKm') }).click();
  await app.capture('rescue-km-post');

  await page.getByRole('radio', { name: app.t('rescue.picker.section') }).click();
  await app.capture('rescue-sections');
});

test('rescue position without road data', async ({ app, page }) => {
  app.server.setFault({ type: 'unreachable' });
  await app.open({ route: 'Rescue' });
  await page.getByRole('button', { name: app.t('rescue.position.enter') }).click();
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
});

test('rescue with an unsent correction', async ({ app }) => {
  const request = createStoredRescue({ status: 'acknowledged', hasUnsentCorrection: true });
  await app.open({ route: 'Rescue', rescue: { request } });
  await app.capture('rescue-acknowledged');
});

for (const status of ['dispatched', 'closed'] as const) {
  test(`rescue ${status}`, async ({ app }) => {
    await app.open({ route: 'Rescue', rescue: { request: createStoredRescue({ status }) } });
    await app.capture(`rescue-${status}`);
  });
}

test('open rescue on Home', async ({ app }) => {
  const request = createStoredRescue({ requestedAtMs: Date.now() - 3 * MINUTE_MS });
  await app.open({ rescue: { request } });
  await app.capture('rescue-banner');
});
