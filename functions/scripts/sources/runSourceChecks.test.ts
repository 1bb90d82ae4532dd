import { createFakeFetch } from '../../../dev/functions/src/createFakeFetch';
import { runSourceChecks } from './runSourceChecks';

const fakeFetch = createFakeFetch();
const OPTIONS = { fetch: fakeFetch, userAgent: 'Waft (test)', airNowApiKey: 'test-key' };

async function listFailedChecks(overrides) {
  const results = await runSourceChecks({ ...OPTIONS, ...overrides });
  return results.filter(({ hasPassed }) => !hasPassed).map(({ name }) => name);
}

function stubHost(hostname, createResponse) {
  return async (url, init) => (url.hostname === hostname ? createResponse() : fakeFetch(url, init));
}

test('passes all ten checks against the fake sources', async () => {
  const results = await runSourceChecks(OPTIONS);

  expect(results).toEqual(Array(10).fill(expect.objectContaining({ hasPassed: true })));
});

test('fails the primary ECHO check even though the fallback layer works', async () => {
  const fetch = stubHost('echogeo.epa.gov', () => new Response('', { status: 503 }));

  expect(await listFailedChecks({ fetch })).toEqual(['ECHO facilities']);
});

test('fails a check whose result is empty', async () => {
  const fetch = stubHost('echogeo.epa.gov', () => Response.json({ features: [] }));

  expect(await listFailedChecks({ fetch })).toEqual(['ECHO facilities']);
});

test('fails the wind checks when the station list fails', async () => {
  const fetch = stubHost('api.weather.gov', () => new Response('', { status: 500 }));

  expect(await listFailedChecks({ fetch })).toEqual([
    'NWS point and stations',
    'NWS current wind',
    'NWS wind history',
  ]);
});

test('fails only the AirNow checks without an API key', async () => {
  expect(await listFailedChecks({ airNowApiKey: '' })).toEqual([
    'AirNow current AQI',
    'AirNow concentrations',
  ]);
});
