import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { createReportDatabase } from '../../test/createReportDatabase';

const ENTRY_PATH = path.join(__dirname, 'moderateReports.ts');

const { firestore, readReport, storeReport } = createReportDatabase();

function runRestore(reportId) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, '--project', firestore.projectId, 'restore', reportId],
    { env: { ...process.env, METADATA_SERVER_DETECTION: 'none' }, encoding: 'utf8' },
  );
}

test('a refused command exits with code 1 and its reason', async () => {
  const { id } = await storeReport({ status: 'removed' });

  expect(runRestore(id)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: Report ${id} has the status removed`),
  });
});

test('a refused command releases its lock on the report before the process exits', async () => {
  const { id } = await storeReport({ status: 'removed' });

  runRestore(id);

  await firestore.runTransaction(
    async (transaction) => transaction.delete(firestore.doc(`reports/${id}`)),
    { maxAttempts: 1 },
  );
  expect(await readReport(id)).toBeUndefined();
});
