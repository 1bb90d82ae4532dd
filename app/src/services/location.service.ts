import { MINUTE_MS, SECOND_MS, type Coordinates } from '@waft/core';
import pTimeout from 'p-timeout';
import type { LocationProvider, Position } from '@/dependencies/LocationProvider';

export const LOCATION_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_POSITION_AGE_MS = MINUTE_MS;
const MAX_ACCURACY_METERS = 500;

export type LocationProblem = 'denied' | 'blocked' | 'services_off' | 'approximate' | 'no_fix';

/** With `approximate`, the coordinates can center the map but cannot locate a report. */
export type LocationResult =
  | { problem: null | 'approximate'; coordinates: Coordinates }
  | { problem: Exclude<LocationProblem, 'approximate'>; coordinates: null };

async function getRecentPosition(provider: LocationProvider): Promise<Position | null> {
  try {
    return await pTimeout(provider.getCurrentPosition(), { milliseconds: LOCATION_TIMEOUT_MS });
  } catch {
    return provider.getLastKnownPosition(MAX_POSITION_AGE_MS);
  }
}

/** Never shows the permission prompt. */
export async function locateDevice(provider: LocationProvider): Promise<LocationResult> {
  // Checked first, because iOS reports every permission as denied while services are off.
  if (!(await provider.hasServicesEnabled())) return { problem: 'services_off', coordinates: null };

  const permission = await provider.getPermission();
  if (permission.status === 'blocked') return { problem: 'blocked', coordinates: null };
  if (permission.status !== 'granted') return { problem: 'denied', coordinates: null };

  const position = await getRecentPosition(provider);
  if (!position) return { problem: 'no_fix', coordinates: null };

  const isApproximate =
    permission.isApproximate || (position.accuracyMeters ?? 0) > MAX_ACCURACY_METERS;
  return { problem: isApproximate ? 'approximate' : null, coordinates: position };
}
