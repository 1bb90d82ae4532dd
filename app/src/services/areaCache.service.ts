import type { QueryClient } from '@tanstack/react-query';
import { CALLABLE_CONTRACT, type RequestOf, type ResponseOf } from '@waft/core';
import { z } from 'zod';
import { areaCenterSchema, type AreaCenter } from '@/stores/map.store';
import { getQueryKey } from './queries';
import { deleteValue, readCache, writeValue } from './storage.service';

const KEY_PREFIX = 'waft:cache:';
const CENTER_KEY = `${KEY_PREFIX}center`;
const LAYER_NAMES = [
  'listReports',
  'listFacilities',
  'listSites',
  'getWind',
  'getAirQuality',
  'reverseGeocode',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

/** The request is stored too, so that one area's data is never restored as another's. */
interface CachedLayer<Name extends LayerName> {
  request: RequestOf<Name>;
  response: ResponseOf<Name>;
  loadedAtMs: number;
}

async function restoreLayer<Name extends LayerName>(queryClient: QueryClient, name: Name) {
  const { request, response } = CALLABLE_CONTRACT[name];
  const layer = await readCache(
    KEY_PREFIX + name,
    z.object({ request, response, loadedAtMs: z.number() }),
  );
  if (!layer) return;
  queryClient.setQueryData<unknown>(getQueryKey(name, layer.request), layer.response, {
    updatedAt: layer.loadedAtMs,
  });
}

/** Puts the last loaded area's layers into `queryClient` as stale, and returns its center. */
export async function restoreCachedArea(queryClient: QueryClient): Promise<AreaCenter | null> {
  await Promise.all(LAYER_NAMES.map((name) => restoreLayer(queryClient, name)));
  await queryClient.invalidateQueries();
  return readCache(CENTER_KEY, areaCenterSchema);
}

export function saveCachedLayer<Name extends LayerName>(
  name: Name,
  layer: CachedLayer<Name>,
): Promise<void> {
  return writeValue(KEY_PREFIX + name, layer);
}

export function saveCachedCenter(center: AreaCenter): Promise<void> {
  return writeValue(CENTER_KEY, center);
}

export function deleteCachedLayer(name: LayerName): Promise<void> {
  return deleteValue(KEY_PREFIX + name);
}
