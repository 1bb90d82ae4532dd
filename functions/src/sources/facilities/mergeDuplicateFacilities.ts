import { getDistanceMiles, METERS_PER_MILE, type Facility } from '@waft/core';
import { createSpatialIndex } from '../../createSpatialIndex';

const MAX_DUPLICATE_DISTANCE_KM = 0.5;
const MAX_SIMILAR_NAME_DISTANCE_METERS = 200;
/** Captures the house number and the first word of the street that is not a direction. */
const STREET_PATTERN = /^([1-9]\d*) (?:(?:[NSEW]{1,2}|North|South|East|West)\.? )?(\w+)/;

/** Words that two unrelated neighbors of one category can share. */
// prettier-ignore
const GENERIC_WORDS = new Set([
  'and', 'the', 'inc', 'llc', 'ltd', 'corp', 'corporation', 'company', 'usa', 'america', 'american',
  'city', 'county', 'district', 'authority', 'municipal', 'regional', 'north', 'south', 'east',
  'west', 'street', 'road', 'plant', 'facility', 'site', 'station', 'terminal', 'center',
  'industries', 'industrial', 'products', 'services', 'service', 'systems', 'materials',
  'environmental', 'energy', 'oil', 'chemical', 'chemicals', 'steel', 'recycling', 'disposal',
  'waste', 'water', 'wastewater', 'sewage', 'sewer', 'treatment', 'reclamation', 'wwtp', 'wwtf',
  'stp', 'mud', 'landfill', 'farm', 'farms', 'dairy', 'ranch', 'paper', 'mill', 'mills',
  'rendering', 'refinery', 'refining', 'asphalt', 'paving', 'roofing', 'brewery', 'brewing',
  'distillery', 'distilling', 'winery', 'food', 'foods', 'meat', 'meats', 'packing', 'processing',
  'bakery', 'baking', 'coffee', 'roasters', 'roasting', 'mhp', 'wcid', 'plt',
]);

function getDistinctiveWords({ name }: Facility): string[] {
  const words = name.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return words.filter((word) => !GENERIC_WORDS.has(word));
}

/** "MUD 155 WWTP" and "MUD 156 WWTP" are two plants. */
function hasDifferentNumber(facility: Facility, neighbor: Facility): boolean {
  const [first, second] = [facility, neighbor].map(({ name }) => /\d+/.exec(name)?.[0]);
  return first !== undefined && second !== undefined && first !== second;
}

function hasSimilarName(facility: Facility, neighbor: Facility): boolean {
  const neighborWords = getDistinctiveWords(neighbor);
  return (
    facility.name === neighbor.name ||
    getDistinctiveWords(facility).some((word) => neighborWords.includes(word))
  );
}

function hasSameStreetAddress(facility: Facility, neighbor: Facility): boolean {
  const [first, second] = [facility, neighbor].map(({ address }) =>
    STREET_PATTERN.exec(address)?.slice(1).join(' '),
  );
  return first !== undefined && first === second;
}

function isSamePlant(facility: Facility, neighbor: Facility): boolean {
  if (facility.category !== neighbor.category) return false;
  if (hasDifferentNumber(facility, neighbor)) return false;
  const distanceMeters = getDistanceMiles(facility, neighbor) * METERS_PER_MILE;
  return (
    hasSameStreetAddress(facility, neighbor) ||
    (distanceMeters <= MAX_SIMILAR_NAME_DISTANCE_METERS && hasSimilarName(facility, neighbor))
  );
}

/**
 * One plant can have several registry ids. Merges nearby facilities of one category that share a
 * street address or a distinctive word of the name. The lowest id remains, with all the programs.
 */
export function mergeDuplicateFacilities(facilities: readonly Facility[]): Facility[] {
  const sortedFacilities = facilities.toSorted((first, second) =>
    first.id.localeCompare(second.id),
  );
  const spatialIndex = createSpatialIndex(sortedFacilities);

  const mergedIds = new Set<string>();
  const plants: Facility[] = [];
  for (const facility of sortedFacilities) {
    if (mergedIds.has(facility.id)) continue;
    const records = spatialIndex
      .findNearest(facility, { maxDistanceKm: MAX_DUPLICATE_DISTANCE_KM })
      .filter((neighbor) => !mergedIds.has(neighbor.id) && isSamePlant(facility, neighbor));
    for (const { id } of records) mergedIds.add(id);
    const programs = new Set([facility, ...records].flatMap((record) => record.programs));
    plants.push({ ...facility, programs: [...programs] });
  }
  return plants;
}
