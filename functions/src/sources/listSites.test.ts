import { CALLABLE_CONTRACT } from '@waft/core';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import { buildCimcRow, DENVER_AREA, respondWithJson } from '../../test/sources/sourceFactories';
import { listSites } from './listSites';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

test('returns a response that matches the contract', async () => {
  const result = await listSites(harness.context, DENVER_AREA);

  expect(CALLABLE_CONTRACT.listSites.response.parse(result)).toEqual({ ...result, status: 'ok' });
});

test('lists the NPL sites and brownfields within radiusMiles, nearest first', async () => {
  const { data } = await listSites(harness.context, DENVER_AREA);

  expect(data.map(({ type, name }) => [type, name])).toEqual([
    ['superfund', 'Rusty Lantern Smelter'],
    ['brownfield', 'Former Brass Button Laundry'],
    ['brownfield', 'Old Switchback Rail Yard'],
    ['brownfield', 'Bent Nail Lumber Yard'],
    ['brownfield', 'Last Chance Filling Station'],
  ]);
});

test('reads every page', async () => {
  const cimcRows = Array.from({ length: 1001 }, (_, index) =>
    buildCimcRow({ BF_PROPERTY_ID: index + 1 }),
  );
  harness.stubEpaRows({ cimcRows });

  const { data } = await listSites(harness.context, DENVER_AREA);

  expect(data).toHaveLength(1001);
});

test('asks for all fields when CIMC refuses the field list', async () => {
  harness.stubRequests(/outFields=PRIMARY_NAME/, respondWithJson({ error: { code: 400 } }));

  const { data } = await listSites(harness.context, DENVER_AREA);

  expect(data).toHaveLength(5);
  expect(harness.requests.filter(({ url }) => /Cleanups/.test(url.href))).toHaveLength(2);
});

test('fetches the NPL layer once for all cities', async () => {
  await listSites(harness.context, DENVER_AREA);
  await listSites(harness.context, { lat: 29.76, lon: -95.37, radiusMiles: 5 });

  expect(harness.requests.filter(({ url }) => /Superfund_National/.test(url.href))).toHaveLength(1);
});
