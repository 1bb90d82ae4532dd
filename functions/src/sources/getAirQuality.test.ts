import { CALLABLE_CONTRACT, HOUR_MS } from '@waft/core';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  buildAirNowCurrentRow,
  buildAirNowDataRow,
  DENVER,
  NOW,
  respondWithJson,
  respondWithStatus,
  SOURCE_FAILED,
} from '../../test/sources/sourceFactories';
import { getAirQuality } from './getAirQuality';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

const NO_MONITOR_NEARBY = { status: 'unavailable', reason: 'no_monitor_nearby' };
const TONOPAH = { lat: 38.067, lon: -117.23 };
const FAR_MONITOR = {
  Latitude: 40.1,
  SiteName: 'Far Monitor',
  FullAQSCode: '080310002',
  IntlAQSCode: '840080310002',
};

/** A service whose rows are omitted answers HTTP 502. */
function getAirQualityFrom({ currentRows, dataRows }) {
  const respondWithRows = (rows) => (rows ? respondWithJson(rows) : respondWithStatus(502));
  harness.stubRequests(/ziplatlong/, respondWithRows(currentRows));
  harness.stubRequests(/aq\/data/, respondWithRows(dataRows));
  return getAirQuality(harness.context, DENVER);
}

test('returns the AQI of the Denver sample', async () => {
  const result = await getAirQuality(harness.context, DENVER);

  expect(CALLABLE_CONTRACT.getAirQuality.response.parse(result).data).toMatchObject({
    aqi: 58,
    category: 'Moderate',
    observedAt: '2027-01-09T19:00:00.000Z',
  });
});

test('lists the concentration and unit of each pollutant', async () => {
  const { data } = await getAirQuality(harness.context, DENVER);

  expect(data.pollutants.map(({ name, value, unit }) => `${name} ${value} ${unit}`)).toEqual([
    'PM2.5 12.9 µg/m³',
    'PM10 21 µg/m³',
    'Ozone 27 ppb',
    'NO2 18 ppb',
    'SO2 2 ppb',
    'CO 0.3 ppm',
  ]);
});

test('reports not_configured without a request when the API key is empty', async () => {
  const result = await getAirQuality({ ...harness.context, getAirNowApiKey: () => '' }, DENVER);

  expect(result).toEqual({ status: 'unavailable', reason: 'not_configured' });
  expect(harness.requests).toEqual([]);
});

test.each([
  ['Guam', { lat: 13.476, lon: 144.749 }],
  ['Tonopah', TONOPAH],
])('reports no_monitor_nearby in %s', async (_name, point) => {
  expect(await getAirQuality(harness.context, point)).toEqual(NO_MONITOR_NEARBY);
});

test('caches the absence of a monitor', async () => {
  await getAirQuality(harness.context, TONOPAH);
  await getAirQuality(harness.createContext(), TONOPAH);

  expect(harness.requests).toHaveLength(2);
});

test('clamps the bounding box at the antimeridian', async () => {
  const { data } = await getAirQuality(harness.context, { lat: 51.54, lon: 179.01 });

  expect(data.pollutants[0].unit).toBe('µg/m³');
});

test('makes no request after 450 in the clock hour', async () => {
  const hourIndex = Math.floor(NOW.getTime() / HOUR_MS);
  await harness.firestore.doc(`sourceCache/quota:airnow:${hourIndex}`).set({ requestCount: 450 });

  expect(await getAirQuality(harness.context, DENVER)).toEqual(SOURCE_FAILED);
  expect(harness.requests).toEqual([]);
});

test('gives no value for an empty array', async () => {
  expect(await getAirQualityFrom({ currentRows: [], dataRows: [] })).toEqual(NO_MONITOR_NEARBY);
});

test.each([-1, null])('gives no value for AQI %s with the category Good', async (nowcastAQI) => {
  const currentRows = [buildAirNowCurrentRow({ nowcastAQI, aqiCategoryName: 'Good' })];
  const dataRows = [buildAirNowDataRow({ AQI: -999 })];

  expect(await getAirQualityFrom({ currentRows, dataRows })).toEqual(SOURCE_FAILED);
});

test('does not report no_monitor_nearby when the AQI service failed', async () => {
  expect(await getAirQualityFrom({ dataRows: [] })).toEqual(SOURCE_FAILED);
});

test('takes the highest AQI, also above 500', async () => {
  const currentRows = [
    buildAirNowCurrentRow(),
    buildAirNowCurrentRow({ parameterName: 'PM10', nowcastAQI: 874 }),
  ];

  expect(await getAirQualityFrom({ currentRows })).toMatchObject({
    data: { aqi: 874, category: 'Hazardous' },
  });
});

