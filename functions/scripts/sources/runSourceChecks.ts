import { getBoundingBox, HOUR_MS } from '@waft/core';
import { searchAddresses } from '../../src/geocoding/census/searchAddresses';
import { MAX_MONITOR_DISTANCE_MILES } from '../../src/sources/airQuality/buildAirQuality';
import { fetchAqiReadings } from '../../src/sources/airQuality/fetchAqiReadings';
import { fetchConcentrations } from '../../src/sources/airQuality/fetchConcentrations';
import type { HttpOptions } from '../../src/sources/client/createFetchJson';
import { catchSourceError, SourceError } from '../../src/sources/client/SourceError';
import { getAreaCell } from '../../src/sources/epa/getAreaCell';
import { FALLBACK_ECHO_QUERY, PRIMARY_ECHO_QUERY } from '../../src/sources/facilities/echoQueries';
import { fetchFacilities } from '../../src/sources/facilities/fetchFacilities';
import { SOURCE_DEADLINE_MS } from '../../src/sources/resolveLayer';
import { selectWithinRadius } from '../../src/sources/selectWithinRadius';
import { fetchCleanups } from '../../src/sources/sites/fetchCleanups';
import { fetchNplStatuses } from '../../src/sources/sites/fetchNplStatuses';
import { fetchStations, type Station } from '../../src/sources/wind/fetchStations';
import {
  fetchLatestWindReading,
  fetchWindReadings,
} from '../../src/sources/wind/fetchWindReadings';
import { createUncachedClient } from './createUncachedClient';

/** Every source has data for north Denver, so an empty result is a failure. */
const POINT = { lat: 39.78, lon: -104.96 };
const STREET_ADDRESS = '1701 Wynkoop St, Denver, CO 80202';

export interface SourceCheckOptions extends HttpOptions {
  airNowApiKey: string;
}

export interface SourceCheckResult {
  name: string;
  hasPassed: boolean;
  detail: string;
}

/** Resolves to the parsed results of one endpoint. */
type SourceCheck = (signal: AbortSignal) => Promise<unknown[]>;

function buildChecks(options: SourceCheckOptions): Record<string, SourceCheck> {
  const uncachedClient = createUncachedClient(options);
  const { fetchJson } = uncachedClient;
  const now = new Date();
  const { circle } = getAreaCell(POINT);
  let stations: Station[] = [];

  function getStationId(): string {
    const [station] = selectWithinRadius(stations, POINT, Infinity);
    if (!station) throw new SourceError('The check needs the NWS station list.');
    return station.id;
  }

  function getAirNowOptions(signal: AbortSignal) {
    if (!options.airNowApiKey) throw new SourceError('AIRNOW_API_KEY is not set.');
    return { fetchJson, apiKey: options.airNowApiKey, now, signal };
  }

  return {
    'ECHO facilities': (signal) =>
      fetchFacilities(fetchJson, { ...PRIMARY_ECHO_QUERY, circle }, signal),
    'ECHO fallback layer': (signal) =>
      fetchFacilities(fetchJson, { ...FALLBACK_ECHO_QUERY, circle }, signal),
    'Cleanups in My Community': (signal) => fetchCleanups(fetchJson, circle, signal),
    'Superfund NPL status': async (signal) =>
      Object.keys(await fetchNplStatuses(fetchJson, signal)),
    'NWS point and stations': async (signal) => {
      stations = await fetchStations(fetchJson, POINT, signal);
      return stations;
    },
    'NWS current wind': async (signal) => {
      const reading = await fetchLatestWindReading(fetchJson, getStationId(), signal);
      return reading ? [reading] : [];
    },
    'NWS wind history': async (signal) => {
      const range = { startMs: now.getTime() - 48 * HOUR_MS, endMs: now.getTime() - 24 * HOUR_MS };
      return fetchWindReadings(fetchJson, getStationId(), range, signal);
    },
    'AirNow current AQI': async (signal) => {
      const readings = await fetchAqiReadings(getAirNowOptions(signal), POINT);
      return readings.filter(({ observedAt }) => observedAt !== null);
    },
    'AirNow concentrations': async (signal) =>
      fetchConcentrations(
        getAirNowOptions(signal),
        getBoundingBox(POINT, MAX_MONITOR_DISTANCE_MILES),
      ),
    'Census geocoder': () => searchAddresses(uncachedClient, STREET_ADDRESS),
  };
}

/** Calls each endpoint in sequence through the production code, without a cache. */
export async function runSourceChecks(options: SourceCheckOptions): Promise<SourceCheckResult[]> {
  const results: SourceCheckResult[] = [];
  for (const [name, runCheck] of Object.entries(buildChecks(options))) {
    const startMs = Date.now();
    const result = await catchSourceError(runCheck(AbortSignal.timeout(SOURCE_DEADLINE_MS)));
    const isFailure = result instanceof SourceError;
    const summary = isFailure ? result.message : `Usable results: ${result.length}.`;
    results.push({
      name,
      hasPassed: !isFailure && result.length > 0,
      detail: `${summary} (${Date.now() - startMs} ms)`,
    });
  }
  return results;
}
