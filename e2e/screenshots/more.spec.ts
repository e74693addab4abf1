import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { test } from './harness';

test('more', async ({ app }) => {
  const junctions = { entry: 'Scandicci', exit: 'Empoli' };
  await app.open({ route: 'More', commute: { junctions } });
  await app.capture('more');
});

test('settings', async ({ app, page }) => {
  await app.open({ route: 'Settings' });
  await app.capture('settings');
  await page.getByRole('radio', { name: 'Italiano' }).scrollIntoViewIfNeeded();
  await app.capture('settings-end');
});

test('settings with limited alerts', async ({ app }) => {
  await app.open({ route: 'Settings', permissions: DENIED_PERMISSIONS });
  await app.capture('settings-limited');
});

test('about and licences', async ({ app, page }) => {
  await app.open({ route: 'About' });
  await app.capture('about');
  await page.getByText(app.t('about.safety')).scrollIntoViewIfNeeded();
  await app.capture('about-end');
  await page.getByRole('button', { name: app.t('about.licences.title') }).click();
  await page.getByRole('button', { name: '@gorhom/bottom-sheet' }).click();
  await app.capture('licences');
});
