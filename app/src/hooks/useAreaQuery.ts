import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS, type RequestOf, type ResponseOf } from '@waft/core';
import { getRefusalReason } from '@/services/api.service';
import type { LayerName } from '@/services/areaCache.service';
import { buildQuery, getStaleTimeMs } from '@/services/queries';
import { useRuntime } from './useRuntime';

const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function getRefetchIntervalMs(name: LayerName, error: Error | null): number | false {
  if (!error) return Math.max(getStaleTimeMs(name), MIN_REFRESH_INTERVAL_MS);
  return getRefusalReason(error) === null && RETRY_INTERVAL_MS;
}

/** Loads one layer of the current area and keeps it fresh. */
export function useAreaQuery<Name extends LayerName>(
  name: Name,
  request: RequestOf<Name> | null,
): UseQueryResult<ResponseOf<Name>> {
  const { api } = useRuntime();
  return useQuery({
    ...buildQuery(api, name, request),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getRefetchIntervalMs(name, state.error),
    refetchOnReconnect: 'always',
  });
}
