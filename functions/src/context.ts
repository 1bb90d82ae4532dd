import type { Firestore } from 'firebase-admin/firestore';

export interface ServerContext {
  firestore: Firestore;
  getNow: () => Date;
}

export interface CallerContext extends ServerContext {
  /** From the verified ID token. */
  uid: string;
}
