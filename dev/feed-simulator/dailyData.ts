/** Data that changes once a day. Each value is a function of the date. */
import dayjs from 'dayjs';

import type { Fuel, Road, ServiceArea } from '../../src/shared/api/types';
import { getZonedTime } from '../../src/shared/utils/zonedTime';
import type { FeedForecast, FeedFuelPrice } from './feedTypes';

const FORECAST_DAY_COUNT = 3;
const PRICE_STEP_EUR = 0.005;
const PRICE_STEP_COUNT = 11;

/** `areaInterval` 2 means that every second service area sells the fuel. */
const FUELS: { fuel: Fuel; lowestPriceEur: number; areaInterval: number }[] = [
  { fuel: 'petrol', lowestPriceEur: 1.859, areaInterval: 1 },
  { fuel: 'diesel', lowestPriceEur: 1.779, areaInterval: 1 },
  { fuel: 'lpg', lowestPriceEur: 0.719, areaInterval: 2 },
  { fuel: 'methane', lowestPriceEur: 1.449, areaInterval: 3 },
];

/** By service area. 12 days is old enough for "may be outdated". */
const PRICE_AGES_DAYS = [0, 0, 1, 2, 0, 12];

const WEATHER_CYCLE: Omit<FeedForecast, 'province' | 'date'>[] = [
  { icon: 'sunny', minC: 9, maxC: 21, rainPct: 0, windKmh: 8 },
  { icon: 'partly_cloudy', minC: 10, maxC: 19, rainPct: 15, windKmh: 12 },
  { icon: 'showers', minC: 11, maxC: 17, rainPct: 65, windKmh: 21 },
  { icon: 'thunderstorm', minC: 10, maxC: 15, rainPct: 90, windKmh: 38 },
  { icon: 'rain', minC: 8, maxC: 13, rainPct: 80, windKmh: 24 },
  { icon: 'cloudy', minC: 7, maxC: 15, rainPct: 30, windKmh: 14 },
  { icon: 'fog', minC: 5, maxC: 14, rainPct: 10, windKmh: 4 },
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}

/** A price is part of the feed version, so a change makes every phone fetch /static again. */
export function getFuelPrices(serviceAreas: ServiceArea[], nowMs: number): FeedFuelPrice[] {
  return serviceAreas.flatMap((area, areaIndex) => {
    const ageDays = getCyclicItem(PRICE_AGES_DAYS, areaIndex);
    const updatedDay = dayjs(nowMs).startOf('day').subtract(ageDays, 'day');
    const soldFuels = FUELS.filter(({ areaInterval }) => areaIndex % areaInterval === 0);
    return soldFuels.map(({ fuel, lowestPriceEur }, fuelIndex) => {
      const stepCount = (updatedDay.date() + (areaIndex + 1) * (fuelIndex + 3)) % PRICE_STEP_COUNT;
      return {
        serviceAreaId: area.id,
        fuel,
        eurPerLitre: Number((lowestPriceEur + stepCount * PRICE_STEP_EUR).toFixed(3)),
        updatedAt: updatedDay.toISOString(),
      };
    });
  });
}

/** From today in the road's time zone, as the server lists them. */
export function getForecasts({ provinces, timeZone }: Road, nowMs: number): FeedForecast[] {
  const today = dayjs(getZonedTime(nowMs, timeZone).date);
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => today.add(index, 'day'));
  return provinces.flatMap((province, provinceIndex) =>
    days.map(day => ({
      province,
      date: day.format('YYYY-MM-DD'),
      ...getCyclicItem(WEATHER_CYCLE, day.day() + provinceIndex),
    })),
  );
}
