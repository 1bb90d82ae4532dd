import { subDays } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildReport, NOW } from '../../test/reportFactories';
import { listMyReports } from './listMyReports';

const { buildContext, storeReport, storeReports } = createReportDatabase();
const context = buildContext('owner');

test.each(['visible', 'flagged_hidden', 'removed'])('returns a %s report', async (status) => {
  const report = await storeReport({ status });

  expect(await listMyReports(context)).toEqual({ reports: [report] });
});

test('returns reports of any age, newest first', async () => {
  const reports = await storeReports(
    [0, 3, 8, 29].map((ageDays) =>
      buildReport({ observedAt: subDays(NOW, ageDays).toISOString() }),
    ),
  );

  expect(await listMyReports(context)).toEqual({ reports });
});

test('omits the reports of other contributors', async () => {
  await storeReport({ contributorId: 'other' });

  expect(await listMyReports(context)).toEqual({ reports: [] });
});
