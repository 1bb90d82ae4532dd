import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waft/core';
import { warn } from 'firebase-functions/logger';
import { AIRNOW_API_KEY, createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  buildCimcRow,
  buildEchoRow,
  buildNwsObservation,
  DENVER_AREA,
  respondWithJson,
  respondWithStatus,
  SOURCE_FAILED,
} from '../../test/sources/sourceFactories';
import { getAirQuality } from './getAirQuality';
import { getWind } from './getWind';
import { getWindHistory } from './getWindHistory';
import { listFacilities } from './listFacilities';
import { listSites } from './listSites';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

const ARCGIS_BODIES = {
  errorBody: { error: { code: 400, message: 'Invalid query parameters.' } },
  malformedBody: { features: [{ attributes: { RENAMED: 1 } }, null] },
};
const NWS_BODIES = {
  errorBody: { type: 'https://api.weather.gov/problems/UnexpectedProblem', status: 500 },
  malformedBody: { features: [{ properties: { renamed: 1 } }, null] },
};
const AIRNOW_BODIES = {
  errorBody: { WebServiceError: [{ Message: 'Invalid API key' }] },
  malformedBody: [{ renamed: 1 }, null],
};

// prettier-ignore
const SOURCES = [
  { name: 'ECHO', loadLayer: listFacilities, urlPattern: /ECHO/, staleMs: 8 * DAY_MS, ...ARCGIS_BODIES },
  { name: 'CIMC', loadLayer: listSites, urlPattern: /Cleanups/, staleMs: 8 * DAY_MS, ...ARCGIS_BODIES },
  { name: 'NWS points', loadLayer: getWind, urlPattern: /weather\.gov/, staleMs: HOUR_MS, ...NWS_BODIES },
  { name: 'NWS stations', loadLayer: getWind, urlPattern: /stations/, staleMs: HOUR_MS, ...NWS_BODIES },
  { name: 'NWS observations', loadLayer: getWind, urlPattern: /observations/, staleMs: HOUR_MS, ...NWS_BODIES },
  { name: 'NWS history', loadLayer: getWindHistory, urlPattern: /start=/, staleMs: 20 * MINUTE_MS, ...NWS_BODIES },
  { name: 'AirNow', loadLayer: getAirQuality, urlPattern: /airnow/, staleMs: HOUR_MS, ...AIRNOW_BODIES },
];

function listFaults({ errorBody, malformedBody }) {
  return Object.entries({
    'a hang': (_url, { signal }) => harness.hangUntilTimeout(signal),
    'a reset connection': (url) => Promise.reject(new TypeError(`ECONNRESET ${url}`)),
    'HTTP 403': respondWithStatus(403),
    'HTTP 429': respondWithStatus(429),
    'HTTP 500': respondWithStatus(500),
    'HTML in HTTP 200': respondWithStatus(200),
    'truncated JSON': () => new Response('{"features":[{"attrib'),
    'an error in HTTP 200': respondWithJson(errorBody),
    'only malformed rows': respondWithJson(malformedBody),
  });
}

/** Ends a back-off period without moving the clock, which could expire a cached failure. */
async function deleteBackoffDocuments() {
  const { docs } = await harness.firestore.collection('sourceCache').select().get();
  await Promise.all(
    docs.filter(({ id }) => id.startsWith('backoff:')).map(({ ref }) => ref.delete()),
  );
}

describe.each(SOURCES)('$name', (source) => {
  const { loadLayer, urlPattern, staleMs } = source;

  describe.each(listFaults(source))('with %s', (_fault, respond) => {
    test('is unavailable within 8 s', async () => {
      harness.stubRequests(urlPattern, respond);

      expect(await loadLayer(harness.context, DENVER_AREA)).toEqual(SOURCE_FAILED);
      expect(harness.getElapsedMs()).toBeLessThan(8 * SECOND_MS);
    });

    test('serves the stale value within 8 s', async () => {
      const expected = await loadLayer(harness.context, DENVER_AREA);
      const requestCount = harness.requests.length;
      harness.advanceTime(staleMs);
      harness.stubRequests(urlPattern, respond);

      const result = await loadLayer(harness.context, DENVER_AREA);

      expect(result).toEqual({ ...expected, status: 'ok' });
      expect(harness.requests.length).toBeGreaterThan(requestCount);
      expect(harness.getElapsedMs() - staleMs).toBeLessThan(8 * SECOND_MS);
    });

    test('does not cache the failure', async () => {
      harness.stubRequests(urlPattern, respond);
      await loadLayer(harness.context, DENVER_AREA);
      harness.removeStubs();
      await deleteBackoffDocuments();

      const result = await loadLayer(harness.context, DENVER_AREA);

      expect(result.status).toBe('ok');
      expect(result.data).not.toEqual([]);
    });
  });
});

async function getSuperfundStatuses() {
  const { data } = await listSites(harness.context, DENVER_AREA);
  return data.filter(({ type }) => type === 'superfund').map(({ status }) => status);
}

