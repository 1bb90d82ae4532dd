import type { Coordinates } from '@waft/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export interface SpatialIndex<Item> {
  /** Returns the items around `center`, nearest first. */
  findNearest: (
    center: Coordinates,
    limits: { maxCount?: number; maxDistanceKm?: number },
  ) => Item[];
}

export function createSpatialIndex<Item extends Coordinates>(items: Item[]): SpatialIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();

  return {
    findNearest: ({ lat, lon }, { maxCount, maxDistanceKm }) =>
      around(tree, lon, lat, maxCount, maxDistanceKm).flatMap((index) => items[index] ?? []),
  };
}
