import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waft/core';
import { z } from 'zod';
import type { Cached, CachePolicy } from '../client/createSourceCache';
import { catchSourceError, SourceError } from '../client/SourceError';
import { getHourIndex } from '../clockHour';
import type { SourceContext } from '../SourceContext';
import { fetchWindReadings, type TimeRange } from './fetchWindReadings';
import { windReadingSchema, type WindReading } from './parseWindReadings';

const HISTORY_HOUR_COUNT = 7 * 24;
/** The last 7 days overlap 8 UTC dates. */
const DATE_COUNT = 8;
const DAY_RETENTION_MS = DATE_COUNT * DAY_MS;
const UNFINISHED_DAY_FRESH_MS = 15 * MINUTE_MS;
const LAST_HOUR_OF_DAY = 23;

interface Day extends Cached<WindReading[]> {
  endMs: number;
}

function hasLastHour(readings: WindReading[]): boolean {
  return readings.some(({ observedAt }) => new Date(observedAt).getUTCHours() === LAST_HOUR_OF_DAY);
}

/** One entry per station and UTC date. A finished day does not change, so it is fetched once. */
const DAY_CACHE: CachePolicy<WindReading[]> = {
  name: 'wind-day',
  schema: z.array(windReadingSchema),
  getFreshMs: (readings) => (hasLastHour(readings) ? DAY_RETENTION_MS : UNFINISHED_DAY_FRESH_MS),
  retentionMs: DAY_RETENTION_MS,
};

/** Keeps the last reading of each clock hour in `range`. `readings` must be oldest first. */
function reduceToHourly(readings: WindReading[], range: TimeRange): WindReading[] {
  const readingsByHour = new Map<number, WindReading>();
  for (const reading of readings) {
    const timeMs = Date.parse(reading.observedAt);
    if (timeMs < range.startMs || timeMs > range.endMs) continue;
    readingsByHour.set(getHourIndex(timeMs), reading);
  }
  return [...readingsByHour.values()];
}

async function loadDay(
  { sourceClient, getNow }: SourceContext,
  stationId: string,
  startMs: number,
  signal: AbortSignal,
): Promise<Day> {
  const { fetchJson, getCached } = sourceClient;
  const endMs = startMs + DAY_MS - SECOND_MS;
  const range = { startMs, endMs: Math.min(endMs, getNow().getTime()) };
  const cached = await getCached(DAY_CACHE, `${stationId}:${startMs}`, async () =>
    reduceToHourly(await fetchWindReadings(fetchJson, stationId, range, signal), range),
  );
  return { ...cached, endMs };
}

/** Returns the newest days between which no failed request leaves a gap. Both are newest first. */
function selectContiguousDays(results: (Day | SourceError)[]): Day[] {
  const days: Day[] = [];
  for (const result of results) {
    const isFailure = result instanceof SourceError;
    // A stale entry can date from before the end of its day.
    const leavesGap = isFailure || Date.parse(result.fetchedAt) < result.endMs - HOUR_MS;
    if (leavesGap && days.length > 0) break;
    if (!isFailure) days.push(result);
  }
  return days;
}

/**
 * Returns up to 7 days of hourly readings, oldest first. A week is about 9 MB, too much to page
 * through within the deadline, so its days are fetched in parallel. A failed day shortens the
 * series and is requested again by the next call.
 */
export async function loadHourlyReadings(
  context: SourceContext,
  stationId: string,
  signal: AbortSignal,
): Promise<Cached<WindReading[]>> {
  const nowMs = context.getNow().getTime();
  const todayStartMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const results = await Promise.all(
    Array.from({ length: DATE_COUNT }, (_, dayOffset) =>
      catchSourceError(loadDay(context, stationId, todayStartMs - dayOffset * DAY_MS, signal)),
    ),
  );

  const days = selectContiguousDays(results);
  const firstHourIndex = getHourIndex(nowMs) - HISTORY_HOUR_COUNT + 1;
  const readings = days
    .toReversed()
    .flatMap((day) => day.value)
    .filter(({ observedAt }) => getHourIndex(Date.parse(observedAt)) >= firstHourIndex);
  const [newestDay] = days;
  if (!newestDay || readings.length === 0) {
    throw new SourceError('The station has no wind history.');
  }
  return { value: readings, fetchedAt: newestDay.fetchedAt };
}
