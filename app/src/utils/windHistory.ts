import {
  COMPASS_POINTS,
  getCompassPoint,
  MINUTE_MS,
  type CompassPoint,
  type Wind,
} from '@waft/core';

const MAX_TIME_DIFFERENCE_MS = 90 * MINUTE_MS;

/** Returns the reading nearest to `timestamp`, or null when none is within 90 minutes. */
export function findWindAtTime(history: Wind[], timestamp: string): Wind | null {
  const getDifferenceMs = (wind: Wind) =>
    Math.abs(Date.parse(wind.observedAt) - Date.parse(timestamp));
  const candidates = history.filter((wind) => getDifferenceMs(wind) <= MAX_TIME_DIFFERENCE_MS);
  return (
    candidates.sort((first, second) => getDifferenceMs(first) - getDifferenceMs(second))[0] ?? null
  );
}

interface WindSector {
  compassPoint: CompassPoint;
  fraction: number;
}

/** Each fraction is of `hourCount`. */
export interface WindRoseData {
  sectors: WindSector[];
  prevailingSector: WindSector;
  calmFraction: number;
  variableFraction: number;
  hourCount: number;
  startMs: number;
  endMs: number;
}

/** `history` has one reading per hour and must not be empty. */
export function buildWindRose(history: Wind[]): WindRoseData {
  const getFraction = (predicate: (wind: Wind) => boolean) =>
    history.filter(predicate).length / history.length;
  const timesMs = history.map((wind) => Date.parse(wind.observedAt));
  const sectors = COMPASS_POINTS.map((compassPoint) => ({
    compassPoint,
    fraction: getFraction(
      (wind) => wind.state === 'directional' && getCompassPoint(wind.directionDeg) === compassPoint,
    ),
  }));
  return {
    sectors,
    prevailingSector: sectors.reduce((top, sector) =>
      sector.fraction > top.fraction ? sector : top,
    ),
    calmFraction: getFraction((wind) => wind.state === 'calm'),
    variableFraction: getFraction((wind) => wind.state === 'variable'),
    hourCount: history.length,
    startMs: Math.min(...timesMs),
    endMs: Math.max(...timesMs),
  };
}
