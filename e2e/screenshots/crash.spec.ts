import { createEvent } from '../../dev/testing/factories';
import type { EventType } from '../../src/shared/api/types';
import { expect, test } from './harness';

test('a screen that fails to render an unknown event type', async ({ app, page }) => {
  await page.addInitScript(() => {
    // React logs every error that a boundary catches.
    console.error = () => {};
  });
  app.server.data.events = [createEvent({ type: 'unknown' as EventType })];

  await app.open({ route: 'Events' });

  await expect(page.getByText(app.t('common.crash.title'))).toBeVisible();
  await app.capture('crash');
});
