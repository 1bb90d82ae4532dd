/**
 * Holds cache entries, back-off periods and quota counters. Every document has the Timestamps
 * `staleAt` and `deleteAt`; the scheduled purge deletes by `deleteAt`.
 */
export const SOURCE_CACHE_COLLECTION = 'sourceCache';
