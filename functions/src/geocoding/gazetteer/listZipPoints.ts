import type { Town, ZipCode } from './gazetteerFile';

export type ZipPoint = Omit<ZipCode, 'hasArea'>;

/** Includes town centers, because the center of a rural ZIP code can be far from its town. */
export function listZipPoints(towns: Town[], zipCodes: ZipCode[]): ZipPoint[] {
  return [
    ...zipCodes.filter(({ hasArea }) => hasArea),
    ...towns.flatMap(({ zip, name, stateCode, lat, lon }) =>
      zip === undefined ? [] : [{ key: zip, townName: name, stateCode, lat, lon }],
    ),
  ];
}
