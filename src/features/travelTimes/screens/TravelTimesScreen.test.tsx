import { screen } from '@testing-library/react-native';

import { createTravelTimes, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { TravelTime } from '../../../shared/api/types';
import { DAY_MS, MINUTE_MS } from '../../../shared/constants/units';

function renderWithFirstSection(overrides: Partial<TravelTime>) {
  return renderApp({
    route: 'TravelTimes',
    data: { travelTimes: createTravelTimes({ 'w-alpha-bravo': overrides }) },
  });
}

it("shows a section's minutes, free-flow reference and trend", async () => {
  await renderWithFirstSection({
    minutes: 9,
    freeFlowMinutes: 2,
    speedState: 'queued',
    trend: 'increasing',
  });

  expect(screen.getByText('9 min')).toBeOnTheScreen();
  expect(screen.getByText('Queued · 2 min when clear')).toBeOnTheScreen();
  expect(screen.getByLabelText('Getting slower')).toBeOnTheScreen();
});

it('lists the chosen direction in driving order', async () => {
  const app = await renderApp({ route: 'TravelTimes' });

  await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));

  expect(screen.getAllByText(/›/)[0]).toHaveTextContent('Golf › Foxtrot');
});

it("opens on the driver's direction", async () => {
  const app = await renderApp({ route: 'TravelTimes' });

  await app.drive({ fromKm: 10, toKm: 9.9 });

  expect(screen.getByRole('radio', { name: 'To Eastfield' })).toBeChecked();
});

it('shows "n/a" for a stale section, and says so beside the total', async () => {
  await renderWithFirstSection({ updatedAt: getIsoTime(-16 * MINUTE_MS) });

  expect(screen.getByText('n/a')).toBeOnTheScreen();
  expect(screen.getByText('Partly estimated')).toBeOnTheScreen();
});

it('estimates the total when one section has never had data', async () => {
  await renderApp({ route: 'TravelTimes', data: { travelTimes: createTravelTimes().slice(1) } });

  expect(screen.getByText('18 min')).toBeOnTheScreen();
  expect(screen.getByText('Partly estimated')).toBeOnTheScreen();
});

it('shows a total that is the sum of its rows', async () => {
  const travelTimes = createTravelTimes().map(time => ({
    ...time,
    minutes: 0.7,
    freeFlowMinutes: 0.7,
  }));

  await renderApp({ route: 'TravelTimes', data: { travelTimes } });

  expect(screen.getAllByText('1 min')).toHaveLength(6);
  expect(screen.getByText('6 min')).toBeOnTheScreen();
});

it('shows a closed section, and says so beside the total', async () => {
  await renderWithFirstSection({ speedState: 'closed' });

  expect(screen.getByText('Closed · 3 min when clear')).toBeOnTheScreen();
  expect(screen.getByText('Partly closed')).toBeOnTheScreen();
});

it('says that the feed has stopped when every time is stale', async () => {
  const app = await renderApp({ route: 'TravelTimes' });

  await app.restart({ afterMs: 17 * MINUTE_MS });

  expect(screen.getByText("The operator's data has stopped updating")).toBeOnTheScreen();
});

it('does not say "Live" while a changed road fails to load', async () => {
  const app = await renderApp({ route: 'TravelTimes' });
  app.server.changeVersion();
  app.server.setFault({ type: 'unreachable' }, '/static');

  await app.skipTime(MINUTE_MS);

  expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

it('has an empty state', async () => {
  await renderApp({ route: 'TravelTimes', data: { travelTimes: [] } });

  expect(screen.getByText('No travel times yet')).toBeOnTheScreen();
});

it('shows a skeleton during the first load', async () => {
  await renderApp({
    route: 'TravelTimes',
    beforeLaunch: ({ server }) => server.setFault({ type: 'no_answer' }),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads on "Try again" after a failed first load', async () => {
  const app = await renderApp({
    route: 'TravelTimes',
    beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
  });
  app.server.clearFaults();

  await app.press('Try again');

  expect(screen.getByText('Alpha › Bravo')).toBeOnTheScreen();
});

it('shows the cached sections with their age offline a week later', async () => {
  const app = await renderApp({ route: 'TravelTimes' });
  await app.setOnline(false);

  await app.restart({ afterMs: 7 * DAY_MS });

  expect(screen.getByText('Alpha › Bravo')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 12 May, 08:00')).toBeOnTheScreen();
});
