import {
  airQualitySchema,
  contaminatedSiteSchema,
  facilitySchema,
  getBoundingBox,
  windSchema,
} from '@waft/core';
import fc from 'fast-check';
import {
  buildAirNowCurrentRow,
  buildAirNowDataRow,
  buildCimcRow,
  buildEchoRow,
  buildNwsObservation,
  createStubFetchJson,
  DENVER,
  NO_TIMEOUT,
  NOW,
  PROPERTY_OPTIONS,
} from '../../test/sources/sourceFactories';
import { buildAirQuality } from './airQuality/buildAirQuality';
import { fetchAqiReadings } from './airQuality/fetchAqiReadings';
import { fetchConcentrations } from './airQuality/fetchConcentrations';
import { SourceError } from './client/SourceError';
import { PRIMARY_ECHO_QUERY } from './facilities/echoQueries';
import { fetchFacilities } from './facilities/fetchFacilities';
import { parseFacilities } from './facilities/parseFacilities';
import { fetchCleanups } from './sites/fetchCleanups';
import { fetchNplStatuses } from './sites/fetchNplStatuses';
import { parseCleanups } from './sites/parseCleanups';
import { selectSites } from './sites/selectSites';
import { fetchStations } from './wind/fetchStations';
import { fetchLatestWindReading } from './wind/fetchWindReadings';
import { parseWindReadings } from './wind/parseWindReadings';
import { toWind } from './wind/toWind';

const circle = { center: DENVER, radiusMiles: 5 };
const box = getBoundingBox(DENVER, 50);
const buildAirNowOptions = (fetchJson) => ({
  fetchJson,
  apiKey: 'key',
  now: NOW,
  signal: NO_TIMEOUT,
});

const fieldValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer({ min: -999, max: 999 }),
  fc.constantFrom(null, undefined, '', 0, Number.MAX_VALUE, 'constructor'),
);

/** Generates copies of `row` in which one field has an arbitrary value. */
function generateCorruptedRows(row) {
  const rowArbitrary = fc
    .tuple(fc.constantFrom(...Object.keys(row)), fieldValueArbitrary)
    .map(([field, value]) => ({ ...row, [field]: value }));
  return fc.array(rowArbitrary, { minLength: 1 });
}

test.each(
  Object.entries({
    ECHO: (fetchJson) => fetchFacilities(fetchJson, { ...PRIMARY_ECHO_QUERY, circle }, NO_TIMEOUT),
    CIMC: (fetchJson) => fetchCleanups(fetchJson, circle, NO_TIMEOUT),
    NPL: (fetchJson) => fetchNplStatuses(fetchJson, NO_TIMEOUT),
    'NWS stations': (fetchJson) => fetchStations(fetchJson, DENVER, NO_TIMEOUT),
    'NWS observations': (fetchJson) => fetchLatestWindReading(fetchJson, 'KDEN', NO_TIMEOUT),
    'AirNow AQI': (fetchJson) => fetchAqiReadings(buildAirNowOptions(fetchJson), DENVER),
    'AirNow concentrations': (fetchJson) => fetchConcentrations(buildAirNowOptions(fetchJson), box),
  }),
)('%s rejects arbitrary JSON with a SourceError', async (_name, fetchValue) => {
  // An empty array is a valid AirNow response.
  const bodyArbitrary = fc.jsonValue().filter((body) => JSON.stringify(body) !== '[]');

  await fc.assert(
    fc.asyncProperty(bodyArbitrary, async (body) => {
      await expect(fetchValue(createStubFetchJson(body))).rejects.toBeInstanceOf(SourceError);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('a valid row among corrupted rows gives a result that matches the contract', () => {
  test('for facilities', () => {
    const row = buildEchoRow({ AIR_FLAG: 'Y' });

    fc.assert(
      fc.property(generateCorruptedRows(row), (rows) => {
        const facilities = parseFacilities([...rows, row]);

        expect(facilitySchema.array().min(1).parse(facilities)).toEqual(facilities);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for sites', () => {
    const row = buildCimcRow({ EPA_ID: 'COX1', SF_SITE_ID: '1' });

    fc.assert(
      fc.property(generateCorruptedRows(row), (rows) => {
        const sites = selectSites(parseCleanups([...rows, row]), { COX1: 'NPL Site' });

        expect(contaminatedSiteSchema.array().min(1).parse(sites)).toEqual(sites);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for wind', () => {
    const fields = { speed: 10, direction: 90, unitCode: 'unit:m_s-1', speedQuality: 'V' };
    const station = { ...DENVER, name: 'Airfield' };

    fc.assert(
      fc.property(generateCorruptedRows(fields), (rows) => {
        const readings = parseWindReadings([...rows, fields].map(buildNwsObservation));
        const winds = readings.map((reading) => toWind(reading, station, DENVER));

        expect(windSchema.array().min(1).parse(winds)).toEqual(winds);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for air quality', async () => {
    const [currentRow, dataRow] = [buildAirNowCurrentRow(), buildAirNowDataRow()];
    const serveRows = (rows) => buildAirNowOptions(createStubFetchJson(rows));

    await fc.assert(
      fc.asyncProperty(
        generateCorruptedRows(currentRow),
        generateCorruptedRows(dataRow),
        async (currentRows, dataRows) => {
          const airQuality = buildAirQuality(
            DENVER,
            await fetchAqiReadings(serveRows([...currentRows, currentRow]), DENVER),
            await fetchConcentrations(serveRows([dataRow, ...dataRows]), box),
          );

          expect(airQualitySchema.parse(airQuality)).toEqual(airQuality);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
