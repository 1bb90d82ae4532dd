import type { Town } from './gazetteerFile';
import {
  listMisspelledStateInterpretations,
  listStateInterpretations,
} from './listStateInterpretations';
import type { Gazetteer } from './loadGazetteer';
import { matchInterpretation } from './matchAsTyped';
import { getMatchKey } from './matchKey';
import { filterByState } from './townMatch';

/** Almost any shorter text is one edit away from some town. */
const MIN_TYPO_KEY_LENGTH = 5;
const MIN_TYPO_KEY_LENGTH_IN_STATE = 4;

function findMisspelledTownInState(gazetteer: Gazetteer, words: string[]): Town[] {
  return listStateInterpretations(words).flatMap(({ townWords, stateCode }) => {
    const key = getMatchKey(townWords);
    if (key.length < MIN_TYPO_KEY_LENGTH_IN_STATE) return [];
    const similarTowns = gazetteer.getTypoIndex().findSimilarTowns(key);
    return filterByState(similarTowns, stateCode);
  });
}

function findMisspelledTown(gazetteer: Gazetteer, words: string[]): Town[] {
  const key = getMatchKey(words);
  if (key.length < MIN_TYPO_KEY_LENGTH) return [];
  return gazetteer.getTypoIndex().findSimilarTowns(key);
}

function findTownsInMisspelledState(gazetteer: Gazetteer, words: string[]): Town[] {
  return listMisspelledStateInterpretations(words)
    .flatMap((interpretation) => matchInterpretation(gazetteer, interpretation))
    .filter(({ kind }) => kind !== 'namePrefixAndState')
    .map(({ town }) => town);
}

/** Finds the town and state that end text such as "Squirrel Hill, Pittsburgh, PA". */
function findTrailingTown(gazetteer: Gazetteer, words: string[]): Town[] {
  return listStateInterpretations(words)
    .flatMap(({ townWords, ...state }) =>
      townWords.map((_word, index) => ({ townWords: townWords.slice(index), ...state })),
    )
    .flatMap((interpretation) => matchInterpretation(gazetteer, interpretation))
    .filter(({ kind }) => kind === 'nameAndState')
    .map(({ town }) => town)
    .slice(0, 1);
}

/** Returns the towns that `words` name once a typo is corrected or leading words are dropped. */
export function findCorrections(gazetteer: Gazetteer, words: string[]): Town[] {
  // "Tokyo" is not a typo of Tokio, TX.
  if (gazetteer.foreignPlaceKeys.has(getMatchKey(words))) return [];

  const townsInState = findMisspelledTownInState(gazetteer, words);
  if (townsInState.length > 0) return townsInState;

  const towns = [
    ...findMisspelledTown(gazetteer, words),
    ...findTownsInMisspelledState(gazetteer, words),
  ];
  return towns.length > 0 ? towns : findTrailingTown(gazetteer, words);
}
