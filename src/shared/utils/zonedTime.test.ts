import { getZonedTime } from './zonedTime';

it.each([
  ['2026-05-17T21:59:00Z', 'Europe/Rome', { date: '2026-05-17', weekday: 7, minuteOfDay: 1439 }],
  ['2026-05-17T22:00:00Z', 'Europe/Rome', { date: '2026-05-18', weekday: 1, minuteOfDay: 0 }],
  [
    '2026-01-12T03:30:00Z',
    'America/Chicago',
    { date: '2026-01-11', weekday: 7, minuteOfDay: 1290 },
  ],
])('converts %s to the time of %s', (time, timeZone, expectedTime) => {
  expect(getZonedTime(Date.parse(time), timeZone)).toEqual(expectedTime);
});
