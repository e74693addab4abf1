import type { RoadSegment } from '../api/types';

/** "Alpha › Bravo" */
export function formatRoute(fromJunction: string, toJunction: string): string {
  return `${fromJunction} › ${toJunction}`;
}

/** From the first junction of `items`, which are in driving order, to the last. Empty for none. */
export function formatSegmentsRoute(items: { segment: RoadSegment }[]): string {
  const first = items[0];
  const last = items.at(-1);
  return first && last ? formatRoute(first.segment.fromJunction, last.segment.toJunction) : '';
}
