import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { contributorDocumentSchema, flagDocumentSchema, reportDocumentSchema } from './documents';

export const REPORTS_COLLECTION = 'reports';
export const FLAGS_COLLECTION = 'flags';
export const CONTRIBUTORS_COLLECTION = 'contributors';

/** Returns a collection whose writes are typed by `schema` and whose reads are parsed with it. */
function getCollection<Document extends DocumentData>(
  firestore: Firestore,
  collectionId: string,
  schema: z.ZodType<Document>,
): CollectionReference<Document, Document> {
  return firestore.collection(collectionId).withConverter<Document, Document>({
    toFirestore: (document: Document) => document,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  });
}

export function getReportsCollection(firestore: Firestore) {
  return getCollection(firestore, REPORTS_COLLECTION, reportDocumentSchema);
}

export function getFlagsCollection(firestore: Firestore) {
  return getCollection(firestore, FLAGS_COLLECTION, flagDocumentSchema);
}

export function getContributorsCollection(firestore: Firestore) {
  return getCollection(firestore, CONTRIBUTORS_COLLECTION, contributorDocumentSchema);
}

export function buildReportFlagsQuery(firestore: Firestore, reportId: string) {
  return getFlagsCollection(firestore).where('reportId', '==', reportId).orderBy('createdAt');
}

export function buildContributorReportsQuery(firestore: Firestore, uid: string) {
  return getReportsCollection(firestore)
    .where('contributorId', '==', uid)
    .orderBy('observedAt', 'desc');
}
