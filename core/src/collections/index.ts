/** Replacement for `Map.groupBy`, which Hermes lacks. Groups keep the order of `items`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy in stable ascending order. Strings compare by code unit, not by locale. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
