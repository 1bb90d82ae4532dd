import { getDistanceMiles, HOUR_MS, type Coordinates } from '@waft/core';
import { hashToFraction } from '../hashToFraction';
import { DENVER } from '../sampleCities';

const DENVER_RADIUS_MILES = 40;
const DENVER_CURRENT_WIND = { directionDeg: 225, speedMph: 8 };
const CURRENT_HOUR_COUNT = 2;
const CALM_SHARE = 0.16;
const VARIABLE_SHARE = 0.05;

/** In NWS's encoding: north is 360, calm is speed 0 from 0, and variable has no direction. */
export interface SyntheticWind {
  directionDeg: number | null;
  speedMph: number;
}

/** Returns the wind of one hour since the epoch. The current wind always has a direction. */
export function getSyntheticWind(
  station: Coordinates,
  hourIndex: number,
  now: Date,
): SyntheticWind {
  const isCurrent = Math.floor(now.getTime() / HOUR_MS) - hourIndex < CURRENT_HOUR_COUNT;
  const isNearDenver = getDistanceMiles(DENVER, station) <= DENVER_RADIUS_MILES;
  if (isCurrent && isNearDenver) return DENVER_CURRENT_WIND;

  const getFraction = (name: string) => hashToFraction(name, station.lat, station.lon, hourIndex);
  const stateFraction = isCurrent ? 1 : getFraction('state');
  if (stateFraction < CALM_SHARE) return { directionDeg: 0, speedMph: 0 };
  if (stateFraction < CALM_SHARE + VARIABLE_SHARE) return { directionDeg: null, speedMph: 4 };

  const prevailingDeg = isNearDenver
    ? DENVER_CURRENT_WIND.directionDeg
    : 360 * hashToFraction(station.lat, station.lon);
  // The cube keeps most hours near the prevailing direction.
  const deviationDeg = 180 * (2 * getFraction('direction') - 1) ** 3;
  return {
    directionDeg: (Math.round((prevailingDeg + deviationDeg + 360) / 10) * 10) % 360 || 360,
    speedMph: 3 + Math.round(15 * getFraction('speed') ** 2),
  };
}
