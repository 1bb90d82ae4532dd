import { getDestination, getDistanceMiles, RADIUS_MILES_OPTIONS } from '@waft/core';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/sources/sourceFactories';
import { getAreaCell } from './getAreaCell';

/** Includes the edges of cells, where a radius that is too small shows first. */
function generateDegrees(min, max) {
  const edges = fc
    .tuple(
      fc.integer({ min: Math.ceil(min / 0.15), max: Math.floor(max / 0.15) - 1 }),
      fc.constantFrom(0, 1e-9, 0.15 - 1e-9),
    )
    .map(([index, offset]) => index * 0.15 + offset);
  return fc.oneof(
    edges,
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000),
  );
}

const pointArbitrary = fc.record({
  lat: generateDegrees(-15, 72),
  lon: generateDegrees(-180, 180),
});

test('the circle of a cell contains every area centered in that cell', () => {
  fc.assert(
    fc.property(pointArbitrary, fc.constantFrom(...RADIUS_MILES_OPTIONS), (center, radiusMiles) => {
      const { circle } = getAreaCell(center);

      expect(getDistanceMiles(circle.center, center) + radiusMiles).toBeLessThan(
        circle.radiusMiles,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('two points share a key exactly when they share a circle', () => {
  fc.assert(
    fc.property(pointArbitrary, fc.nat(10), fc.nat(359), (point, distanceMiles, bearingDeg) => {
      const first = getAreaCell(point);
      const second = getAreaCell(getDestination(point, distanceMiles, bearingDeg));

      expect(first.key === second.key).toBe(
        JSON.stringify(first.circle) === JSON.stringify(second.circle),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
