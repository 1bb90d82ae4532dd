import type { QueryClient } from '@tanstack/react-query';
import { CALLABLE_CONTRACT, type RadiusMiles } from '@waft/core';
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

/** Copies the layers of the last loaded area between `queryClient` and device storage. */
export function createAreaCacheService(queryClient: QueryClient) {
  const savedVersions = new Map<LayerName, string>();
  let savedCenter: AreaCenter | null = null;

  async function restoreLayer(name: LayerName) {
    const layer = await readCache(
      KEY_PREFIX + name,
      z.object({ ...CALLABLE_CONTRACT[name], loadedAtMs: z.number() }),
    );
    if (!layer) return;
    const { request, response, loadedAtMs } = layer;
    queryClient.setQueryData(getQueryKey(name, request), response, { updatedAt: loadedAtMs });
    savedVersions.set(name, JSON.stringify([request, loadedAtMs]));
  }

  /** The request is stored too, so that one area's data is never restored as another's. */
  async function saveLayer(name: LayerName, center: AreaCenter, radiusMiles: RadiusMiles) {
    // The schema drops the keys that this layer's request does not have.
    const request = CALLABLE_CONTRACT[name].request.parse({ ...center, radiusMiles });
    const state = queryClient.getQueryState(getQueryKey(name, request));
    const version = JSON.stringify([request, state?.dataUpdatedAt]);
    if (!state?.data || savedVersions.get(name) === version) return;
    await writeValue(KEY_PREFIX + name, {
      request,
      response: state.data,
      loadedAtMs: state.dataUpdatedAt,
    });
    savedVersions.set(name, version);
  }

  /** Restores the layers as stale, and returns the center of their area. */
  async function restoreArea(): Promise<AreaCenter | null> {
    await Promise.all(LAYER_NAMES.map(restoreLayer));
    await queryClient.invalidateQueries();
    savedCenter = await readCache(CENTER_KEY, areaCenterSchema);
    return savedCenter;
  }

  async function saveArea(center: AreaCenter, radiusMiles: RadiusMiles): Promise<void> {
    savedCenter = center;
    await Promise.all([
      writeValue(CENTER_KEY, center),
      ...LAYER_NAMES.map((name) => saveLayer(name, center, radiusMiles)),
    ]);
  }

  return { restoreArea, saveArea, getSavedCenter: () => savedCenter };
}

export function deleteCachedReports(): Promise<void> {
  return deleteValue(`${KEY_PREFIX}listReports`);
}
