import { getMatchKey, splitWords } from './matchKey';
import { listSingleEdits } from './listSingleEdits';
import { compareKeys, findByKeyPrefix } from './sortedEntries';
import { STATE_NAMES_BY_CODE } from './stateNames';

/** The length of "U S Virgin Islands". */
const MAX_STATE_WORD_COUNT = 4;
const MIN_TYPO_KEY_LENGTH = 6;
/** The one country whose name is a prefix of a state's. */
const INDIA_KEY = 'india';

const STATE_ENTRIES = Object.entries(STATE_NAMES_BY_CODE)
  .flatMap(([code, names]) =>
    [code, ...names].map((name) => ({ key: splitWords(name).join(''), code })),
  )
  .sort(compareKeys);

export interface StateInterpretation {
  /** The words before the state. Empty when the text is only a state. */
  townWords: string[];
  stateCode: string;
  /** False when the text ends with a prefix of the state's name, as in "Denver, Colo". */
  isStateComplete: boolean;
}

function listSplits(words: string[]): { townWords: string[]; stateKey: string }[] {
  return [...words.keys()].slice(-MAX_STATE_WORD_COUNT).flatMap((index) => {
    const stateWords = words.slice(index);
    // "N" is an initial in "N Y" and an abbreviation in "N Dakota".
    const stateKeys = new Set([stateWords.join(''), getMatchKey(stateWords)]);
    return [...stateKeys].map((stateKey) => ({ townWords: words.slice(0, index), stateKey }));
  });
}

/** Returns every way to read `words` as a town followed by a state. */
export function listStateInterpretations(words: string[]): StateInterpretation[] {
  return listSplits(words)
    .filter(({ stateKey }) => stateKey !== INDIA_KEY)
    .flatMap(({ townWords, stateKey }) =>
      findByKeyPrefix(STATE_ENTRIES, stateKey).map(({ key, code }) => ({
        townWords,
        stateCode: code,
        isStateComplete: key === stateKey,
      })),
    );
}

/** Returns every way to read `words` as a town followed by a state with one typo. */
export function listMisspelledStateInterpretations(words: string[]): StateInterpretation[] {
  return listSplits(words)
    .filter(({ stateKey }) => stateKey.length >= MIN_TYPO_KEY_LENGTH)
    .flatMap(({ townWords, stateKey }) => {
      const editedKeys = new Set(listSingleEdits(stateKey));
      return STATE_ENTRIES.filter(({ key }) => editedKeys.has(key)).map(({ code }) => ({
        townWords,
        stateCode: code,
        isStateComplete: true,
      }));
    });
}
