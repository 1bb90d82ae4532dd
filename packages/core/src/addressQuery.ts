import { MIN_QUERY_LENGTH } from './place';

const PERIOD_BETWEEN_INITIALS_PATTERN = /\b([a-z])\.(?=[a-z]\b)/gi;
const COUNTRY_SUFFIX_PATTERN = /[ ,]+(?:u ?s(?: ?a)?|united states(?: of america)?)[ ,]*$/i;

const UNIT_DESIGNATOR = '(?:apartment|apt|bldg|building|floor|lot|rm|room|ste|suite|unit)';
const UNIT_ID = '(?:[a-z]?-?\\d[a-z\\d-]*|[a-z])';
const UNIT_PATTERN = new RegExp(
  [
    `\\b${UNIT_DESIGNATOR}(?:[ #]+|(?=\\d))${UNIT_ID}\\b`, // Apt 4B
    `# ?${UNIT_ID}\\b`, // #4B
    '\\b\\d+(?:st|nd|rd|th) (?:floor|fl)\\b', // 2nd Floor
    '\\bfl \\d{1,2}\\b', // Fl 2, which a Florida ZIP code is too long to match
  ].join('|'),
  'gi',
);

const HOUSE_NUMBER_FORMATS = [
  '[nsew]\\d+ ?[nsew]\\d+', // Wisconsin: N64W23760
  '[nsew]\\d{3,}', // Wisconsin: W5678
  '\\d+[nsew]\\d+', // Illinois: 28W500
  '\\d{1,3}-\\d{1,4}[a-z]?', // Queens and Hawaii: 37-01
  '[1-9]\\d{0,5}(?:-?[a-z]| ?½| \\d/\\d)?', // 221, 221B, 221 1/2
];
const HOUSE_NUMBER_PATTERN = new RegExp(
  `^(?:${HOUSE_NUMBER_FORMATS.join('|')}),? (?=.*[a-z])`,
  'i',
);
/** The number can be a ZIP code, as in "80216 Denver". */
const FIVE_DIGIT_START_PATTERN = /^\d{5},? /;
const NUMBERED_TOWN_PATTERN = /^(?:29 palms|1000 oaks|1000 palms)\b/i;

const STREET_TYPE =
  '(?:alley|aly|av|ave|avenue|blvd|boulevard|cir|circle|court|ct|dr|drive|expressway|expy|' +
  'freeway|fwy|highway|hwy|lane|ln|loop|parkway|pike|pkwy|pl|place|plaza|plz|rd|road|route|rte|' +
  'sq|square|st|street|ter|terrace|tpke|trail|trl|turnpike|way)';
const DIRECTION_ABBREVIATION = '(?:[ns][ew]?|[ew])';
const DIRECTION_PREFIX = `(?:(?:${DIRECTION_ABBREVIATION}|north|south|east|west) )`;
const DIRECTION_SUFFIX = `(?: (?:${DIRECTION_ABBREVIATION}|(?:north|south)(?:east|west)))`;
/** "St" after a street type starts a town, as in "Main St St Louis". */
const SECOND_STREET_TYPE = `(?: (?!st )${STREET_TYPE})`;
const STREET_FORMATS = [
  `[^,]+? ${STREET_TYPE}${SECOND_STREET_TYPE}?(?: \\d{1,4})?${DIRECTION_SUFFIX}?`, // County Rd 12 NW
  `\\d+ ${DIRECTION_ABBREVIATION}`, // Utah: 1300 E
];
const STREET_PATTERN = new RegExp(
  `^${DIRECTION_PREFIX}?(?:${STREET_FORMATS.join('|')})(?=[ ,]|$)`,
  'i',
);
/** The one-word street of "Broadway New York NY", recognized by the state code at the end. */
const ONE_WORD_STREET_PATTERN = new RegExp(
  `^${DIRECTION_PREFIX}?[^ ,]+(?= [^,]+,? [a-z]{2}$)`,
  'i',
);
/** What tells a street from a town after five digits. */
const STREET_EVIDENCE_PATTERN = new RegExp(
  [
    ` ${STREET_TYPE}\\b`, // Ventura Blvd
    `^${DIRECTION_ABBREVIATION} `, // E Colfax
    '\\d', // 5th, or a ZIP code at the end
    ',.*,', // Broadway, Denver, CO
    ', .* [a-z]{2}$', // Broadway, Denver CO
  ].join('|'),
  'i',
);
const TRAILING_ZIP_PATTERN = /\b(\d{5})(?:[ -]?\d{4}|-\d{0,3})?$/;

/** `text` must have single spaces and no periods. */
export function removeCountrySuffix(text: string): string {
  return text.replace(COUNTRY_SUFFIX_PATTERN, '');
}

/** Normalizes spacing and punctuation, and removes the apartment and a trailing "USA". */
export function normalizeStreetAddress(query: string): string {
  const text = query
    .replace(/[\n;]/g, ',')
    .replace(/[‘’]/g, "'")
    .replace(PERIOD_BETWEEN_INITIALS_PATTERN, '$1')
    .replace(/[.\s]+/g, ' ')
    .replace(UNIT_PATTERN, ',');
  const segments = text.split(',').map((segment) => segment.trim());
  return removeCountrySuffix(segments.filter((segment) => segment !== '').join(', '));
}

/** Returns the text after the house number, or null when `query` is not a street address. */
function removeHouseNumber(query: string): string | null {
  const address = normalizeStreetAddress(query);
  if (!HOUSE_NUMBER_PATTERN.test(address)) return null;

  const text = address.replace(HOUSE_NUMBER_PATTERN, '');
  if (NUMBERED_TOWN_PATTERN.test(address) && !STREET_PATTERN.test(text)) return null;
  if (FIVE_DIGIT_START_PATTERN.test(address) && !STREET_EVIDENCE_PATTERN.test(text)) return null;
  return text;
}

function removeStreet(text: string): string {
  const [, ...laterSegments] = text.split(', ');
  const streetPattern = [STREET_PATTERN, ONE_WORD_STREET_PATTERN].find((pattern) =>
    pattern.test(text),
  );
  // Commas delimit the street reliably only when both the town and the state follow one.
  if (laterSegments.length >= 2 || !streetPattern) return laterSegments.join(', ');
  return text.replace(streetPattern, '').replace(/^,? /, '');
}

/** Returns whether `query` starts with a house number and a street, which only Census can find. */
export function isStreetAddressQuery(query: string): boolean {
  return removeHouseNumber(query) !== null;
}

/** Returns the ZIP or the town of a street address, or null when `query` has neither. */
export function extractLocalityQuery(query: string): string | null {
  const text = removeHouseNumber(query);
  if (text === null) return null;

  const locality = TRAILING_ZIP_PATTERN.exec(text)?.[1] ?? removeStreet(text);
  return locality.length >= MIN_QUERY_LENGTH && !isStreetAddressQuery(locality) ? locality : null;
}
