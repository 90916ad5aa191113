/** Groups `items`, in their order, under each key that `getKeys` returns for them; null keys are skipped. */
export function groupByKeys<Item, Key>(
  items: Iterable<Item>,
  getKeys: (item: Item) => readonly (Key | null | undefined)[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (key !== null && key !== undefined) {
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
      }
    }
  }
  return groups;
}

export function indexById<Item extends {id: string}>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Returns `items` without `item` if they contain it, else with it appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
