import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { warn } from 'firebase-functions/logger';
import { createTestFirestore } from '../../test/createTestFirestore';
import { getGazetteer } from '../../test/getGazetteer';
import { SOURCE_CACHE_COLLECTION } from '../sources/client/sourceCacheCollection';
import { createSourceClient } from '../sources/createSourceClient';
import { geocode } from './geocode';

jest.mock('firebase-functions/logger');

const NOW = new Date('2027-01-09T18:00:00Z');
const REQUEST = { query: '4600 Humboldt St, Denver, CO 80216' };

const firestore = createTestFirestore();

/** Synthetic, in the shape of the recorded responses. */
function buildMatch(overrides = {}) {
  return {
    matchedAddress: '4600 HUMBOLDT ST, DENVER, CO, 80216',
    coordinates: { x: -104.9686, y: 39.7803 },
    addressComponents: { city: 'DENVER', state: 'CO', zip: '80216' },
    ...overrides,
  };
}

function buildResponse(addressMatches) {
  return Response.json({ result: { addressMatches } });
}

function createContext(addressMatches = [buildMatch()]) {
  const fetch = jest.fn(async () => buildResponse(addressMatches));
  const getNow = jest.fn(() => NOW);
  const createTimeoutSignal = jest.fn(() => new AbortController().signal);
  const options = { firestore, getNow, fetch, createTimeoutSignal, userAgent: 'test' };
  return { ...options, getGazetteer, sourceClient: createSourceClient(options) };
}

function getSentParameters({ fetch }) {
  return Object.fromEntries(fetch.mock.lastCall[0].searchParams);
}

test('returns the Census match of a street address', async () => {
  expect(await geocode(createContext(), REQUEST)).toEqual({
    places: [
      {
        id: 'address:4600 Humboldt St, Denver, CO 80216',
        kind: 'address',
        label: '4600 Humboldt St, Denver, CO 80216',
        localityLabel: 'Denver, CO 80216',
        lat: 39.7803,
        lon: -104.9686,
      },
    ],
    addressSearchUnavailable: false,
  });
});

test.each([
  ['Denver', 'Denver, CO'],
  ['80216 Denver', 'Denver, CO 80216'],
  ['34952 Port St Lucie FL', 'Port St. Lucie, FL 34952'],
  ['62201 East St Louis IL', 'East St. Louis, IL 62201'],
  ['98003 Federal Way', 'Federal Way, WA 98003'],
  ['33401 W Palm Beach', 'West Palm Beach, FL 33401'],
  ['29 Palms', 'Twentynine Palms, CA'],
  [`1 ${'Long '.repeat(20)}St 80216`, 'Denver, CO 80216'],
])('answers %j from the gazetteer alone', async (query, expectedLabel) => {
  const context = createContext();

  const { places } = await geocode(context, { query });

  expect(places[0].label).toBe(expectedLabel);
  expect(context.fetch).not.toHaveBeenCalled();
});

test('sends Census an address whose house number is also a ZIP code', async () => {
  const context = createContext();

  await geocode(context, { query: '10001 Federal Way, Boise, ID' });

  expect(getSentParameters(context).address).toBe('10001 FEDERAL WAY, BOISE, ID');
});

test('keeps URL syntax in the query inside the address parameter', async () => {
  const context = createContext();

  await geocode(context, { query: '1 A&FORMAT=HTML?%20+ ST' });

  expect(getSentParameters(context)).toEqual({
    address: '1 A&FORMAT=HTML?%20+ ST',
    benchmark: 'Public_AR_Current',
    format: 'json',
  });
});

test('does not send the apartment number', async () => {
  const context = createContext();

  await geocode(context, { query: '4600 Humboldt St Apt 4B, Denver, CO' });

  expect(getSentParameters(context).address).toBe('4600 HUMBOLDT ST, DENVER, CO');
});

test.each([
  ['merges matches 110 m apart', 39.7813, 1],
  ['keeps matches 1 km apart', 39.7893, 2],
])('%s', async (_title, lat, expectedCount) => {
  const secondMatch = buildMatch({
    matchedAddress: '4600 N HUMBOLDT ST, DENVER, CO, 80216',
    coordinates: { x: -104.9686, y: lat },
  });

  const { places } = await geocode(createContext([buildMatch(), secondMatch]), REQUEST);

  expect(places).toHaveLength(expectedCount);
});

test('skips a malformed match', async () => {
  const context = createContext([buildMatch({ coordinates: null }), buildMatch()]);

  const { places } = await geocode(context, REQUEST);

  expect(places).toMatchObject([{ kind: 'address' }]);
});

