import type {
  APIRequestContext,
  Browser,
  BrowserContext,
  JSHandle,
  Locator,
  Page,
} from '@playwright/test';

import type { IsolatedServer } from '../../dev/server/startIsolatedServer';

export const RESCUES_PATH = '/desk/rescue/rescue/';
export const REPORTS_PATH = '/desk/reports/report/';
const REFRESH_INTERVAL_MS = 500;

export async function signIn(page: Page, { env }: IsolatedServer): Promise<void> {
  await page.locator('#id_username').fill(env.DEV_DESK_USERNAME);
  await page.locator('#id_password').fill(env.DEV_DESK_PASSWORD);
  await page.locator('#id_password').press('Enter');
  await page.waitForURL(url => !url.pathname.includes('login'));
}

export type DeskSession = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Signs in once, for any number of pages: checking a password takes about a second. */
export async function createDeskSession(
  browser: Browser,
  server: IsolatedServer,
): Promise<DeskSession> {
  const page = await browser.newPage({ baseURL: server.baseUrl });
  await page.goto('/desk/');
  await signIn(page, server);
  const session = await page.context().storageState();
  await page.close();
  return session;
}

/** Returns a blank, signed-in page in a browser context of its own. */
export async function createDeskPage(
  browser: Browser,
  server: IsolatedServer,
  session: DeskSession,
): Promise<Page> {
  const context = await browser.newContext({ baseURL: server.baseUrl, storageState: session });
  return context.newPage();
}

/** Closes every open rescue request and clears its warning, as "Close selected" does. */
export async function closeOpenRescues(deskApi: APIRequestContext): Promise<void> {
  const html = await (await deskApi.get(RESCUES_PATH)).text();
  const form = new FormData();
  const inputs = html.matchAll(/name="(selected|csrfmiddlewaretoken)" value="([^"]+)"/g);
  for (const [, name = '', value = ''] of inputs) {
    form.append(name, value);
  }
  form.append('clear_warning', 'on');
  await deskApi.post(`${RESCUES_PATH}close/`, { multipart: form, failOnStatusCode: true });
}

/** Call it before the page loads. It only shortens the tests' waits for a refresh or a tone. */
export async function shortenRefreshInterval(desk: Page): Promise<void> {
  const body = `setInterval(() => postMessage('tick'), ${REFRESH_INTERVAL_MS});`;
  await desk
    .context()
    .route('**/timer.js', route => route.fulfill({ contentType: 'text/javascript', body }));
}

export function findRow(desk: Page, number: number): Locator {
  const numberLink = desk.getByRole('link', { name: `#${number}`, exact: true });
  return desk.getByRole('row').filter({ has: numberLink });
}

/** On the overview, a report can have the same number as a rescue request. */
export function findRescueRow(desk: Page, number: number): Locator {
  return findRow(desk, number).filter({ has: desk.locator(`a[href^="${RESCUES_PATH}"]`) });
}

/** The waveform of each tone from now on: square (alarm), sawtooth (failure) or sine (report). */
export async function recordTones(desk: Page): Promise<() => Promise<OscillatorType[]>> {
  const tones: JSHandle<OscillatorType[]> = await desk.evaluateHandle(() => {
    const waveforms: OscillatorType[] = [];
    OscillatorNode.prototype.start = function recordTone(this: OscillatorNode) {
      waveforms.push(this.type);
    };
    OscillatorNode.prototype.stop = () => undefined;
    return waveforms;
  });
  // A browser allows audio only after an interaction.
  await desk.getByText(/^Last updated/).click();
  return () => tones.jsonValue();
}
