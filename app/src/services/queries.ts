import { queryOptions, skipToken } from '@tanstack/react-query';
import {
  HOUR_MS,
  MINUTE_MS,
  roundCoordinates,
  type Coordinates,
  type RequestOf,
  type ResponseOf,
} from '@waft/core';
import type { ApiService } from './api.service';

const STALE_TIME_MS = {
  listReports: MINUTE_MS,
  listFacilities: HOUR_MS,
  listSites: HOUR_MS,
  getWind: 5 * MINUTE_MS,
  getAirQuality: 15 * MINUTE_MS,
  getWindHistory: 15 * MINUTE_MS,
  geocode: 0,
  reverseGeocode: HOUR_MS,
};

export type QueryName = keyof typeof STALE_TIME_MS;

/** The backend answered, but the public source behind the layer did not. */
export class SourceFailureError extends Error {}

export function getStaleTimeMs(name: QueryName): number {
  return STALE_TIME_MS[name];
}

export function getQueryKey<Name extends QueryName>(name: Name, request: RequestOf<Name> | null) {
  return [name, request] as const;
}

async function fetchResponse<Name extends QueryName>(
  api: ApiService,
  name: Name,
  request: RequestOf<Name>,
): Promise<ResponseOf<Name>> {
  const response = await api.callFunction(name, request);
  // A rejection keeps the query's earlier data on the screen.
  if ('reason' in response && response.reason === 'source_failed') {
    throw new SourceFailureError(`${name} returned source_failed.`);
  }
  return response;
}

/** A null `request` disables the query. */
export function buildQuery<Name extends QueryName>(
  api: ApiService,
  name: Name,
  request: RequestOf<Name> | null,
) {
  return queryOptions<ResponseOf<Name>>({
    queryKey: getQueryKey(name, request),
    queryFn: request === null ? skipToken : () => fetchResponse(api, name, request),
    staleTime: getStaleTimeMs(name),
  });
}

export function buildWindHistoryQuery(api: ApiService, coordinates: Coordinates | null) {
  return buildQuery(api, 'getWindHistory', coordinates && roundCoordinates(coordinates));
}

export function buildLocalityQuery(api: ApiService, coordinates: Coordinates | null) {
  return buildQuery(api, 'reverseGeocode', coordinates && roundCoordinates(coordinates));
}
