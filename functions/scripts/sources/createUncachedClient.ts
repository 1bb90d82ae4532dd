import { createFetchJson, type HttpOptions } from '../../src/sources/client/createFetchJson';
import type { SourceClient } from '../../src/sources/createSourceClient';

/** Returns a client with no cache and no rate limits, which needs no Firestore. */
export function createUncachedClient(options: HttpOptions): SourceClient {
  return {
    fetchJson: createFetchJson(options),
    getCached: async (_policy, _key, load) => ({
      value: await load(),
      fetchedAt: new Date().toISOString(),
    }),
    createTimeoutSignal: (timeoutMs) => AbortSignal.timeout(timeoutMs),
  };
}
