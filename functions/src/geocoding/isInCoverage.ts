import type { Coordinates } from '@waft/core';
import { isNearUsLand } from './isNearUsLand';

/**
 * Returns whether the point is in a state, DC or a territory. country-coder has exact land borders
 * but includes open ocean; the land outline excludes the ocean but is coarse at the borders.
 */
export async function isInCoverage(coordinates: Coordinates): Promise<boolean> {
  // The module indexes every country when it loads, which a static import would add to the cold
  // start of every function.
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return iso1A2Code([coordinates.lon, coordinates.lat]) === 'US' && isNearUsLand(coordinates);
}
