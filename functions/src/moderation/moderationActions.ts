import type { SmellReport } from '@waft/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { buildReportFlagsQuery, getReportsCollection } from '../reports/collections';
import type { FlagDocument } from '../reports/documents';
import { toSmellReport } from '../reports/reportMapping';

export interface FlaggedReport {
  report: SmellReport;
  /** Oldest first, dismissed ones included. */
  flags: FlagDocument[];
}

/** A request that the stored data does not allow. Its message is printed for the moderator. */
export class ModerationError extends Error {}

async function requireReport(firestore: Firestore, transaction: Transaction, reportId: string) {
  const reference = getReportsCollection(firestore).doc(reportId);
  const document = (await transaction.get(reference)).data();
  if (!document) throw new ModerationError(`No report has the id ${reportId}.`);
  return { reference, report: toSmellReport(document) };
}

async function attachFlags(firestore: Firestore, report: SmellReport): Promise<FlaggedReport> {
  const { docs } = await buildReportFlagsQuery(firestore, report.id).get();
  return { report, flags: docs.map((snapshot) => snapshot.data()) };
}

/** Returns the visible and hidden reports that have an open flag, most flagged first. */
export async function listFlaggedReports(
  firestore: Firestore,
  maxCount: number,
): Promise<FlaggedReport[]> {
  const { docs } = await getReportsCollection(firestore)
    .where('status', 'in', ['flagged_hidden', 'visible'])
    .where('flagCount', '>', 0)
    .orderBy('flagCount', 'desc')
    .limit(maxCount)
    .get();
  return Promise.all(
    docs.map((snapshot) => attachFlags(firestore, toSmellReport(snapshot.data()))),
  );
}

export async function getFlaggedReport(
  firestore: Firestore,
  reportId: string,
): Promise<FlaggedReport> {
  const { report } = await firestore.runTransaction((transaction) =>
    requireReport(firestore, transaction, reportId),
  );
  return attachFlags(firestore, report);
}

/** The dismissed flags stay stored, so their contributors cannot flag the report again. */
export function restoreReport(firestore: Firestore, reportId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { reference, report } = await requireReport(firestore, transaction, reportId);
    if (report.status === 'removed') {
      throw new ModerationError(`Report ${reportId} has the status removed, which is final.`);
    }
    const flags = await transaction.get(buildReportFlagsQuery(firestore, reportId));
    for (const flag of flags.docs) transaction.update(flag.ref, { isDismissed: true });
    transaction.update(reference, { status: 'visible', flagCount: 0 });
  });
}

export function removeReportAsModerator(firestore: Firestore, reportId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { reference } = await requireReport(firestore, transaction, reportId);
    transaction.update(reference, { status: 'removed' });
  });
}
