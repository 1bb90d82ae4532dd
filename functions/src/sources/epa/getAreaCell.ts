import { RADIUS_MILES_OPTIONS, type Coordinates } from '@waft/core';
import { getGridCell } from '../gridCell';
import type { Circle } from './queryArcGisLayer';

const CELL_SIZE_DEG = 0.15;
const MAX_RADIUS_MILES = Math.max(...RADIUS_MILES_OPTIONS);
/** Covers ArcGIS measuring on the ellipsoid, and duplicates just outside the radius. */
const MARGIN_MILES = 0.25;

/** Returns the cell of `point`, and a circle that contains every area centered in that cell. */
export function getAreaCell(point: Coordinates): { key: string; circle: Circle } {
  const { key, center, radiusMiles } = getGridCell(point, CELL_SIZE_DEG);
  return { key, circle: { center, radiusMiles: radiusMiles + MAX_RADIUS_MILES + MARGIN_MILES } };
}
