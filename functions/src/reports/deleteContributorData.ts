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

function deleteReportWithFlags(firestore: Firestore, reportId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const flags = await transaction.get(buildReportFlagsQuery(firestore, reportId));
    for (const flag of flags.docs) transaction.delete(flag.ref);
    transaction.delete(getReportsCollection(firestore).doc(reportId));
  });
}

function withdrawFlag(firestore: Firestore, flagId: string): Promise<void> {
  const flagReference = getFlagsCollection(firestore).doc(flagId);

  return firestore.runTransaction(async (transaction) => {
    const flag = (await transaction.get(flagReference)).data();
    if (!flag) return;
    const reportReference = getReportsCollection(firestore).doc(flag.reportId);
    const report = (await transaction.get(reportReference)).data();
    // A hidden report keeps its flags for the moderator.
    if (report?.status === 'flagged_hidden') return;

    transaction.delete(flagReference);
    if (report && !flag.isDismissed) {
      transaction.update(reportReference, { flagCount: report.flagCount - 1 });
    }
  });
}

/** Each step is atomic and idempotent, so a repeated call finishes an interrupted one. */
export async function deleteContributorData({
  firestore,
  uid,
}: CallerContext): Promise<ResponseOf<'deleteContributorData'>> {
  // The tombstone is written first, so that no write of this uid can follow the queries below.
  await getContributorsCollection(firestore)
    .doc(uid)
    .set({ formatVersion: FORMAT_VERSION, isDeleted: true });

  const reports = await buildContributorReportsQuery(firestore, uid).get();
  await Promise.all(reports.docs.map(({ id }) => deleteReportWithFlags(firestore, id)));

  const flags = await getFlagsCollection(firestore).where('reporterContributorId', '==', uid).get();
  await Promise.all(flags.docs.map(({ id }) => withdrawFlag(firestore, id)));
  return null;
}
