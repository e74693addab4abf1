import { screen } from '@testing-library/react-native';

import { DENIED_PERMISSIONS } from '../../../../dev/fakes/location';
import { createEvent, createTravelTimes, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS } from '../../../shared/constants/units';

const SOS_BUTTON = { name: 'SOS: request rescue' };

function getDrivingButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: /^Driving display/ });
}

it('acceptance check 1: with every permission skipped, Home shows events and says that location is off', async () => {
  const app = await renderApp({
    data: { events: [createEvent()] },
    settings: { hasCompletedOnboarding: false },
    permissions: DENIED_PERMISSIONS,
  });

  await app.press('Not now');
  await app.press('Not now');
  await app.press('Not now');

  expect(screen.getByRole('button', { name: /^Accident · Towards Westport/ })).toBeOnTheScreen();
  expect(screen.getByText('Location is off: no alerts')).toBeOnTheScreen();
  expect(getDrivingButton()).toBeDisabled();
});

describe('event banner', () => {
  it('counts the active events and names the most serious type', async () => {
    const events = [createEvent({ type: 'roadwork' }), createEvent({ type: 'accident' })];

    await renderApp({ data: { events } });

    expect(screen.getByRole('button', { name: /2 active events/ })).toHaveTextContent(/1 accident/);
  });

  it('says that there are no events, live', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: /No active events/ })).toHaveTextContent(/Live/);
  });

  it('says that the feed has stopped, instead of "Live"', async () => {
    const travelTimes = createTravelTimes().map(time => ({
      ...time,
      updatedAt: getIsoTime(-HOUR_MS),
    }));

    await renderApp({ data: { travelTimes } });

    expect(screen.getByRole('button', { name: /No recent event data/ })).toHaveTextContent(
      /stopped/,
    );
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('is not live while the source of events has stopped, even with an event', async () => {
    await renderApp({ data: { events: [createEvent()], staleSections: ['events'] } });

    expect(screen.getByRole('button', { name: /1 active event/ })).toHaveTextContent(/stopped/);
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('names a subtype, not its type', async () => {
    await renderApp({
      data: { events: [createEvent({ type: 'other', subtype: 'wrong_way_driver' })] },
    });

    expect(screen.getByText(/1 wrong-way driver/)).toBeOnTheScreen();
  });

  it('does not claim that there are no events when they failed to load', async () => {
    await renderApp({
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }, '/events'),
    });

    expect(screen.getByText('Events unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('No active events')).toBeNull();
  });
});

describe('limitation banner', () => {
  it.each([
    [{ location: 'approximate' }, /Precise location is off/],
    [{ backgroundLocation: 'denied' }, /Background location is off/],
    [{ notifications: 'denied' }, /Notifications are off/],
  ] as const)('explains %j', async (permissions, expectedText) => {
    await renderApp({ permissions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the phone's settings when location is blocked", async () => {
    const app = await renderApp({ permissions: { location: 'blocked' } });

    await app.press(/Location is off/);

    expect(app.fakes.permissions.openedSettingsPages).toEqual(['app']);
  });
});

describe('panel', () => {
  it("shows a direction's total and delay", async () => {
    const travelTimes = createTravelTimes({ 'w-alpha-bravo': { minutes: 9 } });

    await renderApp({ data: { travelTimes } });

    expect(screen.getByRole('button', { name: /^To(wards)? Westport/ })).toHaveTextContent(
      /24 min/,
    );
    expect(screen.getByText('+6 min')).toBeOnTheScreen();
  });

  it('says that a total includes a closed section', async () => {
    const travelTimes = createTravelTimes({ 'w-alpha-bravo': { speedState: 'closed' } });

    await renderApp({ data: { travelTimes } });

    expect(screen.getByRole('button', { name: /^To(wards)? Westport/ })).toHaveTextContent(
      /Partly closed/,
    );
  });

  it('opens Travel times from a total', async () => {
    const app = await renderApp();

    await app.press(/^To(wards)? Westport/);

    expect(screen.getByRole('heading', { name: 'Travel times' })).toBeOnTheScreen();
  });

  it('explains that the driving display needs the road', async () => {
    await renderApp();

    expect(getDrivingButton()).toBeDisabled();
    expect(getDrivingButton()).toHaveAccessibleName(/Available once you are on the road/);
  });

  it('explains that the driving display needs location', async () => {
    await renderApp({ permissions: DENIED_PERMISSIONS });

    expect(getDrivingButton()).toHaveAccessibleName(/Needs your location/);
  });

  it('shows the reason when the disabled driving display is pressed', async () => {
    const app = await renderApp();

    await app.press(getDrivingButton());

    expect(screen.getByText(/Available once you are on the road/)).toBeOnTheScreen();
  });

  it('enables the driving display on the road', async () => {
    const app = await renderApp();

    await app.drive({ fromKm: 1, toKm: 1.1 });

    expect(getDrivingButton()).toBeEnabled();
  });
});

describe('without data', () => {
  it('shows the loading state, with SOS and no warning', async () => {
    await renderApp({ beforeLaunch: ({ server }) => server.setFault({ type: 'no_answer' }) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', SOS_BUTTON)).toBeEnabled();
    expect(screen.queryByText(/No road data/)).toBeNull();
  });

  it('shows a first-load failure, with SOS and its effect on alerts', async () => {
    await renderApp({ beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }) });

    expect(screen.getByText('Could not load the road')).toBeOnTheScreen();
    expect(screen.getByRole('button', SOS_BUTTON)).toBeEnabled();
    expect(screen.getByText('No road data yet: no alerts')).toBeOnTheScreen();
  });

  it('does not say "No active events" for a road that has no sections', async () => {
    await renderApp({ data: { segments: [], travelTimes: [] } });

    expect(screen.getByText('No road published yet')).toBeOnTheScreen();
    expect(screen.queryByText('No active events')).toBeNull();
  });

  it('loads the road and its events on retry', async () => {
    const app = await renderApp({
      data: { events: [createEvent()] },
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
    });
    app.server.clearFaults();

    await app.press('Try again');

    expect(screen.getByRole('button', { name: /^Accident/ })).toBeOnTheScreen();
  });
});

describe('cached data', () => {
  it('shows its age when offline', async () => {
    const app = await renderApp();

    await app.setOnline(false);

    expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  });

  it('fills Home on a warm start while the server has not answered', async () => {
    const app = await renderApp({ data: { events: [createEvent()] } });
    app.server.setFault({ type: 'no_answer' });

    await app.restart();

    expect(screen.getByRole('button', { name: /^Accident/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^To(wards)? Westport/ })).toHaveTextContent(
      /18 min/,
    );
  });

  it('fills Home a week later while the server has not answered, with its date', async () => {
    const app = await renderApp({ data: { events: [createEvent()] } });
    app.server.setFault({ type: 'no_answer' });

    await app.restart({ afterMs: 7 * DAY_MS });

    expect(screen.getByRole('button', { name: /^Accident/ })).toBeOnTheScreen();
    expect(screen.getByText('Last updated 12 May, 08:00')).toBeOnTheScreen();
  });
});
