import fc from 'fast-check';
import {
  coordinatesSchema,
  getBearingDeg,
  getBoundingBox,
  getCompassPoint,
  getDestination,
  getDistanceMiles,
  roundCoordinates,
  wrapLongitude,
} from './geometry';

const PARAMETERS = { seed: 80216, numRuns: 500 };

/** `fc.double` mostly yields values near zero, so degrees are drawn as integer microdegrees. */
function createDegreesArbitrary(min, max) {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

function createPointArbitrary(maxLatitudeDeg) {
  return fc.record({
    lat: createDegreesArbitrary(-maxLatitudeDeg, maxLatitudeDeg),
    lon: createDegreesArbitrary(-180, 180),
  });
}

const pointArbitrary = createPointArbitrary(90);
const pathArbitrary = fc.record({
  origin: createPointArbitrary(80),
  distanceMiles: fc.constantFrom(2, 5, 10),
  bearingDeg: fc.integer({ min: 1, max: 359 }),
});

describe('roundCoordinates', () => {
  test('rounds to the nearest multiple of 0.003° with no floating-point residue', () => {
    expect(roundCoordinates({ lat: 39.781234, lon: -104.956789 })).toEqual({
      lat: 39.78,
      lon: -104.958,
    });
  });

  test('moves a point by at most half a grid step', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const { lat, lon } = roundCoordinates(point);

        expect(Math.abs(lat - point.lat)).toBeLessThan(0.0015001);
        expect(Math.abs(lon - point.lon)).toBeLessThan(0.0015001);
      }),
      PARAMETERS,
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(pointArbitrary.map(roundCoordinates), (roundedPoint) => {
        expect(roundCoordinates(roundedPoint)).toEqual(roundedPoint);
      }),
      PARAMETERS,
    );
  });

  test('returns valid coordinates', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        expect(coordinatesSchema.safeParse(roundCoordinates(point)).success).toBe(true);
      }),
      PARAMETERS,
    );
  });
});

test.each([
  [-104.95, -104.95],
  [180, 180],
  [-180, -180],
  [180.5, -179.5],
  [-180.5, 179.5],
  [725, 5],
])('wrapLongitude(%d) is %d', (lon, expectedLon) => {
  expect(wrapLongitude(lon)).toBe(expectedLon);
});

describe('getDistanceMiles', () => {
  test('measures one degree of latitude as 69.09 miles', () => {
    expect(getDistanceMiles({ lat: 39, lon: -105 }, { lat: 40, lon: -105 })).toBeCloseTo(69.09);
  });

  test('takes the short arc across the antimeridian', () => {
    expect(getDistanceMiles({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(69.09);
  });
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('getBearingDeg from the origin to %j is %d', (target, expectedBearingDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 0 }, target)).toBeCloseTo(expectedBearingDeg);
});

describe('getDestination', () => {
  test('is the inverse of getDistanceMiles and getBearingDeg', () => {
    fc.assert(
      fc.property(pathArbitrary, ({ origin, distanceMiles, bearingDeg }) => {
        const target = getDestination(origin, distanceMiles, bearingDeg);

        expect(getDistanceMiles(origin, target)).toBeCloseTo(distanceMiles, 6);
        expect(getBearingDeg(origin, target)).toBeCloseTo(bearingDeg, 6);
      }),
      PARAMETERS,
    );
  });

  test('wraps the longitude across the antimeridian', () => {
    expect(getDestination({ lat: 0, lon: 179.5 }, 69.09, 90).lon).toBeCloseTo(-179.5);
  });
});

describe('getBoundingBox', () => {
  test('contains every point of the circle', () => {
    fc.assert(
      fc.property(pathArbitrary, ({ origin, distanceMiles, bearingDeg }) => {
        const point = getDestination(origin, distanceMiles, bearingDeg);
        const unwrappedLon = origin.lon + wrapLongitude(point.lon - origin.lon);

        const { south, west, north, east } = getBoundingBox(origin, distanceMiles);

        expect(point.lat).toBeGreaterThan(south);
        expect(point.lat).toBeLessThan(north);
        expect(unwrappedLon).toBeGreaterThan(west);
        expect(unwrappedLon).toBeLessThan(east);
      }),
      PARAMETERS,
    );
  });

  test('extends less than 1% beyond the circle', () => {
    fc.assert(
      fc.property(createPointArbitrary(80), (center) => {
        const { north, east } = getBoundingBox(center, 10);

        expect(getDistanceMiles(center, { lat: north, lon: center.lon })).toBeLessThan(10.1);
        expect(getDistanceMiles(center, { lat: center.lat, lon: east })).toBeLessThan(10.1);
      }),
      PARAMETERS,
    );
  });

  test('has east above 180 when it crosses the antimeridian', () => {
    expect(getBoundingBox({ lat: 52, lon: 179.95 }, 10).east).toBeGreaterThan(180);
  });
});

test.each([
  [0, 'N'],
  [22.4, 'N'],
  [22.5, 'NE'],
  [90, 'E'],
  [180, 'S'],
  [337.4, 'NW'],
  [337.5, 'N'],
  [360, 'N'],
])('getCompassPoint(%d) is %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
