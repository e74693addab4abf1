import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createRescueRequest } from '../dev/testing/factories';
import { expect, pressButton, test } from './support/fixtures';

/** Returns the locator of the request's row on the desk. */
async function sendRescueRequest(desk: Page, phone: string): Promise<Locator> {
  await desk.request.post('/rescue', {
    headers: { 'X-Device-Id': randomUUID() },
    data: createRescueRequest({ id: randomUUID(), phone }),
    failOnStatusCode: true,
  });
  return desk.getByRole('row').filter({ hasText: phone });
}

test('a rescue request shows without a reload, until it is acknowledged', async ({ desk }) => {
  const alarm = desk.getByText('1 new rescue request');

  const row = await sendRescueRequest(desk, '+390000000001');

  await expect(row).toBeVisible();
  await expect(alarm).toBeVisible();
  await pressButton(row, 'Acknowledge');
  await expect(alarm).toBeHidden();
});

test('an unacknowledged rescue request sounds the alarm', async ({ desk }) => {
  const tones = await desk.evaluateHandle(() => {
    const startedTones: OscillatorNode[] = [];
    OscillatorNode.prototype.start = function recordTone(this: OscillatorNode) {
      startedTones.push(this);
    };
    OscillatorNode.prototype.stop = () => undefined;
    return startedTones;
  });
  // A browser allows audio only after an interaction.
  await desk.getByText(/^Last updated/).click();

  const row = await sendRescueRequest(desk, '+390000000002');

  await expect.poll(() => tones.evaluate(started => started.length)).toBeGreaterThan(0);
  await pressButton(row, 'Acknowledge');
});

test('the desk says when it cannot refresh', async ({ desk }) => {
  await expect(desk.getByText(/^Last updated/)).toBeVisible();

  await desk.context().setOffline(true);

  await expect(desk.getByText('Cannot refresh.')).toBeVisible();
});
