import { getRevealingScrollOffset } from './scrollOffset';

const VIEWPORT = { top: 100, height: 200 };

it.each([
  ['keeps the offset for a visible field', { top: 150, height: 50 }, 100],
  ['scrolls down to a field below the viewport', { top: 400, height: 50 }, 258],
  ['scrolls up to a field above the viewport', { top: 60, height: 50 }, 52],
  ['shows the bottom of a field that does not fit', { top: 100, height: 300 }, 208],
  ['never scrolls above the content', { top: 0, height: 50 }, 0],
])('%s', (_name, field, expectedOffset) => {
  expect(getRevealingScrollOffset(field, VIEWPORT)).toBe(expectedOffset);
});
