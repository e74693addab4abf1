import { fireEvent, screen } from '@testing-library/react-native';

import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { sendRescue, submitReport } from '../../dev/testing/submissionActions';

let tapTimeMs = 0;

/** Presses the button as a finger does, at `pageY` and `delayMs` after the previous tap. */
function tapButton(
  app: RenderedApp,
  name: string,
  { delayMs = 10_000, pageY = 600 } = {},
): Promise<void> {
  tapTimeMs += delayMs;
  const event = { timeStamp: tapTimeMs, nativeEvent: { pageX: 180, pageY } };
  return app.runAction(() => fireEvent.press(screen.getByRole('button', { name }), event));
}

async function renderRetriedRescue(): Promise<RenderedApp> {
  const app = await renderApp({ route: 'Rescue' });
  app.server.setFault({ type: 'unreachable' }, '/rescue');
  await sendRescue(app);
  app.server.clearFaults();
  await tapButton(app, 'Try again');
  return app;
}

describe('after Try again', () => {
  it.each([
    ['a double tap', [{ delayMs: 200 }], []],
    ['repeated taps', [{ delayMs: 300 }, { delayMs: 300 }, { delayMs: 300 }], []],
    ['a later tap', [{ delayMs: 500 }], ['112']],
    ['a quick tap elsewhere', [{ delayMs: 200, pageY: 648 }], ['112']],
  ])('%s dials only when it is deliberate', async (_name, taps, expectedNumbers) => {
    const app = await renderRetriedRescue();

    for (const tap of taps) {
      await tapButton(app, 'Call emergency number', tap);
    }

    expect(app.fakes.linking.dialedNumbers).toEqual(expectedNumbers);
  });
});

it('a double tap on Send report opens no new form', async () => {
  const app = await renderApp({ route: 'Report' });
  await app.enterText('What did you see?', 'Lorry tyre in the right lane.');

  await tapButton(app, 'Send report');
  await tapButton(app, 'New report', { delayMs: 200 });

  expect(screen.getByRole('heading', { name: 'My reports' })).toBeOnTheScreen();
});

it('a double tap in onboarding skips one card', async () => {
  const app = await renderApp({
    settings: { hasCompletedOnboarding: false },
    permissions: DENIED_PERMISSIONS,
  });

  await tapButton(app, 'Not now');
  await tapButton(app, 'Not now', { delayMs: 200 });

  expect(screen.getByLabelText(/^Step 2/)).toBeOnTheScreen();
});

it('a double tap does not close the sheet that it opened', async () => {
  const app = await renderApp({ route: 'MyReports' });
  await submitReport(app);

  await tapButton(app, 'Delete');
  await app.finishAnimations();
  await tapButton(app, 'Close', { delayMs: 200 });
  await app.finishAnimations();

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
});
