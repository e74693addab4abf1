import { screen } from '@testing-library/react-native';

import { createEvent, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import type { TrafficEvent } from '../../../shared/api/types';
import { HOUR_MS, MINUTE_MS } from '../../../shared/constants/units';

function createNightClosure(): TrafficEvent {
  return createEvent({
    type: 'closure',
    description: 'Resurfacing',
    startedAt: getIsoTime(14 * HOUR_MS),
    endsAt: getIsoTime(22 * HOUR_MS),
  });
}

function renderPlannedEvents(plannedEvents = [createNightClosure()]): Promise<RenderedApp> {
  return renderApp({ route: 'Events', data: { plannedEvents } });
}

it('lists a planned event with its day and hours', async () => {
  await renderPlannedEvents();

  expect(screen.getByRole('heading', { name: 'Planned' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Closure/ })).toHaveTextContent(
    /tonight.*22:00–06:00. Resurfacing/,
  );
});

it('does not count a planned event as active', async () => {
  await renderPlannedEvents();

  expect(screen.getByText('No active events')).toBeOnTheScreen();
});

it('opens a pressed planned event on the map', async () => {
  const app = await renderPlannedEvents();

  await app.press(/^Closure/);

  expect(screen.getByRole('heading', { name: 'Closure · planned' })).toBeOnTheScreen();
});

it('shows a newly planned event after the next poll', async () => {
  const app = await renderPlannedEvents([]);
  app.server.data.plannedEvents = [createNightClosure()];

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('tonight')).toBeOnTheScreen();
});

it('does not download an unchanged list again, also after a restart', async () => {
  const app = await renderPlannedEvents();

  await app.restart({ afterMs: HOUR_MS });

  expect(screen.getByText('tonight')).toBeOnTheScreen();
  expect(app.server.getRequests('/events/planned')).toHaveLength(1);
});
