import { getDistanceMiles, type Coordinates, type Wind } from '@waft/core';
import type { Station } from './fetchStations';
import type { WindReading } from './parseWindReadings';

/** A lower speed is 0 in whole miles per hour. */
const MIN_MOVING_SPEED_MPH = 0.5;

export function toWind(reading: WindReading, station: Station, point: Coordinates): Wind {
  const { observedAt, speedMph, directionDeg } = reading;
  const commonFields = {
    observedAt,
    stationName: station.name,
    stationDistanceMiles: getDistanceMiles(point, station),
  };
  if (speedMph < MIN_MOVING_SPEED_MPH) {
    return { ...commonFields, state: 'calm', speedMph: 0, directionDeg: null };
  }
  if (directionDeg === null || directionDeg === 0) {
    return { ...commonFields, state: 'variable', speedMph, directionDeg: null };
  }
  return {
    ...commonFields,
    state: 'directional',
    speedMph,
    directionDeg: Math.round(directionDeg) % 360,
  };
}
