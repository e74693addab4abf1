/**
 * Binary search. `isBefore` must be true for a prefix of `items` and false for the rest.
 * Returns the index of the first item after that prefix, or `items.length`.
 */
export function findPartitionPoint<Item>(items: Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
