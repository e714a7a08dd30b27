/** Sorts by ascending key, and keeps the order of equal keys. Calls `getKey` once for each item. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
