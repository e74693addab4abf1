import type { Page } from '@playwright/test';

import { findRescueRow, findRow, RESCUES_PATH } from './support/desk';
import { sendReport, sendRescue } from './support/driver';
import { expect, pressButton, test } from './support/fixtures';

const EVENTS_PATH = '/desk/traffic/trafficevent/';

/** Keeps the list as it is, as it stays for up to 3 s between two refreshes. */
async function freezeList(desk: Page): Promise<void> {
  await desk.goto(RESCUES_PATH);
  const body = await (await desk.request.get(RESCUES_PATH)).text();
  await desk.route(RESCUES_PATH, route => route.fulfill({ contentType: 'text/html', body }));
}

async function fillEventForm(desk: Page, description: string): Promise<void> {
  await desk.goto(`${EVENTS_PATH}add/`);
  await desk.locator('#id_type').selectOption('roadwork');
  await desk.locator('#id_direction').selectOption('E');
  await desk.locator('#id_start_km').fill('40');
  await desk.locator('#id_description').fill(description);
}

test('the row under the pointer stays while a colleague works', async ({ desk, secondDesk }) => {
  const first = await sendRescue(desk.request);
  const second = await sendRescue(desk.request);
  await Promise.all([desk.goto(RESCUES_PATH), secondDesk.goto(RESCUES_PATH)]);
  const button = findRescueRow(desk, second.number).getByRole('button', { name: 'Dispatch' });
  await button.hover();
  const originalBox = await button.boundingBox();

  await pressButton(findRescueRow(secondDesk, first.number), 'Dispatch');
  const third = await sendRescue(desk.request, { kind: 'medical' });

  await expect(findRescueRow(desk, first.number)).toContainText('Dispatched');
  await expect(findRescueRow(desk, third.number)).toBeVisible();
  expect(await button.boundingBox()).toEqual(originalBox);
});

test('a row that leaves the list keeps its space under the pointer', async ({ desk }) => {
  const first = await sendRescue(desk.request, { kind: 'other' });
  const second = await sendRescue(desk.request, { kind: 'other' });
  await desk.goto(`${RESCUES_PATH}?kind__exact=other`);
  const row = findRescueRow(desk, second.number);
  await row.hover();
  const originalBox = await row.boundingBox();

  await first.correct({ kind: 'accident' });

  await expect(desk.locator('.is-removed')).toHaveCount(1);
  expect(await row.boundingBox()).toEqual(originalBox);
});

test('a new request appears without moving the report under the pointer', async ({ desk }) => {
  const reportRow = findRow(desk, await sendReport(desk.request)).filter({ hasText: 'Debris' });
  await reportRow.hover();
  const originalBox = await reportRow.boundingBox();

  const { number } = await sendRescue(desk.request);

  await expect(findRescueRow(desk, number)).toBeAttached();
  expect(await reportRow.boundingBox()).toEqual(originalBox);
});

test("a click after a colleague's changes nothing, and says so", async ({ desk, secondDesk }) => {
  const { number } = await sendRescue(desk.request);
  await freezeList(desk);
  await secondDesk.goto(RESCUES_PATH);
  await pressButton(findRescueRow(secondDesk, number), 'Dispatch');
  await expect(findRescueRow(secondDesk, number)).toContainText('Dispatched');

  await pressButton(findRescueRow(desk, number), 'Acknowledge');

  await expect(desk.getByText(`Rescue request #${number} is now: dispatched.`)).toBeVisible();
});

test('a double click on Acknowledge does not dispatch', async ({ desk }) => {
  const { number } = await sendRescue(desk.request);
  await desk.reload();
  const row = findRescueRow(desk, number);

  await row.getByRole('button', { name: 'Acknowledge' }).dblclick({ delay: 150 });

  await row.getByRole('button', { name: 'Dispatch' }).click({ trial: true });
  await expect(row).toContainText('Acknowledged');
});

test('a correction during the Close dialog keeps the request open', async ({ desk }) => {
  const { number, correct } = await sendRescue(desk.request);
  await desk.goto(RESCUES_PATH);
  await pressButton(findRescueRow(desk, number), 'Close…');
  await correct({ direction: 'E', km: 30 });

  await pressButton(
    desk.getByRole('dialog', { name: `Close rescue request #${number}?` }),
    'Confirm',
  );

  await expect(desk.getByText('Nothing was changed. The driver has just changed')).toBeVisible();
});

test('the selected requests close together', async ({ desk }) => {
  await Promise.all([sendRescue(desk.request), sendRescue(desk.request)]);
  await desk.goto(RESCUES_PATH);

  await desk.getByLabel('Select all').check();
  await pressButton(desk.getByRole('main'), 'Close selected…');
  await pressButton(desk.getByRole('dialog'), 'Confirm');

  await expect(desk.getByText('2 requests closed.')).toBeVisible();
});

test('closing a selection first lists its numbers', async ({ desk }) => {
  const first = await sendRescue(desk.request);
  const second = await sendRescue(desk.request);
  await desk.goto(RESCUES_PATH);

  await desk.getByLabel('Select all').check();
  await pressButton(desk.getByRole('main'), 'Close selected…');

  await expect(desk.getByRole('dialog')).toContainText(`#${first.number}, #${second.number}`);
});

test('a double click on Save creates one event', async ({ desk }) => {
  await fillEventForm(desk, 'Saved twice');

  await desk.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(desk).toHaveURL(EVENTS_PATH);
  await expect(desk.getByRole('row').filter({ hasText: 'Saved twice' })).toHaveCount(1);
});

test('an open form does not revive an event that a colleague cleared', async ({
  desk,
  secondDesk,
}) => {
  await fillEventForm(desk, 'Resurfacing');
  await pressButton(desk.getByRole('main'), 'Save and continue editing');
  await desk.waitForURL(/change\/$/);
  await secondDesk.goto(desk.url());
  await secondDesk.locator('#id_status').selectOption('cleared');
  await pressButton(secondDesk.getByRole('main'), 'Save');
  await secondDesk.waitForURL(EVENTS_PATH);

  await desk.locator('#id_description').fill('Resurfacing at night');
  await pressButton(desk.getByRole('main'), 'Save');

  const row = desk.getByRole('row').filter({ hasText: 'Resurfacing at night' });
  await expect(row).toContainText('Cleared');
});
