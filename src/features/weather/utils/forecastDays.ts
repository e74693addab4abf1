import dayjs from 'dayjs';

import type { Forecast } from '../../../shared/api/types';

const NEXT_DAY_COUNT = 2;

interface ForecastDays {
  today: Forecast | undefined;
  /** In date order. */
  nextDays: Forecast[];
}

/** The province's forecasts for `today`, the road's current date, and the two days after it. */
export function getForecastDays(
  forecasts: Forecast[],
  province: string,
  today: string,
): ForecastDays {
  function findForecast(dayOffset: number): Forecast | undefined {
    const date = dayjs(today).add(dayOffset, 'day').format('YYYY-MM-DD');
    return forecasts.find(forecast => forecast.province === province && forecast.date === date);
  }

  const nextDays = Array.from({ length: NEXT_DAY_COUNT }, (_, index) => findForecast(index + 1));
  return { today: findForecast(0), nextDays: nextDays.filter(forecast => forecast !== undefined) };
}
