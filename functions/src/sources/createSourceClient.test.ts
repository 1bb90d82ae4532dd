import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waft/core';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  NO_TIMEOUT,
  NOW,
  respondWithJson,
  respondWithStatus,
} from '../../test/sources/sourceFactories';
import { SourceError } from './client/SourceError';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

const POLICY = { name: 'test', schema: z.string(), getFreshMs: () => HOUR_MS, retentionMs: DAY_MS };
const SOURCE = {
  name: 'test',
  rateLimitStatuses: [429],
  getBackoffEnd: (now) => new Date(now.getTime() + MINUTE_MS),
  hourlyRequestLimit: 3,
};

const failLoad = () => Promise.reject(new SourceError('The HTTP status is 500.'));

function getCached(load, context = harness.context) {
  return context.sourceClient.getCached(POLICY, 'a/key', load);
}

function requestFromNewInstance() {
  const url = new URL('http://127.0.0.1/');
  const { fetchJson } = harness.createContext().sourceClient;
  return fetchJson({ source: SOURCE, url, signal: NO_TIMEOUT, parse: (body) => body });
}

test('coalesces concurrent misses into one load', async () => {
  const load = jest.fn(async () => 'value');

  await Promise.all(Array.from({ length: 20 }, () => getCached(load)));

  expect(load).toHaveBeenCalledTimes(1);
});

describe('with a cached value', () => {
  const FIRST_ENTRY = { value: 'first', fetchedAt: NOW.toISOString() };

  beforeEach(() => getCached(async () => 'first'));

  test('another instance reads it until staleAt', async () => {
    harness.advanceTime(HOUR_MS - 1);

    expect(await getCached(async () => 'second', harness.createContext())).toEqual(FIRST_ENTRY);
  });

  test('the same instance reads it without Firestore', async () => {
    await harness.firestore.recursiveDelete(harness.firestore.collection('sourceCache'));

    expect(await getCached(async () => 'second')).toEqual(FIRST_ENTRY);
  });

  test('concurrent calls at staleAt share one new value', async () => {
    const load = jest.fn(async () => 'second');
    harness.advanceTime(HOUR_MS);

    const results = await Promise.all([getCached(load), getCached(load)]);

    expect(results.map(({ value }) => value)).toEqual(['second', 'second']);
    expect(load).toHaveBeenCalledTimes(1);
  });

  test('a failed load serves it until deleteAt', async () => {
    harness.advanceTime(DAY_MS - 1);

    expect(await getCached(failLoad)).toEqual(FIRST_ENTRY);
  });

  test('a failed load rejects from deleteAt on', async () => {
    harness.advanceTime(DAY_MS);

    await expect(getCached(failLoad)).rejects.toBeInstanceOf(SourceError);
  });

  test('a defect in load is not hidden by the stale value', async () => {
    harness.advanceTime(HOUR_MS);

    await expect(getCached(() => Promise.reject(new RangeError()))).rejects.toThrow(RangeError);
  });

  test('a deployment with another schema treats it as a miss', async () => {
    const { sourceClient } = harness.createContext();

    const result = await sourceClient.getCached(
      { ...POLICY, schema: z.number() },
      'a/key',
      async () => 2,
    );

    expect(result.value).toBe(2);
  });
});

describe('hourlyRequestLimit', () => {
  beforeEach(() => harness.stubRequests(/./, respondWithJson('value')));

  async function exhaustQuota() {
    for (let index = 0; index < SOURCE.hourlyRequestLimit; index += 1)
      await requestFromNewInstance();
  }

  test('refuses the first request over the limit', async () => {
    await exhaustQuota();

    await expect(requestFromNewInstance()).rejects.toThrow('hourlyRequestLimit');
    expect(harness.requests).toHaveLength(3);
  });

  test('holds for concurrent instances', async () => {
    await Promise.allSettled(Array.from({ length: 6 }, requestFromNewInstance));

    expect(harness.requests.length).toBeLessThanOrEqual(3);
  });

  test('resets at the next clock hour', async () => {
    await exhaustQuota();
    harness.advanceTime(30 * MINUTE_MS);

    expect(await requestFromNewInstance()).toBe('value');
  });
});

test('gives cache, quota and back-off documents the Timestamps that the purge needs', async () => {
  harness.stubRequests(/./, respondWithStatus(429));
  await Promise.allSettled([getCached(async () => 'value'), requestFromNewInstance()]);

  const { docs } = await harness.firestore.collection('sourceCache').get();

  expect(docs.map((document) => document.data())).toMatchObject(
    Array(3).fill({ staleAt: expect.any(Timestamp), deleteAt: expect.any(Timestamp) }),
  );
});
