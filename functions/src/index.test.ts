import { CALLABLE_CONTRACT } from '@waft/core';
import functions from './index';

/** The manifest entries that `firebase deploy` reads. */
const endpoints = Object.entries(functions).map(([name, { __endpoint }]) => ({
  name,
  ...__endpoint,
}));

function listNames(predicate) {
  return endpoints.filter(predicate).map(({ name }) => name);
}

test('exports exactly the callables of the contract', () => {
  expect(listNames(({ callableTrigger }) => callableTrigger).sort()).toEqual(
    Object.keys(CALLABLE_CONTRACT).sort(),
  );
});

test('schedules the purge', () => {
  expect(listNames(({ scheduleTrigger }) => scheduleTrigger)).toEqual(['purgeExpiredDocuments']);
});

test('binds the AirNow secret to getAirQuality only', () => {
  expect(endpoints.filter((endpoint) => endpoint.secretEnvironmentVariables?.length)).toMatchObject(
    [{ name: 'getAirQuality', secretEnvironmentVariables: [{ key: 'AIRNOW_API_KEY' }] }],
  );
});

test.each(endpoints)('sets the region, memory and instance limit of $name', (endpoint) => {
  expect(endpoint).toMatchObject({
    region: ['us-central1'],
    availableMemoryMb: 512,
    maxInstances: expect.any(Number),
  });
});
