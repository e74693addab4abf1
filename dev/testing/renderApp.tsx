import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { createSvgMap } from '../../src/shared/components/svgMap/createSvgMap';
import { createFakeMap, type FakeMap } from '../fakes/map';
import { createInitialState, type InitialRoute } from './initialState';
import { startTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** Long enough for a sheet or a toast to finish its animation. */
const ANIMATION_DURATION_MS = 1_000;
const TWO_FRAMES_MS = 32;

type Element = Parameters<typeof fireEvent.press>[0];

interface RenderAppOptions extends TestPhoneOptions {
  /** Opens on this route, above Home. Without it, the app chooses its first screen. */
  route?: InitialRoute;
  /** False simulates a build without a Maps key. */
  hasMapsKey?: boolean;
}

export interface RenderedApp extends TestPhone {
  map: FakeMap;
  user: ReturnType<typeof userEvent.setup>;
  /** Presses the button with this accessible name, or this element, and flushes the pending work. No time passes. */
  press: (target: string | RegExp | Element) => Promise<void>;
  /** Replaces the text of the field with this label, and flushes the pending work. */
  enterText: (label: string, text: string) => Promise<void>;
  finishAnimations: () => Promise<void>;
}

function getPressTarget(target: string | RegExp | Element): Element {
  const isName = typeof target === 'string' || target instanceof RegExp;
  return isName ? screen.getByRole('button', { name: target }) : target;
}

/** The real app on fakes, the mock server and fake timers. Query it through `screen`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { route, hasMapsKey = true } = options;
  const map = createFakeMap();
  let unmountApp: (() => void) | undefined;

  const phone = await startTestPhone(options, {
    map: hasMapsKey ? map : createSvgMap(image => ({ uri: image })),
    runStep: step => act(step),
    mount: runtime => {
      const initialState = route && createInitialState(route);
      const launcher = {
        services: runtime.services,
        launchRuntime: () => Promise.resolve(runtime),
      };
      unmountApp = render(<App launcher={launcher} initialState={initialState} />).unmount;
    },
    unmount: async () => {
      unmountApp?.();
      // Reanimated queues work for the next frame, and never asks again if that frame is dropped.
      await act(() => jest.advanceTimersByTimeAsync(TWO_FRAMES_MS));
    },
  });

  return Object.assign(phone, {
    map,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    press: async (target: string | RegExp | Element) => {
      fireEvent.press(getPressTarget(target));
      await phone.flushPendingWork();
    },
    enterText: (label: string, text: string) =>
      phone.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    finishAnimations: () => phone.advanceTime(ANIMATION_DURATION_MS),
  });
}
