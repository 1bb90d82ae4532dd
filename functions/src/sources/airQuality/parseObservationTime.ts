import { DAY_MS, HOUR_MS } from '@waft/core';

// prettier-ignore
const UTC_OFFSET_HOURS_BY_ZONE = new Map([
  ['AST', -4], ['ADT', -3], ['EST', -5], ['EDT', -4], ['CST', -6], ['CDT', -5],
  ['MST', -7], ['MDT', -6], ['PST', -8], ['PDT', -7], ['AKT', -9], ['AKST', -9], ['AKDT', -8],
  ['HST', -10], ['SST', -11], ['CHST', 10],
]);

/** West of this longitude, AirNow's `ADT` is Alaska Daylight Time and not Atlantic. */
const ALASKA_EAST_LON = -129;
const MAX_PUBLICATION_DELAY_MS = 3 * HOUR_MS;

export interface LocalTimeLabel {
  dateObserved: string;
  hourObserved: string;
  localTimeZone: string;
}

function getUtcOffsetHours(zone: string, lon: number): number | undefined {
  return UTC_OFFSET_HOURS_BY_ZONE.get(zone === 'ADT' && lon < ALASKA_EAST_LON ? 'AKDT' : zone);
}

/** Returns the ISO 8601 time of `label`, or null when it is unreadable or later than `now`. */
export function parseObservationTime(label: LocalTimeLabel, lon: number, now: Date): string | null {
  const offsetHours = getUtcOffsetHours(label.localTimeZone.toUpperCase(), lon);
  const localTimeMs = Date.parse(
    `${label.dateObserved}T${label.hourObserved.padStart(5, '0')}:00Z`,
  );
  if (offsetHours === undefined || Number.isNaN(localTimeMs)) return null;

  const timeMs = localTimeMs - offsetHours * HOUR_MS;
  const ageMs = now.getTime() - timeMs;
  if (ageMs < 0) return null;

  // AirNow does not document whether "00:00" carries the date that it ends or the one it starts.
  const hasPreviousDate =
    label.hourObserved === '00:00' && ageMs >= DAY_MS && ageMs <= DAY_MS + MAX_PUBLICATION_DELAY_MS;
  return new Date(hasPreviousDate ? timeMs + DAY_MS : timeMs).toISOString();
}
