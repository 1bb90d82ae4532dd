import { formatTownLabel } from '../placeLabels';
import type { Town, ZipCode } from './gazetteerFile';
import type { Gazetteer } from './loadGazetteer';
import { getMatchKey } from './matchKey';
import type { PlaceQuery } from './parsePlaceQuery';
import { findByKeyPrefix } from './sortedEntries';

const ZIP_LENGTH = 5;

/** Four digits are read as a ZIP code that lost its leading zero. */
function findCompleteZipCodes({ zipCodes }: Gazetteer, zipDigits: string): ZipCode[] {
  if (zipDigits.length < ZIP_LENGTH - 1) return [];
  return findByKeyPrefix(zipCodes, zipDigits.padStart(ZIP_LENGTH, '0'));
}

function findZipCompletions({ zipCodes }: Gazetteer, zipDigits: string): ZipCode[] {
  return findByKeyPrefix(zipCodes, zipDigits).sort(
    (first, second) => Number(second.hasArea) - Number(first.hasArea),
  );
}

function endsWithForeignPlace({ foreignPlaceKeys }: Gazetteer, words: string[]): boolean {
  return words.some((_word, index) => foreignPlaceKeys.has(getMatchKey(words.slice(index))));
}

/** Returns the ZIP codes that `query` can name, best first. `towns` are the matches of its words. */
export function searchZipCodes(gazetteer: Gazetteer, query: PlaceQuery, towns: Town[]): ZipCode[] {
  const { words, zipDigits } = query;
  if (zipDigits === undefined) return [];

  const completeZipCodes = findCompleteZipCodes(gazetteer, zipDigits);
  const candidates = [...completeZipCodes, ...findZipCompletions(gazetteer, zipDigits)];
  if (words.length === 0) return candidates;

  // Five digits are trusted beside unknown words ("RiNo 80216"), but not in "Berlin 10115".
  if (zipDigits.length === ZIP_LENGTH && !endsWithForeignPlace(gazetteer, words)) {
    return completeZipCodes;
  }
  const townLabels = new Set(towns.map(({ name, stateCode }) => formatTownLabel(name, stateCode)));
  return [
    ...completeZipCodes.filter(({ stateCode }) => stateCode === towns[0]?.stateCode),
    ...candidates.filter(({ townName, stateCode }) =>
      townLabels.has(formatTownLabel(townName, stateCode)),
    ),
  ];
}
