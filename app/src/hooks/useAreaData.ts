import type { AirQuality, Area, Wind } from '@waft/core';
import { createContext, use } from 'react';
import type { LayerState } from '@/utils/layerState';
import type { FacilityItem, MapItem, MapLayer, ReportItem, SiteItem } from '@/utils/mapItem';

export interface ItemLayer<Item> extends Omit<LayerState<unknown>, 'data'> {
  /** The items in the area that pass the filters. Complete only when `status` is `ready`. */
  items: Item[];
}

export interface AreaData {
  area: Area | null;
  label: string;
  /** `label` without a street address. */
  publicLabel: string;
  isOutsideCoverage: boolean;
  isOffline: boolean;
  /** Offline with data for this area. Any other center or radius would be empty. */
  isShowingCache: boolean;
  /** When a layer of this area last loaded, or null when none has. */
  loadedAtMs: number | null;
  reports: ItemLayer<ReportItem>;
  /** The area's reports of the past 7 days, ignoring the filters but not hidden contributors. */
  weekReports: ReportItem[];
  areReportsTruncated: boolean;
  facilities: ItemLayer<FacilityItem>;
  unfilteredFacilityCount: number;
  sites: ItemLayer<SiteItem>;
  wind: LayerState<Wind>;
  airQuality: LayerState<AirQuality>;
}

export const AreaDataContext = createContext<AreaData | null>(null);

export function useAreaData(): AreaData {
  const areaData = use(AreaDataContext);
  if (!areaData) throw new Error('useAreaData requires an AreaDataProvider ancestor.');
  return areaData;
}

export function getItemLayer(
  { reports, facilities, sites }: AreaData,
  layer: MapLayer,
): ItemLayer<MapItem> {
  return { report: reports, facility: facilities, site: sites }[layer];
}
