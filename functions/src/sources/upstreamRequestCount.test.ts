import { getDestination, HOUR_MS, RADIUS_MILES_OPTIONS } from '@waft/core';
import { hashToFraction } from '../../../dev/functions/src/hashToFraction';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import { DENVER } from '../../test/sources/sourceFactories';
import { getAirQuality } from './getAirQuality';
import { getWind } from './getWind';
import { listFacilities } from './listFacilities';
import { listSites } from './listSites';

const LOAD_COUNT = 1000;
const METRO_RADIUS_MILES = 20;

const harness = createSourceHarness();

test('1,000 area loads across a metro in an hour make 20 times fewer requests than no cache', async () => {
  const statuses = new Set();
  let coldLoadRequestCount;

  for (let index = 0; index < LOAD_COUNT; index += 1) {
    const distanceMiles = METRO_RADIUS_MILES * Math.sqrt(hashToFraction('distance', index));
    const center = getDestination(DENVER, distanceMiles, 360 * hashToFraction('bearing', index));
    const area = { ...center, radiusMiles: RADIUS_MILES_OPTIONS[index % 3] };
    const results = await Promise.all(
      [listFacilities, listSites, getWind, getAirQuality].map((loadLayer) =>
        loadLayer(harness.context, area),
      ),
    );
    for (const { status } of results) statuses.add(status);
    coldLoadRequestCount ??= harness.requests.length;
    harness.advanceTime(HOUR_MS / LOAD_COUNT);
  }

  expect([...statuses]).toEqual(['ok']);
  expect(harness.requests.length).toBeLessThanOrEqual((LOAD_COUNT * coldLoadRequestCount) / 20);
  expect(harness.requests.filter(({ url }) => /airnow/.test(url.href)).length).toBeLessThan(450);
});
