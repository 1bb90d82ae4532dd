import { DAY_MS } from '@waft/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../context';
import { createRefusal } from '../createRefusal';
import { getContributorsCollection } from './collections';
import { FORMAT_VERSION, type QuotaDocument } from './documents';

const QUOTA_WINDOW_MS = DAY_MS;

/**
 * Returns the caller's quota document as of now: the writes of the last 24 h and a new `deleteAt`.
 * Refuses a deleted contributor. Every write starts with this read, which serializes it with the
 * caller's other writes and with deleteContributorData.
 */
export async function requireActiveContributor(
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
