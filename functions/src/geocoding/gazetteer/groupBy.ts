/** `Map.groupBy` needs Node 21. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) group.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}
