import { formatTownLabel } from '../../src/geocoding/placeLabels';
import type { City } from './readCities';

/** Assumed for a postal town that GeoNames omits, since it lists those above 1,000 residents. */
export const MIN_PROMINENCE = 300;

/** GeoNames gives some neighborhoods the population of their whole city. */
const MAX_NEIGHBORHOOD_PROMINENCE = 20_000;
/** A name that appears in no mailing address is usually a census area or a district. */
const NON_POSTAL_PROMINENCE_FACTOR = 0.1;
/** Places that the rules would rank below a less known namesake. */
const PROMINENCE_BY_LABEL: Record<string, number> = {
  'Hollywood, CA': 170_000,
  'Lakewood, CO': 150_000,
  'Washington, DC': 2_000_000,
};

function getAdjustedPopulation(
  { population, isNeighborhood }: City,
  isPostalTown: boolean,
): number {
  if (isNeighborhood) return Math.min(population, MAX_NEIGHBORHOOD_PROMINENCE);
  return isPostalTown ? population : Math.round(population * NON_POSTAL_PROMINENCE_FACTOR);
}

export function getProminence(city: City, isPostalTown: boolean): number {
  return (
    PROMINENCE_BY_LABEL[formatTownLabel(city.name, city.stateCode)] ??
    Math.max(getAdjustedPopulation(city, isPostalTown), MIN_PROMINENCE)
  );
}
