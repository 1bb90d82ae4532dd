import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const STORED_DOCUMENTS = {
  'reports/report': { contributorId: 'owner', status: 'flagged_hidden', flagCount: 3 },
  'flags/report_owner': { reportId: 'report', reporterContributorId: 'owner' },
  'contributors/owner': { isDeleted: false, reportTimes: [], flagTimes: [] },
  'sourceCache/entry': { requestCount: 1 },
};

const OPERATIONS = [
  ['get', (reference) => reference.get()],
  ['list', (reference) => reference.parent.get()],
  ['create', (reference) => reference.parent.add(STORED_DOCUMENTS[reference.path])],
  ['update', (reference) => reference.update(STORED_DOCUMENTS[reference.path])],
  ['delete', (reference) => reference.delete()],
];

const PERMISSION_DENIED = { code: 'permission-denied' };

let environment;

beforeAll(async () => {
  // The client SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const [documentPath, data] of Object.entries(STORED_DOCUMENTS)) {
      await firestore.doc(documentPath).set(data);
    }
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['a signed-out client', () => environment.unauthenticatedContext(), 'owner'],
  ['a non-owner', () => environment.authenticatedContext('other'), 'other'],
  ['the owner', () => environment.authenticatedContext('owner'), 'owner'],
])('%s', (_name, createContext, uid) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  describe.each(Object.keys(STORED_DOCUMENTS))('on %s', (documentPath) => {
    test.each(OPERATIONS)('is denied %s', async (_operation, runOperation) => {
      await expect(runOperation(firestore.doc(documentPath))).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    });
  });

  test('is denied a query for the reports of one contributor', async () => {
    const query = firestore.collection('reports').where('contributorId', '==', uid);

    await expect(query.get()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each([{ status: 'visible' }, { flagCount: 0 }, { contributorId: 'other' }])(
    'is denied the report update %j',
    async (update) => {
      await expect(firestore.doc('reports/report').update(update)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );

  test.each(['contributors', 'roles'])('cannot write a role to %s', async (collectionId) => {
    const reference = firestore.collection(collectionId).doc(uid);

    await expect(reference.set({ role: 'moderator' }, { merge: true })).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});
