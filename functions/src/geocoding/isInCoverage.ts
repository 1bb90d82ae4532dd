import type * as CountryCoder from '@rapideditor/country-coder';
import type { Coordinates } from '@waft/core';
import { createLazyGetter } from '../createLazyGetter';
import { isNearUsLand } from './isNearUsLand';

// The module indexes every country when it loads, which a static import would add to the cold
// start of every function.
const getCountryCoder = createLazyGetter(
  () => require('@rapideditor/country-coder') as typeof CountryCoder,
);

/**
 * Returns whether the point is in a state, DC or a territory. country-coder has exact land borders
 * but includes open ocean; the land outline excludes the ocean but is coarse at the borders.
 */
export function isInCoverage(coordinates: Coordinates): boolean {
  const countryCode = getCountryCoder().iso1A2Code([coordinates.lon, coordinates.lat]);
  return countryCode === 'US' && isNearUsLand(coordinates);
}
