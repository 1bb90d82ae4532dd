import type { Facility } from '@waft/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

const MAX_DUPLICATE_DISTANCE_KM = 0.2;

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
  'bakery', 'baking', 'coffee', 'roasters', 'roasting',
]);

function extractWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

function getDistinctiveWords({ name }: Facility): string[] {
  return extractWords(name).filter((word) => !GENERIC_WORDS.has(word));
}

function isSamePlant(facility: Facility, neighbor: Facility): boolean {
  if (facility.category !== neighbor.category) return false;
  const neighborWords = getDistinctiveWords(neighbor);
  return (
    facility.name === neighbor.name ||
    getDistinctiveWords(facility).some((word) => neighborWords.includes(word))
  );
}

/**
 * One plant can have several registry ids. Merges facilities of one category within 200 m whose
 * names share a distinctive word. The lowest id remains, with the programs of all.
 */
export function mergeDuplicateFacilities(facilities: readonly Facility[]): Facility[] {
  const sorted = facilities.toSorted((first, second) => first.id.localeCompare(second.id));
  const spatialIndex = new KDBush(sorted.length);
  for (const { lon, lat } of sorted) spatialIndex.add(lon, lat);
  spatialIndex.finish();

  const mergedIds = new Set<string>();
  const plants: Facility[] = [];
  for (const facility of sorted) {
    if (mergedIds.has(facility.id)) continue;
    const records = around(
      spatialIndex,
      facility.lon,
      facility.lat,
      Infinity,
      MAX_DUPLICATE_DISTANCE_KM,
    )
      .flatMap((index) => sorted[index] ?? [])
      .filter((neighbor) => !mergedIds.has(neighbor.id) && isSamePlant(facility, neighbor));
    for (const { id } of records) mergedIds.add(id);
    const programs = new Set([facility, ...records].flatMap((record) => record.programs));
    plants.push({ ...facility, programs: [...programs] });
  }
  return plants;
}
