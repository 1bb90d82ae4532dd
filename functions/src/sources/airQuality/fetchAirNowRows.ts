import { z } from 'zod';
import { buildUrl } from '../buildUrl';
import type { FetchJson } from '../client/createFetchJson';
import type { Source } from '../client/Source';
import { SourceError } from '../client/SourceError';
import { getNextHourStart } from '../clockHour';

const AIRNOW_URL = 'https://www.airnowapi.org';
const RATE_LIMIT_STATUS = 429;

/** AirNow allows 500 requests an hour. Whether its services share that counter is unpublished. */
const AIRNOW: Source = {
  name: 'airnow',
  rateLimitStatuses: [RATE_LIMIT_STATUS],
  getBackoffEnd: getNextHourStart,
  hourlyRequestLimit: 450,
};

export interface AirNowRequestOptions {
  fetchJson: FetchJson;
  apiKey: string;
  now: Date;
  signal: AbortSignal;
}

const responseSchema = z.union([
  z.array(z.unknown()),
  z.object({ WebServiceError: z.array(z.object({ Message: z.string() })) }),
]);

function parseResponse(body: unknown): unknown[] {
  const response = responseSchema.parse(body);
  if (Array.isArray(response)) return response;

  const message = response.WebServiceError.map(({ Message }) => Message).join(' ');
  if (/no observations/i.test(message)) return [];
  const status = /request limit exceeded/i.test(message) ? RATE_LIMIT_STATUS : undefined;
  throw new SourceError('The body is a WebServiceError.', status);
}

/** Returns no rows when AirNow has no monitor for the request. */
export function fetchAirNowRows(
  { fetchJson, apiKey, signal }: AirNowRequestOptions,
  path: string,
  parameters: Record<string, string>,
): Promise<unknown[]> {
  const url = buildUrl(AIRNOW_URL + path, {
    ...parameters,
    format: 'application/json',
    API_KEY: apiKey,
  });
  return fetchJson({ source: AIRNOW, url, signal, parse: parseResponse });
}
