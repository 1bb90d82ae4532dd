interface Entry {
  key: string;
}

const MIN_CHARACTER = '\u0000';
const MAX_CHARACTER = '\uffff';

export function compareKeys(first: Entry, second: Entry): number {
  if (first.key === second.key) return 0;
  return first.key < second.key ? -1 : 1;
}

function findLowerBound(entries: Entry[], key: string): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const entry = entries[middleIndex];
    if (entry && entry.key < key) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** `entries` must be sorted with `compareKeys`. */
export function findByKeyPrefix<Item extends Entry>(entries: Item[], prefix: string): Item[] {
  return entries.slice(
    findLowerBound(entries, prefix),
    findLowerBound(entries, prefix + MAX_CHARACTER),
  );
}

/** `entries` must be sorted with `compareKeys`. */
export function findByKey<Item extends Entry>(entries: Item[], key: string): Item[] {
  return entries.slice(findLowerBound(entries, key), findLowerBound(entries, key + MIN_CHARACTER));
}
