import { getDistanceMiles, type Coordinates } from '@waft/core';
import type { City } from './readCities';

const NEAR_CITY_MILES = 5;
const LARGE_CITY_POPULATION = 100_000;
const LARGE_CITY_RADIUS_MILES = 12;

export interface ZipPoints {
  /** From the postal list. A few are wrong by many miles. */
  postalPoint: Coordinates;
  /** The geometric center of the ZIP code's area, which can be far from any resident. */
  censusPoint: Coordinates | undefined;
  city: City | undefined;
}

/** Returns the point on which the map centers for a ZIP code. */
export function selectZipPoint({ postalPoint, censusPoint, city }: ZipPoints): Coordinates {
  if (!city) return censusPoint ?? postalPoint;

  const postalToCityMiles = getDistanceMiles(postalPoint, city);
  if (postalToCityMiles > NEAR_CITY_MILES) return censusPoint ?? city;
  if (!censusPoint) return postalPoint;

  const censusToCityMiles = getDistanceMiles(censusPoint, city);
  const isInLargeCity =
    city.population >= LARGE_CITY_POPULATION && censusToCityMiles <= LARGE_CITY_RADIUS_MILES;
  const isCensusPointRemote =
    !isInLargeCity &&
    censusToCityMiles > postalToCityMiles &&
    getDistanceMiles(censusPoint, postalPoint) > NEAR_CITY_MILES;
  return isCensusPointRemote ? postalPoint : censusPoint;
}
