import { addDays, addHours, addSeconds, subDays, subHours } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { failTransactionsAfter } from '../../test/failTransactionsAfter';
import { buildReports, buildSubmitRequest, NOW } from '../../test/reportFactories';
import { PURGE_PAGE_SIZE, purgeExpiredDocuments } from './purgeExpiredDocuments';
import { submitReport } from './submitReport';

const { firestore, addFlags, buildContext, readDocuments, storeReport, storeReports } =
  createReportDatabase();
const EXPIRED_OBSERVED_AT = subDays(NOW, 31).toISOString();

function purgeAt(now) {
  return purgeExpiredDocuments({ firestore, getNow: () => now });
}

afterEach(() => jest.restoreAllMocks());

test.each(['visible', 'flagged_hidden', 'removed'])(
  'deletes a %s report that is more than 30 days old',
  async (status) => {
    await storeReport({ status });

    await purgeAt(addSeconds(addDays(NOW, 30), 1));

    expect(await readDocuments('reports')).toEqual([]);
  },
);

test('keeps a report that is exactly 30 days old', async () => {
  await storeReport();

  await purgeAt(addDays(NOW, 30));

  expect(await readDocuments('reports')).toHaveLength(1);
});

test('deletes the flags of the deleted reports only', async () => {
  const expiredReport = await storeReport({ observedAt: EXPIRED_OBSERVED_AT });
  const recentReport = await storeReport();
  await addFlags(expiredReport.id, ['a']);
  await addFlags(recentReport.id, ['a']);

  await purgeAt(NOW);

  expect(await readDocuments('flags')).toMatchObject([{ reportId: recentReport.id }]);
});

test.each([
  [1, 23],
  [0, 25],
])('leaves %i quota document %i h after the last write', async (expectedCount, ageHours) => {
  await submitReport(buildContext('owner'), buildSubmitRequest());

  await purgeAt(addHours(NOW, ageHours));

  expect(await readDocuments('contributors')).toHaveLength(expectedCount);
});

test('deletes cache documents by deleteAt, not by staleAt', async () => {
  const cache = firestore.collection('sourceCache');
  await cache.add({ name: 'expired', staleAt: subHours(NOW, 2), deleteAt: subHours(NOW, 1) });
  await cache.add({ name: 'stale', staleAt: subHours(NOW, 2), deleteAt: addHours(NOW, 1) });

  await purgeAt(NOW);

  expect(await readDocuments('sourceCache')).toMatchObject([{ name: 'stale' }]);
});

test('deletes under 10 MiB of cache documents per transaction', async () => {
  const document = { gzippedJson: Buffer.alloc(1_000_000), deleteAt: subHours(NOW, 1) };
  await Promise.all(
    Array.from({ length: 11 }, () => firestore.collection('sourceCache').add(document)),
  );
  const transactionSpy = jest.spyOn(firestore, 'runTransaction');

  await purgeAt(NOW);

  const pages = await Promise.all(transactionSpy.mock.results.map(({ value }) => value));
  const maxPageSize = Math.max(...pages.map(({ size }) => size));
  expect(maxPageSize * document.gzippedJson.length).toBeLessThan(10 * 2 ** 20);
});

describe('with 5 more expired reports than fit in a page', () => {
  beforeEach(() =>
    storeReports(buildReports(PURGE_PAGE_SIZE + 5, { observedAt: EXPIRED_OBSERVED_AT })),
  );

  test('deletes every page', async () => {
    const deletedCounts = await purgeAt(NOW);

    expect(deletedCounts.reports).toBe(PURGE_PAGE_SIZE + 5);
    expect(await readDocuments('reports')).toEqual([]);
  });

  test('resumes after the pages that an interrupted run deleted', async () => {
    const transactionSpy = failTransactionsAfter(firestore, 1);
    await expect(purgeAt(NOW)).rejects.toThrow('Firestore is unavailable.');
    transactionSpy.mockRestore();

    const deletedCounts = await purgeAt(NOW);

    expect(deletedCounts.reports).toBe(5);
    expect(await readDocuments('reports')).toEqual([]);
  });
});
