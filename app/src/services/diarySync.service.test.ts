import { buildOwnReport, buildReport } from '../../test/support/factories';
import { FakeBackend } from '../../test/support/FakeBackend';
import { loadTestRuntime } from '../../test/support/loadTestRuntime';

test('stores the town and the wind of a report made offline', async () => {
  const { stores, diarySyncService } = await loadTestRuntime();
  const report = buildOwnReport();
  await stores.ownReports.saveReport(report);

  await diarySyncService.syncDiary();

  expect(stores.ownReports.getState().get(report.id)).toMatchObject({
    placeLabel: 'Denver, CO',
    wind: { directionDeg: 225 },
  });
});

test.each([
  ['visible', true],
  ['flagged_hidden', true],
  ['removed', false],
])('a %s report that only the server has is restored: %s', async (status, isRestored) => {
  const report = buildReport({ contributorId: 'uid-1', status });
  const { stores, diarySyncService } = await loadTestRuntime(
    new FakeBackend({ reports: [report] }),
  );

  await diarySyncService.syncDiary();

  expect(stores.ownReports.getState().has(report.id)).toBe(isRestored);
});
