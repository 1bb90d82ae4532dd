import type { ResponseOf } from '@waft/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallerContext } from '../context';
import {
  buildContributorReportsQuery,
  buildReportFlagsQuery,
  getContributorsCollection,
  getFlagsCollection,
  getReportsCollection,
} from './collections';
import { FORMAT_VERSION } from './documents';

/** A flag that is created between the queries and the commit is left to the purge. */
async function deleteReportsWithFlags(firestore: Firestore, uid: string): Promise<void> {
  const reports = await buildContributorReportsQuery(firestore, uid).get();
  const flagsPerReport = await Promise.all(
    reports.docs.map(({ id }) => buildReportFlagsQuery(firestore, id).get()),
  );

  const batch = firestore.batch();
  for (const report of reports.docs) batch.delete(report.ref);
  for (const flag of flagsPerReport.flatMap(({ docs }) => docs)) batch.delete(flag.ref);
  await batch.commit();
}

async function withdrawFlags(firestore: Firestore, uid: string): Promise<void> {
  const flags = await getFlagsCollection(firestore).where('reporterContributorId', '==', uid).get();
  if (flags.empty) return;
  const flagReferences = flags.docs.map(({ ref }) => ref);
  const reportReferences = flags.docs.map((flag) =>
    getReportsCollection(firestore).doc(flag.data().reportId),
  );

  await firestore.runTransaction(async (transaction) => {
    // A concurrent call may have withdrawn a flag, or a moderator dismissed it, since the query.
    const flagSnapshots = await transaction.getAll(...flagReferences);
    const reportSnapshots = await transaction.getAll(...reportReferences);

    for (const [index, flagSnapshot] of flagSnapshots.entries()) {
      const flag = flagSnapshot.data();
      const report = reportSnapshots[index]?.data();
      // A hidden report keeps its flags for the moderator.
      if (!flag || report?.status === 'flagged_hidden') continue;

      transaction.delete(flagSnapshot.ref);
      if (report && !flag.isDismissed) {
        const reportReference = getReportsCollection(firestore).doc(report.id);
        transaction.update(reportReference, { flagCount: report.flagCount - 1 });
      }
    }
  });
}

/** Each step is atomic and idempotent, so a repeated call finishes an interrupted one. */
export async function deleteContributorData({
  firestore,
  uid,
}: CallerContext): Promise<ResponseOf<'deleteContributorData'>> {
  // The tombstone is written first, so that no write of this uid can follow the deletions.
  await getContributorsCollection(firestore)
    .doc(uid)
    .set({ formatVersion: FORMAT_VERSION, isDeleted: true });
  await deleteReportsWithFlags(firestore, uid);
  await withdrawFlags(firestore, uid);
  return null;
}
