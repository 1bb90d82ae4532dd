import { getDistanceMiles, type BoundingBox, type Coordinates } from '@waft/core';
import { hashToFraction } from '../hashToFraction';
import { listLatticePoints } from '../listLatticePoints';
import { DENVER, HOUSTON, PITTSBURGH } from '../sampleCities';

const MONITOR_SPACING_DEG = 0.375;
const REGION_RADIUS_MILES = 80;
const GUAM = { lat: 13.4757, lon: 144.7489 };
const TONOPAH = { lat: 38.0672, lon: -117.2301 };
const REGIONS_WITHOUT_MONITORS = [GUAM, TONOPAH];

/** PM2.5 in µg/m³ with the matching AQI. It is always the highest AQI of a monitor. */
const FINE_PARTICLES_BY_REGION = [
  { center: DENVER, level: { value: 12.9, aqi: 58 } },
  { center: PITTSBURGH, level: { value: 40, aqi: 112 } },
  { center: HOUSTON, level: { value: 7.6, aqi: 42 } },
];
const GOOD_FINE_PARTICLES_PER_AQI = 9 / 50;

export interface Measurement {
  parameter: string;
  unit: string;
  value: number;
  /** -999 when the pollutant has none. */
  aqi: number;
}

export interface Monitor extends Coordinates {
  id: string;
  measurements: Measurement[];
}

const OTHER_MEASUREMENTS: Measurement[] = [
  { parameter: 'PM10', unit: 'UG/M3', value: 21, aqi: 19 },
  { parameter: 'OZONE', unit: 'PPB', value: 27, aqi: 25 },
  { parameter: 'NO2', unit: 'PPB', value: 18, aqi: 17 },
  { parameter: 'SO2', unit: 'PPB', value: 2, aqi: 3 },
  { parameter: 'CO', unit: 'PPM', value: 0.3, aqi: -999 },
];

function isInRegion(point: Coordinates, center: Coordinates): boolean {
  return getDistanceMiles(center, point) <= REGION_RADIUS_MILES;
}

function getFineParticleLevel(point: Coordinates) {
  const region = FINE_PARTICLES_BY_REGION.find(({ center }) => isInRegion(point, center));
  if (region) return region.level;
  const aqi = 26 + Math.floor(25 * hashToFraction(point.lat, point.lon));
  return { value: Number((aqi * GOOD_FINE_PARTICLES_PER_AQI).toFixed(1)), aqi };
}

export function listSyntheticMonitors(box: BoundingBox): Monitor[] {
  return listLatticePoints(box, MONITOR_SPACING_DEG)
    .filter((point) => !REGIONS_WITHOUT_MONITORS.some((center) => isInRegion(point, center)))
    .map((point) => ({
      ...point,
      id: hashToFraction('id', point.lat, point.lon).toFixed(9).slice('0.'.length),
      measurements: [
        { parameter: 'PM2.5', unit: 'UG/M3', ...getFineParticleLevel(point) },
        ...OTHER_MEASUREMENTS,
      ],
    }));
}
