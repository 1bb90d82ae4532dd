import { DAY_MS } from '@waft/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Source } from '../client/Source';

export const ARCGIS_ONLINE_URL =
  'https://services.arcgis.com/cJ9YHowT8TU7DUyn/arcgis/rest/services';

/** ArcGIS counts its quota per minute. */
const ARCGIS_RATE_LIMITS: Omit<Source, 'name'> = {
  rateLimitStatuses: [429],
  getBackoffEnd: (now) => addMinutes(now, 1),
};

export const ECHO_MAP_SERVER: Source = { name: 'echo-map-server', ...ARCGIS_RATE_LIMITS };

/** EPA's ArcGIS Online account. Its layers share one quota. */
export const ARCGIS_ONLINE: Source = { name: 'arcgis-online', ...ARCGIS_RATE_LIMITS };

/** EPA refreshes its records about once a week. */
export const EPA_CACHE_LIFETIME = { getFreshMs: () => 7 * DAY_MS, retentionMs: 90 * DAY_MS };
