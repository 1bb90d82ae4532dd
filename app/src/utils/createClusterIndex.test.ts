import { getDestination, roundCoordinates } from '@waft/core';
import fc from 'fast-check';
import { buildReportItem, CENTER } from '../../test/support/factories';
import { getRadiusCamera, getPinBounds } from './camera';
import { createClusterIndex } from './createClusterIndex';

const WORLD_BOUNDS = { west: -180, south: -85, east: 180, north: 85 };

const reportsArbitrary = fc
  .array(fc.tuple(fc.nat(1000), fc.nat(359)), { maxLength: 300, size: 'max' })
  .map((offsets) =>
    offsets.map(([hundredthsOfMile, bearingDeg]) => ({
      ...buildReportItem(),
      ...roundCoordinates(getDestination(CENTER, hundredthsOfMile / 100, bearingDeg)),
    })),
  );

function getSortedIds(items) {
  return items.map(({ id }) => id).sort();
}

test('at any zoom, at most 60 pins hold every report exactly once', () => {
  fc.assert(
    fc.property(reportsArbitrary, fc.nat(21), (reports, zoom) => {
      const pins = createClusterIndex('report', reports).getPins(WORLD_BOUNDS, zoom);

      expect(pins.length).toBeLessThanOrEqual(60);
      expect(getSortedIds(pins.flatMap((pin) => pin.getItems()))).toEqual(getSortedIds(reports));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  [[true, true], 'pleasant'],
  [[false, false], 'unpleasant'],
  [[true, false, true], 'mixed_reports'],
])('a cluster with pleasant values %j has the kind %s', (pleasantValues, expectedKind) => {
  const reports = pleasantValues.map((pleasant) => buildReportItem({ pleasant }));

  expect(createClusterIndex('report', reports).getPins(WORLD_BOUNDS, 12)).toMatchObject([
    { kind: expectedKind },
  ]);
});

test('a camera fitted to the radius shows a report in any direction, across the antimeridian too', () => {
  const centerArbitrary = fc.record({
    lat: fc.integer({ min: -15, max: 71 }),
    lon: fc.constantFrom(-179.99, -104.9, 144.7, 179.99),
  });

  fc.assert(
    fc.property(centerArbitrary, fc.nat(359), (center, bearingDeg) => {
      const camera = getRadiusCamera(center, 5, 390);
      const index = createClusterIndex('report', [
        { ...buildReportItem(), ...getDestination(center, 4.95, bearingDeg) },
      ]);

      expect(
        index.getPins(getPinBounds(camera, { width: 390, height: 390 }), camera.zoom),
      ).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
