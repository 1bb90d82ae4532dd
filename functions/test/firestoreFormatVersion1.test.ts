import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from 'date-fns';
import { listFlaggedReports } from '../src/moderation/moderationActions';
import { listReports } from '../src/reports/listReports';
import { purgeExpiredDocuments } from '../src/reports/purgeExpiredDocuments';
import { removeReport } from '../src/reports/removeReport';
import { submitReport } from '../src/reports/submitReport';
import { createReportDatabase } from './createReportDatabase';
import { buildRefusal, buildReport, buildSubmitRequest, DENVER_AREA, NOW } from './reportFactories';

// The fixture stands for deployed data. A new format gets a new fixture; this one never changes.
const FIXTURE_PATH = path.join(__dirname, 'fixtures/firestoreFormatVersion1.json');
const REPORT_ID = '3f2b8c1e-5d47-4a9b-8e60-1c7d2f9a4b35';

const { firestore, addFlags, buildContext, readReport } = createReportDatabase();

beforeEach(async () => {
  const documentsByPath = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'), (_key, value) =>
    value.timestampValue ? new Date(value.timestampValue) : value,
  );
  for (const [documentPath, data] of Object.entries(documentsByPath)) {
    await firestore.doc(documentPath).set(data);
  }
});

test('listReports returns the stored report', async () => {
  const { reports } = await listReports(buildContext('viewer'), DENVER_AREA);

  expect(reports).toEqual([buildReport({ id: REPORT_ID, flagCount: 1 })]);
});

test('the moderator sees the stored flag', async () => {
  expect(await listFlaggedReports(firestore, 10)).toMatchObject([
    { report: { id: REPORT_ID }, flags: [{ reporterContributorId: 'flagger', reason: 'spam' }] },
  ]);
});

test('flagReport recognizes the stored flag', async () => {
  await addFlags(REPORT_ID, ['flagger']);

  expect(await readReport(REPORT_ID)).toMatchObject({ flagCount: 1 });
});

test('submitReport adds to the stored quota', async () => {
  await submitReport(buildContext('owner'), buildSubmitRequest());

  const contributor = await firestore.doc('contributors/owner').get();
  expect(contributor.get('reportTimes')).toHaveLength(2);
});

test('submitReport honors the stored tombstone', async () => {
  await expect(submitReport(buildContext('deleted'), buildSubmitRequest())).rejects.toMatchObject(
    buildRefusal('permission-denied', 'contributor_deleted'),
  );
});

test('the purge deletes every stored document but the tombstone', async () => {
  const deletedCounts = await purgeExpiredDocuments({ firestore, getNow: () => addDays(NOW, 31) });

  expect(deletedCounts).toEqual({ reports: 1, flags: 1, contributors: 2, sourceCache: 0 });
});

test('a document of an unknown formatVersion is not modified', async () => {
  await firestore.doc(`reports/${REPORT_ID}`).update({ formatVersion: 2 });

  await expect(removeReport(buildContext('owner'), { reportId: REPORT_ID })).rejects.toThrow(
    'formatVersion',
  );
  expect(await readReport(REPORT_ID)).toMatchObject({ status: 'visible' });
});
