import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@waft/core';
import { deleteApp } from 'firebase/app';
import { createFirebaseBackend } from '@/platform/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/platform/firebase/initializeFirebase';
import { connectToEmulators } from '../../../dev/common/connectToEmulators';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../../dev/common/emulatorSettings';
import { buildObservation } from './factories';
import { TestPhone } from './TestPhone';

const { projectId, apiKey } = EMULATOR_FIREBASE_OPTIONS;
const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/v1`;
const DOCUMENTS_URL = `${FIRESTORE_URL}/projects/${projectId}/databases/(default)/documents`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${projectId}/${FUNCTIONS_REGION}`;
const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${apiKey}`;

/** Jest workers share one database, so each has its own part of Kansas. Off the privacy grid. */
export const WORKER_POSITION = {
  lat: 38.50137,
  lon: -101.40052 + 0.3 * Number(process.env.JEST_WORKER_ID),
};

async function requestJson(url, { method = 'POST', token = 'owner', body }) {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const response = await globalThis.nodeFetchApi.fetch(url, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned ${await response.text()}`);
  return response.json();
}

export async function listStoredReports() {
  const rows = await requestJson(`${DOCUMENTS_URL}:runQuery`, {
    body: { structuredQuery: { from: [{ collectionId: 'reports' }] } },
  });
  return rows
    .map((row) => row.document)
    .filter(
      (document) =>
        document && Math.abs(document.fields.approxLon.doubleValue - WORKER_POSITION.lon) < 0.15,
    );
}

export async function getUsedQuota(uid) {
  const { fields } = await requestJson(`${DOCUMENTS_URL}/contributors/${uid}`, { method: 'GET' });
  return fields.reportTimes.arrayValue.values.length;
}

beforeEach(async () => {
  // Real responses and timers update the app at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(globalThis, globalThis.nodeFetchApi);
  for (const { name } of await listStoredReports())
    await requestJson(`${FIRESTORE_URL}/${name}`, { method: 'DELETE' });
});

/** `submitReport` accepts no report older than 24 h, so this edits the stored document. */
export function backdateStoredReport(reportId, observedAt) {
  return requestJson(`${DOCUMENTS_URL}/reports/${reportId}?updateMask.fieldPaths=observedAt`, {
    method: 'PATCH',
    body: { fields: { observedAt: { timestampValue: observedAt } } },
  });
}

/** Returns a function that submits a report as one other contributor. */
export async function createNeighbor() {
  const { idToken } = await requestJson(SIGN_UP_URL, {
    token: null,
    body: { returnSecureToken: true },
  });
  return async function submitAsNeighbor(overrides) {
    const data = { id: randomUUID(), ...buildObservation(), ...WORKER_POSITION, ...overrides };
    const { result } = await requestJson(`${FUNCTIONS_URL}/submitReport`, {
      token: idToken,
      body: { data },
    });
    return result.report;
  };
}

/** Installs the app on a phone that uses the real Firebase SDK against the emulators. */
export function installOnEmulators({ position = WORKER_POSITION } = {}) {
  const appName = randomUUID();
  function connectBackend() {
    const firebase = initializeFirebase(EMULATOR_FIREBASE_OPTIONS, appName);
    connectToEmulators(firebase, LOOPBACK_HOST);
    return { ...createFirebaseBackend(firebase), disconnect: () => deleteApp(firebase.auth.app) };
  }
  return new TestPhone({ connectBackend, position }).install();
}
