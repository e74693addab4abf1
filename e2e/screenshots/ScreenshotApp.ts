import { AxeBuilder } from '@axe-core/playwright';
import { expect, type JSHandle, type Page, type Request, test } from '@playwright/test';
import type { Clock } from '@sinonjs/fake-timers';
import type { i18n as I18n, TFunction } from 'i18next';
import path from 'node:path';

import type { EmitServerEvent } from '../../dev/fakes/socket';
import type { LaunchedPhone, LaunchOptions } from '../../dev/preview/screenshotsMain';
import {
  createRoadFix,
  getKmEachSecond,
  type VehiclePosition,
} from '../../dev/testing/simulatedDrive';
import { SECOND_MS } from '../../src/shared/constants/units';
import { selectLanguage } from '../../src/shared/types/language';
import { collectConsoleProblems } from '../support/consoleProblems';
import { type DemoServer, startDemoServer } from './demoServer';
import { OUTPUT_DIRECTORY, WCAG_TAGS } from './output';

const ANIMATION_DURATION_MS = 600;
const REQUEST_WAIT_TIMEOUT_MS = 3_000;
const REQUEST_POLL_INTERVAL_MS = 50;
/** The page's clock keeps running until the pause, which must therefore lie in its future. */
const PAUSE_MARGIN_MS = 5_000;

interface DriveOptions {
  branch?: string;
  fromKm: number;
  toKm: number;
  /** Default: 84. */
  speedKmh?: number;
}

/** The real app in a page, on fakes and the demo road. */
export class ScreenshotApp {
  /** Translates into the project's language, for locators. */
  readonly t: TFunction;
  /** Change its data or set a fault, before or after `open`. */
  server!: DemoServer;
  /** Available after `open`: `app.phone.evaluate(({ fakes, runtime }) => ...)`. */
  phone!: JSHandle<LaunchedPhone>;

  private readonly consoleProblems: string[];
  private readonly pendingRequests = new Set<Request>();
  private position: VehiclePosition = { direction: 'W', km: 0, speedKmh: 0 };

  private constructor(
    private readonly page: Page,
    private readonly nodeClock: Clock,
    private readonly i18n: I18n,
  ) {
    this.t = i18n.t;
    this.consoleProblems = collectConsoleProblems(page);
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  static async create(page: Page, nodeClock: Clock, i18n: I18n): Promise<ScreenshotApp> {
    const app = new ScreenshotApp(page, nodeClock, i18n);
    app.server = await startDemoServer((name, payload) => {
      const event: Parameters<EmitServerEvent> = [name, payload];
      void app.phone.evaluate(({ fakes }, value) => fakes.socket.emit(...value), event);
    });
    return app;
  }

  /** Launches the app with empty storage, apart from what `options` gives. */
  async open(options: LaunchOptions = {}): Promise<void> {
    await this.page.goto('/screenshots.html');
    expect(this.consoleProblems, 'console problems while loading').toEqual([]);
    // Loading takes real time, which the screenshots must not show.
    await this.page.clock.setSystemTime(this.nodeClock.now);
    this.phone = await this.page.evaluateHandle(
      launch => window.launchApp(launch.baseUrl, launch.language, launch.options),
      { baseUrl: this.server.baseUrl, language: selectLanguage([this.i18n.language]), options },
    );
    await this.waitForRequests();
  }

  /** One fix a second. The car then stays at `toKm`, and keeps reporting its speed. */
  async drive({ branch, fromKm, toKm, speedKmh = 84 }: DriveOptions): Promise<void> {
    const direction = toKm < fromKm ? 'E' : 'W';
    const kms = getKmEachSecond(fromKm, toKm, speedKmh);
    await this.moveThrough(kms.map(km => ({ branch, direction, km, speedKmh })));
  }

  /** Gives the phone one position, such as a stopped car's, and keeps reporting it. */
  async stayAt(position: VehiclePosition): Promise<void> {
    this.position = position;
    const fix = createRoadFix(this.server.data.segments, position);
    await this.phone.evaluate(({ repeatFix }, value) => repeatFix(value), fix);
  }

  async leaveRoad(): Promise<void> {
    await this.moveThrough([100, 120, 140].map(offsetM => ({ ...this.position, offsetM })));
  }

  async loseGps(): Promise<void> {
    await this.phone.evaluate(({ repeatFix }) => repeatFix(null));
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.waitForRequests();
    await this.phone.evaluate(({ fakes }, value) => fakes.network.setConnected(value), isOnline);
  }

  /** Jumps ahead, firing each timer that is due at most once. */
  async advanceTime(durationMs: number): Promise<void> {
    this.nodeClock.tick(durationMs);
    await this.page.clock.fastForward(durationMs);
  }

  /** Saves `build/screenshots/<project>/<name>.png`, then checks accessibility and the console. */
  async capture(name: string): Promise<void> {
    await this.waitForRequests();
    await this.page.clock.runFor(ANIMATION_DURATION_MS);
    await this.waitForRequests();
    const file = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
    await this.page.screenshot({ path: file, animations: 'disabled' });

    expect.soft(await this.getAxeViolations(), `axe violations in ${name}`).toEqual([]);
    expect.soft(this.consoleProblems.splice(0), `console problems in ${name}`).toEqual([]);
  }

  private async moveThrough(positions: VehiclePosition[]): Promise<void> {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(nowMs + PAUSE_MARGIN_MS);
    for (const position of positions) {
      await this.loseGps();
      await this.advanceTime(SECOND_MS);
      await this.stayAt(position);
    }
    await this.page.clock.resume();
  }

  /** Gives up without failing, because a spec holds a request back to show a loading state. */
  private async waitForRequests(): Promise<void> {
    const deadlineMs = performance.now() + REQUEST_WAIT_TIMEOUT_MS;
    do {
      await new Promise(resolve => setTimeout(resolve, REQUEST_POLL_INTERVAL_MS));
      await this.page.evaluate(() => document.fonts.ready.then(() => undefined));
    } while (this.pendingRequests.size > 0 && performance.now() < deadlineMs);
  }

  private async getAxeViolations(): Promise<string[]> {
    const axe = new AxeBuilder({ page: this.page }).withTags(WCAG_TAGS).exclude('.system-bars');
    // The default mode opens a second page, which doubles the time and is needed only for frames.
    const { violations } = await axe.setLegacyMode().analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  }
}
