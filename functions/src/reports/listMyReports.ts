import type { ResponseOf } from '@waft/core';
import type { CallerContext } from '../context';
import { buildContributorReportsQuery } from './collections';
import { toSmellReport } from './reportMapping';

/** The daily limit and the retention period bound the result to about 300 reports. */
export async function listMyReports({
  firestore,
  uid,
}: CallerContext): Promise<ResponseOf<'listMyReports'>> {
  const { docs } = await buildContributorReportsQuery(firestore, uid).get();
  return { reports: docs.map((snapshot) => toSmellReport(snapshot.data())) };
}
