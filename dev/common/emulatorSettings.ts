/** The `demo-` prefix makes the Firebase CLI run with no account and no real project. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: 'demo-waft', apiKey: 'fake-api-key' };
export const EMULATOR_PORTS = { auth: 9099, functions: 5001, firestore: 8080 };
export const LOOPBACK_HOST = '127.0.0.1';
