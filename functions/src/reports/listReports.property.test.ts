import {
  getDestination,
  getDistanceMiles,
  getReportCoordinates,
  isInReportWindow,
  roundCoordinates,
} from '@waft/core';
import { subHours } from 'date-fns';
import fc from 'fast-check';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildReport, NOW } from '../../test/reportFactories';
import { listReports } from './listReports';

const SEED = 80216;
/** One report per hour, so that the oldest ones are outside the 7-day window. */
const REPORT_COUNT = 200;

const { buildContext, storeReports } = createReportDatabase();

function createPointArbitrary(origin, maxDistanceMiles) {
  return fc
    .noBias(fc.tuple(fc.nat(1000), fc.nat(359)))
    .map(([permille, bearingDeg]) =>
      roundCoordinates(getDestination(origin, (maxDistanceMiles * permille) / 1000, bearingDeg)),
    );
}

function filterByBruteForce(reports, area) {
  return reports.filter(
    (report) =>
      isInReportWindow(report.observedAt, NOW.getTime()) &&
      getDistanceMiles(area, getReportCoordinates(report)) <= area.radiusMiles,
  );
}

test.each([
  ['at a corner of four tiles in Colorado', { lat: 40, lon: -105 }],
  ['in northern Alaska', { lat: 71.1, lon: -157 }],
  ['across the antimeridian in the Aleutians', { lat: 52, lon: 180 }],
  ['in Guam', { lat: 13.55, lon: 144.93 }],
  ['in American Samoa', { lat: -14.2, lon: -170.9 }],
])('equals a brute-force filter %s', async (_name, origin) => {
  const points = fc.sample(createPointArbitrary(origin, 16), { seed: SEED, numRuns: REPORT_COUNT });
  const storedReports = await storeReports(
    points.map((point, index) =>
      buildReport({ ...point, observedAt: subHours(NOW, index).toISOString() }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(
      createPointArbitrary(origin, 12),
      fc.constantFrom(2, 5, 10),
      async (center, radiusMiles) => {
        const area = { ...center, radiusMiles };

        const { reports } = await listReports(buildContext('viewer'), area);

        expect(reports).toEqual(filterByBruteForce(storedReports, area));
      },
    ),
    { seed: SEED, numRuns: 25 },
  );
});
