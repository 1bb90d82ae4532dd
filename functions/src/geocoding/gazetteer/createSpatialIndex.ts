import type { Coordinates } from '@waft/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Town, ZipCode } from './gazetteerFile';

type ZipPoint = Omit<ZipCode, 'hasArea'>;

export interface SpatialIndex {
  findNearestZipPoint: (coordinates: Coordinates) => ZipPoint | undefined;
}

/** Indexes town centers too, because the center of a rural ZIP code can be far from its town. */
export function createSpatialIndex(towns: Town[], zipCodes: ZipCode[]): SpatialIndex {
  const points: ZipPoint[] = [
    ...zipCodes.filter(({ hasArea }) => hasArea),
    ...towns.flatMap(({ zip, name, stateCode, lat, lon }) =>
      zip === undefined ? [] : [{ key: zip, townName: name, stateCode, lat, lon }],
    ),
  ];
  const tree = new KDBush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  return {
    findNearestZipPoint({ lat, lon }) {
      const [index] = around(tree, lon, lat, 1);
      return index === undefined ? undefined : points[index];
    },
  };
}
