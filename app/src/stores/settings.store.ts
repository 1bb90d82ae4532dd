import { FACILITY_CATEGORIES, facilityCategorySchema, radiusMilesSchema } from '@waft/core';
import { z } from 'zod';
import type { MapLayer } from '@/utils/mapItem';
import { loadPersistedStore } from './loadPersistedStore';

const filtersSchema = z.object({
  categories: z.array(facilityCategorySchema),
  showSites: z.boolean(),
  showReports: z.boolean(),
  radiusMiles: radiusMilesSchema,
});

const settingsSchema = filtersSchema.extend({
  mapStyle: z.enum(['street', 'satellite']),
  hasAcceptedDisclaimers: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_FILTERS: z.infer<typeof filtersSchema> = {
  categories: [...FACILITY_CATEGORIES],
  showSites: true,
  showReports: true,
  radiusMiles: 5,
};

export function hasActiveFilters({ categories, showSites, showReports }: Settings): boolean {
  return !showSites || !showReports || categories.length < FACILITY_CATEGORIES.length;
}

export function isLayerEnabled(
  { categories, showSites, showReports }: Settings,
  layer: MapLayer,
): boolean {
  return { report: showReports, facility: categories.length > 0, site: showSites }[layer];
}

export function loadSettingsStore() {
  return loadPersistedStore('waft:settings', settingsSchema, {
    ...DEFAULT_FILTERS,
    mapStyle: 'street',
    hasAcceptedDisclaimers: false,
  });
}
