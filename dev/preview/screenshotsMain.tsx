/** The entry point of `npm run screenshots`: the app on fakes alone, launched by each spec. */
import { createLauncher } from '../../src/runtime/createLauncher';
import type { Runtime } from '../../src/runtime/startRuntime';
import { SECOND_MS } from '../../src/shared/constants/units';
import type { Permissions } from '../../src/shared/services';
import type { Language } from '../../src/shared/types/language';
import { type AppStore, createAppStore } from '../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { deliverFix } from '../testing/deliverFix';
import { createInitialState, type InitialRoute } from '../testing/initialState';
import type { UntimedFix } from '../testing/simulatedDrive';
import { previewMap, previewSvgMap } from './map';
import { renderPhone } from './phone/renderPhone';

type StoredState<Name extends 'settings' | 'commute' | 'reports' | 'rescue'> = Partial<
  ReturnType<AppStore[Name]['getState']>
>;

export interface LaunchOptions {
  /** Opens on this route, above Home. Without it, the app chooses its first screen. */
  route?: InitialRoute;
  /** Onboarding is complete unless these say otherwise. */
  settings?: StoredState<'settings'>;
  commute?: StoredState<'commute'>;
  reports?: StoredState<'reports'>;
  rescue?: StoredState<'rescue'>;
  /** Every permission is granted unless these say otherwise. */
  permissions?: Partial<Permissions>;
  isOnline?: boolean;
  /** `launchApp` then rejects, and the page shows the retry screen. */
  shouldFailToStart?: boolean;
  /** False simulates a build without a Maps key. */
  hasMapsKey?: boolean;
}

export interface LaunchedPhone {
  fakes: FakeServices;
  runtime: Runtime;
  /** Delivers `fix` now, and again each second that passes without another. Null stops that. */
  repeatFix: (fix: UntimedFix | null) => void;
}

declare global {
  interface Window {
    launchApp: typeof launchApp;
  }
}

async function saveStoredState(fakes: FakeServices, options: LaunchOptions): Promise<void> {
  const { settings, commute, reports, rescue } = await createAppStore(fakes);
  settings.setState({ hasCompletedOnboarding: true, ...options.settings });
  commute.setState(options.commute ?? {});
  reports.setState(options.reports ?? {});
  rescue.setState(options.rescue ?? {});
  await Promise.all([settings, commute, reports, rescue].map(store => store.waitUntilSaved()));
}

function createFixRepeater(fakes: FakeServices, runtime: Runtime): LaunchedPhone['repeatFix'] {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return function repeatFix(fix) {
    clearTimeout(timer);
    if (fix) {
      deliverFix(fakes.location, runtime.store, { ...fix, timestampMs: Date.now() });
      timer = setTimeout(() => repeatFix(fix), SECOND_MS);
    }
  };
}

async function launchApp(
  apiBaseUrl: string,
  language: Language,
  options: LaunchOptions,
): Promise<LaunchedPhone> {
  const { route, permissions = {}, isOnline = true, hasMapsKey = true } = options;
  const fakes = createFakeServices({
    apiBaseUrl,
    fetch: request => fetch(request),
    map: hasMapsKey ? previewMap : previewSvgMap,
  });
  fakes.locale.languageCodes = [language];
  fakes.network.setConnected(isOnline);
  fakes.permissions.setPermissions(permissions);
  fakes.photos.getPhotoUri = photoId => `${apiBaseUrl}/fake-photos/${photoId}`;
  await saveStoredState(fakes, options);

  if (options.shouldFailToStart) {
    fakes.network.subscribe = () => {
      throw new Error('Simulated failure of network.subscribe');
    };
  }

  const launcher = createLauncher(fakes);
  renderPhone(fakes, launcher, route && createInitialState(route));
  const runtime = await launcher.launchRuntime();
  return { fakes, runtime, repeatFix: createFixRepeater(fakes, runtime) };
}

window.launchApp = launchApp;
