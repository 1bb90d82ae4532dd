import { DAY_MS, getBoundingBox, MINUTE_MS, type RequestOf, type ResponseOf } from '@waft/core';
import { max } from 'date-fns/max';
import { z } from 'zod';
import { buildAirQuality, MAX_MONITOR_DISTANCE_MILES } from './airQuality/buildAirQuality';
import { aqiReadingSchema, fetchAqiReadings, type AqiReading } from './airQuality/fetchAqiReadings';
import {
  concentrationSchema,
  fetchConcentrations,
  type Concentration,
} from './airQuality/fetchConcentrations';
import type { CachePolicy } from './client/createSourceCache';
import { resolveOrNull, SourceError } from './client/SourceError';
import { getGridCell } from './gridCell';
import { NoDataError } from './NoDataError';
import { resolveLayer, SOURCE_DEADLINE_MS } from './resolveLayer';
import type { AirQualityContext } from './SourceContext';

/** With smaller cells, one busy metro would use most of AirNow's hourly quota. */
const AQI_CELL_SIZE_DEG = 0.1;
const CONCENTRATION_TILE_SIZE_DEG = 1;
const AIRNOW_CACHE_LIFETIME = { getFreshMs: () => 30 * MINUTE_MS, retentionMs: DAY_MS };

const AQI_CACHE: CachePolicy<AqiReading[]> = {
  name: 'aqi',
  schema: z.array(aqiReadingSchema),
  ...AIRNOW_CACHE_LIFETIME,
};

const CONCENTRATION_CACHE: CachePolicy<Concentration[]> = {
  name: 'concentrations',
  schema: z.array(concentrationSchema),
  ...AIRNOW_CACHE_LIFETIME,
};

export function getAirQuality(
  context: AirQualityContext,
  point: RequestOf<'getAirQuality'>,
): Promise<ResponseOf<'getAirQuality'>> {
  const { fetchJson, getCached, createTimeoutSignal } = context.sourceClient;

  return resolveLayer(point, async () => {
    const apiKey = context.getAirNowApiKey();
    if (!apiKey) return { status: 'unavailable', reason: 'not_configured' };

    const signal = createTimeoutSignal(SOURCE_DEADLINE_MS);
    const options = { fetchJson, apiKey, now: context.getNow(), signal };
    const cell = getGridCell(point, AQI_CELL_SIZE_DEG);
    const tile = getGridCell(point, CONCENTRATION_TILE_SIZE_DEG);
    const box = getBoundingBox(tile.center, tile.radiusMiles + MAX_MONITOR_DISTANCE_MILES);

    // Either service gives an AQI when the other fails.
    const [readings, concentrations] = await Promise.all([
      resolveOrNull(getCached(AQI_CACHE, cell.key, () => fetchAqiReadings(options, cell.center))),
      resolveOrNull(
        getCached(CONCENTRATION_CACHE, tile.key, () => fetchConcentrations(options, box)),
      ),
    ]);

    const data = buildAirQuality(point, readings?.value ?? [], concentrations?.value ?? []);
    if (!data && readings?.value.length === 0) throw new NoDataError('no_monitor_nearby');
    if (!data) throw new SourceError('Neither AirNow service gave an AQI with a time.');

    const fetchTimes = [readings, concentrations].flatMap((cached) => cached?.fetchedAt ?? []);
    return { status: 'ok', data, fetchedAt: max(fetchTimes).toISOString() };
  });
}
