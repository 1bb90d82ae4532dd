import { DAILY_FLAG_LIMIT, FLAG_COUNT_TO_HIDE, type RequestOf, type ResponseOf } from '@waft/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallerContext } from '../context';
import { createRefusal } from '../createRefusal';
import { getContributorsCollection, getFlagsCollection, getReportsCollection } from './collections';
import { FORMAT_VERSION } from './documents';
import { runContributorTransaction } from './runContributorTransaction';

export async function flagReport(
  context: CallerContext,
  { reportId, reason }: RequestOf<'flagReport'>,
): Promise<ResponseOf<'flagReport'>> {
  const { firestore, getNow, uid } = context;
  const reportReference = getReportsCollection(firestore).doc(reportId);
  const flagReference = getFlagsCollection(firestore).doc(`${reportId}_${uid}`);

  await runContributorTransaction(context, async (transaction, quota) => {
    if ((await transaction.get(flagReference)).exists) return;

    const report = (await transaction.get(reportReference)).data();
    if (!report || report.status === 'removed') throw createRefusal('report_not_found');
    if (report.contributorId === uid) throw createRefusal('own_report');
    if (quota.flagTimes.length >= DAILY_FLAG_LIMIT) throw createRefusal('daily_flag_limit');

    const createdAt = Timestamp.fromDate(getNow());
    const flagCount = report.flagCount + 1;
    transaction.create(flagReference, {
      formatVersion: FORMAT_VERSION,
      reportId,
      reporterContributorId: uid,
      reason,
      isDismissed: false,
      createdAt,
      deleteAt: report.deleteAt,
    });
    transaction.update(reportReference, {
      flagCount,
      status: flagCount >= FLAG_COUNT_TO_HIDE ? 'flagged_hidden' : report.status,
    });
    transaction.set(getContributorsCollection(firestore).doc(uid), {
      ...quota,
      flagTimes: [...quota.flagTimes, createdAt],
    });
  });
  return null;
}
