import { expect, test } from './harness';

test('a screen that fails to render', async ({ app, page }) => {
  await page.addInitScript(() => {
    // React logs every error that a boundary catches.
    console.error = () => {};
  });
  await app.open({ route: 'MyReports' });

  await app.phone.evaluate(({ runtime: { store } }) => {
    store.reports.setState({ reports: [{ id: 'invalid' } as never] });
  });

  await expect(page.getByText(app.t('common.crash.title'))).toBeVisible();
  await app.capture('crash');
});

test('a failed start', async ({ app, page }) => {
  await expect(app.open({ shouldFailToStart: true })).rejects.toThrow('Simulated failure');

  await expect(page.getByText(app.t('startFailure.title'))).toBeVisible();
  await app.capture('start-failure');
});
