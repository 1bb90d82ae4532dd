// prettier-ignore
const ACRONYMS = new Set([
  'NE', 'SE', 'II', 'III', 'IV', 'VI', 'VII', 'US', 'USA', 'PO', 'IH',
  'AFB', 'CAFO', 'EPA', 'ISD', 'MSA', 'MUD', 'POTW', 'PUD', 'USAF', 'USDA', 'USDOE', 'WCID',
]);

/** Every other word without a vowel is taken for an acronym. */
// prettier-ignore
const ABBREVIATIONS_WITHOUT_VOWEL = new Set([
  'BLDG', 'BLVD', 'CT', 'CTR', 'DR', 'FT', 'HTS', 'JR', 'LN', 'LTD', 'MFG', 'MGMT', 'MR', 'MRS',
  'MT', 'MTN', 'PL', 'PLT', 'PLZ', 'RD', 'SQ', 'ST', 'SVC', 'SVCS', 'TRL', 'TWP',
]);

const MINOR_WORDS = new Set(['AND', 'AT', 'BY', 'FOR', 'OF', 'ON', 'THE', 'TO']);

const WORD_PATTERN = /[\p{L}\d]+(?:['’]S\b)?/gu;
const ORDINAL_PATTERN = /^\d+(ST|ND|RD|TH)$/;

function isAcronym(word: string): boolean {
  if (ABBREVIATIONS_WITHOUT_VOWEL.has(word)) return false;
  return ACRONYMS.has(word) || /\d/.test(word) || !/[AEIOUY]/.test(word.normalize('NFD'));
}

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

function convertWord(word: string, offset: number): string {
  if (ORDINAL_PATTERN.test(word) || (offset > 0 && MINOR_WORDS.has(word))) {
    return word.toLowerCase();
  }
  if (isAcronym(word)) return word;
  return word.startsWith('MC') ? `Mc${capitalizeWord(word.slice(2))}` : capitalizeWord(word);
}

/**
 * Converts an upper-case name or street, keeping acronyms. Text with a lower-case letter is already
 * cased and is returned unchanged. Do not pass a state code: `CO` is read as "Company".
 */
export function toTitleCase(text: string): string {
  return /\p{Ll}/u.test(text) ? text : text.replace(WORD_PATTERN, convertWord);
}
