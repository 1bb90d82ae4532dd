import { getMatchKey, splitWords } from '../../src/geocoding/gazetteer/matchKey';
import { formatTownLabel } from '../../src/geocoding/placeLabels';

const ALIASES_BY_LABEL: Record<string, string[]> = {
  'Albuquerque, NM': ['ABQ'],
  'Atlanta, GA': ['ATL'],
  'Austin, TX': ['ATX'],
  'Barrow, AK': ['Utqiagvik'],
  'Bronx, NY': ['The Bronx'],
  'Chicago, IL': ['Chi-Town'],
  'Cincinnati, OH': ['Cincy'],
  'Dallas, TX': ['DFW', 'Dallas-Fort Worth'],
  'Hilo, HI': ['Big Island'],
  'Honolulu, HI': ['Oahu'],
  'Houston, TX': ['HTX'],
  'Hyannis, MA': ['Cape Cod'],
  'Indianapolis, IN': ['Indy'],
  'Jacksonville, FL': ['Jax'],
  'Kahului, HI': ['Maui'],
  'Kansas City, KS': ['KCK'],
  'Kansas City, MO': ['KC', 'KCMO'],
  'Las Vegas, NV': ['Vegas'],
  'Lihue, HI': ['Kauai'],
  'Los Angeles, CA': ['LA'],
  'Minneapolis, MN': ['Mpls', 'Minneapolis-St. Paul', 'Twin Cities'],
  'New Orleans, LA': ['NOLA'],
  'New York, NY': ['NY', 'NYC', 'New York City'],
  'Oklahoma City, OK': ['OKC'],
  'Philadelphia, PA': ['Philly'],
  'Phoenix, AZ': ['PHX'],
  'Pittsburgh, PA': ['PGH'],
  'Portland, OR': ['PDX'],
  'Salt Lake City, UT': ['SLC'],
  'San Francisco, CA': ['SF', 'Bay Area'],
  'South Lake Tahoe, CA': ['Lake Tahoe'],
  'St. Louis, MO': ['STL'],
  'Thousand Oaks, CA': ['1000 Oaks'],
  'Thousand Palms, CA': ['1000 Palms'],
  'Twentynine Palms, CA': ['29 Palms'],
  'Washington, DC': ['DC'],
};

/** Gives the keys of "Woodlands" and of "StLouis", typed without a space. */
const SHORT_FORM_BY_FIRST_WORD = new Map([
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['saint', 'st'],
  ['the', ''],
]);

/** Returns every match key under which a search finds the town. */
export function getTownKeys(name: string, stateCode: string): string[] {
  const words = splitWords(name);
  const aliases = ALIASES_BY_LABEL[formatTownLabel(name, stateCode)] ?? [];
  const keys = [words, ...aliases.map(splitWords)].map(getMatchKey);
  const shortForm = SHORT_FORM_BY_FIRST_WORD.get(getMatchKey(words.slice(0, 1)));
  if (shortForm !== undefined) keys.push(shortForm + getMatchKey(words.slice(1)));
  return keys;
}
