import { screen, within } from '@testing-library/react-native';

import { createFuelPrice, createServiceArea, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import type { ServiceArea } from '../../../shared/api/types';
import { DAY_MS } from '../../../shared/constants/units';

function renderList(serviceAreas: ServiceArea[]): Promise<RenderedApp> {
  return renderApp({ route: 'ServiceAreas', data: { serviceAreas } });
}

function createAreasOnBothSides(): ServiceArea[] {
  return [
    createServiceArea({ name: 'Area B', km: 12, prices: [createFuelPrice({ eurPerLitre: 1.7 })] }),
    createServiceArea({
      name: 'Area A',
      direction: 'E',
      km: 4,
      prices: [createFuelPrice({ eurPerLitre: 1.8 })],
    }),
    createServiceArea({
      name: 'Area C',
      direction: 'E',
      km: 25,
      prices: [createFuelPrice({ eurPerLitre: 1.9 })],
    }),
  ];
}

function getListedNames(): unknown[] {
  return screen.getAllByText(/^Area /).map(element => element.children[0]);
}

function hasLowestPrice(name: string): boolean {
  return within(screen.getByRole('button', { name })).queryByLabelText('Lowest price') !== null;
}

describe('ServiceAreasScreen', () => {
  it("opens on the commute's direction", async () => {
    const app = await renderList(createAreasOnBothSides());
    await app.runAction(() => app.runtime.commute.saveCommute({ entry: 'Delta', exit: 'Bravo' }));

    await app.restart();

    expect(getListedNames()).toEqual(['Area C', 'Area A']);
  });

  it('gives the year of a price that is 400 days old', async () => {
    const prices = [createFuelPrice({ updatedAt: getIsoTime(-400 * DAY_MS) })];

    await renderList([createServiceArea({ prices })]);

    expect(screen.getByText(/Updated 7 Apr 2025/)).toBeOnTheScreen();
  });

  it('marks only an attended-service price', async () => {
    const prices = [createFuelPrice(), createFuelPrice({ fuel: 'lpg', isAttended: true })];

    await renderList([createServiceArea({ prices })]);

    expect(screen.getAllByText('Attended')).toHaveLength(1);
  });

  it('lists both directions in km order', async () => {
    await renderList(createAreasOnBothSides());

    expect(getListedNames()).toEqual(['Area A', 'Area B', 'Area C']);
  });

  it('lists one direction in driving order', async () => {
    const app = await renderList(createAreasOnBothSides());

    await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));

    expect(getListedNames()).toEqual(['Area C', 'Area A']);
  });

  it("opens on the driver's direction", async () => {
    const app = await renderApp({
      route: 'More',
      data: { serviceAreas: createAreasOnBothSides() },
    });
    await app.drive({ fromKm: 9.9, toKm: 10 });

    await app.press('Service areas');

    expect(getListedNames()).toEqual(['Area B']);
  });

  it('shows a distance only for the areas ahead of the driver', async () => {
    const app = await renderList(createAreasOnBothSides());

    await app.drive({ fromKm: 10.1, toKm: 10 });

    expect(screen.getByText(/ ahead$/)).toHaveTextContent('6.0 km ahead');
  });

  it('shows the direction, km, prices and update time', async () => {
    await renderList([createServiceArea()]);

    const card = within(screen.getByRole('button', { name: 'Pine Grove' }));
    for (const text of ['Towards Westport · km 10.0', '1.799', '1.699', 'Updated today, 08:00']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it('marks the lowest price of both directions', async () => {
    await renderList(createAreasOnBothSides());

    expect(['Area A', 'Area B', 'Area C'].filter(hasLowestPrice)).toEqual(['Area B']);
  });

  it('marks the lowest price of the chosen direction', async () => {
    const app = await renderList(createAreasOnBothSides());

    await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));

    expect(['Area A', 'Area C'].filter(hasLowestPrice)).toEqual(['Area A']);
  });

  it('notes prices older than 7 days', async () => {
    const prices = [createFuelPrice({ updatedAt: getIsoTime(-8 * DAY_MS) })];

    await renderList([createServiceArea({ prices })]);

    expect(screen.getByText('Updated 4 May · may be outdated')).toBeOnTheScreen();
  });

  it('names the outdated fuel when the others are recent', async () => {
    const prices = [
      createFuelPrice(),
      createFuelPrice({ fuel: 'lpg', updatedAt: getIsoTime(-8 * DAY_MS) }),
    ];

    await renderList([createServiceArea({ prices })]);

    expect(screen.getByText('LPG · Updated 4 May · may be outdated')).toBeOnTheScreen();
  });

  it('says so when an area has no prices', async () => {
    await renderList([createServiceArea({ prices: [] })]);

    expect(screen.getByText('No fuel prices published')).toBeOnTheScreen();
  });

  it('opens the details of an area', async () => {
    const app = await renderList([createServiceArea()]);

    await app.press('Pine Grove');

    expect(screen.getByRole('heading', { name: 'Pine Grove' })).toBeOnTheScreen();
  });

  it('says so when the road has no service areas', async () => {
    await renderList([]);

    expect(screen.getByText('The operator lists none on this road.')).toBeOnTheScreen();
  });

  it('says so when only the chosen direction has none', async () => {
    const app = await renderList([createServiceArea({ direction: 'W' })]);

    await app.press(screen.getByRole('radio', { name: 'To Eastfield' }));

    expect(screen.getByText(/none in this direction/)).toBeOnTheScreen();
  });
});
