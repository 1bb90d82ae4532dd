import type { SmellReport } from '@waft/core';
import { getReportsCollection } from '@waft/functions/src/reports/collections';
import { toReportDocument } from '@waft/functions/src/reports/reportMapping';
import type { Firestore } from 'firebase-admin/firestore';

/** Bypasses `submitReport`, which accepts no report older than 24 h. */
export async function writeReports(firestore: Firestore, reports: SmellReport[]): Promise<void> {
  const collection = getReportsCollection(firestore);
  const batch = firestore.batch();
  for (const report of reports) batch.set(collection.doc(report.id), toReportDocument(report));
  await batch.commit();
}
