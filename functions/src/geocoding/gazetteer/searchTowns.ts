import { findCorrections } from './findCorrections';
import type { Town } from './gazetteerFile';
import type { Gazetteer } from './loadGazetteer';
import { matchAsTyped } from './matchAsTyped';
import { getMatchKey } from './matchKey';
import { getScore, toMatches, type TownMatch } from './townMatch';

const MIN_CONFIDENT_PROMINENCE = 10_000;
/** Text that has a match is corrected only to a large city, as "Huston" is to Houston. */
const MIN_CORRECTION_PROMINENCE = 100_000;

function isConfidentMatch({ town, kind }: TownMatch): boolean {
  return kind === 'nameAndState' || town.prominence >= MIN_CONFIDENT_PROMINENCE;
}

/** Keys have no spaces, so "Pickering, ON" would otherwise be a typo of Pickerington, OH. */
function isOntarioCity({ foreignPlaceKeys }: Gazetteer, words: string[]): boolean {
  return words.at(-1) === 'on' && foreignPlaceKeys.has(getMatchKey(words.slice(0, -1)));
}

function matchTowns(gazetteer: Gazetteer, words: string[]): TownMatch[] {
  const matches = matchAsTyped(gazetteer, words);
  if (matches.some(isConfidentMatch)) return matches;
  // "France" is the country, not a prefix of Francestown, NH.
  if (gazetteer.countryKeys.has(getMatchKey(words))) {
    return matches.filter(({ kind }) => kind !== 'namePrefix');
  }

  const corrections = findCorrections(gazetteer, words).filter(
    ({ prominence }) => matches.length === 0 || prominence >= MIN_CORRECTION_PROMINENCE,
  );
  return [...matches, ...toMatches(corrections, 'correction')];
}

/** Returns the towns that `words` can name, best first. A town repeats for each way it matches. */
export function searchTowns(gazetteer: Gazetteer, words: string[]): Town[] {
  if (words.length === 0 || isOntarioCity(gazetteer, words)) return [];
  return matchTowns(gazetteer, words)
    .sort((first, second) => getScore(second) - getScore(first))
    .map(({ town }) => town);
}
