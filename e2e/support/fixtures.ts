import {
  test as baseTest,
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { collectConsoleProblems } from './consoleProblems';
import { runWithStack, type Stack } from './stack';

export { expect };

const STACK_TIMEOUT_MS = 240_000;
/** Socket.IO's packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

interface TestFixtures {
  /** The app's screen, on its first launch. */
  app: FrameLocator;
  /** The simulator panel beside it. */
  simulator: Locator;
  /** A second page, signed in to the operator desk. */
  desk: Page;
}

export const test = baseTest.extend<TestFixtures, { stack: Stack }>({
  stack: [({}, runTests) => runWithStack(runTests), { scope: 'worker', timeout: STACK_TIMEOUT_MS }],

  app: async ({ page, stack }, runTest) => {
    const consoleProblems = collectConsoleProblems(page);
    await page.goto(stack.previewUrl);
    await runTest(page.frameLocator('iframe'));
    expect(consoleProblems, 'console problems').toEqual([]);
  },

  simulator: ({ page }, runTest) => runTest(page.getByRole('complementary', { name: 'Simulator' })),

  desk: async ({ browser, stack }, runTest) => {
    const { baseUrl, env } = stack.server;
    const desk = await browser.newPage({ baseURL: baseUrl });
    await desk.goto('/desk/');
    await desk.getByLabel('Username').fill(env.DEV_DESK_USERNAME);
    await desk.getByLabel('Password').fill(env.DEV_DESK_PASSWORD);
    await desk.getByLabel('Password').press('Enter');
    await desk.waitForURL(url => !url.pathname.includes('login'));
    await runTest(desk);
    await desk.close();
  },
});

export function pressButton(scope: FrameLocator | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Call it before the action that opens the socket, and await it afterwards. */
export async function waitForSocketConnection(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', candidate =>
    candidate.url().includes('/socket.io'),
  );
  await socket.waitForEvent('framereceived', frame =>
    String(frame.payload).startsWith(CONNECT_PACKET_PREFIX),
  );
}

/** Fails every later request for `path`, so that only the socket can bring its data. */
export async function blockPolling(page: Page, path: string): Promise<void> {
  await page.route(
    url => url.pathname === path,
    route => route.abort(),
  );
}
