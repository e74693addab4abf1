import { createI18n } from '../../i18n';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/units';
import type { Language } from '../types/language';
import { createFormatter } from './formatter';

const NOW_MS = new Date('2027-01-10T08:12:00').getTime();

async function createTestFormatter(language: Language = 'en') {
  return createFormatter(language, (await createI18n(language)).t);
}

it.each([
  [484, '480 m'],
  [996, '1.0 km'],
  [2_340, '2.3 km'],
  [35_200, '35 km'],
])('formats a distance of %d m as %s', async (distanceM, expected) => {
  expect((await createTestFormatter()).formatDistance(distanceM)).toBe(expected);
});

it('uses a decimal comma in Italian', async () => {
  expect((await createTestFormatter('it')).formatKmRange(19.2, 19.8)).toBe('19,2–19,8');
});

it('formats a range whose ends round to one value as that value', async () => {
  expect((await createTestFormatter()).formatKmRange(19.21, 19.24)).toBe('19.2');
});

it('never shows a travel time of 0 minutes', async () => {
  expect((await createTestFormatter()).formatMinutes(0.4)).toBe('1');
});

it("adds the date, in the app's language, to a time of another day", async () => {
  const { formatDateTime } = await createTestFormatter('it');

  expect(formatDateTime(NOW_MS - 6 * DAY_MS, NOW_MS)).toBe('4 gen, 08:12');
});

it.each([
  [-9, '23:12'],
  [-13, '9 Jan'],
  [15, '23:12'],
  [17, '11 Jan'],
])('at 08:12, formats the time or date at %d h as "%s"', async (hours, expected) => {
  const { formatTimeOrDate } = await createTestFormatter();

  expect(formatTimeOrDate(NOW_MS + hours * HOUR_MS, NOW_MS)).toBe(expected);
});

it.each([
  [0, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [190 * MINUTE_MS, '3 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('formats an age of %d ms as "%s"', async (ageMs, expected) => {
  expect((await createTestFormatter()).formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});
