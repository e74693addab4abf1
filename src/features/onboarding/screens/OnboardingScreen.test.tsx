import { screen } from '@testing-library/react-native';

import { DENIED_PERMISSIONS } from '../../../../dev/fakes/location';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import type { Permissions } from '../../../shared/services';

/** `answers` are what the driver replies to the phone's dialogs. The default is to allow. */
async function renderFirstLaunch(answers: Partial<Permissions> = {}): Promise<RenderedApp> {
  const app = await renderApp({
    settings: { hasCompletedOnboarding: false },
    permissions: DENIED_PERMISSIONS,
  });
  Object.assign(app.fakes.permissions.answers, answers);
  return app;
}

async function skipCards(app: RenderedApp, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await app.press('Not now');
  }
}

describe('OnboardingScreen', () => {
  it('asks for location, background location and notifications, in that order', async () => {
    const app = await renderFirstLaunch();

    await app.press('Allow location');
    await app.press('Allow all the time');
    await app.press('Allow notifications');

    expect(app.fakes.permissions.requestedNames).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
  });

  it('leads to Home without a request when every card is skipped', async () => {
    const app = await renderFirstLaunch();

    await skipCards(app, 3);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
    expect(app.fakes.permissions.requestedNames).toEqual([]);
  });

  it('is shown only once', async () => {
    const app = await renderFirstLaunch();
    await skipCards(app, 3);

    await app.restart();

    expect(screen.queryByLabelText(/^Step /)).not.toBeOnTheScreen();
  });

  it('moves on after a refusal', async () => {
    const app = await renderFirstLaunch({ location: 'denied' });

    await app.press('Allow location');

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('asks for a skipped location before background location', async () => {
    const app = await renderFirstLaunch();
    await skipCards(app, 1);

    await app.press('Allow all the time');

    expect(app.fakes.permissions.requestedNames).toEqual(['location', 'backgroundLocation']);
  });

  it('does not ask for background location when location is refused', async () => {
    const app = await renderFirstLaunch({ location: 'denied' });
    await skipCards(app, 1);

    await app.press('Allow all the time');

    expect(app.fakes.permissions.requestedNames).toEqual(['location']);
  });

  it('explains why an approximate location is not enough', async () => {
    const app = await renderFirstLaunch({ location: 'approximate' });

    await app.press('Allow location');

    expect(screen.getByText(/approximate location cannot tell/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow precise location' })).toBeOnTheScreen();
  });

  it('stops asking for a precise location once it is granted on the second card', async () => {
    const app = await renderFirstLaunch({ location: 'approximate', backgroundLocation: 'denied' });
    await skipCards(app, 1);
    await app.press('Allow all the time');
    app.fakes.permissions.answers.location = 'granted';

    await app.press('Allow precise location');

    expect(screen.queryByText(/approximate location cannot tell/)).not.toBeOnTheScreen();
  });

  it("offers the phone's settings for a blocked permission", async () => {
    const app = await renderFirstLaunch({ location: 'blocked' });
    await app.press('Allow location');

    await app.press('Open phone settings');

    expect(app.fakes.permissions.openedSettingsPages).toEqual(['app']);
  });

  it('lets the driver skip a blocked permission', async () => {
    const app = await renderFirstLaunch({ location: 'blocked' });
    await app.press('Allow location');

    await skipCards(app, 1);

    expect(screen.getByRole('button', { name: 'Allow all the time' })).toBeOnTheScreen();
  });

  it("confirms a permission that was granted in the phone's settings", async () => {
    const app = await renderFirstLaunch({ location: 'blocked' });
    await app.press('Allow location');
    await app.setForeground(false);
    app.fakes.permissions.setPermissions({ location: 'granted' });

    await app.setForeground(true);

    expect(screen.getByText('Location is allowed.')).toBeOnTheScreen();
  });
});
