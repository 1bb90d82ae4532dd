import { addYears } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { failTransactionsAfter } from '../../test/failTransactionsAfter';
import { buildRefusal, buildReports, buildSubmitRequest, NOW } from '../../test/reportFactories';
import { restoreReport } from '../moderation/moderationActions';
import { deleteContributorData } from './deleteContributorData';
import { flagReport } from './flagReport';
import { purgeExpiredDocuments } from './purgeExpiredDocuments';
import { removeReport } from './removeReport';
import { submitReport } from './submitReport';

const { firestore, addFlags, buildContext, readDocuments, readReport, storeReport, storeReports } =
  createReportDatabase();
const context = buildContext('caller');
const deletedRefusal = buildRefusal('permission-denied', 'contributor_deleted');

afterEach(() => jest.restoreAllMocks());

test.each(['visible', 'flagged_hidden', 'removed'])('deletes a %s report', async (status) => {
  await storeReport({ contributorId: 'caller', status });

  await deleteContributorData(context);

  expect(await readDocuments('reports')).toEqual([]);
});

test('deletes the 300 reports that 30 days at the daily limit leave', async () => {
  await storeReports(buildReports(300, { contributorId: 'caller' }));

  await deleteContributorData(context);

  expect(await readDocuments('reports')).toEqual([]);
});

test('deletes the flags on the deleted reports', async () => {
  const reports = await storeReports(buildReports(10, { contributorId: 'caller' }));
  for (const { id } of reports) await addFlags(id, ['a', 'b']);

  await deleteContributorData(context);

  expect(await readDocuments('flags')).toEqual([]);
});

test('withdraws only the flag of the caller from a visible report', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['caller', 'a']);

  await deleteContributorData(context);

  expect(await readReport(id)).toMatchObject({ status: 'visible', flagCount: 1 });
  expect(await readDocuments('flags')).toMatchObject([{ reporterContributorId: 'a' }]);
});

test('does not let one phone hide a report by resetting its token', async () => {
  const { id } = await storeReport();

  for (const uid of ['first', 'second', 'third']) {
    await addFlags(id, [uid]);
    await deleteContributorData(buildContext(uid));
  }

  expect(await readReport(id)).toMatchObject({ status: 'visible', flagCount: 0 });
});

test('keeps the flags of a hidden report', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['caller', 'a', 'b']);

  await deleteContributorData(context);

  expect(await readReport(id)).toMatchObject({ status: 'flagged_hidden', flagCount: 3 });
  expect(await readDocuments('flags')).toHaveLength(3);
});

test('decides for each flag by the status of its own report', async () => {
  const hiddenReport = await storeReport({ flagCount: 2 });
  const visibleReports = await storeReports(buildReports(4));
  for (const { id } of [hiddenReport, ...visibleReports]) await addFlags(id, ['caller']);

  await deleteContributorData(context);

  expect(await readDocuments('flags')).toMatchObject([{ reportId: hiddenReport.id }]);
});

test('does not subtract a dismissed flag from flagCount', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['caller']);
  await restoreReport(firestore, id);
  await addFlags(id, ['a']);

  await deleteContributorData(context);

  expect(await readReport(id)).toMatchObject({ flagCount: 1 });
});

test('deletes a flag whose report no longer exists', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['caller']);
  await firestore.collection('reports').doc(id).delete();

  await deleteContributorData(context);

  expect(await readDocuments('flags')).toEqual([]);
});

test('keeps no write time of the caller', async () => {
  await submitReport(context, buildSubmitRequest());

  await deleteContributorData(context);

  expect(await readDocuments('contributors')).toEqual([{ formatVersion: 1, isDeleted: true }]);
});

test('changes nothing when it is repeated', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['caller', 'a']);
  await deleteContributorData(context);

  await deleteContributorData(context);

  expect(await readReport(id)).toMatchObject({ flagCount: 1 });
});

test('finishes an interrupted call when it is repeated', async () => {
  await storeReport({ contributorId: 'caller' });
  const { id } = await storeReport();
  await addFlags(id, ['caller']);
  const transactionSpy = failTransactionsAfter(firestore, 0);
  await expect(deleteContributorData(context)).rejects.toThrow('Firestore is unavailable.');
  transactionSpy.mockRestore();

  await deleteContributorData(context);

  expect(await readDocuments('reports')).toMatchObject([{ id, flagCount: 0 }]);
});

test.each([
  ['submitReport', () => submitReport(context, buildSubmitRequest())],
  ['flagReport', (reportId) => flagReport(context, { reportId, reason: 'spam' })],
  ['removeReport', (reportId) => removeReport(context, { reportId })],
])('makes %s reject the uid', async (_name, sendWrite) => {
  const { id } = await storeReport();

  await deleteContributorData(context);

  await expect(sendWrite(id)).rejects.toMatchObject(deletedRefusal);
});

test('still rejects the uid after a purge 10 years later', async () => {
  const laterContext = buildContext('caller', addYears(NOW, 10));
  const request = buildSubmitRequest({ observedAt: laterContext.getNow().toISOString() });
  await deleteContributorData(context);

  await purgeExpiredDocuments(laterContext);

  await expect(submitReport(laterContext, request)).rejects.toMatchObject(deletedRefusal);
});
