import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { firestoreDateSchema } from './firestoreDateSchema';
import { SOURCE_CACHE_COLLECTION } from './sourceCacheCollection';
import { catchSourceError, SourceError } from './SourceError';

const MAX_MEMORY_CHARACTER_COUNT = 16_000_000;

export interface CachePolicy<Value> {
  /** The prefix of the document ids. */
  name: string;
  /** Describes a JSON value. A stored entry that does not match it is a miss. */
  schema: z.ZodType<Value>;
  /** Returns how long `value` is served without a call to the source. */
  getFreshMs: (value: Value) => number;
  /**
   * How long after its fetch a value is still served when the source fails. Without it, a stale
   * value is never served.
   */
  retentionMs?: number;
}

export interface Cached<Value> {
  value: Value;
  /** The ISO 8601 time at which the source returned `value`. */
  fetchedAt: string;
}

export interface SourceCache {
  /**
   * Returns the fresh entry for `key`, or else stores and returns the result of `load`. Concurrent
   * misses share one `load`. If it rejects with a `SourceError`, a stale entry is returned instead.
   * `key` is hashed, so it can be any text.
   */
  getCached: <Value>(
    policy: CachePolicy<Value>,
    key: string,
    load: () => Promise<Value>,
  ) => Promise<Cached<Value>>;
}

/** The value is stored compressed, so that a dense area fits in Firestore's 1 MiB document. */
const entrySchema = z
  .object({
    gzippedJson: z.instanceof(Buffer),
    fetchedAt: firestoreDateSchema,
    staleAt: firestoreDateSchema,
    deleteAt: firestoreDateSchema,
  })
  .transform(({ gzippedJson, ...dates }) => ({
    json: gunzipSync(gzippedJson).toString(),
    ...dates,
  }));

type Entry = z.infer<typeof entrySchema>;

export function createSourceCache({ firestore, getNow }: ServerContext): SourceCache {
  const collection = firestore.collection(SOURCE_CACHE_COLLECTION);
  const memoryCache = new LRUCache<string, Entry, () => Promise<Entry>>({
    maxSize: MAX_MEMORY_CHARACTER_COUNT,
    sizeCalculation: ({ json }, documentId) => json.length + documentId.length,
    fetchMethod: (_documentId, _staleEntry, { context: refresh }) => refresh(),
    // An eviction must not reject the callers that wait for a refresh.
    ignoreFetchAbort: true,
  });

  const isFresh = (entry: Entry) => getNow() < entry.staleAt;

  async function readEntry(documentId: string, schema: z.ZodType): Promise<Entry | null> {
    const entry = entrySchema.safeParse((await collection.doc(documentId).get()).data()).data;
    if (!entry || getNow() >= entry.deleteAt) return null;
    return schema.safeParse(JSON.parse(entry.json)).success ? entry : null;
  }

  async function writeEntry<Value>(documentId: string, policy: CachePolicy<Value>, value: Value) {
    const json = JSON.stringify(value);
    const fetchedAt = getNow();
    const freshMs = policy.getFreshMs(value);
    const dates = {
      fetchedAt,
      staleAt: addMilliseconds(fetchedAt, freshMs),
      deleteAt: addMilliseconds(fetchedAt, policy.retentionMs ?? freshMs),
    };
    await collection.doc(documentId).set({ gzippedJson: gzipSync(json), ...dates });
    return { json, ...dates };
  }

  return {
    async getCached(policy, key, load) {
      const documentId = `${policy.name}:${createHash('sha256').update(key).digest('hex')}`;

      async function refreshEntry(): Promise<Entry> {
        const storedEntry = await readEntry(documentId, policy.schema);
        if (storedEntry && isFresh(storedEntry)) return storedEntry;

        const result = await catchSourceError(load());
        if (!(result instanceof SourceError)) return writeEntry(documentId, policy, result);
        if (storedEntry) return storedEntry;
        throw result;
      }

      const memoryEntry = memoryCache.peek(documentId);
      const { json, fetchedAt } = await memoryCache.forceFetch(documentId, {
        context: refreshEntry,
        forceRefresh: memoryEntry !== undefined && !isFresh(memoryEntry),
      });
      return { value: policy.schema.parse(JSON.parse(json)), fetchedAt: fetchedAt.toISOString() };
    },
  };
}