test('skips a malformed row of either service', async () => {
  const { data } = await getAirQualityFrom({
    currentRows: [{ nowcastAQI: 'high' }, buildAirNowCurrentRow()],
    dataRows: [null, buildAirNowDataRow()],
  });

  expect(data).toMatchObject({ aqi: 61, pollutants: [{ value: 14.1 }] });
});

test('lists pollutants by AQI when the concentration service fails', async () => {
  const { data } = await getAirQualityFrom({ currentRows: [buildAirNowCurrentRow()] });

  expect(data.pollutants).toEqual([
    {
      name: 'PM2.5',
      value: 61,
      unit: 'AQI',
      monitorName: 'Near Monitor',
      monitorDistanceMiles: null,
    },
  ]);
});

test('takes the AQI from particle and ozone monitors when the AQI service fails', async () => {
  const dataRows = [
    buildAirNowDataRow(),
    buildAirNowDataRow({ Parameter: 'SO2', Unit: 'PPB', AQI: 90 }),
  ];

  const { data } = await getAirQualityFrom({ dataRows });

  expect(data).toMatchObject({ aqi: 60, observedAt: '2027-01-09T18:00:00.000Z' });
});

test.each([
  ['080310002', 'Far Monitor'],
  ['840080310002', 'Far Monitor'],
  [null, 'Near Monitor'],
])('with siteID %s reads the concentration at %s', async (siteID, monitorName) => {
  const { data } = await getAirQualityFrom({
    currentRows: [buildAirNowCurrentRow({ siteID })],
    dataRows: [buildAirNowDataRow(FAR_MONITOR), buildAirNowDataRow()],
  });

  expect(data.pollutants).toMatchObject([{ unit: 'µg/m³', monitorName }]);
});

test('ignores a monitor over 50 miles away', async () => {
  const dataRows = [buildAirNowDataRow({ Latitude: 40.6 })];

  expect(await getAirQualityFrom({ currentRows: [], dataRows })).toEqual(NO_MONITOR_NEARBY);
});

test('takes the newest hour that has a value', async () => {
  const dataRows = [
    buildAirNowDataRow({ UTC: '2027-01-09T18:00', Value: -999 }),
    buildAirNowDataRow({ UTC: '2027-01-09T17:00', Value: 17 }),
    buildAirNowDataRow({ UTC: '2027-01-09T16:00', Value: 16 }),
  ];

  const { data } = await getAirQualityFrom({ dataRows });

  expect(data.pollutants).toMatchObject([{ value: 17 }]);
});

test('credits each agency whose value is used once', async () => {
  const { data } = await getAirQualityFrom({
    currentRows: [buildAirNowCurrentRow()],
    dataRows: [
      buildAirNowDataRow(),
      buildAirNowDataRow({ ...FAR_MONITOR, AgencyName: 'Unused Agency' }),
      buildAirNowDataRow({ Parameter: 'CO', Unit: 'PPM', AgencyName: 'City Agency' }),
    ],
  });

  expect(data.reportingAgencies).toEqual(['State Agency', 'City Agency']);
});

describe('with an unknown time zone', () => {
  const currentRows = [buildAirNowCurrentRow({ localTimeZone: 'XYZ' })];

  test('takes observedAt from the concentration service', async () => {
    const { data } = await getAirQualityFrom({ currentRows, dataRows: [buildAirNowDataRow()] });

    expect(data).toMatchObject({ aqi: 61, observedAt: '2027-01-09T18:00:00.000Z' });
  });

  test('is unavailable without the concentration service', async () => {
    expect(await getAirQualityFrom({ currentRows })).toEqual(SOURCE_FAILED);
  });

  test('does not give a stale AQI the time of a current concentration', async () => {
    await getAirQualityFrom({ currentRows });
    harness.advanceTime(5 * HOUR_MS);

    const { data } = await getAirQualityFrom({
      dataRows: [buildAirNowDataRow({ UTC: '2027-01-09T23:00', AQI: 160 })],
    });

    expect(data.aqi).toBe(160);
  });
});

describe('5 hours after both services were cached', () => {
  beforeEach(async () => {
    await getAirQualityFrom({
      currentRows: [buildAirNowCurrentRow()],
      dataRows: [buildAirNowDataRow()],
    });
    harness.advanceTime(5 * HOUR_MS);
  });

  test('prefers a current monitor AQI to the stale AQI', async () => {
    const dataRows = [buildAirNowDataRow({ UTC: '2027-01-09T23:00', AQI: 160 })];

    expect(await getAirQualityFrom({ dataRows })).toMatchObject({ data: { aqi: 160 } });
  });

  test('does not list a stale concentration under a current AQI', async () => {
    const currentRows = [buildAirNowCurrentRow({ hourObserved: '17:00', nowcastAQI: 160 })];

    const { data } = await getAirQualityFrom({ currentRows });

    expect(data.pollutants).toMatchObject([{ value: 160, unit: 'AQI' }]);
  });
});
