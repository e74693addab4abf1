import { fireEvent, screen } from '@testing-library/react-native';

import { DENIED_PERMISSIONS } from '../../../../dev/fakes/location';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { TestPhoneOptions } from '../../../../dev/testing/testPhone';

describe('the settings', () => {
  it.each([
    { name: 'Alert sound', expected: { soundOn: false } },
    { name: 'Spoken alerts', expected: { spokenAlerts: true } },
    { name: 'Mobile checkpoints', expected: { mobileAlerts: false } },
    { name: 'Hazard alerts', expected: { hazardAlerts: false } },
    { name: 'Background alerts', expected: { backgroundAlerts: false } },
    { name: 'Automatic start', expected: { automaticStart: false } },
    { name: 'Data saver', expected: { dataSaver: true } },
  ])('toggle $name from its default', async ({ name, expected }) => {
    const app = await renderApp({ route: 'Settings' });

    await app.press(screen.getByRole('switch', { name }));

    expect(app.runtime.store.settings.getState()).toMatchObject(expected);
  });

  it('keep the alert distance across a restart', async () => {
    const app = await renderApp({ route: 'Settings' });

    await app.press(screen.getByRole('radio', { name: '800 m' }));
    await app.restart();

    expect(screen.getByRole('radio', { name: '800 m' })).toBeChecked();
  });

  it('change the language at once', async () => {
    const app = await renderApp({ route: 'Settings' });

    await app.press(screen.getByRole('radio', { name: 'Italiano' }));

    expect(screen.getByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
  });

  it.each([
    { automaticStart: true, note: /No need to open Corsia/ },
    { automaticStart: false, note: /Open Corsia before each trip/ },
  ])('say $note with automaticStart $automaticStart', async ({ automaticStart, note }) => {
    await renderApp({ route: 'Settings', settings: { automaticStart } });

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  it('omit the automatic start note without background location', async () => {
    await renderApp({ route: 'Settings', permissions: { backgroundLocation: 'denied' } });

    expect(screen.queryByText(/No need to open Corsia/)).not.toBeOnTheScreen();
  });

  it('hide automatic start while background alerts are off', async () => {
    await renderApp({ route: 'Settings', settings: { backgroundAlerts: false } });

    expect(screen.queryByRole('switch', { name: 'Automatic start' })).not.toBeOnTheScreen();
  });
});

describe('the test tone', () => {
  it('plays at the volume just set', async () => {
    const app = await renderApp({ route: 'Settings' });

    await app.runAction(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', 35));
    await app.press('Test');

    expect(app.fakes.sound.playedTones).toMatchObject([{ volume: 0.35 }]);
  });

  it('says so when it cannot be played', async () => {
    const app = await renderApp({ route: 'Settings' });
    app.fakes.sound.mediaVolume = 0;

    await app.press('Test');

    expect(screen.getByText(/Check the phone's media volume/)).toBeOnTheScreen();
  });
});

describe('the alert limitations', () => {
  it('are absent when nothing prevents alerts', async () => {
    await renderApp({ route: 'Settings' });

    expect(screen.queryByText(/^Alerts (are off|only work|cannot)/)).not.toBeOnTheScreen();
  });

  it.each([
    { permissions: { location: 'denied' }, message: /cannot use your location/ },
    { permissions: { location: 'approximate' }, message: /approximate location/ },
    { permissions: { backgroundLocation: 'denied' }, message: /only work while Corsia is open/ },
    { permissions: { notifications: 'denied' }, message: /because notifications are off/ },
  ] as const)('explain $permissions', async ({ permissions, message }) => {
    await renderApp({ route: 'Settings', permissions });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each<[string, TestPhoneOptions]>([
    ['location is denied', { permissions: DENIED_PERMISSIONS }],
    [
      'location is denied and battery use is restricted',
      {
        permissions: DENIED_PERMISSIONS,
        beforeLaunch: ({ fakes }) => fakes.power.state.setState({ isBackgroundRestricted: true }),
      },
    ],
    [
      'the road has not loaded',
      {
        permissions: { backgroundLocation: 'denied' },
        beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
      },
    ],
  ])('do not say that alerts work in the open app while %s', async (_name, options) => {
    await renderApp({ route: 'Settings', ...options });

    expect(screen.queryByText(/only work while Corsia is open/)).not.toBeOnTheScreen();
  });

  it('disappear once their action has obtained the permission', async () => {
    const app = await renderApp({ route: 'Settings', permissions: { notifications: 'denied' } });

    await app.press('Allow notifications');

    expect(screen.queryByText(/because notifications are off/)).not.toBeOnTheScreen();
  });

  it("lead to the phone's settings for a blocked permission", async () => {
    const app = await renderApp({
      route: 'Settings',
      permissions: { backgroundLocation: 'blocked' },
    });

    await app.press('Allow all the time');
    await app.press('Continue');

    expect(app.fakes.permissions.openedSettingsPages).toEqual(['app']);
  });

  it.each([
    [{ isBatterySaverOn: true }, 'Open Battery Saver', 'batterySaver'],
    [{ isBackgroundRestricted: true }, 'Open app settings', 'app'],
  ])('offer for %j the action "%s"', async (restrictions, action, expectedPage) => {
    const app = await renderApp({
      route: 'Settings',
      beforeLaunch: ({ fakes }) => fakes.power.state.setState(restrictions),
    });

    await app.press(action);

    expect(app.fakes.permissions.openedSettingsPages).toEqual([expectedPage]);
  });

  it('include a permission that was revoked while the app was in the background', async () => {
    const app = await renderApp({ route: 'Settings' });
    await app.setForeground(false);
    app.fakes.permissions.setPermissions({ location: 'blocked' });

    await app.setForeground(true);

    expect(screen.getByText(/cannot use your location/)).toBeOnTheScreen();
  });
});
