import { getBoundingBox } from '@waft/core';
import { readRecordedJson } from '../../../test/sources/recordings';
import { createStubFetchJson, NO_TIMEOUT, NOW } from '../../../test/sources/sourceFactories';
import { SourceError } from '../client/SourceError';
import { buildAirQuality } from './buildAirQuality';
import { fetchAqiReadings } from './fetchAqiReadings';
import { fetchConcentrations } from './fetchConcentrations';

const NEAH_BAY = { lat: 48.366, lon: -124.61 };

function serveRecording(name, status = 200) {
  const body = readRecordedJson(`weather-geocoding/data/airnow/${name}.json`);
  return {
    fetchJson: createStubFetchJson(body, status),
    apiKey: 'key',
    now: NOW,
    signal: NO_TIMEOUT,
  };
}

function fetchRecordedConcentrations() {
  return fetchConcentrations(
    serveRecording('data_bbox_pm25_verbose'),
    getBoundingBox(NEAH_BAY, 50),
  );
}

test.each([
  [
    'current_napa_latlong',
    { aqi: 52, category: 'Moderate', observedAt: '2026-09-12T15:00:00.000Z' },
  ],
  ['current_90210', { aqi: 74, category: 'Moderate', observedAt: '2026-09-10T01:00:00.000Z' }],
  ['current_seattle', { aqi: 28, category: 'Good', observedAt: '2026-10-24T21:00:00.000Z' }],
])('%s gives %j', async (name, expected) => {
  const readings = await fetchAqiReadings(serveRecording(name), NEAH_BAY);

  expect(buildAirQuality(NEAH_BAY, readings, [])).toMatchObject(expected);
});

test('credits both agencies of the Napa response', async () => {
  const readings = await fetchAqiReadings(serveRecording('current_napa_latlong'), NEAH_BAY);

  expect(buildAirQuality(NEAH_BAY, readings, []).reportingAgencies).toEqual([
    'Bay Area Air District',
    expect.any(String),
  ]);
});

test('reads every row of a response whose reportingAreaName is null', async () => {
  const readings = await fetchAqiReadings(serveRecording('current_null_area'), NEAH_BAY);

  expect(readings.map(({ pollutantCode }) => pollutantCode).sort()).toEqual([
    'OZONE',
    'PM10',
    'PM2.5',
  ]);
});

test('reads the error object for no observations as no readings', async () => {
  expect(await fetchAqiReadings(serveRecording('current_200_no_data'), NEAH_BAY)).toEqual([]);
});

test.each([
  ['error_401', 401],
  ['error_401', 200],
  ['error_410_retired', 410],
  ['retired_shape_90210', 200],
])('rejects %s with HTTP %i', async (name, status) => {
  await expect(fetchAqiReadings(serveRecording(name, status), NEAH_BAY)).rejects.toBeInstanceOf(
    SourceError,
  );
});

test('reads 150 PM2.5 monitors around Washington State', async () => {
  expect(await fetchRecordedConcentrations()).toHaveLength(150);
});

test('builds the air quality of Neah Bay from its monitor', async () => {
  expect(buildAirQuality(NEAH_BAY, [], await fetchRecordedConcentrations())).toEqual({
    aqi: 18,
    category: 'Good',
    observedAt: '2026-09-12T21:00:00.000Z',
    pollutants: [
      {
        name: 'PM2.5',
        value: 3.2,
        unit: 'µg/m³',
        monitorName: 'Neah Bay 2-Makah Tribe',
        monitorDistanceMiles: expect.closeTo(0, 1),
      },
    ],
    reportingAgencies: ['Washington Department of Ecology'],
  });
});
