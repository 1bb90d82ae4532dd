import type { Town } from './gazetteerFile';
import { listStateInterpretations, type StateInterpretation } from './listStateInterpretations';
import type { Gazetteer } from './loadGazetteer';
import { getPrefixKeys } from './matchKey';
import { findByKey, findByKeyPrefix } from './sortedEntries';
import { filterByState, toMatches, type TownMatch } from './townMatch';

function findByName({ towns }: Gazetteer, words: string[]): Town[] {
  return getPrefixKeys(words).flatMap((key) => findByKey(towns, key));
}

function findByNamePrefix({ towns }: Gazetteer, words: string[]): Town[] {
  return getPrefixKeys(words).flatMap((key) => findByKeyPrefix(towns, key));
}

function matchState(gazetteer: Gazetteer, stateCode: string): TownMatch[] {
  const towns = gazetteer.getTownsByState().get(stateCode) ?? [];
  return [...toMatches(towns.slice(0, 1), 'largestInState'), ...toMatches(towns.slice(1), 'state')];
}

export function matchInterpretation(
  gazetteer: Gazetteer,
  { townWords, stateCode, isStateComplete }: StateInterpretation,
): TownMatch[] {
  if (townWords.length === 0) return isStateComplete ? matchState(gazetteer, stateCode) : [];

  const exactTowns = filterByState(findByName(gazetteer, townWords), stateCode);
  if (!isStateComplete) return toMatches(exactTowns, 'nameAndStatePrefix');

  const prefixTowns = filterByState(findByNamePrefix(gazetteer, townWords), stateCode);
  return [
    ...toMatches(exactTowns, 'nameAndState'),
    ...toMatches(prefixTowns, 'namePrefixAndState'),
  ];
}

/** Matches `words` as a town, a state or both, with no correction. */
export function matchAsTyped(gazetteer: Gazetteer, words: string[]): TownMatch[] {
  const interpretations = listStateInterpretations(words);
  const matches = [
    ...toMatches(findByName(gazetteer, words), 'name'),
    ...toMatches(findByNamePrefix(gazetteer, words), 'namePrefix'),
    ...interpretations.flatMap((interpretation) => matchInterpretation(gazetteer, interpretation)),
  ];
  if (matches.some(({ kind }) => kind === 'nameAndState')) {
    // "MI" in "Jackson MI" is Michigan, not the start of Mississippi.
    return matches.filter(({ kind }) => kind !== 'nameAndStatePrefix');
  }
  if (matches.length > 0) return matches;

  // The text can still be the start of a state's name, such as "Massach".
  return interpretations
    .filter(({ townWords }) => townWords.length === 0)
    .flatMap(({ stateCode }) => matchState(gazetteer, stateCode));
}
