import { getBearingDeg, getCompassPoint, getDistanceMiles, type Coordinates } from '@waft/core';

const MIN_DISPLAYED_MILES = 0.1;

export function formatMiles(distanceMiles: number): string {
  if (distanceMiles < MIN_DISPLAYED_MILES) return `under ${MIN_DISPLAYED_MILES} mi`;
  return `${distanceMiles.toFixed(distanceMiles < 10 ? 1 : 0)} mi`;
}

/** Returns the distance and direction of `target`, such as "1.3 mi NE". */
export function formatOffset(origin: Coordinates, target: Coordinates): string {
  const distanceMiles = getDistanceMiles(origin, target);
  if (distanceMiles < MIN_DISPLAYED_MILES) return formatMiles(distanceMiles);
  return `${formatMiles(distanceMiles)} ${getCompassPoint(getBearingDeg(origin, target))}`;
}
