import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createFeedSimulator } from '../../dev/feed-simulator/createFeedSimulator';
import { BACKEND_DIRECTORY } from '../../dev/server/environment';
import { PYTHON } from '../../dev/server/python';
import { type IsolatedServer, startIsolatedServer } from '../../dev/server/startIsolatedServer';
import {
  createDeskPage,
  createDeskSession,
  findRow,
  REPORTS_PATH,
  RESCUES_PATH,
} from '../support/desk';
import { sendReport, sendRescue } from '../support/driver';
import { OUTPUT_DIRECTORY, WCAG_TAGS } from './output';

const SERVER_TIMEOUT_MS = 240_000;

const test = baseTest.extend<{ desk: Page }, { server: IsolatedServer }>({
  server: [
    async ({}, runTests) => {
      const server = await startIsolatedServer();
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],
  desk: async ({ browser, server }, runTest) => {
    const desk = await createDeskPage(browser, server, await createDeskSession(browser, server));
    await desk.goto('/desk/');
    await runTest(desk);
    await desk.context().close();
  },
});

async function capture(desk: Page, name: string): Promise<void> {
  await desk.waitForLoadState('networkidle');
  await expect(desk.locator('.is-click-blocked')).toHaveCount(0);
  const file = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  await desk.screenshot({ path: file });

  const { violations } = await new AxeBuilder({ page: desk }).withTags(WCAG_TAGS).analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(problems, `axe violations in ${name}`).toEqual([]);
}

/** Finds a button by its URL, which is the same in every language. */
async function runAction(desk: Page, number: number, urlPart: string): Promise<void> {
  await desk.goto(RESCUES_PATH);
  await findRow(desk, number).locator(`button[formaction*="${urlPart}"]`).click();
  await desk.locator('#toasts .success').waitFor();
}

async function capturePages(desk: Page, pathByName: Record<string, string>): Promise<void> {
  for (const [name, pagePath] of Object.entries(pathByName)) {
    await desk.goto(`/desk/${pagePath}/`);
    await capture(desk, name);
  }
}

/** Returns `server` with the new administrator as its desk login. */
function createAdministrator(server: IsolatedServer): IsolatedServer {
  const options = ['--noinput', '--username=admin', '--email=admin@example.com'];
  execFileSync(PYTHON, ['manage.py', 'createsuperuser', ...options], {
    cwd: BACKEND_DIRECTORY,
    env: { ...server.env, DJANGO_SUPERUSER_PASSWORD: server.env.DEV_DESK_PASSWORD },
  });
  return { ...server, env: { ...server.env, DEV_DESK_USERNAME: 'admin' } };
}

// The first test needs a server without submissions, and the later ones those of the second.
test.describe.configure({ mode: 'default' });

test('before any data', async ({ desk }) => {
  await capture(desk, 'overview-empty');
  await desk.goto(RESCUES_PATH);
  await capture(desk, 'rescues-empty');
  await desk.context().clearCookies({ name: 'sessionid' });
  await desk.locator('#monitor-signed-out:visible').waitFor();
  await capture(desk, 'session-ended');
  await desk.reload();
  await capture(desk, 'sign-in');
});

test('rescue requests and reports', async ({ desk, server }) => {
  const feed = createFeedSimulator(server.baseUrl, server.env.DEV_OPERATOR_TOKEN);
  await Promise.all([feed.publishTraffic(), feed.publishFrames()]);
  const dispatched = await sendRescue(desk.request, { direction: 'E', km: 8.4 });
  await runAction(desk, dispatched.number, '/dispatched/');
  await runAction(desk, dispatched.number, '/warn/');
  const changed = await sendRescue(desk.request, { km: 66.2 });
  await runAction(desk, changed.number, '/dispatched/');
  await changed.correct({ branch: 'Pisa', kind: 'accident' });
  await sendRescue(desk.request, { direction: null, km: null, lat: 43.9, lng: 10.9 });
  await sendRescue(desk.request, { kind: 'medical', km: 33.1, accuracyM: 8 });
  const reportNumber = await sendReport(desk.request, { direction: 'E', km: '52' });
  await sendReport(desk.request, {
    category: 'hazard',
    subtype: 'wrong_way_driver',
    text: 'A white van is driving the wrong way.',
    direction: 'E',
    km: '25',
  });

  await desk.goto('/desk/');
  await capture(desk, 'overview');
  await desk.route('/desk/alarm/', route => route.abort());
  await desk.locator('#monitor-unreachable:visible').waitFor();
  await capture(desk, 'cannot-refresh');
  await desk.unroute('/desk/alarm/');
  await desk.goto(RESCUES_PATH);
  await capture(desk, 'rescues');
  await findRow(desk, dispatched.number).locator('button[formaction*="/closed/"]').click();
  await capture(desk, 'close-dialog');

  await desk.goto(RESCUES_PATH);
  await findRow(desk, changed.number).getByRole('link').first().click();
  await desk.locator('textarea').fill('Truck 4 is on its way from Pontedera.');
  await desk.locator('.note-form button').click();
  await desk.locator('.history strong').waitFor();
  await capture(desk, 'rescue');

  await desk.goto(REPORTS_PATH);
  await capture(desk, 'reports');
  await findRow(desk, reportNumber).getByRole('link').first().click();
  await desk.waitForURL(/change/);
  await capture(desk, 'report');
  await desk.locator('button[formaction*="/publish/"]').click();
  await desk.waitForURL(/add/);
  await capture(desk, 'event-from-report');
});

test('road information', async ({ desk }) => {
  await capturePages(desk, {
    events: 'traffic/trafficevent',
    checkpoints: 'road/checkpoint',
    'checkpoint-form': 'road/checkpoint/add',
    'fuel-prices': 'road/fuelprice',
    cameras: 'cameras/camera',
    forecasts: 'weather/forecast',
    'feed-sections': 'feed/feedsection',
    'not-found': 'missing',
  });

  await desk.goto('/desk/road/checkpoint/add/');
  await desk.locator('[name="_save"]').click();
  await desk.locator('.errornote').waitFor();
  await capture(desk, 'form-errors');
});

test('administration', async ({ browser, server }) => {
  const session = await createDeskSession(browser, createAdministrator(server));
  const desk = await createDeskPage(browser, server, session);

  await capturePages(desk, {
    users: 'auth/user',
    'user-form': 'auth/user/add',
    'access-logs': 'axes/accesslog',
  });
  await desk.locator('#header summary').click();
  await capture(desk, 'administration-menu');
});
