import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { z } from 'zod';

export const METERS_PER_MILE = 1609.344;
const COORDINATE_GRID_DEG = 0.003;
export const RADIUS_MILES_OPTIONS = [2, 5, 10] as const;
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

const COORDINATE_GRID_DECIMAL_COUNT = 3;
const COMPASS_SECTOR_DEG = 360 / COMPASS_POINTS.length;
/** A circle is widest poleward of its center, slightly beyond its due-east point. */
const BOUNDING_BOX_MARGIN_FACTOR = 1.001;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export const radiusMilesSchema = z.literal(RADIUS_MILES_OPTIONS);
export const areaSchema = coordinatesSchema.extend({ radiusMiles: radiusMilesSchema });

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type RadiusMiles = z.infer<typeof radiusMilesSchema>;
export type Area = z.infer<typeof areaSchema>;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `west` is below -180, or `east` above 180, when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

function roundToGrid(degrees: number): number {
  const gridIndex = Math.round(degrees / COORDINATE_GRID_DEG);
  return Number((gridIndex * COORDINATE_GRID_DEG).toFixed(COORDINATE_GRID_DECIMAL_COUNT));
}

/** Rounds to the privacy grid of about 300 m. Rounding a rounded point does not move it. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToGrid(lat), lon: roundToGrid(lon) };
}

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function getDistanceMiles(origin: Coordinates, target: Coordinates): number {
  return distance(toPosition(origin), toPosition(target), { units: 'miles' });
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(origin: Coordinates, target: Coordinates): number {
  return (bearing(toPosition(origin), toPosition(target)) + 360) % 360;
}

export function getDestination(
  origin: Coordinates,
  distanceMiles: number,
  bearingDeg: number,
): Coordinates {
  const point = destination(toPosition(origin), distanceMiles, bearingDeg, { units: 'miles' });
  const [lon = origin.lon, lat = origin.lat] = point.geometry.coordinates;
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns a box that contains the circle. The circle must not contain a pole. */
export function getBoundingBox(center: Coordinates, radiusMiles: number): BoundingBox {
  const extentMiles = radiusMiles * BOUNDING_BOX_MARGIN_FACTOR;
  const halfHeightDeg = getDestination({ lat: 0, lon: 0 }, extentMiles, 0).lat;
  const halfWidthDeg = getDestination({ lat: center.lat, lon: 0 }, extentMiles, 90).lon;
  return {
    south: Math.max(center.lat - halfHeightDeg, -90),
    west: center.lon - halfWidthDeg,
    north: Math.min(center.lat + halfHeightDeg, 90),
    east: center.lon + halfWidthDeg,
  };
}

/** `bearingDeg` must be in [0, 360]. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  // Bearings from 337.5 round to one past the last index, which is north again.
  return COMPASS_POINTS[Math.round(bearingDeg / COMPASS_SECTOR_DEG)] ?? 'N';
}
