import { randomUUID } from 'node:crypto';
import { CALLABLE_CONTRACT } from '@waft/core';
import { GENERATED_GAZETTEER_PATH } from '../scripts/gazetteer/generatedGazetteerPath';
import { createTestFirestore } from '../test/createTestFirestore';
import {
  buildRefusal,
  buildSubmitRequest,
  DENVER,
  DENVER_AREA,
  NOW,
} from '../test/reportFactories';
import { createFunctions } from './createFunctions';

jest.mock('firebase-functions/logger');

const CALLABLE_NAMES = Object.keys(CALLABLE_CONTRACT);
const REPORT_ID = randomUUID();
const OVERSIZED_TEXT = 'x'.repeat(100_000);

const VALID_REQUESTS = {
  submitReport: buildSubmitRequest(),
  listReports: DENVER_AREA,
  listMyReports: {},
  flagReport: { reportId: REPORT_ID, reason: 'spam' },
  removeReport: { reportId: REPORT_ID },
  deleteContributorData: {},
  geocode: { query: 'Denver' },
  reverseGeocode: DENVER,
  listFacilities: DENVER_AREA,
  listSites: DENVER_AREA,
  getWind: DENVER,
  getWindHistory: DENVER,
  getAirQuality: DENVER,
};

const ALWAYS_INVALID_VALUES = [undefined, null, {}, OVERSIZED_TEXT];
const INVALID_IDS = ['a/b', '', '..', '__id__', `${REPORT_ID}/flags/a`, 7];
const INVALID_VALUES_BY_PARAMETER = {
  id: INVALID_IDS,
  reportId: INVALID_IDS,
  smellType: ['perfume', 3],
  pleasant: ['true', 1],
  strength: [0, 6, 2.5, '3'],
  emojis: ['☕', ['text'], ['☕', '☕', '☕', '☕'], Array(10_000).fill('text')],
  observedAt: ['yesterday', '2026-02-30T00:00:00Z', '2026-06-15T18:00:00', NOW.getTime()],
  lat: [90.001, -90.001, '39.78', NaN, Infinity],
  lon: [180.001, -180.001, '-104.96', NaN, -Infinity],
  radiusMiles: [0, -5, 3, 1000, '5'],
  reason: ['agree', 0],
  query: [80216, ['Denver'], 'x'.repeat(201)],
};

const firestore = createTestFirestore();
let fetchStub;
let functions;

function createTestFunctions(overrides = {}) {
  return createFunctions({
    firestore,
    fetch: fetchStub,
    airNowApiKey: 'test-key',
    contactAddress: 'team@example.com',
    gazetteerPath: GENERATED_GAZETTEER_PATH,
    getNow: () => NOW,
    ...overrides,
  });
}

beforeEach(() => {
  fetchStub = jest.fn(async () => new Response(null, { status: 500 }));
  functions = createTestFunctions();
});

function callFunction(name, data, uid = 'caller') {
  return functions[name].run({ data, auth: { uid } });
}

async function listSideEffects() {
  const collections = await firestore.listCollections();
  return [...collections.map(({ id }) => id), ...fetchStub.mock.calls];
}

describe.each(CALLABLE_NAMES)('%s', (name) => {
  test('answers a valid request with the response of the contract', async () => {
    const ownerUid = name === 'flagReport' ? 'other' : 'caller';
    await callFunction('submitReport', buildSubmitRequest({ id: REPORT_ID }), ownerUid);

    const response = await callFunction(name, VALID_REQUESTS[name]);

    expect(CALLABLE_CONTRACT[name].response.parse(response)).toEqual(response);
  });

  test('refuses a missing token with no side effect', async () => {
    await expect(functions[name].run({ data: VALID_REQUESTS[name] })).rejects.toMatchObject(
      buildRefusal('unauthenticated', 'unauthenticated'),
    );
    expect(await listSideEffects()).toEqual([]);
  });

  test.each([['text'], [7], [[]]])('refuses the request %j with no side effect', async (data) => {
    await expect(callFunction(name, data)).rejects.toMatchObject(
      buildRefusal('invalid-argument', 'invalid_request'),
    );
    expect(await listSideEffects()).toEqual([]);
  });
});

test.each(
  CALLABLE_NAMES.flatMap((name) =>
    Object.keys(VALID_REQUESTS[name]).map((parameter) => [name, parameter]),
  ),
)('%s refuses each invalid %s by name with no side effect', async (name, parameter) => {
  for (const value of [...ALWAYS_INVALID_VALUES, ...INVALID_VALUES_BY_PARAMETER[parameter]]) {
    const request = { ...VALID_REQUESTS[name], [parameter]: value };

    await expect(callFunction(name, request)).rejects.toMatchObject({
      ...buildRefusal('invalid-argument', 'invalid_request'),
      message: expect.stringMatching(`^${parameter}[:.]`),
    });
  }
  expect(await listSideEffects()).toEqual([]);
});

test('submitReport ignores the fields that only the server writes', async () => {
  const request = buildSubmitRequest({ contributorId: 'other', status: 'removed', flagCount: -9 });

  const { report } = await callFunction('submitReport', request);

  expect(report).toMatchObject({ contributorId: 'caller', status: 'visible', flagCount: 0 });
});

test('treats the upper-case spelling of a UUID as the same report', async () => {
  const firstResponse = await callFunction('submitReport', buildSubmitRequest({ id: REPORT_ID }));

  const retryRequest = buildSubmitRequest({ id: REPORT_ID.toUpperCase() });

  expect(await callFunction('submitReport', retryRequest)).toEqual(firstResponse);
});

test('sends contactAddress in the User-Agent header', async () => {
  await callFunction('getWind', DENVER);

  const request = new Request(...fetchStub.mock.calls[0]);
  expect(request.headers.get('User-Agent')).toBe('Waft (team@example.com)');
});

test('sends airNowApiKey to AirNow', async () => {
  await callFunction('getAirQuality', DENVER);

  expect(new Request(...fetchStub.mock.calls[0]).url).toMatch(/airnowapi\.org.*=test-key/);
});

test('sends airNowApiKey without the newline that ends a secret set from a file', async () => {
  functions = createTestFunctions({ airNowApiKey: 'test-key\n' });

  await callFunction('getAirQuality', DENVER);

  expect(fetchStub.mock.lastCall[0].searchParams.get('API_KEY')).toBe('test-key');
});

test('reports not_configured for a blank airNowApiKey', async () => {
  functions = createTestFunctions({ airNowApiKey: ' ' });

  expect(await callFunction('getAirQuality', DENVER)).toMatchObject({ reason: 'not_configured' });
});
