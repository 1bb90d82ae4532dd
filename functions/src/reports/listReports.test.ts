import { getDestination } from '@waft/core';
import { subDays, subHours, subMinutes } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildReport, buildReports, DENVER, DENVER_AREA, NOW } from '../../test/reportFactories';
import { listReports } from './listReports';

const { buildContext, storeReport, storeReports } = createReportDatabase();
const context = buildContext('viewer');
const EMPTY_RESPONSE = { reports: [], truncated: false };
/** Inside the bounding box of DENVER_AREA and outside its circle. */
const BOX_CORNER = getDestination(DENVER, 6, 45);

test('returns reports with their contributor ids, newest first', async () => {
  const reports = await storeReports(
    [0, 1, 30, 100].map((ageHours) =>
      buildReport({ observedAt: subHours(NOW, ageHours).toISOString() }),
    ),
  );

  expect(await listReports(context, DENVER_AREA)).toEqual({ reports, truncated: false });
});

test('includes a report observed exactly 7 days ago', async () => {
  const report = await storeReport({ observedAt: subDays(NOW, 7).toISOString() });

  expect((await listReports(context, DENVER_AREA)).reports).toEqual([report]);
});

test.each([
  ['observed 8 days ago', { observedAt: subDays(NOW, 8).toISOString() }],
  ['hidden by flags', { status: 'flagged_hidden' }],
  ['that was removed', { status: 'removed' }],
  ['in a corner of the bounding box', BOX_CORNER],
])('omits a report %s', async (_name, overrides) => {
  await storeReport(overrides);

  expect(await listReports(context, DENVER_AREA)).toEqual(EMPTY_RESPONSE);
});

test.each([179.99, 180, -180, -179.99])(
  'returns reports on both sides of the antimeridian from lon %d',
  async (centerLon) => {
    await storeReports([179.97, 180, -180, -179.97].map((lon) => buildReport({ lat: 52, lon })));

    const { reports } = await listReports(context, { lat: 52, lon: centerLon, radiusMiles: 5 });

    expect(reports).toHaveLength(4);
  },
);

test.each([90, 89.9, 85, -89.9, -90])('returns no reports at lat %d', async (lat) => {
  expect(await listReports(context, { lat, lon: 180, radiusMiles: 10 })).toEqual(EMPTY_RESPONSE);
});

describe('with 5,000 reports in the circle and 200 newer ones in a corner of its box', () => {
  const reportsInCircle = buildReports(5000, { observedAt: subMinutes(NOW, 1).toISOString() });
  const getSortedIds = (reports) => reports.map(({ id }) => id).sort();

  beforeEach(() => storeReports([...reportsInCircle, ...buildReports(200, BOX_CORNER)]));

  test('returns all 5,000 as not truncated', async () => {
    const { reports, truncated } = await listReports(context, DENVER_AREA);

    expect(getSortedIds(reports)).toEqual(getSortedIds(reportsInCircle));
    expect(truncated).toBe(false);
  });

  test('truncates the oldest of 5,001', async () => {
    await storeReport({ observedAt: subMinutes(NOW, 2).toISOString() });

    const { reports, truncated } = await listReports(context, DENVER_AREA);

    expect(getSortedIds(reports)).toEqual(getSortedIds(reportsInCircle));
    expect(truncated).toBe(true);
  });
});
