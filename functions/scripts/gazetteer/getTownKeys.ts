import { getMatchKey, splitWords } from '../../src/geocoding/gazetteer/matchKey';
import { formatTownLabel } from '../../src/geocoding/placeLabels';

const ALIASES_BY_LABEL: Record<string, string[]> = {
  'Albuquerque, NM': ['ABQ'],
  'Atlanta, GA': ['ATL'],
  'Austin, TX': ['ATX'],
  'Bronx, NY': ['The Bronx'],
  'Chicago, IL': ['Chi-Town'],
  'Cincinnati, OH': ['Cincy'],
  'Dallas, TX': ['DFW', 'Dallas-Fort Worth'],
  'Houston, TX': ['HTX'],
  'Indianapolis, IN': ['Indy'],
  'Jacksonville, FL': ['Jax'],
  'Kansas City, KS': ['KCK'],
  'Kansas City, MO': ['KC', 'KCMO'],
  'Las Vegas, NV': ['Vegas'],
  'Los Angeles, CA': ['LA'],
  'Minneapolis, MN': ['Mpls', 'Twin Cities'],
  'New Orleans, LA': ['NOLA'],
  'New York, NY': ['NY', 'NYC', 'New York City'],
  'Oklahoma City, OK': ['OKC'],
  'Philadelphia, PA': ['Philly'],
  'Phoenix, AZ': ['PHX'],
  'Pittsburgh, PA': ['PGH'],
  'Portland, OR': ['PDX'],
  'Salt Lake City, UT': ['SLC'],
  'San Francisco, CA': ['SF'],
  'St. Louis, MO': ['STL'],
  'Thousand Oaks, CA': ['1000 Oaks'],
  'Thousand Palms, CA': ['1000 Palms'],
  'Twentynine Palms, CA': ['29 Palms'],
  'Washington, DC': ['DC'],
};

const OPTIONAL_FIRST_WORD = 'the';

/** Returns every match key under which a search finds the town. */
export function getTownKeys(name: string, stateCode: string): string[] {
  const words = splitWords(name);
  const aliases = ALIASES_BY_LABEL[formatTownLabel(name, stateCode)] ?? [];
  const spellings = [words, ...aliases.map(splitWords)];
  if (words[0] === OPTIONAL_FIRST_WORD) spellings.push(words.slice(1));
  return spellings.map(getMatchKey);
}
