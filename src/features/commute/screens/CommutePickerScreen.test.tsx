import { screen } from '@testing-library/react-native';

import {
  createCheckpoint,
  createEvent,
  createTravelTimes,
} from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createForkedTestRoadSegments, FORKED_TEST_ROAD } from '../../../../dev/testing/testRoad';
import { MINUTE_MS } from '../../../shared/constants/units';

const FORKED_ROAD = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };

async function chooseCommute(app: RenderedApp, entry: string, exit: string) {
  await app.press(/Set up My commute/);
  await app.press(new RegExp(entry));
  await app.press(new RegExp(exit));
  await app.press('Save commute');
}

it('shows the chosen commute on Home with its total and delay', async () => {
  const app = await renderApp({
    data: { travelTimes: createTravelTimes({ 'w-bravo-charlie': { minutes: 10 } }) },
  });

  await chooseCommute(app, 'Bravo', 'Delta');

  expect(screen.getByRole('button', { name: /Bravo › Delta/ })).toHaveTextContent(
    /13 min.*\+7 min/,
  );
});

it('counts only the events and checkpoints on the commute', async () => {
  const app = await renderApp({
    data: {
      events: [
        createEvent({ startKm: 7 }),
        createEvent({ startKm: 20 }),
        createEvent({ direction: 'E', startKm: 7 }),
      ],
      checkpoints: [6, 12, 25]
        .map(km => createCheckpoint({ km }))
        .concat(createCheckpoint({ direction: 'E', km: 8 })),
    },
  });

  await chooseCommute(app, 'Bravo', 'Delta');

  expect(screen.getByText('1 accident · 2 checkpoints')).toBeOnTheScreen();
});

it('shows the commute with its length on Travel times', async () => {
  const app = await renderApp({ route: 'TravelTimes' });

  await chooseCommute(app, 'Bravo', 'Delta');

  expect(screen.getByText('10 km · no events · 0 checkpoints')).toBeOnTheScreen();
});

it('offers the junctions of a branch', async () => {
  const app = await renderApp({ data: FORKED_ROAD });

  await chooseCommute(app, 'Charlie', 'Hotel');

  expect(screen.getByText('Charlie › Hotel')).toBeOnTheScreen();
});

it('explains that no trip joins the two arms of a fork', async () => {
  const app = await renderApp({ route: 'CommutePicker', data: FORKED_ROAD });

  await app.press(/Echo/);
  await app.press(/Hotel/);

  expect(screen.getByText(/No trip leads from Echo to Hotel/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save commute' })).toBeDisabled();
});

it('cannot be saved with one junction as both entry and exit', async () => {
  const app = await renderApp({ route: 'CommutePicker' });

  await app.press(/Bravo/);
  await app.press(/Bravo/);

  expect(screen.getByRole('button', { name: 'Save commute' })).toBeDisabled();
});

it('survives a feed version change and a restart', async () => {
  const app = await renderApp();
  await chooseCommute(app, 'Bravo', 'Delta');
  app.server.changeVersion();

  await app.restart();

  expect(screen.getByText('Bravo › Delta')).toBeOnTheScreen();
});

it('asks again when a junction is gone', async () => {
  const app = await renderApp();
  await chooseCommute(app, 'Bravo', 'Golf');
  app.server.data.segments = app.server.data.segments.filter(
    segment => !segment.id.includes('golf'),
  );

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('Choose your commute again')).toBeOnTheScreen();
});

it('does not prompt again on Home after "Not now"', async () => {
  const app = await renderApp();
  await app.press('Not now');

  await app.restart();

  expect(screen.queryByText('Set up My commute')).not.toBeOnTheScreen();
});

it('can be removed', async () => {
  const app = await renderApp({ route: 'TravelTimes' });
  await chooseCommute(app, 'Bravo', 'Delta');
  await app.press(/Bravo › Delta/);
  await app.press('Edit my commute');

  await app.press('Remove commute');

  expect(screen.getByText('Set up My commute')).toBeOnTheScreen();
});
