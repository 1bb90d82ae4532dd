import { createFakeFetch } from '../../../dev/functions/src/createFakeFetch';
import { createFakeEpa } from '../../../dev/functions/src/epa/createFakeEpa';
import { loadEpaRows } from '../../../dev/functions/src/epa/loadEpaRows';
import { createSourceClient } from '../../src/sources/createSourceClient';
import { createTestFirestore } from '../createTestFirestore';
import { NOW } from './sourceFactories';

export const AIRNOW_API_KEY = 'test-airnow-key';

/**
 * Call once at the top of a test file. Connects a handler context to the fake sources and to a
 * virtual clock, and resets them before each test. Time passes only through `advanceTime` and
 * `hangUntilTimeout`, so no test waits and none depends on the machine's speed.
 */
export function createSourceHarness() {
  const firestore = createTestFirestore();
  let nowMs;
  let stubs;
  const deadlinesBySignal = new WeakMap();
  const getNow = () => new Date(nowMs);
  const fakeFetch = createFakeFetch({ getNow });

  function createTimeoutSignal(timeoutMs) {
    const { signal } = new AbortController();
    deadlinesBySignal.set(signal, nowMs + timeoutMs);
    return signal;
  }

  async function fetch(url, init) {
    harness.requests.push({ url, remainingMs: deadlinesBySignal.get(init.signal) - nowMs });
    const stub = stubs.findLast(({ urlPattern }) => urlPattern.test(url.href));
    return (stub?.respond ?? fakeFetch)(url, init);
  }

  /** Each context is another function instance: it shares only Firestore with the rest. */
  function createContext() {
    const options = { fetch, firestore, getNow, userAgent: 'Waft (test)', createTimeoutSignal };
    return {
      getNow,
      getAirNowApiKey: () => AIRNOW_API_KEY,
      sourceClient: createSourceClient(options),
    };
  }

  function stubRequests(urlPattern, respond) {
    stubs.push({ urlPattern, respond });
  }

  const harness = {
    firestore,
    createContext,
    fakeFetch,
    stubRequests,
    stubEpaRows(rows) {
      const fakeEpa = createFakeEpa({ ...loadEpaRows(), ...rows });
      stubRequests(/arcgis/, (url) => fakeEpa(new Request(url)));
    },
    removeStubs() {
      stubs = [];
    },
    hangUntilTimeout(signal) {
      nowMs = Math.max(nowMs, deadlinesBySignal.get(signal));
      throw new DOMException('The operation timed out.', 'TimeoutError');
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    getElapsedMs: () => nowMs - NOW.getTime(),
  };

  beforeEach(() => {
    nowMs = NOW.getTime();
    stubs = [];
    harness.requests = [];
    harness.context = createContext();
  });
  return harness;
}
