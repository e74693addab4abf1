import { screen } from '@testing-library/react-native';

import type { MockData } from '../../../../dev/mock-server/mockData';
import { createEvent, createTravelTime } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import { colors } from '../../../shared/constants/theme';

const segments = createForkedTestRoadSegments();

function renderForkedRoad(data: Partial<MockData> = {}): Promise<RenderedApp> {
  const travelTimes = segments.map(({ id }) => createTravelTime({ segmentId: id }));
  return renderApp({ data: { road: FORKED_TEST_ROAD, segments, travelTimes, ...data } });
}

function selectHarbour(app: RenderedApp): Promise<void> {
  return app.press(screen.getByRole('radio', { name: 'Harbour' }));
}

it('draws every section of the main line and the branch once', async () => {
  const app = await renderForkedRoad();

  expect(app.map.getPolylines().filter(({ color }) => color === colors.success)).toHaveLength(
    segments.length,
  );
});

it('shows the totals of the chosen branch', async () => {
  const app = await renderForkedRoad();

  await selectHarbour(app);

  expect(screen.getByRole('button', { name: /^To(wards)? Harbour/ })).toHaveTextContent(/15 min/);
  expect(screen.getByRole('button', { name: /^To(wards)? Eastfield/ })).toHaveTextContent(/15 min/);
});

it('remembers the chosen branch', async () => {
  const app = await renderForkedRoad();
  await selectHarbour(app);

  await app.restart();

  expect(screen.getByRole('radio', { name: 'Harbour' })).toBeChecked();
});

it('lists the sections of every branch in Travel times', async () => {
  const app = await renderForkedRoad();

  await app.press(/^To(wards)? Westport/);

  expect(screen.getByText('Foxtrot › Golf')).toBeOnTheScreen();
  expect(screen.getByText('Delta › India')).toBeOnTheScreen();
});

it("names the branch in an event's sheet", async () => {
  const app = await renderForkedRoad({
    events: [createEvent({ branch: TEST_BRANCH, direction: 'E', startKm: 7 })],
  });

  await app.press(/^Accident/);

  expect(screen.getByText('From Harbour · India › Hotel')).toBeOnTheScreen();
});

it('has no switch on a road without branches', async () => {
  await renderApp();

  expect(screen.queryByRole('radio')).toBeNull();
});
