import {
  CALLABLE_CONTRACT,
  FACILITY_CATEGORIES,
  getDestination,
  getDistanceMiles,
  SECOND_MS,
} from '@waft/core';
import { hashToFraction } from '../../../dev/functions/src/hashToFraction';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  buildEchoRow,
  DENVER,
  DENVER_AREA,
  respondWithJson,
  respondWithStatus,
  SOURCE_FAILED,
} from '../../test/sources/sourceFactories';
import { listFacilities } from './listFacilities';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

/** Names and streets are random letters, which compress worse than real ones. */
function buildScatteredRows(rowCount, radiusMiles) {
  return Array.from({ length: rowCount }, (_, index) => {
    const buildWord = (name) => hashToFraction(name, index).toString(36).slice(2);
    const distanceMiles = radiusMiles * Math.sqrt(hashToFraction('distance', index));
    const { lat, lon } = getDestination(DENVER, distanceMiles, 360 * hashToFraction(index));
    return buildEchoRow({
      REGISTRY_ID: String(990_000_000_000 + index),
      FAC_NAME: `${index} ${buildWord('owner')} ${buildWord('plant')} ${buildWord('unit')}`,
      FAC_STREET: `${index} ${buildWord('street')} Rd`,
      FAC_LAT: lat,
      FAC_LONG: lon,
    });
  });
}

test('returns a response that matches the contract', async () => {
  const result = await listFacilities(harness.context, DENVER_AREA);

  expect(CALLABLE_CONTRACT.listFacilities.response.parse(result)).toEqual({
    ...result,
    status: 'ok',
  });
});

test('finds all ten categories in the Denver sample', async () => {
  const { data } = await listFacilities(harness.context, DENVER_AREA);

  expect(new Set(data.map(({ category }) => category))).toEqual(new Set(FACILITY_CATEGORIES));
});

test('lists the facilities within radiusMiles, nearest first', async () => {
  const center = getDestination(DENVER, 0.4, 240);

  const { data } = await listFacilities(harness.context, { ...center, radiusMiles: 2 });

  expect(data.map(({ name }) => name)).toEqual([
    'Tin Magpie Brewing Co',
    'Wagtail Pet Foods',
    'Heron Bend WWTP',
  ]);
});

describe('in an area without facilities', () => {
  const EMPTY_AREA = { lat: 38.07, lon: -117.23, radiusMiles: 5 };

  test('returns an empty list', async () => {
    const result = await listFacilities(harness.context, EMPTY_AREA);

    expect(result).toMatchObject({ status: 'ok', data: [] });
  });

  test('does not query the fallback layer', async () => {
    await listFacilities(harness.context, EMPTY_AREA);

    expect(harness.requests).toHaveLength(1);
  });
});

test('serves 10 miles in one corner of a cell from a 2-mile load in the opposite corner', async () => {
  const echoRows = buildScatteredRows(800, 25);
  const area = { lat: 39.899, lon: -104.851, radiusMiles: 10 };
  const expectedIds = echoRows
    .filter((row) => getDistanceMiles(area, { lat: row.FAC_LAT, lon: row.FAC_LONG }) <= 10)
    .map((row) => row.REGISTRY_ID);
  harness.stubEpaRows({ echoRows });
  await listFacilities(harness.context, { lat: 39.751, lon: -104.999, radiusMiles: 2 });

  const { data } = await listFacilities(harness.context, area);

  expect(data.map(({ id }) => id).sort()).toEqual(expectedIds);
  expect(harness.requests).toHaveLength(1);
});

test('reads every page', async () => {
  harness.stubEpaRows({ echoRows: buildScatteredRows(2001, 4) });

  const { data } = await listFacilities(harness.context, DENVER_AREA);

  expect(data).toHaveLength(2001);
});

test('stores the largest accepted result, 10,000 rows, in under 1 MiB', async () => {
  harness.stubEpaRows({ echoRows: buildScatteredRows(10_000, 9) });

  const { data } = await listFacilities(harness.context, { ...DENVER, radiusMiles: 10 });

  const { docs } = await harness.firestore.collection('sourceCache').get();
  expect(data).toHaveLength(10_000);
  expect(docs[0].get('gzippedJson').length).toBeLessThan(1_000_000);
});

test('is unavailable when the pages never end', async () => {
  const page = { features: [{ attributes: buildEchoRow() }], exceededTransferLimit: true };
  harness.stubRequests(/ECHO/, respondWithJson(page));

  expect(await listFacilities(harness.context, DENVER_AREA)).toEqual(SOURCE_FAILED);
});

test('uses the fallback layer when the primary layer fails', async () => {
  harness.stubRequests(/echogeo/, respondWithStatus(503));

  const { data } = await listFacilities(harness.context, DENVER_AREA);

  expect(data).toHaveLength(20);
});

test('leaves the fallback layer 3 s when the primary layer hangs', async () => {
  harness.stubRequests(/echogeo/, (_url, { signal }) => harness.hangUntilTimeout(signal));

  await listFacilities(harness.context, DENVER_AREA);

  expect(harness.requests[1].remainingMs).toBe(3 * SECOND_MS);
});

test('keeps the URLs of both layers under 2,000 characters', async () => {
  harness.stubRequests(/echogeo/, respondWithStatus(503));

  await listFacilities(harness.context, DENVER_AREA);

  const [primaryLength, fallbackLength] = harness.requests.map(({ url }) => url.href.length);
  expect(primaryLength).toBeLessThan(2000);
  expect(fallbackLength).toBeLessThan(2000);
});
