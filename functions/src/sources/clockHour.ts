import { HOUR_MS } from '@waft/core';

/** Returns the number of whole hours since the epoch. */
export function getHourIndex(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS);
}

export function getNextHourStart(time: Date): Date {
  return new Date((getHourIndex(time.getTime()) + 1) * HOUR_MS);
}
