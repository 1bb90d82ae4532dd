import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@waft/core';
import { deleteApp, getApps } from 'firebase/app';
import { connectToEmulators } from '../../../../dev/common/connectToEmulators';
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../../dev/common/emulatorSettings';
import { createFirebaseBackend } from './createFirebaseBackend';
import { initializeFirebase } from './initializeFirebase';

const deleteApps = () => Promise.all(getApps().map(deleteApp));
const offlineFetch = () => Promise.reject(new TypeError('Network request failed'));
const createErrorFetch = (status, message) => async () =>
  Response.json({ error: { code: status, message } }, { status });

async function launchBackend(fetch = globalThis.nodeFetchApi.fetch) {
  await deleteApps();
  Object.assign(globalThis, globalThis.nodeFetchApi, { fetch });
  const firebase = initializeFirebase(EMULATOR_FIREBASE_OPTIONS);
  connectToEmulators(firebase, LOOPBACK_HOST);
  await firebase.auth.authStateReady();
  return createFirebaseBackend(firebase);
}

async function launchAndSignIn(fetch?) {
  return (await launchBackend(fetch)).signIn();
}

// The Auth SDK leaves its timeout pending after a network error, which would keep Jest running.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

afterEach(async () => {
  jest.useRealTimers();
  await deleteApps();
  await AsyncStorage.clear();
});

describe('signIn', () => {
  test('creates one user for concurrent calls', async () => {
    const backend = await launchBackend();

    const [firstUid, secondUid] = await Promise.all([backend.signIn(), backend.signIn()]);

    expect(secondUid).toBe(firstUid);
  });

  test('returns the same uid after a restart', async () => {
    const uid = await launchAndSignIn();

    expect(await launchAndSignIn()).toBe(uid);
  });

  test.each([
    ['a network error', offlineFetch],
    ['a captive portal page', async () => new Response('<html></html>')],
    ['HTTP 403', createErrorFetch(403, 'PERMISSION_DENIED')],
    ['HTTP 429', createErrorFetch(429, 'QUOTA_EXCEEDED')],
    ['HTTP 503', createErrorFetch(503, 'UNAVAILABLE')],
  ])('keeps the uid after %s at launch', async (_fault, stubFetch) => {
    const uid = await launchAndSignIn();

    expect(await launchAndSignIn(stubFetch)).toBe(uid);
  });

  test('keeps the uid when the refresh of an expired token gets HTTP 503 at launch', async () => {
    const uid = await launchAndSignIn();
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);

    expect(await launchAndSignIn(createErrorFetch(503, 'UNAVAILABLE'))).toBe(uid);
  });

  test('creates a new user when the server no longer has the stored one', async () => {
    const deletedUid = await launchAndSignIn();
    await launchBackend(createErrorFetch(400, 'USER_NOT_FOUND'));

    expect(await launchAndSignIn()).not.toBe(deletedUid);
  });

  test('succeeds after a failed attempt', async () => {
    const stubFetch = jest.fn(globalThis.nodeFetchApi.fetch).mockImplementationOnce(offlineFetch);
    const backend = await launchBackend(stubFetch);
    await expect(backend.signIn()).rejects.toMatchObject({ code: 'auth/network-request-failed' });

    expect(await backend.signIn()).toEqual(expect.any(String));
  });

  test('creates a new user after signOut', async () => {
    const backend = await launchBackend();
    const previousUid = await backend.signIn();

    await backend.signOut();

    expect(await backend.signIn()).not.toBe(previousUid);
  });
});

describe('call', () => {
  test("returns the callable's response", async () => {
    const backend = await launchBackend();
    await backend.signIn();

    expect(await backend.call('listMyReports', {})).toEqual({ reports: [] });
  });

  test("rejects with a refusal's details", async () => {
    const backend = await launchBackend();
    await backend.signIn();

    await expect(backend.call('listReports', {})).rejects.toMatchObject({
      details: { reason: 'invalid_request' },
    });
  });

  test('rejects with a network error when an expired token cannot be refreshed', async () => {
    await launchAndSignIn();
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    const backend = await launchBackend((url, init) =>
      url.includes('securetoken') ? offlineFetch() : globalThis.nodeFetchApi.fetch(url, init),
    );

    await expect(backend.call('listMyReports', {})).rejects.toMatchObject({
      code: 'auth/network-request-failed',
    });
  });
});
