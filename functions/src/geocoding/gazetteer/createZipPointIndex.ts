import type { Coordinates } from '@waft/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { ZipCode } from './gazetteerFile';

export interface ZipPointIndex {
  findNearestZipCode: (coordinates: Coordinates) => ZipCode | undefined;
}

export function createZipPointIndex(zipCodes: ZipCode[]): ZipPointIndex {
  const areaZipCodes = zipCodes.filter(({ hasArea }) => hasArea);
  const tree = new KDBush(areaZipCodes.length);
  for (const { lat, lon } of areaZipCodes) tree.add(lon, lat);
  tree.finish();

  return {
    findNearestZipCode({ lat, lon }) {
      const [index] = around(tree, lon, lat, 1);
      return index === undefined ? undefined : areaZipCodes[index];
    },
  };
}
