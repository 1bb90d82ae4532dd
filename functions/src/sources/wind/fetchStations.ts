import { coordinatesSchema, latitudeSchema, longitudeSchema, type Coordinates } from '@waft/core';
import { z } from 'zod';
import { toTitleCase } from '../../text/toTitleCase';
import type { FetchJson } from '../client/createFetchJson';
import { SourceError } from '../client/SourceError';
import { NoDataError } from '../NoDataError';
import { parseRows } from '../parseRows';
import { NOT_FOUND_STATUS, NWS, NWS_URL } from './nwsSource';

const POINT_DECIMAL_COUNT = 2;

export const stationSchema = coordinatesSchema.extend({ id: z.string(), name: z.string() });

export type Station = z.infer<typeof stationSchema>;

/** Yields the URL of the station list, or null for a point that has no forecast grid. */
const pointResponseSchema = z.union([
  z
    .object({
      properties: z.object({ observationStations: z.url().startsWith(`${NWS_URL}/`).nullable() }),
    })
    .transform(({ properties }) => properties.observationStations),
  z.object({ type: z.string().endsWith('/InvalidPoint') }).transform(() => null),
]);

const stationListSchema = z.object({ features: z.array(z.unknown()) });

const stationFeatureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  properties: z.object({ stationIdentifier: z.string().regex(/^[\w-]+$/), name: z.string() }),
});

function parseStations(body: unknown): Station[] {
  const features = parseRows(stationListSchema.parse(body).features, stationFeatureSchema);
  if (features.length === 0) throw new SourceError('The station list is empty.');
  return features.map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates;
    return { id: properties.stationIdentifier, name: toTitleCase(properties.name), lat, lon };
  });
}

/** Returns the stations that NWS lists for the forecast grid cell of `point`. */
export async function fetchStations(
  fetchJson: FetchJson,
  point: Coordinates,
  signal: AbortSignal,
): Promise<Station[]> {
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(POINT_DECIMAL_COUNT));
  const stationListUrl = await fetchJson({
    source: NWS,
    url: new URL(`${NWS_URL}/points/${roundDegrees(point.lat)},${roundDegrees(point.lon)}`),
    signal,
    parse: (body) => pointResponseSchema.parse(body),
    acceptedErrorStatuses: [NOT_FOUND_STATUS],
  });
  // An error is not cached, so one offshore point does not hide the wind from the nearby shore.
  if (stationListUrl === null) throw new NoDataError('no_station_nearby');

  return fetchJson({ source: NWS, url: new URL(stationListUrl), signal, parse: parseStations });
}
