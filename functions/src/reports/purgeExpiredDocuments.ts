import type { CollectionReference, Query, QuerySnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { SOURCE_CACHE_COLLECTION } from '../sources/client/sourceCacheCollection';
import { CONTRIBUTORS_COLLECTION, FLAGS_COLLECTION, REPORTS_COLLECTION } from './collections';

export const PURGE_PAGE_SIZE = 500;
/** A transaction can delete at most 10 MiB, and a cache document holds up to 1 MiB. */
const CACHE_PURGE_PAGE_SIZE = 9;

const PAGE_SIZE_BY_COLLECTION = {
  [REPORTS_COLLECTION]: PURGE_PAGE_SIZE,
  [FLAGS_COLLECTION]: PURGE_PAGE_SIZE,
  [CONTRIBUTORS_COLLECTION]: PURGE_PAGE_SIZE,
  [SOURCE_CACHE_COLLECTION]: CACHE_PURGE_PAGE_SIZE,
};

/** The transaction keeps a document that is renewed between the query and the delete. */
function deletePage(query: Query): Promise<QuerySnapshot> {
  return query.firestore.runTransaction(async (transaction) => {
    const page = await transaction.get(query);
    for (const snapshot of page.docs) transaction.delete(snapshot.ref);
    return page;
  });
}

async function purgeCollection(
  collection: CollectionReference,
  now: Date,
  pageSize: number,
): Promise<number> {
  const query = collection
    .where('deleteAt', '<', now)
    .orderBy('deleteAt')
    .select('deleteAt')
    .limit(pageSize);

  let page = await deletePage(query);
  let deletedCount = page.size;
  while (page.size === pageSize) {
    // Without the cursor, Firestore would scan the index entries of every deleted page again.
    page = await deletePage(query.startAfter(page.docs.at(-1)));
    deletedCount += page.size;
  }
  return deletedCount;
}

/**
 * Deletes every document whose `deleteAt` has passed and returns the count per collection. Each
 * page commits by itself, so the next run continues an interrupted one.
 */
export async function purgeExpiredDocuments({
  firestore,
  getNow,
}: ServerContext): Promise<Record<string, number>> {
  const now = getNow();
  const deletedCounts: Record<string, number> = {};
  for (const [collectionId, pageSize] of Object.entries(PAGE_SIZE_BY_COLLECTION)) {
    const collection = firestore.collection(collectionId);
    deletedCounts[collectionId] = await purgeCollection(collection, now, pageSize);
  }
  return deletedCounts;
}
