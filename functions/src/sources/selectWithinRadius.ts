import { getDistanceMiles, type Coordinates } from '@waft/core';

/** Returns the items at most `radiusMiles` from `center`, nearest first. */
export function selectWithinRadius<Item extends Coordinates>(
  items: readonly Item[],
  center: Coordinates,
  radiusMiles: number,
): Item[] {
  return items
    .map((item) => ({ item, distanceMiles: getDistanceMiles(center, item) }))
    .filter(({ distanceMiles }) => distanceMiles <= radiusMiles)
    .sort((first, second) => first.distanceMiles - second.distanceMiles)
    .map(({ item }) => item);
}
