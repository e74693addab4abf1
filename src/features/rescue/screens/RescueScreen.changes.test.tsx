import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { PHONE_LABEL } from '../../../../dev/testing/rescueFormActions';
import { sendRescue } from '../../../../dev/testing/submissionActions';

async function renderSentRequest(): Promise<RenderedApp> {
  const app = await renderApp({ route: 'Rescue' });
  await sendRescue(app);
  return app;
}

async function correctPhoneNumber(app: RenderedApp): Promise<void> {
  await app.press(/^\+390000000000/);
  await app.enterText(PHONE_LABEL, '000 111 222');
  await app.press('Send changes');
}

async function cancelRequest(app: RenderedApp): Promise<void> {
  await app.press('Cancel request');
  await app.finishAnimations();
  await app.press('I no longer need help');
}

it.each([
  'Request 1, sent today at 08:00',
  'Test Expressway · km 16.9',
  'Breakdown',
  '+390000000000',
])('a sent request shows "%s"', async text => {
  await renderSentRequest();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('a correction', () => {
  it('of the position reaches the desk', async () => {
    const app = await renderSentRequest();

    await app.press(/km 16\.9/);
    await app.enterText('Number on the nearest km sign', '21');
    await app.press('Use this position');

    expect(app.server.data.rescues).toMatchObject([{ km: 21 }]);
  });

  it('of the kind reaches the desk', async () => {
    const app = await renderSentRequest();

    await app.press('Edit');
    await app.press(screen.getByRole('radio', { name: 'Medical' }));
    await app.press('Send changes');

    expect(app.server.data.rescues).toMatchObject([{ kind: 'medical' }]);
  });

  it('of the phone number does not move the request to the current GPS position', async () => {
    const app = await renderSentRequest();
    await app.drive({ fromKm: 20.1, toKm: 20 });

    await correctPhoneNumber(app);

    expect(app.server.data.rescues).toMatchObject([
      { phone: '000111222', km: 16.9, direction: 'W' },
    ]);
  });

  it('is said to be unsent offline', async () => {
    const app = await renderSentRequest();
    await app.setOnline(false);

    await correctPhoneNumber(app);

    expect(screen.getByText(/^The operator may not have your change yet/)).toBeOnTheScreen();
  });

  it('is confirmed once it has arrived', async () => {
    const app = await renderSentRequest();
    await app.setOnline(false);
    await correctPhoneNumber(app);

    await app.setOnline(true);

    expect(screen.getByText('Your change reached the operator at 08:00.')).toBeOnTheScreen();
  });

  it('is abandoned on Back', async () => {
    const app = await renderSentRequest();
    await app.press('Edit');

    await app.press('Back');

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });
});

describe('a cancellation', () => {
  it('is shown once the server has it', async () => {
    const app = await renderSentRequest();

    await cancelRequest(app);

    expect(screen.getByText('Request cancelled')).toBeOnTheScreen();
  });

  it('is not claimed offline', async () => {
    const app = await renderSentRequest();
    await app.setOnline(false);

    await cancelRequest(app);

    expect(screen.getByText(/^Not cancelled yet, so help may still come/)).toBeOnTheScreen();
  });

  it('is not sent without its confirmation', async () => {
    const app = await renderSentRequest();
    await app.press('Cancel request');
    await app.finishAnimations();

    await app.press('Keep the request');

    expect(app.server.data.rescues).toMatchObject([{ status: 'sent' }]);
  });
});
