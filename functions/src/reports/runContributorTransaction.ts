import { DAY_MS } from '@waft/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { CallerContext } from '../context';
import { createRefusal } from '../createRefusal';
import { getContributorsCollection } from './collections';
import { FORMAT_VERSION, type QuotaDocument } from './documents';

const QUOTA_WINDOW_MS = DAY_MS;

/**
 * Returns the caller's quota document as of now: the writes of the last 24 h and a new `deleteAt`.
 * Refuses a deleted contributor.
 */
async function requireActiveContributor(
  { firestore, getNow, uid }: CallerContext,
  transaction: Transaction,
): Promise<QuotaDocument> {
  const snapshot = await transaction.get(getContributorsCollection(firestore).doc(uid));
  const contributor = snapshot.data();
  if (contributor?.isDeleted) throw createRefusal('contributor_deleted');

  const nowMs = getNow().getTime();
  const isInQuotaWindow = (time: Timestamp) => nowMs - time.toMillis() < QUOTA_WINDOW_MS;
  return {
    formatVersion: FORMAT_VERSION,
    isDeleted: false,
    reportTimes: contributor?.reportTimes.filter(isInQuotaWindow) ?? [],
    flagTimes: contributor?.flagTimes.filter(isInQuotaWindow) ?? [],
    deleteAt: Timestamp.fromMillis(nowMs + QUOTA_WINDOW_MS),
  };
}

/**
 * Runs `applyUpdate` in a transaction that first reads the caller's quota, which serializes it with
 * the caller's other writes and with deleteContributorData.
 *
 * `applyUpdate` must throw any refusal before its first write, because a refusal commits. The SDK
 * does not await a rollback, so an instance that is suspended after its response could keep the
 * locks.
 */
export async function runContributorTransaction<Result>(
  context: CallerContext,
  applyUpdate: (transaction: Transaction, quota: QuotaDocument) => Promise<Result>,
): Promise<Result> {
  const result = await context.firestore.runTransaction(async (transaction) => {
    try {
      return await applyUpdate(transaction, await requireActiveContributor(context, transaction));
    } catch (error) {
      if (error instanceof HttpsError) return error;
      throw error;
    }
  });
  if (result instanceof HttpsError) throw result;
  return result;
}
