import type { CollectionReference, Query, QuerySnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { SOURCE_CACHE_COLLECTION } from '../sources/client/sourceCacheCollection';
import { CONTRIBUTORS_COLLECTION, FLAGS_COLLECTION, REPORTS_COLLECTION } from './collections';

export const PURGE_PAGE_SIZE = 500;

const PURGED_COLLECTIONS = [
  REPORTS_COLLECTION,
  FLAGS_COLLECTION,
  CONTRIBUTORS_COLLECTION,
  SOURCE_CACHE_COLLECTION,
];

/** The transaction keeps a document that is renewed between the query and the delete. */
function deletePage(query: Query): Promise<QuerySnapshot> {
  return query.firestore.runTransaction(async (transaction) => {
    const page = await transaction.get(query);
    for (const snapshot of page.docs) transaction.delete(snapshot.ref);
    return page;
  });
}

async function purgeCollection(collection: CollectionReference, now: Date): Promise<number> {
  const query = collection
    .where('deleteAt', '<', now)
    .orderBy('deleteAt')
    .select('deleteAt')
    .limit(PURGE_PAGE_SIZE);

  let page = await deletePage(query);
  let deletedCount = page.size;
  while (page.size === PURGE_PAGE_SIZE) {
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
  for (const collectionId of PURGED_COLLECTIONS) {
    deletedCounts[collectionId] = await purgeCollection(firestore.collection(collectionId), now);
  }
  return deletedCounts;
}