describe.each(listFaults(ARCGIS_BODIES))('the NPL layer with %s', (_fault, respond) => {
  /** The two layers share a back-off period, so the NPL failure must follow the CIMC request. */
  function stubNplLayer() {
    const cimcRequest = new Promise((resolve) => {
      harness.stubRequests(/Cleanups/, (url, init) => {
        resolve();
        return harness.fakeFetch(url, init);
      });
    });
    harness.stubRequests(/Superfund_National/, (url, init) =>
      cimcRequest.then(() => respond(url, init)),
    );
  }

  test('leaves the NPL site on the map without a status, within 8 s', async () => {
    stubNplLayer();

    expect(await getSuperfundStatuses()).toEqual(['Status unavailable']);
    expect(harness.getElapsedMs()).toBeLessThan(8 * SECOND_MS);
  });

  test('serves the stale status', async () => {
    await listSites(harness.context, DENVER_AREA);
    harness.advanceTime(8 * DAY_MS);
    stubNplLayer();

    expect(await getSuperfundStatuses()).toEqual(['On the National Priorities List']);
  });

  test('does not cache the failure', async () => {
    stubNplLayer();
    await listSites(harness.context, DENVER_AREA);
    harness.removeStubs();
    await deleteBackoffDocuments();

    expect(await getSuperfundStatuses()).toEqual(['On the National Priorities List']);
  });
});

describe('a failed second page', () => {
  function stubFirstArcGisPage(urlPattern, attributes) {
    harness.stubRequests(urlPattern, (url) =>
      url.searchParams.get('resultOffset') === '0'
        ? Response.json({ features: [{ attributes }], exceededTransferLimit: true })
        : new Response('', { status: 500 }),
    );
  }

  describe.each([
    ['ECHO', listFacilities, /ECHO/, buildEchoRow(), 20],
    ['CIMC', listSites, /Cleanups/, buildCimcRow(), 5],
  ])('of %s', (_name, loadLayer, urlPattern, row, expectedCount) => {
    beforeEach(() => stubFirstArcGisPage(urlPattern, row));

    test('makes the layer unavailable', async () => {
      expect(await loadLayer(harness.context, DENVER_AREA)).toEqual(SOURCE_FAILED);
    });

    test('does not cache the first page', async () => {
      await loadLayer(harness.context, DENVER_AREA);
      harness.removeStubs();

      const { data } = await loadLayer(harness.context, DENVER_AREA);

      expect(data).toHaveLength(expectedCount);
    });
  });

  test('of the NPL layer hides no site', async () => {
    stubFirstArcGisPage(/Superfund_National/, { Site_EPA_ID: 'AK1', Status: 'NPL Site' });

    expect(await getSuperfundStatuses()).toEqual(['Status unavailable']);
  });

  test('of a day of wind history discards that day', async () => {
    const features = Array.from({ length: 500 }, (_, ageMinutes) =>
      buildNwsObservation({ ageMinutes }),
    );
    harness.stubRequests(/start=/, respondWithStatus(500));
    harness.stubRequests(/end=2027-01-09T19/, respondWithJson({ features }));

    expect(await getWindHistory(harness.context, DENVER_AREA)).toEqual(SOURCE_FAILED);
  });
});

// prettier-ignore
describe.each([
  ['ArcGIS HTTP 429', listFacilities, MINUTE_MS, respondWithStatus(429)],
  ['ArcGIS 429 in HTTP 200', listFacilities, MINUTE_MS, respondWithJson({ error: { code: 429 } })],
  ['NWS HTTP 429', getWind, 10 * SECOND_MS, respondWithStatus(429)],
  ['NWS HTTP 403', getWind, 10 * SECOND_MS, respondWithStatus(403)],
  ['AirNow HTTP 429', getAirQuality, 30 * MINUTE_MS, respondWithStatus(429)],
  ['AirNow limit in HTTP 200', getAirQuality, 30 * MINUTE_MS, respondWithJson({ WebServiceError: [{ Message: 'Request limit exceeded.' }] })],
])('after %s', (_name, loadLayer, backoffMs, respond) => {
  beforeEach(async () => {
    harness.stubRequests(/./, respond);
    await loadLayer(harness.context, DENVER_AREA);
    harness.removeStubs();
  });

  test('no instance calls the source during the back-off period', async () => {
    const requestCount = harness.requests.length;
    harness.advanceTime(backoffMs - 1);

    await loadLayer(harness.createContext(), DENVER_AREA);

    expect(harness.requests).toHaveLength(requestCount);
  });

  test('the layer recovers at the end of the back-off period', async () => {
    harness.advanceTime(backoffMs);

    expect(await loadLayer(harness.context, DENVER_AREA)).toMatchObject({ status: 'ok' });
  });
});

describe.each(
  Object.entries({ listFacilities, listSites, getWind, getWindHistory, getAirQuality }),
)('%s', (_name, loadLayer) => {
  test.each([
    ['London', 51.5074, -0.1278],
    ['the open Atlantic', 39.5, -70],
  ])('refuses %s without calling a source', async (_place, lat, lon) => {
    await expect(loadLayer(harness.context, { lat, lon, radiusMiles: 5 })).rejects.toMatchObject({
      code: 'out-of-range',
      details: { reason: 'outside_coverage' },
    });
    expect(harness.requests).toEqual([]);
  });

  test('is unavailable within 8 s when the cache hangs', async () => {
    const getCached = () => new Promise(() => undefined);
    const sourceClient = { ...harness.context.sourceClient, getCached };
    jest.useFakeTimers();

    const result = loadLayer({ ...harness.context, sourceClient }, DENVER_AREA);
    await jest.advanceTimersByTimeAsync(8 * SECOND_MS - 1);
    jest.useRealTimers();

    expect(await result).toEqual(SOURCE_FAILED);
  });

  test('logs a failure without its URL, coordinates or API key', async () => {
    warn.mockClear();
    harness.stubRequests(/./, (url) => Promise.reject(new TypeError(`ECONNRESET ${url}`)));

    await loadLayer(harness.context, DENVER_AREA);

    const logText = JSON.stringify(warn.mock.calls);
    expect(logText).toContain('The connection failed.');
    expect(logText).not.toMatch(new RegExp(`https|39\\.|104\\.|${AIRNOW_API_KEY}`));
  });
});
