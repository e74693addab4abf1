import {
  test as baseTest,
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { collectConsoleProblems } from './consoleProblems';
import {
  closeOpenRescues,
  createDeskPage,
  createDeskSession,
  type DeskSession,
  shortenRefreshInterval,
} from './desk';
import { runWithPreview, runWithStack, type Stack } from './stack';

export { expect };

const STARTUP_TIMEOUT_MS = 240_000;
/** Socket.IO's packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

interface WorkerFixtures {
  stack: Stack;
  previewUrl: string;
  deskSession: DeskSession;
}

interface TestFixtures {
  /** Before each test, removes the hazards and open rescue requests of the earlier ones. */
  serverReset: void;
  /** The app's screen, on its first launch. */
  app: FrameLocator;
  /** The simulator panel beside it. */
  simulator: Locator;
  /** The operator desk's overview, signed in. */
  desk: Page;
  /** A colleague's blank page, signed in, in another browser context. */
  secondDesk: Page;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    ({}, runTests) => runWithStack(runTests),
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],

  previewUrl: [
    ({ stack }, runTests) => runWithPreview(stack, runTests),
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],

  deskSession: [
    async ({ browser, stack }, runTests) =>
      runTests(await createDeskSession(browser, stack.server)),
    { scope: 'worker' },
  ],

  serverReset: [
    async ({ deskSession, playwright, stack }, runTest) => {
      const deskApi = await playwright.request.newContext({
        baseURL: stack.server.baseUrl,
        storageState: deskSession,
      });
      await Promise.all([closeOpenRescues(deskApi), stack.feedSimulator.clearEntries()]);
      await deskApi.dispose();
      await runTest();
    },
    { auto: true },
  ],

  app: async ({ page, previewUrl }, runTest) => {
    const consoleProblems = collectConsoleProblems(page);
    await page.goto(previewUrl);
    await runTest(getApp(page));
    expect(consoleProblems, 'console problems').toEqual([]);
  },

  simulator: ({ page }, runTest) => runTest(getSimulator(page)),

  desk: async ({ browser, deskSession, stack }, runTest) => {
    const desk = await createDeskPage(browser, stack.server, deskSession);
    await shortenRefreshInterval(desk);
    await desk.goto('/desk/');
    await runTest(desk);
    await desk.context().close();
  },

  secondDesk: async ({ browser, deskSession, stack }, runTest) => {
    const desk = await createDeskPage(browser, stack.server, deskSession);
    await runTest(desk);
    await desk.context().close();
  },
});

export function getApp(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

export function getSimulator(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Simulator' });
}

export function pressButton(scope: FrameLocator | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Completes onboarding, and leaves the car standing at the start of the road. */
export async function stopOnRoad(simulator: Locator): Promise<void> {
  await pressButton(simulator, 'Drive');
  await pressButton(simulator, 'Stop');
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
