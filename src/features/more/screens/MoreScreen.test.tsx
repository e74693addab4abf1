import { screen } from '@testing-library/react-native';

import {
  createEvent,
  createFuelPrice,
  createServiceArea,
  createTravelTimes,
  getIsoTime,
} from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { createStoredReport } from '../../../../dev/testing/submissionFactories';
import { DAY_MS } from '../../../shared/constants/units';

function setCommute(app: RenderedApp): Promise<void> {
  const junctions = { entry: 'Alpha', exit: 'Charlie' };
  return app.runAction(() => app.runtime.store.commute.setState({ junctions }));
}

describe('MoreScreen', () => {
  it.each([
    ['Request rescue', /rescue/i],
    ['Travel times', 'Travel times'],
    ['Service areas', 'Service areas'],
    ['Weather', 'Weather'],
    ['Report to operator', 'Report to operator'],
    ['My reports', 'My reports'],
    ['Settings', 'Settings'],
    ['About Corsia', 'About Corsia'],
  ])('opens %s', async (row, heading) => {
    const app = await renderApp({ route: 'More' });

    await app.press(row);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it("shows the commute's time", async () => {
    const app = await renderApp({ route: 'More' });

    await setCommute(app);

    expect(screen.getByText('Alpha › Charlie, 6 min')).toBeOnTheScreen();
  });

  it('shows no time for a commute with a closed section', async () => {
    const travelTimes = createTravelTimes({ 'w-alpha-bravo': { speedState: 'closed' } });
    const app = await renderApp({ route: 'More', data: { travelTimes } });

    await setCommute(app);

    expect(screen.getByText('Alpha › Charlie')).toBeOnTheScreen();
  });

  it('shows no time for a commute whose exit is closed', async () => {
    const events = [createEvent({ type: 'closure', scope: 'exit', startKm: 10 })];
    const app = await renderApp({ route: 'More', data: { events } });

    await setCommute(app);

    expect(screen.getByText('Alpha › Charlie')).toBeOnTheScreen();
  });

  it('shows the lowest petrol price that is not outdated', async () => {
    const outdatedPrice = createFuelPrice({ eurPerLitre: 1.5, updatedAt: getIsoTime(-8 * DAY_MS) });
    const serviceAreas = [
      createServiceArea(),
      createServiceArea({ km: 20, prices: [outdatedPrice] }),
    ];

    await renderApp({ route: 'More', data: { serviceAreas } });

    expect(screen.getByText('Petrol from € 1.799')).toBeOnTheScreen();
  });

  it('counts the open reports', async () => {
    const app = await renderApp({ route: 'More' });
    const report = createStoredReport();

    await app.runAction(() => app.runtime.store.reports.setState({ reports: [report] }));

    expect(screen.getByText('1 open')).toBeOnTheScreen();
  });

  it('points to Settings when alerts are limited', async () => {
    await renderApp({ route: 'More', permissions: { notifications: 'denied' } });

    expect(screen.getByText('Alerts need your attention')).toBeOnTheScreen();
  });
});
