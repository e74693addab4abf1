import { findRelativeDay } from './relativeDay';

it.each([
  ['2026-05-12T14:00', 'today'],
  ['2026-05-12T18:00', 'today'],
  ['2026-05-12T22:00', 'tonight'],
  ['2026-05-13T01:00', 'tonight'],
  ['2026-05-13T22:00', 'tomorrow'],
  ['2026-05-14T01:00', undefined],
])('on the morning of 12 May, calls %s %s', (time, expectedDay) => {
  expect(findRelativeDay(Date.parse(time), Date.parse('2026-05-12T08:00'))).toBe(expectedDay);
});

it.each([
  ['2026-05-12T01:00', 'tonight'],
  ['2026-05-13T01:00', 'tomorrow'],
])('at 00:30 on 12 May, calls %s %s', (time, expectedDay) => {
  expect(findRelativeDay(Date.parse(time), Date.parse('2026-05-12T00:30'))).toBe(expectedDay);
});
