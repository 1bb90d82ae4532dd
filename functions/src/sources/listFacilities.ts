import { facilitySchema, type Facility, type RequestOf, type ResponseOf } from '@waft/core';
import { z } from 'zod';
import type { CachePolicy } from './client/createSourceCache';
import { resolveOrNull } from './client/SourceError';
import { EPA_CACHE_LIFETIME } from './epa/epaSources';
import { getAreaCell } from './epa/getAreaCell';
import { FALLBACK_ECHO_QUERY, PRIMARY_ECHO_QUERY } from './facilities/echoQueries';
import { fetchFacilities } from './facilities/fetchFacilities';
import { resolveLayer, SOURCE_DEADLINE_MS } from './resolveLayer';
import { selectWithinRadius } from './selectWithinRadius';
import type { SourceContext } from './SourceContext';

/** The fallback layer has the time from this deadline to `SOURCE_DEADLINE_MS`. */
const PRIMARY_DEADLINE_MS = 4000;

const FACILITY_CACHE: CachePolicy<Facility[]> = {
  name: 'facilities',
  schema: z.array(facilitySchema),
  ...EPA_CACHE_LIFETIME,
};

export function listFacilities(
  context: SourceContext,
  area: RequestOf<'listFacilities'>,
): Promise<ResponseOf<'listFacilities'>> {
  const { fetchJson, getCached, createTimeoutSignal } = context.sourceClient;

  return resolveLayer(area, async () => {
    const primarySignal = createTimeoutSignal(PRIMARY_DEADLINE_MS);
    const fallbackSignal = createTimeoutSignal(SOURCE_DEADLINE_MS);
    const { key, circle } = getAreaCell(area);

    const { value, fetchedAt } = await getCached(FACILITY_CACHE, key, async () => {
      const facilities = await resolveOrNull(
        fetchFacilities(fetchJson, { ...PRIMARY_ECHO_QUERY, circle }, primarySignal),
      );
      if (facilities) return facilities;
      return fetchFacilities(fetchJson, { ...FALLBACK_ECHO_QUERY, circle }, fallbackSignal);
    });
    return { status: 'ok', data: selectWithinRadius(value, area, area.radiusMiles), fetchedAt };
  });
}
