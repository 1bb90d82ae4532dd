// prettier-ignore
const ACRONYMS = new Set([
  // Addresses and numerals
  'NE', 'SE', 'PO', 'IH', 'II', 'III', 'IV', 'VI', 'VII',
  // Government
  'AFB', 'EPA', 'ISD', 'NASA', 'NREL', 'US', 'USA', 'USAF', 'USARMY', 'USDA', 'USDOE', 'USDOI',
  'USDOT', 'USEPA', 'USN', 'USNAVY',
  // Utilities, industry and contaminants
  'CAFO', 'DBA', 'HMA', 'MUD', 'NRDA', 'PCE', 'POTW', 'PUD', 'TBA', 'TCE', 'UD', 'VOC', 'WCID',
  // Companies
  'ABC', 'ADM', 'AK', 'ATI', 'BASF', 'BFI', 'GAF', 'GE', 'IBM', 'ITT', 'KOA', 'RCA', 'USG', 'USS',
]);

/** Every other word without a vowel is taken for an acronym. */
// prettier-ignore
const ABBREVIATIONS_WITHOUT_VOWEL = new Set([
  'BLDG', 'BLVD', 'CRK', 'CT', 'CTR', 'CV', 'DR', 'FT', 'HTS', 'JCT', 'JR', 'JT', 'LDFL', 'LN',
  'LNDFLL', 'LTD', 'MFG', 'MGMT', 'MR', 'MRS', 'MT', 'MTN', 'MTRLS', 'PL', 'PLT', 'PLZ', 'PT',
  'RD', 'SGT', 'SQ', 'ST', 'SVC', 'SVCS', 'TRL', 'TWP',
]);

const MINOR_WORDS = new Set(['AND', 'AT', 'BY', 'FOR', 'IN', 'OF', 'ON', 'THE', 'TO']);

const WORD_PATTERN = /[\p{L}\d]+(?:['’]S\b)?/gu;
/** The postal spelling of McKeesport is "MC KEESPORT". */
const DETACHED_MC_PATTERN = /\bMC (?=[A-Z]{3})/g;
const ORDINAL_PATTERN = /^\d+(ST|ND|RD|TH)$/;

function isAcronym(word: string): boolean {
  if (ABBREVIATIONS_WITHOUT_VOWEL.has(word)) return false;
  return ACRONYMS.has(word) || /\d/.test(word) || !/[AEIOUY]/.test(word.normalize('NFD'));
}

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

function convertWord(word: string, offset: number, text: string): string {
  const continuesPhrase = /[\p{L}\d.] $/u.test(text.slice(0, offset));
  if (ORDINAL_PATTERN.test(word) || (continuesPhrase && MINOR_WORDS.has(word))) {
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
  if (/\p{Ll}/u.test(text)) return text;
  return text.replace(DETACHED_MC_PATTERN, 'MC').replace(WORD_PATTERN, convertWord);
}
