import type { Fuel, FuelPrice, ServiceArea } from '../shared/api/types';
import { DAY_MS } from '../shared/constants/units';

const MAX_PRICE_AGE_MS = 7 * DAY_MS;

/** In display order. */
export const FUELS: Fuel[] = ['petrol', 'diesel', 'lpg', 'methane'];
export const PRICE_FRACTION_DIGITS = 3;

export type LowestPrices = Partial<Record<Fuel, number>>;

export function findPrice(serviceArea: ServiceArea, fuel: Fuel): FuelPrice | undefined {
  return serviceArea.prices.find(price => price.fuel === fuel);
}

export function isPriceOutdated(price: FuelPrice, nowMs: number): boolean {
  return nowMs - Date.parse(price.updatedAt) > MAX_PRICE_AGE_MS;
}

/** The lowest price of each fuel, ignoring outdated prices. */
export function getLowestPrices(serviceAreas: ServiceArea[], nowMs: number): LowestPrices {
  const lowestPrices: LowestPrices = {};
  for (const price of serviceAreas.flatMap(serviceArea => serviceArea.prices)) {
    if (!isPriceOutdated(price, nowMs)) {
      lowestPrices[price.fuel] = Math.min(price.eurPerLitre, lowestPrices[price.fuel] ?? Infinity);
    }
  }
  return lowestPrices;
}

/** An outdated price is never the lowest, even when it equals the lowest recent price. */
export function isLowestPrice(
  price: FuelPrice,
  lowestPrices: LowestPrices,
  nowMs: number,
): boolean {
  return !isPriceOutdated(price, nowMs) && price.eurPerLitre === lowestPrices[price.fuel];
}
