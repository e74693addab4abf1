import type { OffsetRange } from '../road/carriageway';

const BUCKET_LENGTH_M = 1_000;

/** Items by the buckets that their range touches, so that a look-up does not scan the road. */
export type RangeIndex<Item> = Map<number, Item[]>;

function getBucket(offsetM: number): number {
  return Math.floor(offsetM / BUCKET_LENGTH_M);
}

export function createRangeIndex<Item>(
  items: Item[],
  getRange: (item: Item) => OffsetRange,
): RangeIndex<Item> {
  const index: RangeIndex<Item> = new Map();
  for (const item of items) {
    const { startM, endM } = getRange(item);
    for (let bucket = getBucket(startM); bucket <= getBucket(endM); bucket += 1) {
      index.set(bucket, [...(index.get(bucket) ?? []), item]);
    }
  }
  return index;
}

/** Every item whose range contains `offsetM`, and possibly others near it. */
export function getItemsNear<Item>(index: RangeIndex<Item>, offsetM: number): Item[] {
  return index.get(getBucket(offsetM)) ?? [];
}
