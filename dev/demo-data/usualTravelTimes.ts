import type { TravelTime, UsualTravelTimes } from '../../src/shared/api/types';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SLOTS_PER_HOUR = 4;
const SLOTS_PER_DAY = 24 * SLOTS_PER_HOUR;
const PEAK_HOURS = [8, 18];
const PEAK_WIDTH_HOURS = 0.9;
const PEAK_DELAY_RATIO = 0.6;

function getDelayRatio(hour: number): number {
  const peaks = PEAK_HOURS.map(peak => Math.exp(-(((hour - peak) / PEAK_WIDTH_HOURS) ** 2)));
  return PEAK_DELAY_RATIO * Math.max(...peaks);
}

/** Every weekday is alike, so that a screenshot does not depend on the day on which it is taken. */
export function createDemoUsualTravelTimes(travelTimes: TravelTime[]): UsualTravelTimes[] {
  const sections = travelTimes.map(({ segmentId, freeFlowMinutes }) => ({
    segmentId,
    minutes: Array.from({ length: SLOTS_PER_DAY }, (_, index) =>
      Number((freeFlowMinutes * (1 + getDelayRatio(index / SLOTS_PER_HOUR))).toFixed(1)),
    ),
  }));
  return WEEKDAYS.map(weekday => ({ weekday, sections }));
}
