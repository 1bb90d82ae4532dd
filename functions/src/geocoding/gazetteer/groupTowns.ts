import type { Town } from './gazetteerFile';

/** `Map.groupBy` needs Node 21. */
export function groupTowns(towns: Town[], getKey: (town: Town) => string): Map<string, Town[]> {
  const townsByKey = new Map<string, Town[]>();
  for (const town of towns) {
    const key = getKey(town);
    const group = townsByKey.get(key);
    if (group) group.push(town);
    else townsByKey.set(key, [town]);
  }
  return townsByKey;
}
