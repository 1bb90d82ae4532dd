import { useQuery } from '@tanstack/react-query';
import type { Coordinates, Wind } from '@waft/core';
import { buildWindHistoryQuery } from '@/services/queries';
import { getLayerState, type LayerState } from '@/utils/layerState';
import { useRuntime } from './useRuntime';

/** Null `coordinates` send no request. */
export function useWindHistory(coordinates: Coordinates | null): LayerState<Wind[]> {
  const { api } = useRuntime();
  return getLayerState(useQuery(buildWindHistoryQuery(api, coordinates)));
}
