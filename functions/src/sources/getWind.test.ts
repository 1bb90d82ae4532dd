import { CALLABLE_CONTRACT, DAY_MS, getDestination, MINUTE_MS, SECOND_MS } from '@waft/core';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  buildNwsObservation,
  DENVER,
  respondWithJson,
  respondWithStatus,
  SOURCE_FAILED,
} from '../../test/sources/sourceFactories';
import { getWind } from './getWind';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

const NO_STATION_NEARBY = { status: 'unavailable', reason: 'no_station_nearby' };
const respondNotFound = respondWithJson({ title: 'Not Found', status: 404 }, 404);

function stubStations(distanceMilesById) {
  const features = Object.entries(distanceMilesById).map(([id, distanceMiles]) => {
    const { lat, lon } = getDestination(DENVER, distanceMiles, 90);
    return {
      geometry: { coordinates: [lon, lat] },
      properties: { stationIdentifier: id, name: id },
    };
  });
  harness.stubRequests(
    /gridpoints/,
    respondWithJson({ features: [...features, { malformed: true }] }),
  );
}

function stubObservation(stationId, ageMinutes) {
  const features = [buildNwsObservation({ ageMinutes })];
  harness.stubRequests(new RegExp(`/${stationId}/`), respondWithJson({ features }));
}

test('returns the wind of the Denver sample', async () => {
  const result = await getWind(harness.context, DENVER);

  expect(CALLABLE_CONTRACT.getWind.response.parse(result).data).toEqual({
    state: 'directional',
    directionDeg: 225,
    speedMph: 8,
    observedAt: '2027-01-09T19:20:00.000Z',
    stationName: 'Sample Airfield',
    stationDistanceMiles: expect.closeTo(3.3, 1),
  });
});

describe('with four stations listed out of order', () => {
  beforeEach(() => {
    stubStations({ Fourth: 40, Third: 30, First: 10, Second: 20 });
    for (const id of ['First', 'Second', 'Third', 'Fourth']) stubObservation(id, 10);
  });

  test.each([
    [180, 'First'],
    [181, 'Second'],
  ])('a %i-minute-old reading at the nearest selects %s', async (ageMinutes, stationName) => {
    stubObservation('First', ageMinutes);

    expect(await getWind(harness.context, DENVER)).toMatchObject({ data: { stationName } });
  });

  test('uses the third when the first answers 404 and the second is 3 days old', async () => {
    harness.stubRequests(/First/, respondNotFound);
    stubObservation('Second', 3 * 24 * 60);

    const { data } = await getWind(harness.context, DENVER);

    expect(data).toMatchObject({ stationName: 'Third', stationDistanceMiles: expect.closeTo(30) });
  });

  test('returns the 3-day-old reading with its time when the third fails too', async () => {
    harness.stubRequests(/First/, respondNotFound);
    stubObservation('Second', 3 * 24 * 60);
    harness.stubRequests(/Third/, respondWithStatus(500));

    const { data } = await getWind(harness.context, DENVER);

    expect(data).toMatchObject({ stationName: 'Second', observedAt: '2027-01-06T19:30:00.000Z' });
  });

  test('returns the newest of three stale readings', async () => {
    stubObservation('First', 600);
    stubObservation('Second', 240);
    stubObservation('Third', 400);

    expect(await getWind(harness.context, DENVER)).toMatchObject({
      data: { stationName: 'Second' },
    });
  });

  test('is unavailable when the nearest three have no reading', async () => {
    harness.stubRequests(/First|Second|Third/, respondWithJson({ features: [] }));

    expect(await getWind(harness.context, DENVER)).toEqual(SOURCE_FAILED);
  });

  test('leaves the third 1 s when the first two hang', async () => {
    harness.stubRequests(/First|Second/, (_url, { signal }) => harness.hangUntilTimeout(signal));

    await getWind(harness.context, DENVER);

    const request = harness.requests.find(({ url }) => url.pathname.includes('Third'));
    expect(request.remainingMs).toBe(SECOND_MS);
  });
});

test('reports no_station_nearby when every station is over 100 km away', async () => {
  stubStations({ Far: 63 });

  expect(await getWind(harness.context, DENVER)).toEqual(NO_STATION_NEARBY);
});

describe.each([
  ['InvalidPoint', respondWithJson({ type: 'https://api.weather.gov/problems/InvalidPoint' }, 404)],
  ['a null station URL', respondWithJson({ properties: { observationStations: null } })],
])('a point that answers %s', (_name, respond) => {
  beforeEach(() => harness.stubRequests(/points\/39\.79/, respond));

  test('reports no_station_nearby', async () => {
    expect(await getWind(harness.context, DENVER)).toEqual(NO_STATION_NEARBY);
  });

  test('does not affect another point of its cell', async () => {
    await getWind(harness.context, DENVER);

    expect(await getWind(harness.context, { ...DENVER, lat: 39.81 })).toMatchObject({
      status: 'ok',
    });
  });
});

test('does not follow a station URL on another host', async () => {
  const properties = { observationStations: 'http://127.0.0.1/stations' };
  harness.stubRequests(/points/, respondWithJson({ properties }));

  expect(await getWind(harness.context, DENVER)).toEqual(SOURCE_FAILED);
  expect(harness.requests).toHaveLength(1);
});

test('refreshes only the observation after 5 minutes', async () => {
  await getWind(harness.context, DENVER);
  harness.advanceTime(5 * MINUTE_MS);

  await getWind(harness.context, DENVER);

  expect(harness.requests.map(({ url }) => url.pathname.split('/')[1])).toEqual([
    'points',
    'gridpoints',
    'stations',
    'stations',
  ]);
});

test('uses the stale station list when its refresh hangs', async () => {
  await getWind(harness.context, DENVER);
  harness.advanceTime(2 * DAY_MS);
  harness.stubRequests(/points/, (_url, { signal }) => harness.hangUntilTimeout(signal));

  const { data } = await getWind(harness.context, DENVER);

  expect(data.observedAt).toBe('2027-01-11T19:20:00.000Z');
});
