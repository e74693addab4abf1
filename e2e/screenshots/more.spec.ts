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

test('settings without automatic start', async ({ app, page }) => {
  await app.open({ route: 'Settings' });
  await page.getByRole('switch', { name: app.t('settings.automaticStart.title') }).click();
  await page.getByText(app.t('settings.openBeforeTrip')).scrollIntoViewIfNeeded();
  await app.capture('settings-manual-start');
});

for (const route of [undefined, 'Settings'] as const) {
  const screenName = route ? 'settings' : 'home';

  test(`${screenName} with battery restrictions`, async ({ app }) => {
    await app.open({ route });
    await app.phone.evaluate(({ fakes }, isBackgroundRestricted) => {
      fakes.appState.setForeground(false);
      fakes.power.state.setState({ isBatterySaverOn: true, isBackgroundRestricted });
      fakes.appState.setForeground(true);
    }, Boolean(route));
    await app.capture(`${screenName}-battery-restrictions`);
  });

  test(`${screenName} with a failed automatic start`, async ({ app }) => {
    await app.open({ route });
    await app.phone.evaluate(({ fakes }) => {
      fakes.appState.setForeground(false);
      fakes.geofences.shouldFail = true;
      fakes.appState.setForeground(true);
    });
    await app.capture(`${screenName}-automatic-start-failed`);
  });
}

test('the location disclosure', async ({ app, page }) => {
  await app.open({ route: 'Settings', permissions: { backgroundLocation: 'denied' } });
  const name = app.t('limitations.background_location_denied.action');
  await page.getByRole('button', { name }).click();
  await app.capture('location-disclosure');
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
