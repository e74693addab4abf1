import { screen } from '@testing-library/react-native';

import { DENIED_PERMISSIONS } from '../../../../dev/fakes/location';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import {
  CALL_BUTTON,
  enterKmPost,
  openConfirmation,
  PHONE_LABEL,
  sendRequest,
} from '../../../../dev/testing/rescueFormActions';
import { sendRescue } from '../../../../dev/testing/submissionActions';
import { HOUR_MS, SECOND_MS } from '../../../shared/constants/units';

async function renderFormAtKm(km: number): Promise<RenderedApp> {
  const app = await renderApp({ route: 'Rescue' });
  await app.emitFix({ km, speedKmh: 0, accuracyM: 8 });
  return app;
}

it.each([
  ['refuses the connection', 'unreachable', 0],
  ['never answers', 'no_answer', 10 * SECOND_MS],
] as const)(
  'acceptance check 10: when the server %s, the failure and the dial button show within 10 s',
  async (_name, type, waitMs) => {
    const app = await renderFormAtKm(12);
    app.server.setFault({ type });

    await sendRequest(app);
    await app.advanceTime(waitMs);
    await app.press('Call emergency number');

    expect(screen.getByText('Request not sent')).toBeOnTheScreen();
    expect(app.fakes.linking.dialedNumbers).toEqual(['112']);
  },
);

it('sends the kind, direction, phone and position of a stopped car', async () => {
  const app = await renderFormAtKm(12);
  await app.press(screen.getByRole('radio', { name: 'Medical' }));
  await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));

  await sendRequest(app);

  expect(app.server.data.rescues).toMatchObject([
    { kind: 'medical', direction: 'E', phone: '+390001112222', km: 12, accuracyM: 8 },
  ]);
});

it('sends nothing when the confirmation is cancelled', async () => {
  const app = await renderFormAtKm(12);
  await openConfirmation(app);

  await app.press('Cancel');

  expect(app.server.getRequests('/rescue')).toEqual([]);
});

it('offers the emergency call inside the confirmation, which covers the footer', async () => {
  const app = await renderFormAtKm(12);

  await openConfirmation(app);

  expect(screen.getByRole('button', CALL_BUTTON)).toBeOnTheScreen();
});

it('names the number when the phone cannot dial it', async () => {
  const app = await renderApp({ route: 'Rescue' });
  app.fakes.linking.shouldFail = true;

  await app.press('Call emergency number');

  expect(screen.getByText('Could not start the call. Dial 112 yourself.')).toBeOnTheScreen();
});

describe('phone number', () => {
  it.each([
    ['', 'Enter a number, so that the operator can call you.'],
    ['12345', 'Enter 6 to 15 digits. It may start with +.'],
  ])('is refused as %j', async (input, message) => {
    const app = await renderFormAtKm(12);
    await app.enterText(PHONE_LABEL, input);

    await app.press('Request rescue');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is remembered for the next request', async () => {
    const app = await renderApp({ route: 'Rescue' });
    const id = await sendRescue(app, { phone: '000111222' });
    await app.runAction(() => app.server.setRescueStatus(id, 'closed'));
    await app.restart();

    await app.press('New request');

    expect(screen.getByLabelText(PHONE_LABEL)).toHaveDisplayValue('000111222');
  });
});

describe('direction', () => {
  it('is not guessed from the position of a stopped car', async () => {
    await renderFormAtKm(12);

    expect(screen.getByRole('radio', { name: 'Not sure' })).toBeChecked();
  });

  it('is preselected when tracking knew it', async () => {
    const app = await renderApp({ route: 'More' });
    await app.drive({ fromKm: 12.1, toKm: 12 });

    await app.press(/^Request rescue/);

    expect(screen.getByRole('radio', { name: 'To Eastfield' })).toBeChecked();
  });
});

describe('GPS position', () => {
  it('follows each fix', async () => {
    const app = await renderFormAtKm(12);

    await app.emitFix({ km: 12.1, speedKmh: 0 });

    expect(screen.getByText(/· km 12\.1$/)).toBeOnTheScreen();
  });

  it('is current for 15 s and no longer', async () => {
    const app = await renderFormAtKm(12);

    await app.advanceTime(15 * SECOND_MS);
    expect(screen.getByText(/· km 12\.0$/)).toBeOnTheScreen();
    await app.advanceTime(SECOND_MS);

    expect(screen.getByText(/^No GPS signal. Last position/)).toBeOnTheScreen();
  });

  it("is used although the phone's clock is an hour ahead of the satellites", async () => {
    const app = await renderApp({ route: 'Rescue' });

    await app.emitFix({ km: 12, speedKmh: 0, timestampMs: Date.now() - HOUR_MS });

    expect(screen.getByText(/· km 12\.0$/)).toBeOnTheScreen();
  });

  it('is sent without a km away from the road', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.emitFix({ km: 12, speedKmh: 0, offsetM: 900 });

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ km: null }]);
  });

  it('must exist before the request can be confirmed', async () => {
    const app = await renderApp({ route: 'Rescue' });

    await openConfirmation(app);

    expect(screen.getByRole('button', { name: /^Send request/ })).toBeDisabled();
  });

  it('can be allowed from the form', async () => {
    const app = await renderApp({ route: 'Rescue', permissions: DENIED_PERMISSIONS });

    await app.press('Turn on location');

    expect(app.fakes.permissions.requestedNames).toEqual(['location']);
  });
});

describe('manual position', () => {
  it('can be a km post, without location permission', async () => {
    const app = await renderApp({ route: 'Rescue', permissions: DENIED_PERMISSIONS });
    await enterKmPost(app, '17,5');

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ km: 17.5, accuracyM: 100 }]);
  });

  it('can be a section between two junctions', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.press('Enter position');
    await app.press(screen.getByRole('radio', { name: 'Between junctions' }));
    await app.press(/^Bravo – Charlie/);

    await sendRequest(app);

    expect(app.server.data.rescues).toMatchObject([{ km: 7.5, accuracyM: 2500 }]);
  });

  it('must lie on the road', async () => {
    const app = await renderApp({ route: 'Rescue' });

    await enterKmPost(app, '31');

    expect(screen.getByText('Enter a km between 0 and 30.')).toBeOnTheScreen();
  });

  it('takes precedence over later fixes', async () => {
    const app = await renderFormAtKm(12);
    await enterKmPost(app, '17,5');

    await app.emitFix({ km: 12, speedKmh: 0 });

    expect(screen.getByText(/· km 17\.5$/)).toBeOnTheScreen();
  });

  it('is replaced by the GPS position on request', async () => {
    const app = await renderFormAtKm(12);
    await enterKmPost(app, '17,5');
    await app.press('Change position');

    await app.press('Use my GPS position');

    expect(screen.getByText(/· km 12\.0$/)).toBeOnTheScreen();
  });

  it('is entered with the emergency call on screen', async () => {
    const app = await renderApp({ route: 'Rescue' });

    await app.press('Enter position');

    expect(screen.getByRole('button', CALL_BUTTON)).toBeOnTheScreen();
  });

  it('returns to the filled form on Back', async () => {
    const app = await renderApp({ route: 'Rescue' });
    await app.enterText(PHONE_LABEL, '000111222');
    await app.press('Enter position');

    await app.press('Back');

    expect(screen.getByLabelText(PHONE_LABEL)).toHaveDisplayValue('000111222');
  });
});
