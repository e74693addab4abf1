import type { Page } from '@playwright/test';

import { getIsoTime } from '../../dev/testing/factories';
import { createStoredReport } from '../../dev/testing/submissionFactories';
import { DAY_MS, HOUR_MS } from '../../src/shared/constants/units';
import { expect, test } from './harness';

const PHOTO_IDS = ['photo-1', 'photo-2', 'photo-3'];
const LONG_TEXT =
  'The crash barrier is torn open for about twenty metres just before the viaduct, and sharp ' +
  'pieces of it reach into the right lane. Lorries are swerving to avoid them.';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('report form', async ({ app, page }) => {
  await app.open({ route: 'Report' });
  await app.capture('report-empty');

  await app.stayAt({ direction: 'W', km: 16.9, speedKmh: 0 });
  await page.getByRole('radio', { name: app.t('reports.category.debris') }).click();
  await page.getByRole('textbox', { name: app.t('reports.form.text') }).fill('Tyres');
  await pressButton(page, app.t('reports.photos.gallery'));
  await page.getByRole('textbox', { name: app.t('reports.form.contactPhone') }).fill('123');
  await pressButton(page, app.t('reports.form.send'));
  await app.capture('report-invalid');
});

test('report preset at a km that two lines have', async ({ app, page }) => {
  await app.open({ route: 'Report' });
  await page.getByRole('checkbox', { name: app.t('reports.preset.stopped_vehicle.name') }).click();
  await app.capture('report-preset');

  await page.getByRole('textbox', { name: app.t('reports.form.km') }).fill('66');
  await pressButton(page, app.t('reports.form.send'));
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  await app.capture('report-km-on-two-lines');
});

test('report form problems', async ({ app, page }) => {
  const draft = {
    category: 'damage',
    subtype: null,
    line: null,
    direction: 'E',
    km: '41',
    text: LONG_TEXT,
    photoIds: PHOTO_IDS.slice(0, 2),
    contactPhone: '',
  } as const;
  await app.open({ route: 'Report', reports: { drafts: { new: draft } } });
  await app.capture('report-draft');

  await app.phone.evaluate(({ fakes }) => {
    fakes.photos.pickerResult = 'permission_denied';
    fakes.storage.writes.shouldFail = true;
  });
  await pressButton(page, app.t('reports.photos.camera'));
  await pressButton(page, app.t('reports.form.send'));
  await page.getByText(app.t('common.openPhoneSettings')).scrollIntoViewIfNeeded();
  await app.capture('report-not-saved');
});

test('report form in the area that a keyboard leaves', async ({ app, page }) => {
  await app.open({ route: 'Report' });
  const input = page.getByRole('textbox', { name: app.t('reports.form.text') });
  await input.fill(LONG_TEXT);

  await page.setViewportSize({ width: 360, height: 360 });

  await expect(input).toBeInViewport({ ratio: 1 });
  await app.capture('report-keyboard');
});

test('no reports', async ({ app }) => {
  await app.open({ route: 'MyReports' });
  await app.capture('reports-empty');
});

test('age of the statuses offline', async ({ app }) => {
  await app.open({ route: 'MyReports', reports: { reports: [createStoredReport()] } });
  await app.setOnline(false);
  await app.capture('reports-last-updated');
});

test('open reports', async ({ app, page }) => {
  const reports = [
    createStoredReport({ status: 'sending', photoIds: PHOTO_IDS.slice(0, 2) }),
    createStoredReport({
      category: 'signage',
      km: 41.2,
      text: 'The exit sign is hidden by branches.',
      createdAt: getIsoTime(-HOUR_MS),
    }),
    createStoredReport({ category: 'damage', status: 'in_progress', text: LONG_TEXT }),
  ];
  await app.open({ route: 'MyReports', reports: { reports }, isOnline: false });
  await app.capture('reports-offline');

  await pressButton(page, app.t('reports.photos.view', { number: 2 }));
  await app.capture('reports-photo');
  await page.getByText(app.t('common.close'), { exact: true }).click();

  await pressButton(page, app.t('reports.withdraw.action'));
  await app.capture('reports-withdraw');
  await pressButton(page, app.t('reports.withdraw.confirm'));
  await app.capture('reports-withdraw-offline');
});

test('report whose photos the server could not store', async ({ app, page }) => {
  const report = createStoredReport({
    subtype: 'obstacle',
    photoIds: PHOTO_IDS.slice(0, 2),
    hasUnsentPhotos: true,
  });
  await app.open({ route: 'MyReports', reports: { reports: [report] }, isOnline: false });
  await app.capture('reports-photos-deferred');

  await pressButton(page, app.t('reports.delete.action'));
  await app.capture('reports-photos-deferred-delete');
});

test('finished reports', async ({ app, page }) => {
  const createdAt = getIsoTime(-5 * DAY_MS);
  const reports = [
    createStoredReport({ category: 'signage', status: 'failed', text: LONG_TEXT }),
    createStoredReport({ status: 'closed', createdAt, photoIds: PHOTO_IDS }),
    createStoredReport({ category: 'other', status: 'withdrawn', createdAt, km: null }),
  ];
  await app.open({ route: 'MyReports', reports: { reports } });
  await app.capture('reports-finished');

  await page
    .getByRole('button', { name: app.t('reports.delete.action') })
    .first()
    .click();
  await app.capture('reports-delete');
});
