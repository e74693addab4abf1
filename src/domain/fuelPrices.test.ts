import { createFuelPrice, createServiceArea } from '../../dev/testing/factories';
import type { FuelPrice } from '../shared/api/types';
import { DAY_MS } from '../shared/constants/units';
import { getLowestPrices, isLowestPrice, isPriceOutdated } from './fuelPrices';

const NOW_MS = Date.parse('2026-05-12T08:00:00Z');

function createAgedPrice(ageMs: number, overrides: Partial<FuelPrice> = {}): FuelPrice {
  return createFuelPrice({ updatedAt: new Date(NOW_MS - ageMs).toISOString(), ...overrides });
}

describe('isPriceOutdated', () => {
  it('is false at exactly 7 days', () => {
    expect(isPriceOutdated(createAgedPrice(7 * DAY_MS), NOW_MS)).toBe(false);
  });

  it('is true just after 7 days', () => {
    expect(isPriceOutdated(createAgedPrice(7 * DAY_MS + 1), NOW_MS)).toBe(true);
  });
});

describe('getLowestPrices', () => {
  it('finds the lowest price of each fuel separately', () => {
    const serviceAreas = [
      createServiceArea({
        prices: [
          createAgedPrice(0, { eurPerLitre: 1.7 }),
          createAgedPrice(0, { fuel: 'lpg', eurPerLitre: 0.9 }),
        ],
      }),
      createServiceArea({
        prices: [
          createAgedPrice(0, { eurPerLitre: 1.8 }),
          createAgedPrice(0, { fuel: 'lpg', eurPerLitre: 0.8 }),
        ],
      }),
    ];

    expect(getLowestPrices(serviceAreas, NOW_MS)).toEqual({ petrol: 1.7, lpg: 0.8 });
  });

  it('ignores an outdated price', () => {
    const serviceAreas = [
      createServiceArea({ prices: [createAgedPrice(8 * DAY_MS, { eurPerLitre: 1.5 })] }),
      createServiceArea({ prices: [createAgedPrice(0, { eurPerLitre: 1.8 })] }),
    ];

    expect(getLowestPrices(serviceAreas, NOW_MS)).toEqual({ petrol: 1.8 });
  });
});

describe('isLowestPrice', () => {
  it('is false for an outdated price that equals the lowest', () => {
    const price = createAgedPrice(8 * DAY_MS, { eurPerLitre: 1.8 });

    expect(isLowestPrice(price, { petrol: 1.8 }, NOW_MS)).toBe(false);
  });
});
