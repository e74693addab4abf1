import { renderApp, type RenderedApp } from './renderApp';
import type { TestPhoneOptions } from './testPhone';

/** Renders the app, drives westbound onto the road up to `km`, and opens the driving display. */
export async function openDrivingDisplay(
  km: number,
  options?: TestPhoneOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.drive({ fromKm: km - 0.04, toKm: km });
  await app.press(/Driving display/);
  return app;
}
