import type { RenderedApp } from './renderApp';

export const PHONE_LABEL = 'Number to call you back';
export const CALL_BUTTON = { name: 'Call emergency number' };

export async function openConfirmation(app: RenderedApp): Promise<void> {
  await app.enterText(PHONE_LABEL, '+39 000/111-2222');
  await app.press('Request rescue');
  await app.finishAnimations();
}

export async function sendRequest(app: RenderedApp): Promise<void> {
  await openConfirmation(app);
  await app.press('Send request');
}

/** Opens the position picker, types `km` and submits it. */
export async function enterKmPost(app: RenderedApp, km: string): Promise<void> {
  await app.press(/^(Enter|Change) position$/);
  await app.enterText('Number on the nearest km sign', km);
  await app.press('Use this position');
}
