import type { UseQueryResult } from '@tanstack/react-query';
import type { LayerResult } from '@waft/core';

export type LayerStatus = 'loading' | 'ready' | 'offline' | 'unavailable' | 'none_nearby';

export interface LayerState<Data> {
  status: LayerStatus;
  /** Null unless `status` is `ready`. */
  data: Data | null;
  /** The latest request failed. `data` may still hold an earlier response. */
  hasFailed: boolean;
  retry: () => void;
}

function getStatusWithoutData(query: UseQueryResult): LayerStatus {
  if (query.isPaused) return 'offline';
  return query.isError ? 'unavailable' : 'loading';
}

/** Placeholder data belongs to the previous area, so it counts as no data. */
export function getQueryState<Response>(query: UseQueryResult<Response>): LayerState<Response> {
  const data = query.isPlaceholderData ? null : (query.data ?? null);
  return {
    status: data === null ? getStatusWithoutData(query) : 'ready',
    data,
    hasFailed: query.isError && !query.isFetching,
    retry: () => void query.refetch(),
  };
}

export function getLayerState<Data>(query: UseQueryResult<LayerResult<Data>>): LayerState<Data> {
  const { data: result, ...state } = getQueryState(query);
  if (result?.status !== 'unavailable') return { ...state, data: result?.data ?? null };
  const isNoneNearby =
    result.reason === 'no_monitor_nearby' || result.reason === 'no_station_nearby';
  return { ...state, status: isNoneNearby ? 'none_nearby' : 'unavailable', data: null };
}
