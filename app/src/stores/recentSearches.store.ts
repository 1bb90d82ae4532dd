import { placeSchema, timestampSchema, type Place } from '@waft/core';
import { z } from 'zod';
import { loadPersistedStore } from './loadPersistedStore';

const MAX_RECENT_SEARCH_COUNT = 10;

const recentSearchesSchema = z.array(placeSchema.extend({ searchedAt: timestampSchema }));

export async function loadRecentSearchesStore() {
  const store = await loadPersistedStore('waft:recent-searches', recentSearchesSchema, []);
  return {
    ...store,
    addSearch: (place: Place) =>
      store.update((searches) =>
        [
          { ...place, searchedAt: new Date().toISOString() },
          ...searches.filter(({ id }) => id !== place.id),
        ].slice(0, MAX_RECENT_SEARCH_COUNT),
      ),
  };
}
