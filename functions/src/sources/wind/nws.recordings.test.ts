import { getDistanceMiles, METERS_PER_MILE } from '@waft/core';
import { readRecordedText } from '../../../test/sources/recordings';
import {
  createStubFetchJson,
  NO_TIMEOUT,
  NOW,
  wrapFetch,
} from '../../../test/sources/sourceFactories';
import { selectWithinRadius } from '../selectWithinRadius';
import { fetchStations } from './fetchStations';
import { fetchLatestWindReading } from './fetchWindReadings';
import { parseWindReadings } from './parseWindReadings';
import { toWind } from './toWind';

const MIAMI = { lat: 25.7617, lon: -80.1918 };
const RURAL_KANSAS = { lat: 39.7456, lon: -97.0892 };

/** Two recordings have a placeholder in place of their timestamp. */
function readNwsJson(name) {
  const text = readRecordedText(`weather-geocoding/data/nws/${name}.json`);
  return JSON.parse(text.replace(/date:now[^"]*/g, NOW.toISOString()));
}

async function fetchNearestStations(pointsName, stationsName, point) {
  const pointResponse = readNwsJson(pointsName);
  const fetchJson = wrapFetch(async (url) =>
    Response.json(
      url.href === pointResponse.properties.observationStations
        ? readNwsJson(stationsName)
        : pointResponse,
    ),
  );
  return selectWithinRadius(await fetchStations(fetchJson, point, NO_TIMEOUT), point, Infinity);
}

/** A `/latest` recording is one row of the list that the code requests. */
function parseWinds(name) {
  const body = readNwsJson(name);
  return parseWindReadings(body.features ?? [body]).map((reading) => toWind(reading, MIAMI, MIAMI));
}

test('reads 20 Miami stations, KMIA nearest', async () => {
  const stations = await fetchNearestStations('miami_points', 'miami_stations', MIAMI);

  expect(stations).toHaveLength(20);
  expect(stations[0]).toMatchObject({ id: 'KMIA', name: 'Miami, Miami International Airport' });
});

test('finds the nearest rural Kansas station about 41 km away', async () => {
  const [station] = await fetchNearestStations(
    'rural_ks_points',
    'rural_ks_stations',
    RURAL_KANSAS,
  );

  const distanceKm = (getDistanceMiles(RURAL_KANSAS, station) * METERS_PER_MILE) / 1000;
  expect(station.id).toBe('KMYZ');
  expect(distanceKm).toBeCloseTo(41, 0);
});

test('reads 96 Anchorage stations', async () => {
  const point = { lat: 61.2181, lon: -149.9003 };

  expect(await fetchNearestStations('anchorage_points', 'anchorage_stations', point)).toHaveLength(
    96,
  );
});

test("orders Guam's own stations before those of other islands", async () => {
  // No points response was recorded for Guam.
  const stations = await fetchNearestStations('miami_points', 'guam_stations', {
    lat: 13.4757,
    lon: 144.7489,
  });

  expect(stations.map(({ id }) => id)).toEqual(['PGUM', 'PGUA', 'PGRO', 'PGWT', 'PGSN']);
});

test('reads InvalidPoint as no_station_nearby', async () => {
  const fetchJson = createStubFetchJson(readNwsJson('error_404_invalid_point'), 404);

  await expect(fetchStations(fetchJson, MIAMI, NO_TIMEOUT)).rejects.toMatchObject({
    reason: 'no_station_nearby',
  });
});

test.each([
  ['miami_latest_KMIA', { directionDeg: 310, speedMph: 4.6 }],
  ['miami_latest_KOPF', { directionDeg: 320, speedMph: 5.7 }],
  ['rural_ks_latest_KMYZ', { directionDeg: 350, speedMph: 3.4 }],
  ['latest_gust_KNYC', { directionDeg: 280, speedMph: 9.2 }],
  ['latest_north_360_KLOM', { state: 'directional', directionDeg: 0 }],
  ['anchorage_latest_calm', { state: 'calm', directionDeg: null, speedMph: 0 }],
  ['list_zero_speed_with_direction_D3169', { state: 'calm', directionDeg: null }],
  ['list_zone_fractional_direction', { directionDeg: 181 }],
])('%s contains %j', (name, expected) => {
  expect(parseWinds(name)).toContainEqual(expect.objectContaining(expected));
});

test.each([
  ['list_5min_KSLC', { observedAt: '2026-09-02T07:30:00.000Z', directionDeg: 170, speedMph: 15 }],
  ['list_all_null_OAMC1', null],
  ['list_empty', null],
])('the latest reading of %s is %j', async (name, expected) => {
  const fetchJson = createStubFetchJson(readNwsJson(name));

  expect(await fetchLatestWindReading(fetchJson, 'ID', NO_TIMEOUT)).toEqual(expected);
});

test('skips the KROC row of 18:44, whose wind is null', () => {
  const times = parseWinds('list_with_null_wind_KROC').map(({ observedAt }) => observedAt);

  expect(times).toHaveLength(7);
  expect(times).not.toContainEqual(expect.stringContaining('T18:44'));
});
