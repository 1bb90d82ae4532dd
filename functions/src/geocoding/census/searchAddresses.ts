import {
  DAY_MS,
  MINUTE_MS,
  normalizeStreetAddress,
  placeSchema,
  SECOND_MS,
  type Place,
} from '@waft/core';
import { addMinutes } from 'date-fns/addMinutes';
import { buildUrl } from '../../sources/buildUrl';
import type { CachePolicy } from '../../sources/client/createSourceCache';
import type { Source } from '../../sources/client/Source';
import type { SourceClient } from '../../sources/createSourceClient';
import { parseCensusResponse } from './parseCensusResponse';

const ENDPOINT_URL = 'https://geocoding.geo.census.gov/geocoder/locations/onelineaddress';
/** Census answers a longer address with HTTP 400. */
const MAX_ADDRESS_LENGTH = 100;
const REQUEST_TIMEOUT_MS = 7.5 * SECOND_MS;
const BACKOFF_MINUTES = 1;
const MATCH_FRESH_MS = 7 * DAY_MS;
const NO_MATCH_FRESH_MS = 10 * MINUTE_MS;

const CENSUS_SOURCE: Source = {
  name: 'census',
  rateLimitStatuses: [429],
  getBackoffEnd: (now) => addMinutes(now, BACKOFF_MINUTES),
};

const CACHE_POLICY: CachePolicy<Place[]> = {
  name: 'addresses',
  schema: placeSchema.array(),
  getFreshMs: (places) => (places.length > 0 ? MATCH_FRESH_MS : NO_MATCH_FRESH_MS),
};

/** Returns the Census matches of a street address. Rejects with a `SourceError` if Census fails. */
export async function searchAddresses(sourceClient: SourceClient, query: string): Promise<Place[]> {
  const address = normalizeStreetAddress(query).toUpperCase();
  if (address.length > MAX_ADDRESS_LENGTH) return [];

  const { value } = await sourceClient.getCached(CACHE_POLICY, address, () =>
    sourceClient.fetchJson({
      source: CENSUS_SOURCE,
      url: buildUrl(ENDPOINT_URL, { address, benchmark: 'Public_AR_Current', format: 'json' }),
      signal: sourceClient.createTimeoutSignal(REQUEST_TIMEOUT_MS),
      parse: parseCensusResponse,
    }),
  );
  return value;
}
