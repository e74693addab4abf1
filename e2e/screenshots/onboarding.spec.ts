import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { test } from './harness';

const FIRST_LAUNCH = {
  settings: { hasCompletedOnboarding: false },
  permissions: DENIED_PERMISSIONS,
};

test('onboarding cards', async ({ app, page }) => {
  const skipButton = page.getByRole('button', { name: app.t('common.notNow') });
  await app.open(FIRST_LAUNCH);
  await app.capture('onboarding-1-location');
  await skipButton.click();
  await app.capture('onboarding-2-background');
  await skipButton.click();
  await app.capture('onboarding-3-notifications');
});

for (const answer of ['blocked', 'approximate'] as const) {
  test(`onboarding with ${answer} location`, async ({ app, page }) => {
    await app.open(FIRST_LAUNCH);
    await app.phone.evaluate(({ fakes }, value) => {
      fakes.permissions.answers.location = value;
    }, answer);
    await page.getByRole('button', { name: app.t('onboarding.location.allow') }).click();
    await app.capture(`onboarding-${answer}`);
  });
}

test('onboarding with location already allowed', async ({ app }) => {
  await app.open({ settings: FIRST_LAUNCH.settings });
  await app.capture('onboarding-granted');
});
