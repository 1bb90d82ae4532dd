import type { ServerContext } from '../context';
import { applyRateLimits } from './client/applyRateLimits';
import { createFetchJson, type FetchJson, type HttpOptions } from './client/createFetchJson';
import { createSourceCache, type SourceCache } from './client/createSourceCache';

export interface SourceClient extends SourceCache {
  fetchJson: FetchJson;
  /** Returns a signal that aborts after `timeoutMs`. Requests that share it share the deadline. */
  createTimeoutSignal: (timeoutMs: number) => AbortSignal;
}

export interface SourceClientOptions extends ServerContext, HttpOptions {
  createTimeoutSignal?: SourceClient['createTimeoutSignal'];
}

/** Create one client per process: it holds the in-memory cache. */
export function createSourceClient(options: SourceClientOptions): SourceClient {
  const { createTimeoutSignal = (timeoutMs) => AbortSignal.timeout(timeoutMs) } = options;
  return {
    ...createSourceCache(options),
    fetchJson: applyRateLimits(options, createFetchJson(options)),
    createTimeoutSignal,
  };
}
