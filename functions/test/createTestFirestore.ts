import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Call once at the top of a test file. The database is private to it and empty in each test. */
export function createTestFirestore() {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (!emulatorHost) throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run `npm test`.');
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const documentsUrl = `http://${emulatorHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`;

  beforeEach(() => fetch(documentsUrl, { method: 'DELETE' }));
  afterAll(() => deleteApp(app));
  return getFirestore(app);
}
