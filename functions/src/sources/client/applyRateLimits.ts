import { FieldValue } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { getHourIndex, getNextHourStart } from '../clockHour';
import type { FetchJson } from './createFetchJson';
import { firestoreDateSchema } from './firestoreDateSchema';
import type { Source } from './Source';
import { SOURCE_CACHE_COLLECTION } from './sourceCacheCollection';
import { catchSourceError, SourceError } from './SourceError';

const backoffSchema = z.object({ staleAt: firestoreDateSchema }).optional();
const quotaSchema = z.object({ requestCount: z.int() });

/** Wraps `fetchJson` so that it honors the back-off period and hourly quota of each source. */
export function applyRateLimits(
  { firestore, getNow }: ServerContext,
  fetchJson: FetchJson,
): FetchJson {
  const collection = firestore.collection(SOURCE_CACHE_COLLECTION);
  const getBackoffReference = ({ name }: Source) => collection.doc(`backoff:${name}`);

  async function assertNoBackoff(source: Source): Promise<void> {
    const backoff = backoffSchema.parse((await getBackoffReference(source).get()).data());
    if (backoff && getNow() < backoff.staleAt) {
      throw new SourceError(`${source.name} is in its back-off period.`);
    }
  }

  async function startBackoff(source: Source): Promise<void> {
    const backoffEnd = source.getBackoffEnd(getNow());
    await getBackoffReference(source).set({ staleAt: backoffEnd, deleteAt: backoffEnd });
  }

  async function consumeQuota({ name, hourlyRequestLimit }: Source): Promise<void> {
    if (hourlyRequestLimit === undefined) return;
    const now = getNow();
    const hourEnd = getNextHourStart(now);
    const reference = collection.doc(`quota:${name}:${getHourIndex(now.getTime())}`);
    // A read after the increment can overcount but never undercount, so no transaction is needed.
    await reference.set(
      { requestCount: FieldValue.increment(1), staleAt: hourEnd, deleteAt: hourEnd },
      { merge: true },
    );
    const { requestCount } = quotaSchema.parse((await reference.get()).data());
    if (requestCount > hourlyRequestLimit) {
      warn('Source quota is exhausted', { source: name, hourlyRequestLimit });
      throw new SourceError(`${name} is over its hourlyRequestLimit of ${hourlyRequestLimit}.`);
    }
  }

  return async (request) => {
    const { source } = request;
    await assertNoBackoff(source);
    await consumeQuota(source);

    const result = await catchSourceError(fetchJson(request));
    if (!(result instanceof SourceError)) return result;

    warn('Source request failed', { source: source.name, reason: result.message });
    if (source.rateLimitStatuses.some((status) => status === result.status)) {
      await startBackoff(source);
    }
    throw result;
  };
}
