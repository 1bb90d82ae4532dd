import type { RequestOf, ResponseOf } from '@waft/core';
import { z } from 'zod';
import type { CachePolicy } from './client/createSourceCache';
import { catchSourceError, resolveOrNull, SourceError } from './client/SourceError';
import { EPA_CACHE_LIFETIME } from './epa/epaSources';
import { getAreaCell } from './epa/getAreaCell';
import { resolveLayer, SOURCE_DEADLINE_MS } from './resolveLayer';
import { selectWithinRadius } from './selectWithinRadius';
import { fetchCleanups } from './sites/fetchCleanups';
import { fetchNplStatuses, nplStatusesSchema, type NplStatuses } from './sites/fetchNplStatuses';
import { cleanupSchema, type Cleanup } from './sites/parseCleanups';
import { selectSites } from './sites/selectSites';
import type { SourceContext } from './SourceContext';

const CLEANUP_CACHE: CachePolicy<Cleanup[]> = {
  name: 'cleanups',
  schema: z.array(cleanupSchema),
  ...EPA_CACHE_LIFETIME,
};

const NPL_STATUS_CACHE: CachePolicy<NplStatuses> = {
  name: 'npl-statuses',
  schema: nplStatusesSchema,
  ...EPA_CACHE_LIFETIME,
};

export function listSites(
  context: SourceContext,
  area: RequestOf<'listSites'>,
): Promise<ResponseOf<'listSites'>> {
  const { fetchJson, getCached, createTimeoutSignal } = context.sourceClient;

  return resolveLayer(area, async () => {
    const signal = createTimeoutSignal(SOURCE_DEADLINE_MS);
    const { key, circle } = getAreaCell(area);

    // The join follows the cache, so that a failure of the NPL layer is not stored with the cell.
    const [cleanups, nplStatuses] = await Promise.all([
      catchSourceError(
        getCached(CLEANUP_CACHE, key, () => fetchCleanups(fetchJson, circle, signal)),
      ),
      resolveOrNull(
        getCached(NPL_STATUS_CACHE, 'national', () => fetchNplStatuses(fetchJson, signal)),
      ),
    ]);
    // Thrown after both loads end, since Cloud Functions suspends work that outlives the response.
    if (cleanups instanceof SourceError) throw cleanups;

    const sites = selectSites(cleanups.value, nplStatuses?.value ?? null);
    return {
      status: 'ok',
      data: selectWithinRadius(sites, area, area.radiusMiles),
      fetchedAt: cleanups.fetchedAt,
    };
  });
}
