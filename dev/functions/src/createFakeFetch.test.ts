import { createFakeFetch } from './createFakeFetch';

const ECHO_URL = 'https://echogeo.epa.gov/arcgis/rest/services/ECHO/Facilities/MapServer/0/query';
const ECHO_PARAMETERS = {
  f: 'json',
  geometry: '-104.9611,39.7877',
  geometryType: 'esriGeometryPoint',
  spatialRel: 'esriSpatialRelIntersects',
  inSR: '4326',
  distance: '8047',
  units: 'esriSRUnit_Meter',
  where: "FAC_ACTIVE_FLAG='Y' AND (FAC_NAME LIKE '%LANDFILL' OR FAC_SIC_CODES LIKE '29_1')",
  outFields: 'FAC_NAME',
  returnGeometry: 'false',
  orderByFields: 'FAC_NAME',
  resultOffset: '0',
  resultRecordCount: '1000',
};
const NWS_OBSERVATIONS_URL = 'https://api.weather.gov/stations/X300Y519/observations';
const AIRNOW_URL = 'https://www.airnowapi.org/aq/observation';
const AIRNOW_QUERY = 'format=application/json&latitude=39.8&longitude=-105';

const fakeFetch = createFakeFetch();

async function queryEcho(overrides) {
  const response = await fakeFetch(
    `${ECHO_URL}?${new URLSearchParams({ ...ECHO_PARAMETERS, ...overrides })}`,
  );
  return response.json();
}

test('ArcGIS applies distance, where, outFields and orderByFields', async () => {
  const names = [
    'BLACKTOP BUTTE ASPHALT',
    'GOPHER GULCH LANDFILL',
    'JACKALOPE FLATS REFINERY',
    'TUMBLEWEED MESA LANDFILL',
  ];

  expect(await queryEcho()).toEqual({
    features: names.map((name) => ({ attributes: { FAC_NAME: name } })),
  });
});

test('ArcGIS marks a page that is not the last', async () => {
  expect(await queryEcho({ resultOffset: '1', resultRecordCount: '1' })).toEqual({
    features: [{ attributes: { FAC_NAME: 'GOPHER GULCH LANDFILL' } }],
    exceededTransferLimit: true,
  });
});

test.each([
  { outFields: 'FAC_NAME,FAC_ODOR' },
  { orderByFields: 'fac_name' },
  { where: "FAC_ODOR='Y'" },
  { where: "(FAC_NAME='A'" },
  { where: "FAC_NAME='A' FAC_NAME" },
  { geometry: '39.7877,-104.9611' },
  { inSR: '' },
  { radius: '5' },
])('ArcGIS refuses %j', async (overrides) => {
  expect(await queryEcho(overrides)).toMatchObject({ error: { code: 400 } });
});

test.each([
  [200, `${NWS_OBSERVATIONS_URL}?start=2027-01-09T18:00:00Z`],
  [400, `${NWS_OBSERVATIONS_URL}?start=2027-01-09T18:00:00.000Z`],
  [400, `${NWS_OBSERVATIONS_URL}?limit=501`],
  [400, `${NWS_OBSERVATIONS_URL}?nonce=1`],
  [200, `${AIRNOW_URL}/current/ziplatlong/?${AIRNOW_QUERY}&API_KEY=key`],
  [400, `${AIRNOW_URL}/current/ziplatlong/?${AIRNOW_QUERY}&API_KEY=key&distance=25`],
  [401, `${AIRNOW_URL}/current/ziplatlong/?${AIRNOW_QUERY}&apiKey=key`],
  [410, `${AIRNOW_URL}/latLong/current/?${AIRNOW_QUERY}&API_KEY=key`],
])('answers %i to %s', async (status, url) => {
  const response = await fakeFetch(url, { headers: { 'User-Agent': 'Waft (test)' } });

  expect(response.status).toBe(status);
});

test('NWS refuses a request without a User-Agent', async () => {
  expect((await fakeFetch(NWS_OBSERVATIONS_URL)).status).toBe(403);
});

test('rejects a host that has no fake', async () => {
  await expect(fakeFetch('http://127.0.0.1/')).rejects.toThrow('No fake is registered');
});
