import { writeReports } from '../../dev/functions/src/seed/writeReports';
import { flagReport } from '../src/reports/flagReport';
import { createTestFirestore } from './createTestFirestore';
import { buildReport, NOW } from './reportFactories';

/** Call once at the top of a test file. Returns a private database and helpers bound to it. */
export function createReportDatabase() {
  const firestore = createTestFirestore();

  function buildContext(uid, now = NOW) {
    return { firestore, uid, getNow: () => now };
  }

  async function storeReports(reports) {
    await writeReports(firestore, reports);
    return reports;
  }

  async function storeReport(overrides = {}) {
    const [report] = await storeReports([buildReport(overrides)]);
    return report;
  }

  async function addFlags(reportId, uids, reason = 'spam') {
    for (const uid of uids) await flagReport(buildContext(uid), { reportId, reason });
  }

  async function readReport(reportId) {
    return (await firestore.collection('reports').doc(reportId).get()).data();
  }

  async function readDocuments(collectionId) {
    return (await firestore.collection(collectionId).get()).docs.map((snapshot) => snapshot.data());
  }

  return {
    firestore,
    buildContext,
    storeReport,
    storeReports,
    addFlags,
    readReport,
    readDocuments,
  };
}
