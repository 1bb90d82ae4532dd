import { DAY_MS, HOUR_MS, METERS_PER_MILE, MINUTE_MS, type Coordinates } from '@waft/core';
import { z } from 'zod';
import type { CachePolicy } from '../client/createSourceCache';
import { resolveOrNull, SourceError } from '../client/SourceError';
import { compareByObservedAt } from '../compareByObservedAt';
import type { SourceClient } from '../createSourceClient';
import { getGridCell } from '../gridCell';
import { NoDataError } from '../NoDataError';
import { SOURCE_DEADLINE_MS } from '../resolveLayer';
import { selectWithinRadius } from '../selectWithinRadius';
import type { SourceContext } from '../SourceContext';
import { fetchStations, stationSchema, type Station } from './fetchStations';
import { fetchLatestWindReading } from './fetchWindReadings';
import { windReadingSchema, type WindReading } from './parseWindReadings';

/** An NWS station list reaches far beyond a cell of this size, so one list serves all of it. */
const STATION_CELL_SIZE_DEG = 0.25;
const MAX_STATION_DISTANCE_MILES = 100_000 / METERS_PER_MILE;
const MAX_CURRENT_READING_AGE_MS = 3 * HOUR_MS;
const STATION_LIST_DEADLINE_MS = 4000;
/** One per station tried, from the start of the call, so that a hang leaves time for the next. */
const STATION_DEADLINES_MS = [5000, 6000, SOURCE_DEADLINE_MS];

const STATION_CACHE: CachePolicy<Station[]> = {
  name: 'wind-stations',
  schema: z.array(stationSchema),
  getFreshMs: () => DAY_MS,
  retentionMs: 30 * DAY_MS,
};

const LATEST_READING_CACHE: CachePolicy<WindReading | null> = {
  name: 'wind-latest',
  schema: windReadingSchema.nullable(),
  getFreshMs: () => 5 * MINUTE_MS,
  retentionMs: DAY_MS,
};

export interface StationReading {
  station: Station;
  reading: WindReading;
  fetchedAt: string;
}

async function listNearbyStations(
  { fetchJson, getCached, createTimeoutSignal }: SourceClient,
  point: Coordinates,
): Promise<Station[]> {
  const signal = createTimeoutSignal(STATION_LIST_DEADLINE_MS);
  const { key } = getGridCell(point, STATION_CELL_SIZE_DEG);
  const { value } = await getCached(STATION_CACHE, key, () =>
    fetchStations(fetchJson, point, signal),
  );
  return selectWithinRadius(value, point, MAX_STATION_DISTANCE_MILES);
}

/** Returns the nearest station with a current reading, or else the one with the newest reading. */
export async function findStationReading(
  { sourceClient, getNow }: SourceContext,
  point: Coordinates,
): Promise<StationReading> {
  const { fetchJson, getCached, createTimeoutSignal } = sourceClient;
  const signals = STATION_DEADLINES_MS.map((deadlineMs) => createTimeoutSignal(deadlineMs));
  const stations = await listNearbyStations(sourceClient, point);
  if (stations.length === 0) throw new NoDataError('no_station_nearby');

  let newestCandidate: StationReading | null = null;
  for (const [index, signal] of signals.entries()) {
    const station = stations[index];
    if (!station) break;
    const result = await resolveOrNull(
      getCached(LATEST_READING_CACHE, station.id, () =>
        fetchLatestWindReading(fetchJson, station.id, signal),
      ),
    );
    if (!result?.value) continue;

    const candidate = { station, reading: result.value, fetchedAt: result.fetchedAt };
    const ageMs = getNow().getTime() - Date.parse(candidate.reading.observedAt);
    if (ageMs <= MAX_CURRENT_READING_AGE_MS) return candidate;
    if (!newestCandidate || compareByObservedAt(candidate.reading, newestCandidate.reading) > 0)
      newestCandidate = candidate;
  }
  if (!newestCandidate) throw new SourceError('None of the nearest stations has a wind reading.');
  return newestCandidate;
}
