import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildRefusal, buildReports, buildSubmitRequest, NOW } from '../../test/reportFactories';
import { flagReport } from './flagReport';
import { removeReport } from './removeReport';
import { submitReport } from './submitReport';

const { addFlags, buildContext, readDocuments, readReport, storeReport, storeReports } =
  createReportDatabase();

function sendFlag(reportId, { uid = 'flagger', reason = 'spam', now = NOW } = {}) {
  return flagReport(buildContext(uid, now), { reportId, reason });
}

test('stores the reason and the uid of the caller', async () => {
  const { id } = await storeReport();

  await sendFlag(id, { reason: 'offensive' });

  expect(await readDocuments('flags')).toMatchObject([
    { reportId: id, reporterContributorId: 'flagger', reason: 'offensive', isDismissed: false },
  ]);
});

test.each([
  [['a', 'b'], 'visible'],
  [['a', 'b', 'c'], 'flagged_hidden'],
  [['a', 'b', 'c', 'd'], 'flagged_hidden'],
])('flags from %j leave the report %s', async (uids, status) => {
  const { id } = await storeReport();

  await addFlags(id, uids);

  expect(await readReport(id)).toMatchObject({ status, flagCount: uids.length });
});

test('counts repeated flags from one contributor once', async () => {
  const { id } = await storeReport();

  await addFlags(id, ['a', 'a', 'a']);

  expect(await readReport(id)).toMatchObject({ status: 'visible', flagCount: 1 });
});

test('keeps the first reason of a repeated flag', async () => {
  const { id } = await storeReport();
  await sendFlag(id, { reason: 'false' });

  await sendFlag(id, { reason: 'other' });

  expect(await readDocuments('flags')).toMatchObject([{ reason: 'false' }]);
});

test('accepts a repeated flag after the report is removed', async () => {
  const { id } = await storeReport();
  await sendFlag(id);
  await removeReport(buildContext('owner'), { reportId: id });

  await expect(sendFlag(id)).resolves.toBeNull();
});

test('rejects a flag from the owner', async () => {
  const { id } = await storeReport();

  await expect(sendFlag(id, { uid: 'owner' })).rejects.toMatchObject(
    buildRefusal('permission-denied', 'own_report'),
  );
});

test('rejects a flag on a removed report', async () => {
  const { id } = await storeReport({ status: 'removed' });

  await expect(sendFlag(id)).rejects.toMatchObject(buildRefusal('not-found', 'report_not_found'));
});

test('rejects a flag on an unknown reportId', async () => {
  await expect(sendFlag(randomUUID())).rejects.toMatchObject(
    buildRefusal('not-found', 'report_not_found'),
  );
});

test('counts flags and reports separately', async () => {
  const [firstReport, secondReport] = await storeReports(buildReports(2));

  await sendFlag(firstReport.id);
  await submitReport(buildContext('flagger'), buildSubmitRequest());
  await sendFlag(secondReport.id);

  const [contributor] = await readDocuments('contributors');
  expect(contributor.reportTimes).toHaveLength(1);
  expect(contributor.flagTimes).toHaveLength(2);
});

describe('after 30 flags', () => {
  const flaggedReports = buildReports(30);

  beforeEach(async () => {
    for (const { id } of await storeReports(flaggedReports)) await sendFlag(id);
  });

  test('rejects a new flag within 24 h', async () => {
    const { id } = await storeReport();

    await expect(sendFlag(id, { now: addHours(NOW, 23) })).rejects.toMatchObject(
      buildRefusal('resource-exhausted', 'daily_flag_limit'),
    );
  });

  test('accepts a new flag 24 h later', async () => {
    const { id } = await storeReport();

    await expect(sendFlag(id, { now: addHours(NOW, 24) })).resolves.toBeNull();
  });

  test('accepts a repeated flag', async () => {
    await expect(sendFlag(flaggedReports[0].id)).resolves.toBeNull();
  });
});
