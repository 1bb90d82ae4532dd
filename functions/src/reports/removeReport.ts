import type { RequestOf, ResponseOf } from '@waft/core';
import type { CallerContext } from '../context';
import { createRefusal } from '../createRefusal';
import { getReportsCollection } from './collections';
import { runContributorTransaction } from './runContributorTransaction';

export async function removeReport(
  context: CallerContext,
  { reportId }: RequestOf<'removeReport'>,
): Promise<ResponseOf<'removeReport'>> {
  const reportReference = getReportsCollection(context.firestore).doc(reportId);

  await runContributorTransaction(context, async (transaction) => {
    const report = (await transaction.get(reportReference)).data();
    if (!report) throw createRefusal('report_not_found');
    if (report.contributorId !== context.uid) throw createRefusal('not_owner');
    // The document stays, so that a retried submitReport cannot create the report again.
    transaction.update(reportReference, { status: 'removed' });
  });
  return null;
}
