import { onlineManager } from '@tanstack/react-query';
import { buildOwnReport, buildReport } from '../../test/support/factories';
import { failWithNetworkError, FakeBackend, refuseWith } from '../../test/support/FakeBackend';
import { loadTestRuntime } from '../../test/support/loadTestRuntime';

async function queueOffline(backend, queueActions) {
  onlineManager.setOnline(false);
  await queueActions(await loadTestRuntime(backend));
  onlineManager.setOnline(true);
}

async function restartAndFlush(backend) {
  const runtime = await loadTestRuntime(backend);
  await runtime.outboxService.flushActions();
  return runtime.stores;
}

test('of three offline reports with the second removed, the first and third arrive after a restart', async () => {
  const backend = new FakeBackend();
  const reports = [buildOwnReport(), buildOwnReport(), buildOwnReport()];
  await queueOffline(backend, async ({ reportService }) => {
    for (const report of reports) await reportService.submitReport(report);
    await reportService.removeReport(reports[1].id);
  });

  await restartAndFlush(backend);

  expect(backend.calls.map(({ request }) => request.id)).toEqual([reports[0].id, reports[2].id]);
});

test('removing a report after a send attempt queues a removal behind the submit', async () => {
  const { reportService, stores } = await loadTestRuntime(
    new FakeBackend({ submitReport: failWithNetworkError }),
  );
  const report = buildOwnReport();
  await reportService.submitReport(report);

  await reportService.removeReport(report.id);

  expect(stores.outbox.getState().map(({ call }) => call.name)).toEqual([
    'submitReport',
    'removeReport',
  ]);
});

test.each([
  ['a network error', failWithNetworkError],
  ['a missing token', refuseWith('unauthenticated')],
])('%s is retried after 2, 4 and 8 s', async (_description, submitReport) => {
  const backend = new FakeBackend({ submitReport });
  const { reportService } = await loadTestRuntime(backend);
  await reportService.submitReport(buildOwnReport());

  await jest.advanceTimersByTimeAsync(13_999);
  expect(backend.calls).toHaveLength(3);
  await jest.advanceTimersByTimeAsync(1);

  expect(backend.calls).toHaveLength(4);
});

test.each(['observed_at_too_old', 'reason_of_a_later_server'])(
  'the refusal %s does not block later actions',
  async (reason) => {
    const neighborReport = buildReport();
    const backend = new FakeBackend({
      reports: [neighborReport],
      submitReport: refuseWith(reason),
    });
    await queueOffline(backend, async ({ reportService }) => {
      await reportService.submitReport(buildOwnReport());
      await reportService.flagReport(neighborReport.id, 'spam');
    });

    await restartAndFlush(backend);

    expect([...backend.flaggedReportIds]).toEqual([neighborReport.id]);
  },
);

test('a flag whose report is gone finishes without a failure', async () => {
  const backend = new FakeBackend();
  await queueOffline(backend, ({ reportService }) =>
    reportService.flagReport(buildReport().id, 'spam'),
  );

  const { flags } = await restartAndFlush(backend);

  expect(flags.getState()).toMatchObject([{ failure: null }]);
});

test('a removal whose report is gone deletes the device copy', async () => {
  const backend = new FakeBackend();
  const report = buildOwnReport({ status: 'visible' });
  await queueOffline(backend, async ({ stores, reportService }) => {
    await stores.ownReports.saveReport(report);
    await reportService.removeReport(report.id);
  });

  const { ownReports } = await restartAndFlush(backend);

  expect(ownReports.getState().size).toBe(0);
});

test('an action queued under one uid is not sent under another', async () => {
  const backend = new FakeBackend();
  const report = buildOwnReport();
  await queueOffline(backend, async ({ api, reportService }) => {
    await api.signIn();
    await reportService.submitReport(report);
  });
  await backend.signOut();

  const { ownReports } = await restartAndFlush(backend);

  expect(backend.calls).toEqual([]);
  expect(ownReports.getState().get(report.id).failure).toBe('uid_changed');
});