test.each([
  ['1 Nowhere Rd, Denver, CO 80216', [{ label: 'Denver, CO 80216' }]],
  ['1 nowhere rd denver co', [{ label: 'Denver, CO' }]],
  ['12345 Nowhere Rd', []],
  ['10 Downing Street, London, UK', []],
])('answers the unmatched address %j with %j', async (query, places) => {
  expect(await geocode(createContext([]), { query })).toMatchObject({
    places,
    addressSearchUnavailable: false,
  });
});

describe('cache', () => {
  test('serves a match for days, however the address is typed', async () => {
    const context = createContext();
    await geocode(context, REQUEST);
    context.getNow.mockReturnValue(addDays(NOW, 6));

    await geocode(context, { query: ' 4600  humboldt st.,denver, co 80216, USA' });

    expect(context.fetch).toHaveBeenCalledTimes(1);
  });

  test.each([
    [9, 1],
    [11, 2],
  ])('after a miss and %d minutes, Census has had %d calls', async (minutes, expectedCount) => {
    const context = createContext([]);
    await geocode(context, REQUEST);
    context.getNow.mockReturnValue(addMinutes(NOW, minutes));

    await geocode(context, REQUEST);

    expect(context.fetch).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not hide a Census failure behind an expired miss', async () => {
    const context = createContext([]);
    await geocode(context, REQUEST);
    context.getNow.mockReturnValue(addMinutes(NOW, 11));
    context.fetch.mockResolvedValueOnce(new Response('', { status: 500 }));

    expect(await geocode(context, REQUEST)).toMatchObject({ addressSearchUnavailable: true });
  });

  test('stores the address under a hash', async () => {
    await geocode(createContext(), REQUEST);

    const { docs } = await firestore.collection(SOURCE_CACHE_COLLECTION).get();
    expect(docs.map(({ id }) => id)).toEqual([expect.stringMatching(/^addresses:[\da-f]{64}$/)]);
  });
});

describe.each([
  ['a reset connection', () => Promise.reject(new TypeError(`ECONNRESET ${REQUEST.query}`))],
  ['HTTP 400', () => Response.json({ errors: [REQUEST.query] }, { status: 400 })],
  ['HTTP 403', () => new Response('Forbidden', { status: 403 })],
  ['HTTP 429', () => new Response('Too Many Requests', { status: 429 })],
  ['HTTP 500', () => new Response('Internal Server Error', { status: 500 })],
  ['HTML', () => new Response(`<html>Rejected: ${REQUEST.query}</html>`)],
  ['truncated JSON', () => new Response('{"result":{"addressMatches":[{"matchedAdd')],
  ['an error inside HTTP 200', () => Response.json({ errors: [REQUEST.query] })],
  ['only malformed matches', () => buildResponse([buildMatch({ coordinates: null })])],
  [
    'a hang',
    (signal, timeoutController) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
        timeoutController.abort();
      }),
  ],
])('when Census answers with %s', (_fault, respond) => {
  function createFailingContext() {
    const context = createContext();
    const timeoutController = new AbortController();
    context.createTimeoutSignal.mockReturnValueOnce(timeoutController.signal);
    context.fetch.mockImplementationOnce(async (_url, { signal }) =>
      respond(signal, timeoutController),
    );
    return context;
  }

  test('reports the failure and offers the ZIP code', async () => {
    expect(await geocode(createFailingContext(), REQUEST)).toMatchObject({
      places: [{ kind: 'zip', label: 'Denver, CO 80216' }],
      addressSearchUnavailable: true,
    });
  });

  test('does not cache the failure', async () => {
    const context = createFailingContext();
    await geocode(context, REQUEST);
    context.getNow.mockReturnValue(addMinutes(NOW, 1));

    const { places } = await geocode(context, REQUEST);

    expect(places).toMatchObject([{ kind: 'address' }]);
  });

  test('logs the failure without the address', async () => {
    warn.mockClear();

    await geocode(createFailingContext(), REQUEST);

    expect(warn).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(warn.mock.calls)).not.toMatch(/humboldt/i);
  });
});

test('sets a timeout under 8 s', async () => {
  const context = createContext();

  await geocode(context, REQUEST);

  expect(context.createTimeoutSignal.mock.lastCall[0]).toBeLessThan(8000);
});

test('does not call Census during the back-off period after HTTP 429', async () => {
  const context = createContext();
  context.fetch.mockResolvedValueOnce(new Response('', { status: 429 }));
  await geocode(context, REQUEST);

  await geocode(context, { query: '414 Grant St, Pittsburgh, PA' });

  expect(context.fetch).toHaveBeenCalledTimes(1);
});
