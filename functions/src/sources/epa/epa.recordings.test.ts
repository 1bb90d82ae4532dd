import { join } from 'node:path';
import { createFakeFetch } from '../../../../dev/functions/src/createFakeFetch';
import { ECHO_FIELDS } from '../../../../dev/functions/src/epa/createFakeEpa';
import { loadEpaRows } from '../../../../dev/functions/src/epa/loadEpaRows';
import { parseWhere } from '../../../../dev/functions/src/epa/parseWhere';
import {
  HOUSTON_SEARCH_AREA,
  readHoustonSearchRows,
} from '../../../../dev/functions/src/epa/recordings/readEchoRestRows';
import { readEmitterRows2020 } from '../../../../dev/functions/src/epa/recordings/readInventoryRows';
import { readCsvRecording } from '../../../../dev/functions/src/epa/recordings/readRecording';
import { readRecordedJson, RECORDINGS_DIRECTORY } from '../../../test/sources/recordings';
import {
  buildEchoRow,
  createStubFetchJson,
  DENVER_AREA,
  NO_TIMEOUT,
  wrapFetch,
} from '../../../test/sources/sourceFactories';
import { FALLBACK_ECHO_QUERY, PRIMARY_ECHO_QUERY } from '../facilities/echoQueries';
import { fetchFacilities } from '../facilities/fetchFacilities';
import { parseFacilities } from '../facilities/parseFacilities';
import { selectWithinRadius } from '../selectWithinRadius';
import { fetchCleanups } from '../sites/fetchCleanups';
import { fetchNplStatuses } from '../sites/fetchNplStatuses';
import { selectSites } from '../sites/selectSites';
import { queryArcGisLayer } from './queryArcGisLayer';

const DENVER_REFERENCE_POINT = { lat: 39.78, lon: -104.96 };
const PITTSBURGH_AREA = { lat: 40.44, lon: -79.99, radiusMiles: 20 };

const fetchJson = wrapFetch(createFakeFetch({ recordingsDirectory: RECORDINGS_DIRECTORY }));
const readEpaJson = (fileName) => readRecordedJson(`epa/data/${fileName}`);
const toCircle = (area) => ({ center: area, radiusMiles: area.radiusMiles });

function fetchAreaFacilities(area, query = PRIMARY_ECHO_QUERY) {
  return fetchFacilities(fetchJson, { ...query, circle: toCircle(area) }, NO_TIMEOUT);
}

async function fetchAreaSites(area) {
  const cleanups = await fetchCleanups(fetchJson, toCircle(area), NO_TIMEOUT);
  return selectSites(cleanups, await fetchNplStatuses(fetchJson, NO_TIMEOUT));
}

function countBy(items, field) {
  const counts = {};
  for (const item of items) counts[item[field]] = (counts[item[field]] ?? 0) + 1;
  return counts;
}

describe('ArcGIS responses', () => {
  const queryRecording = (fileName) =>
    queryArcGisLayer(
      createStubFetchJson(readEpaJson(`arcgis/${fileName}`)),
      PRIMARY_ECHO_QUERY,
      NO_TIMEOUT,
    );

  test('reads the rows of a response', async () => {
    const rows = await queryRecording('frs-sems-houston-5mi.json');

    expect(countBy(rows, 'STATE_CODE')).toEqual({ TX: 15 });
  });

  test('reads a response without a match as no rows', async () => {
    expect(await queryRecording('empty.json')).toEqual([]);
  });

  test('rejects an error inside HTTP 200', async () => {
    await expect(queryRecording('error-400-inside-http-200.json')).rejects.toMatchObject({
      status: 400,
    });
  });

  test('the ECHO layer has every field that the fake accepts', () => {
    const { layers } = readEpaJson('arcgis/echo-facilities-mapserver-metadata-2026-11-13.json');

    expect(layers[0].document.fields.map(({ name }) => name)).toEqual(
      expect.arrayContaining(ECHO_FIELDS),
    );
  });
});

