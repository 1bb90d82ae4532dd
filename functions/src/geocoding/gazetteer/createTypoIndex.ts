import type { Town } from './gazetteerFile';
import { groupBy } from './groupBy';
import { listSingleEdits } from './listSingleEdits';

const REPEATED_LETTER_PATTERN = /(.)\1+/g;

export interface TypoIndex {
  /** Returns the towns that differ from `key` by one edit, or only in doubled letters. */
  findSimilarTowns: (key: string) => Town[];
}

/** "cincinatti" and "cincinnati" are two edits apart, and both collapse to "cincinati". */
function collapseRepeatedLetters(key: string): string {
  return key.replace(REPEATED_LETTER_PATTERN, '$1');
}

export function createTypoIndex(towns: Town[]): TypoIndex {
  const townsByKey = groupBy(towns, ({ key }) => key);
  const townsByCollapsedKey = groupBy(towns, ({ key }) => collapseRepeatedLetters(key));

  return {
    findSimilarTowns: (key) => [
      ...listSingleEdits(key).flatMap((editedKey) => townsByKey.get(editedKey) ?? []),
      ...(townsByCollapsedKey.get(collapseRepeatedLetters(key)) ?? []),
    ],
  };
}
