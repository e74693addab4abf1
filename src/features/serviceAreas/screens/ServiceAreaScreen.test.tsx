import { screen } from '@testing-library/react-native';

import { createFuelPrice, createServiceArea } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import type { ServiceArea } from '../../../shared/api/types';
import { MINUTE_MS } from '../../../shared/constants/units';

function renderDetails(
  serviceArea: ServiceArea,
  ...otherAreas: ServiceArea[]
): Promise<RenderedApp> {
  return renderApp({
    route: { name: 'ServiceArea', params: { serviceAreaId: serviceArea.id } },
    data: { serviceAreas: [serviceArea, ...otherAreas] },
  });
}

describe('ServiceAreaScreen', () => {
  it('prices methane per kg and other fuels per litre', async () => {
    const prices = [
      createFuelPrice({ eurPerLitre: 1.8 }),
      createFuelPrice({ fuel: 'methane', eurPerLitre: 1.4 }),
    ];

    await renderDetails(createServiceArea({ prices }));

    expect(screen.getByText('1.800 €/l')).toBeOnTheScreen();
    expect(screen.getByText('1.400 €/kg')).toBeOnTheScreen();
  });

  it('compares prices only with its own direction', async () => {
    await renderDetails(
      createServiceArea({ prices: [createFuelPrice({ eurPerLitre: 1.8 })] }),
      createServiceArea({ direction: 'E', prices: [createFuelPrice({ eurPerLitre: 1.5 })] }),
    );

    expect(screen.getByText('Lowest in this direction')).toBeOnTheScreen();
  });

  it('shows how far the next area in its direction is', async () => {
    await renderDetails(
      createServiceArea({ direction: 'E', km: 20 }),
      createServiceArea({ direction: 'E', km: 22 }),
      createServiceArea({ direction: 'E', km: 6 }),
    );

    expect(screen.getByText('Next area · 14 km further')).toBeOnTheScreen();
  });

  it('names the route on which an area before the fork is the last', async () => {
    const serviceArea = createServiceArea({ km: 10 });

    await renderApp({
      route: { name: 'ServiceArea', params: { serviceAreaId: serviceArea.id } },
      data: {
        road: FORKED_TEST_ROAD,
        segments: createForkedTestRoadSegments(),
        serviceAreas: [serviceArea, createServiceArea({ branch: TEST_BRANCH, km: 5 })],
      },
    });

    expect(screen.getByText('This is the last service area towards Westport.')).toBeOnTheScreen();
  });

  it('moves to the next area', async () => {
    const app = await renderDetails(
      createServiceArea(),
      createServiceArea({ name: 'Oak Hill', km: 20 }),
    );

    await app.press('Oak Hill');

    expect(screen.getByRole('heading', { name: 'Oak Hill' })).toBeOnTheScreen();
  });

  it('hands the area to the maps app', async () => {
    const serviceArea = createServiceArea();
    const app = await renderDetails(serviceArea);

    await app.press('Navigate');

    const { name, lat, lng } = serviceArea;
    expect(app.fakes.linking.destinations).toEqual([{ name, lat, lng }]);
  });

  it('says so when no maps app opens', async () => {
    const app = await renderDetails(createServiceArea());
    app.fakes.linking.shouldFail = true;

    await app.press('Navigate');

    expect(screen.getByText('No maps app could be opened')).toBeOnTheScreen();
  });

  it('says so when the operator has removed the area', async () => {
    const app = await renderDetails(createServiceArea());
    app.server.data.serviceAreas = [];

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText('The operator has removed this service area.')).toBeOnTheScreen();
  });
});