describe('facilities', () => {
  test('classifies 103 of the active Houston rows', () => {
    const rows = readHoustonSearchRows(RECORDINGS_DIRECTORY).filter(
      (row) => row.FAC_ACTIVE_FLAG === 'Y',
    );

    expect(countBy(parseFacilities(rows), 'category')).toEqual({
      wastewater: 22,
      food_processing: 22,
      asphalt: 11,
      refinery: 6,
      paper_mill: 4,
      rendering: 2,
      brewery_distillery: 1,
      other: 35,
    });
  });

  test('classifies 32 of the 2020 emitters within 5 miles of north Denver', () => {
    const facilities = parseFacilities(readEmitterRows2020(RECORDINGS_DIRECTORY));

    expect(countBy(selectWithinRadius(facilities, DENVER_REFERENCE_POINT, 5), 'category')).toEqual({
      food_processing: 12,
      asphalt: 10,
      wastewater: 3,
      refinery: 1,
      rendering: 1,
      landfill: 1,
      other: 4,
    });
  });

  test('the where clause loses no row that the classifier accepts', () => {
    const rows = loadEpaRows(RECORDINGS_DIRECTORY).echoRows.filter(
      (row) => row.FAC_ACTIVE_FLAG === 'Y',
    );

    const requestedRows = rows.filter(parseWhere(PRIMARY_ECHO_QUERY.where, ECHO_FIELDS));

    expect(parseFacilities(requestedRows)).toEqual(parseFacilities(rows));
  });

  test('merges the 103 Houston rows into 87 facilities', async () => {
    expect(await fetchAreaFacilities(HOUSTON_SEARCH_AREA)).toHaveLength(87);
  });

  test.each(['Clinton Park', 'New Vince Bayou'])(
    'lists the two ids of %s once',
    async (plantName) => {
      const facilities = await fetchAreaFacilities(HOUSTON_SEARCH_AREA);

      expect(facilities.filter(({ name }) => name.startsWith(plantName))).toHaveLength(1);
    },
  );

  test('the fallback layer gives the same facilities', async () => {
    const expected = await fetchAreaFacilities(HOUSTON_SEARCH_AREA);

    expect(await fetchAreaFacilities(HOUSTON_SEARCH_AREA, FALLBACK_ECHO_QUERY)).toEqual(expected);
  });

  test.each([
    {
      id: '110032913024',
      name: 'Suncor Commerce City Refinery - East Plant',
      category: 'refinery',
      address: '5801 Brighton Blvd, Commerce City, CO',
    },
    {
      id: '110055971998',
      name: 'Metro Wastewater Reclamation District',
      category: 'wastewater',
      address: '6450 York Street, Denver, CO',
    },
  ])('80216 shows $name', async (expected) => {
    expect(await fetchAreaFacilities(DENVER_AREA)).toContainEqual(
      expect.objectContaining(expected),
    );
  });

  test.each([
    { name: 'Duquesne STP', category: 'wastewater' },
    { name: 'Deep Vly Ldfl', category: 'landfill' },
    { name: 'USS/Clairton Works', category: 'other' },
  ])('Pittsburgh shows $name as $category', async (expected) => {
    expect(await fetchAreaFacilities(PITTSBURGH_AREA)).toContainEqual(
      expect.objectContaining(expected),
    );
  });

  test('Pittsburgh shows no single-residence plant', async () => {
    const facilities = await fetchAreaFacilities(PITTSBURGH_AREA);

    expect(facilities.filter(({ name }) => /SR ?STP|SFTF|residence/i.test(name))).toEqual([]);
  });

  test('drops the 7 ZIP centroids among 34 exporter positions', () => {
    const { columns, rows } = readEpaJson('facilities/echo-exporter-coordinate-quality.json').frs;
    const echoRows = rows.map((values) => {
      const getValue = (column) => values[columns.indexOf(column)];
      return buildEchoRow({
        FAC_LAT: Number(getValue('FAC_LAT')),
        FAC_LONG: Number(getValue('FAC_LONG')),
        FAC_ACCURACY_METERS: Number(getValue('FAC_ACCURACY_METERS')),
        FAC_COLLECTION_METHOD: getValue('FAC_COLLECTION_METHOD'),
      });
    });

    expect(parseFacilities(echoRows)).toHaveLength(34 - 7);
  });

  test('marks 47 of 300 hosted-layer accuracies as approximate', () => {
    const filePath = join(
      RECORDINGS_DIRECTORY,
      'epa/data/facilities/echo-hosted-layer-dallas-tri.csv',
    );
    const echoRows = readCsvRecording(filePath, ['coordinate_accuracy_meters']).map((record) =>
      buildEchoRow({ FAC_ACCURACY_METERS: Number(record.coordinate_accuracy_meters) }),
    );

    expect(countBy(parseFacilities(echoRows), 'isLocationApproximate')).toEqual({
      true: 47,
      false: 253,
    });
  });
});

describe('sites', () => {
  test('80216 shows the Vasquez Boulevard and I-70 Superfund site', async () => {
    expect(await fetchAreaSites(DENVER_AREA)).toContainEqual(
      expect.objectContaining({
        id: 'CO0002259588',
        name: 'Vasquez Boulevard and I-70',
        type: 'superfund',
        status: 'On the National Priorities List',
      }),
    );
  });

  test.each([
    [98, 'brownfield', 5],
    // The recording has an eighth site, which was never on the NPL.
    [7, 'superfund', 10],
  ])('finds %i %s sites within %i miles of north Denver', async (siteCount, type, radiusMiles) => {
    const sites = await fetchAreaSites({ ...DENVER_REFERENCE_POINT, radiusMiles });

    expect(countBy(sites, 'type')[type]).toBe(siteCount);
  });

  test('reads the status of every Tennessee row of the NPL layer', async () => {
    const rows = readEpaJson('sites/npl-status-layer-tennessee.geojson').features.map(
      ({ properties }) => properties,
    );
    const body = { features: rows.map((attributes) => ({ attributes })) };

    const statuses = await fetchNplStatuses(createStubFetchJson(body), NO_TIMEOUT);

    expect(Object.keys(statuses)).toHaveLength(rows.length);
    expect(statuses.TND980729172).toBe('Deleted NPL Site');
  });
});
