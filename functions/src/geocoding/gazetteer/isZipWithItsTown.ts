import type { Gazetteer } from './loadGazetteer';
import { matchAsTyped } from './matchAsTyped';
import { parsePlaceQuery } from './parsePlaceQuery';
import { findByKey } from './sortedEntries';

/** Recognizes text such as "98003 Federal Way WA", which has the form of a street address. */
export function isZipWithItsTown(gazetteer: Gazetteer, query: string): boolean {
  const { words, zipDigits = '' } = parsePlaceQuery(query);
  const [zipCode] = findByKey(gazetteer.zipCodes, zipDigits);
  if (!zipCode) return false;

  return matchAsTyped(gazetteer, words).some(
    ({ town }) => town.name === zipCode.townName && town.stateCode === zipCode.stateCode,
  );
}
