/** An item is in the group of each of its keys. */
export function groupByKeys<Item, Key>(
  items: Iterable<Item>,
  listKeys: (item: Item) => Key[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
