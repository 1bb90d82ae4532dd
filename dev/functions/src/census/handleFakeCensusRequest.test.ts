import { parseCensusResponse } from '@waft/functions/src/geocoding/census/parseCensusResponse';
import { buildUrl } from '@waft/functions/src/sources/buildUrl';
import { createFakeFetch } from '../createFakeFetch';

const fakeFetch = createFakeFetch();

function requestAddress(parameters) {
  return fakeFetch(
    buildUrl('https://geocoding.geo.census.gov/geocoder/locations/onelineaddress', {
      address: '4600 Humboldt St, Denver, CO 80216',
      benchmark: 'Public_AR_Current',
      format: 'json',
      ...parameters,
    }),
  );
}

test.each([
  ['4600 Humboldt St, Denver, CO 80216', ['4600 Humboldt St, Denver, CO 80216']],
  ['4400 forbes avenue pittsburgh pa', ['4400 Forbes Ave, Pittsburgh, PA 15213']],
  ['901 Bagby St 77002', ['901 Bagby St, Houston, TX 77002']],
  ['4600 Humboldt St', []],
  ['1 Nowhere Rd, Denver, CO', []],
])('answers %j with %j', async (address, expectedLabels) => {
  const response = await requestAddress({ address });

  const places = parseCensusResponse(await response.json());
  expect(places.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  ['an empty address', { address: '' }],
  ['an address over 100 characters', { address: 'a'.repeat(101) }],
  ['an unknown benchmark', { benchmark: 'Public_AR_1999' }],
  ['an unknown parameter', { limit: '5' }],
])('refuses %s', async (_description, parameters) => {
  const response = await requestAddress(parameters);

  expect(response.status).toBe(400);
});
