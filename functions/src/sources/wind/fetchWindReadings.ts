import { SECOND_MS, timestampSchema } from '@waft/core';
import { z } from 'zod';
import { buildUrl } from '../buildUrl';
import type { FetchJson } from '../client/createFetchJson';
import { SourceError } from '../client/SourceError';
import { parseRows } from '../parseRows';
import { NOT_FOUND_STATUS, NWS, NWS_URL } from './nwsSource';
import { parseWindReadings, type WindReading } from './parseWindReadings';

/** The newest row can lack wind, so about an hour of five-minute rows is read. */
const LATEST_ROW_COUNT = 12;
const PAGE_SIZE = 500;
/** Holds a day of one-minute rows. */
const MAX_PAGE_COUNT = 3;

/** Both ends are inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A listed station that has been retired answers 404, which yields no rows. */
const observationListSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.object({ status: z.literal(NOT_FOUND_STATUS) }).transform(() => []),
]);

const observationTimeSchema = z
  .object({ properties: z.object({ timestamp: timestampSchema }) })
  .transform(({ properties }) => Date.parse(properties.timestamp));

/** NWS refuses fractional seconds. */
function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

function fetchObservations(
  fetchJson: FetchJson,
  stationId: string,
  parameters: Record<string, string>,
  signal: AbortSignal,
): Promise<unknown[]> {
  return fetchJson({
    source: NWS,
    url: buildUrl(`${NWS_URL}/stations/${stationId}/observations`, parameters),
    signal,
    parse: (body) => observationListSchema.parse(body),
    acceptedErrorStatuses: [NOT_FOUND_STATUS],
  });
}

/** Returns null when the station reports no usable wind. */
export async function fetchLatestWindReading(
  fetchJson: FetchJson,
  stationId: string,
  signal: AbortSignal,
): Promise<WindReading | null> {
  const parameters = { limit: String(LATEST_ROW_COUNT) };
  const features = await fetchObservations(fetchJson, stationId, parameters, signal);
  return parseWindReadings(features).at(-1) ?? null;
}

/** Returns the readings in a `range` of at most one day, oldest first. */
export async function fetchWindReadings(
  fetchJson: FetchJson,
  stationId: string,
  range: TimeRange,
  signal: AbortSignal,
): Promise<WindReading[]> {
  const features: unknown[] = [];
  let endMs = range.endMs;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const parameters = {
      start: formatTime(range.startMs),
      end: formatTime(endMs),
      limit: String(PAGE_SIZE),
    };
    const page = await fetchObservations(fetchJson, stationId, parameters, signal);
    features.push(...page);
    if (page.length < PAGE_SIZE) return parseWindReadings(features);

    // Rows are newest first. `pagination.next` is not used because it drops `start`.
    endMs = Math.min(...parseRows(page, observationTimeSchema)) - SECOND_MS;
    if (endMs < range.startMs) return parseWindReadings(features);
  }
  throw new SourceError(`The range has more than ${MAX_PAGE_COUNT} pages of observations.`);
}
