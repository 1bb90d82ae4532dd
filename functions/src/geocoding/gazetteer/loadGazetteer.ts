import { readFileSync } from 'node:fs';
import { createLazyGetter } from '../../createLazyGetter';
import { createSpatialIndex, type SpatialIndex } from '../../createSpatialIndex';
import { createTypoIndex, type TypoIndex } from './createTypoIndex';
import { gazetteerFileSchema, type Town, type ZipCode } from './gazetteerFile';
import { groupBy } from './groupBy';
import { listZipPoints, type ZipPoint } from './listZipPoints';

export interface Gazetteer {
  /** Sorted by `key`. */
  towns: Town[];
  /** Sorted by `key`. */
  zipCodes: ZipCode[];
  /** The match keys of countries and of world regions. */
  countryKeys: Set<string>;
  /** `countryKeys` and the match keys of foreign cities. */
  foreignPlaceKeys: Set<string>;
  /** Each list has the most prominent town first. */
  getTownsByState: () => Map<string, Town[]>;
  getTypoIndex: () => TypoIndex;
  getSpatialIndex: () => SpatialIndex<ZipPoint>;
}

function groupByState(towns: Town[]): Map<string, Town[]> {
  const rankedTowns = [...towns].sort((first, second) => second.prominence - first.prominence);
  return groupBy(rankedTowns, ({ stateCode }) => stateCode);
}

/** `filePath` is the output of `npm run generate:gazetteer`. */
export function loadGazetteer(filePath: string): Gazetteer {
  const { towns, zipCodes, countryKeys, foreignCityKeys } = gazetteerFileSchema.parse(
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  return {
    towns,
    zipCodes,
    countryKeys: new Set(countryKeys),
    foreignPlaceKeys: new Set([...countryKeys, ...foreignCityKeys]),
    getTownsByState: createLazyGetter(() => groupByState(towns)),
    getTypoIndex: createLazyGetter(() => createTypoIndex(towns)),
    getSpatialIndex: createLazyGetter(() => createSpatialIndex(listZipPoints(towns, zipCodes))),
  };
}

/** Returns a getter that reads the file on its first call, so that only geocoding loads it. */
export function createGazetteerGetter(filePath: string): () => Gazetteer {
  return createLazyGetter(() => loadGazetteer(filePath));
}
