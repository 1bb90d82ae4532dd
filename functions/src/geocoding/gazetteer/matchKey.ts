const FULL_WORD_BY_ABBREVIATION = new Map([
  ['bch', 'beach'],
  ['e', 'east'],
  ['ft', 'fort'],
  ['hts', 'heights'],
  ['jct', 'junction'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['n', 'north'],
  ['pt', 'point'],
  ['s', 'south'],
  ['spgs', 'springs'],
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['twp', 'township'],
  ['w', 'west'],
]);

const ACCENT_OR_APOSTROPHE_PATTERN = /[\p{M}'’‘ʻ`]/gu;
const WORD_PATTERN = /\p{L}+|\d+/gu;

/** Returns the lower-case words and numbers of `text`, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
  return unaccentedText.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Returns the same key for every spelling of a name: "St. Louis" gives `saintlouis`. */
export function getMatchKey(words: string[]): string {
  return words.map((word) => FULL_WORD_BY_ABBREVIATION.get(word) ?? word).join('');
}

/**
 * Returns the keys of text whose last word may be incomplete. That word is an abbreviation in
 * "Port St" (Port Saint Lucie) and a prefix in "College St" (College Station).
 */
export function getPrefixKeys(words: string[]): string[] {
  const literalKey = getMatchKey(words.slice(0, -1)) + (words.at(-1) ?? '');
  return [...new Set([getMatchKey(words), literalKey])];
}
