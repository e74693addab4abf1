import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { CALL_BUTTON, enterKmPost } from '../../../../dev/testing/rescueFormActions';
import { sendRescue } from '../../../../dev/testing/submissionActions';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';

async function renderFailedRequest(): Promise<{ app: RenderedApp; id: string }> {
  const app = await renderApp({ route: 'Rescue' });
  app.server.setFault({ type: 'unreachable' }, '/rescue');
  const id = await sendRescue(app);
  app.server.clearFaults();
  return { app, id };
}

it('shows the sending state with the emergency call', async () => {
  const app = await renderApp({ route: 'Rescue' });
  app.server.setFault({ type: 'no_answer' });

  await sendRescue(app);

  expect(screen.getByText('Sending your request')).toBeOnTheScreen();
  expect(screen.getByRole('button', CALL_BUTTON)).toBeEnabled();
});

it.each([
  [{}, 0],
  [{ settings: { backgroundAlerts: false } }, 1],
  [{ permissions: { notifications: 'denied' } }, 1],
] as const)('asks to keep the app open only if it cannot notify: %j', async (options, count) => {
  await sendRescue(await renderApp({ route: 'Rescue', ...options }));

  expect(screen.queryAllByText(/Keep Corsia open/)).toHaveLength(count);
});

it('shows the age of the status once the server stops answering', async () => {
  const app = await renderApp({ route: 'Rescue' });
  await sendRescue(app);
  app.server.setFault({ type: 'unreachable' });

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
});

it.each([
  ['sent', 'Request sent'],
  ['acknowledged', 'The operator has seen it'],
  ['dispatched', 'Help is on the way'],
  ['closed', 'Request closed'],
] as const)('shows the %s state with the emergency call', async (status, title) => {
  const app = await renderApp({ route: 'Rescue' });
  const id = await sendRescue(app);

  await app.runAction(() => app.server.setRescueStatus(id, status));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', CALL_BUTTON)).toBeEnabled();
});

it('advises calling 112 after 2 min without acknowledgement', async () => {
  const app = await renderApp({ route: 'Rescue' });
  await sendRescue(app);

  await app.skipTime(2 * MINUTE_MS - SECOND_MS);
  expect(screen.queryByText(/Call 112 now/)).not.toBeOnTheScreen();
  await app.advanceTime(SECOND_MS);

  expect(screen.getByText(/Call 112 now/)).toBeOnTheScreen();
});

it.each<[string, (app: RenderedApp) => unknown]>([
  ['offline', app => app.setOnline(false)],
  ['while the server does not answer', app => app.server.setFault({ type: 'no_answer' })],
])('%s, does not claim that the operator has not seen the request', async (_name, disconnect) => {
  const app = await renderApp({ route: 'Rescue' });
  await sendRescue(app);
  await disconnect(app);

  await app.restart({ afterMs: 3 * MINUTE_MS });

  expect(screen.getByText(/we cannot check its status now/)).toBeOnTheScreen();
});

it('does not advise calling 112 for an acknowledged request', async () => {
  const app = await renderApp({ route: 'Rescue' });
  const id = await sendRescue(app);
  await app.runAction(() => app.server.setRescueStatus(id, 'acknowledged'));

  await app.restart({ afterMs: 5 * MINUTE_MS });

  expect(screen.queryByText(/Call 112 now/)).not.toBeOnTheScreen();
});

it('shows an open request on Home after a restart', async () => {
  const app = await renderApp();
  await sendRescue(app);
  await app.restart();

  await app.press('Rescue request sent');

  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

it('replaces the commute on a short Home while the request is open', async () => {
  const app = await renderApp();
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });

  await sendRescue(app);

  expect(screen.queryByText('Set up My commute')).not.toBeOnTheScreen();
});

it("gives the coordinates in the driver's language", async () => {
  const app = await renderApp({ route: 'Rescue', settings: { language: 'it' } });

  await sendRescue(app, {
    position: { source: 'gps', lat: 45, lng: 9.5, accuracyM: 8, branch: null, km: null },
  });

  expect(screen.getByText('45.00000, 9.50000 · entro 8 m')).toBeOnTheScreen();
});

describe('after a failure', () => {
  it('gives the position to read out', async () => {
    await renderFailedRequest();

    expect(screen.getByText(/· km 16\.9$/)).toBeOnTheScreen();
    expect(screen.getByText('Towards Westport, between Delta and Echo')).toBeOnTheScreen();
  });

  it('tries again under the same id, with a corrected position', async () => {
    const { app, id } = await renderFailedRequest();
    await enterKmPost(app, '21');

    await app.press('Try again');

    expect(app.server.data.rescues).toMatchObject([{ id, km: 21 }]);
  });

  it('tries again from where the car now is', async () => {
    const { app } = await renderFailedRequest();
    await app.emitFix({ km: 18, speedKmh: 0 });

    await app.press('Try again');

    expect(app.server.data.rescues).toMatchObject([{ km: 18 }]);
  });

  it('sends an edited request under the same id', async () => {
    const { app, id } = await renderFailedRequest();
    await app.emitFix({ km: 18, speedKmh: 0 });
    await app.press('Edit');
    await app.press(screen.getByRole('radio', { name: 'Accident' }));

    await app.press('Send request');

    expect(app.server.data.rescues).toMatchObject([{ id, kind: 'accident' }]);
  });

  it('returns to the form when the request is discarded', async () => {
    const { app } = await renderFailedRequest();

    await app.press('Discard');

    expect(screen.getByRole('button', { name: 'Request rescue' })).toBeOnTheScreen();
  });
});

describe('a request that the desk never closed', () => {
  async function renderThreeDaysLater(): Promise<RenderedApp> {
    const app = await renderApp();
    const id = await sendRescue(app);
    await app.runAction(() => app.server.setRescueStatus(id, 'dispatched'));
    await app.restart({ afterMs: 3 * DAY_MS });
    return app;
  }

  it('leaves Home', async () => {
    await renderThreeDaysLater();

    expect(screen.queryByText('Help is on the way')).not.toBeOnTheScreen();
  });

  it('is shown with its date above a new form', async () => {
    const app = await renderThreeDaysLater();

    await app.press('SOS: request rescue');

    expect(screen.getByText(/^Request 1, sent on 12 May at 08:00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request rescue' })).toBeOnTheScreen();
  });
});
