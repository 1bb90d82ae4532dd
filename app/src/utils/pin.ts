import type { Coordinates, FacilityCategory, SiteType } from '@waft/core';
import { FACILITY_CATEGORY_CONTENT, SITE_TYPE_CONTENT } from '@/content/mapLabels';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import type { FacilityItem, MapItem, MapLayer, SiteItem } from './mapItem';

export type ReportPinKind = 'pleasant' | 'unpleasant' | 'mixed_reports';
export type SitePinKind = SiteType | 'mixed_sites';
export type PinKind = ReportPinKind | SitePinKind | FacilityCategory;

/** One marker: a single item, or a cluster when `itemCount` is above 1. */
export interface Pin extends Coordinates {
  /** Changes whenever the pin's appearance does. */
  id: string;
  layer: MapLayer;
  kind: PinKind;
  itemCount: number;
  isPending: boolean;
  label: string;
}

const LAYER_NOUNS: Record<MapLayer, string> = {
  report: 'smell reports',
  facility: 'facilities',
  site: 'contaminated sites',
};

export function getPinKind(item: MapItem): PinKind {
  switch (item.layer) {
    case 'report':
      return item.pleasant ? 'pleasant' : 'unpleasant';
    case 'facility':
      return item.category;
    case 'site':
      return item.type;
  }
}

export function getRecordTypeLabel(item: FacilityItem | SiteItem): string {
  return item.layer === 'facility'
    ? FACILITY_CATEGORY_CONTENT[item.category].label
    : SITE_TYPE_CONTENT[item.type].label;
}

function getItemLabel(item: MapItem): string {
  if (item.layer !== 'report') return `${item.name}, ${getRecordTypeLabel(item)}`;
  const label = `${SMELL_TYPE_CONTENT[item.smellType].label}, ${getPinKind(item)} smell`;
  return item.isPending ? `${label}, Pending` : label;
}

export function getClusterLabel(layer: MapLayer, itemCount: number): string {
  return `${itemCount} ${LAYER_NOUNS[layer]}`;
}

export function createItemPin(item: MapItem): Pin {
  const { layer, lat, lon } = item;
  const kind = getPinKind(item);
  const isPending = item.layer === 'report' && item.isPending;
  const id = [kind, item.id, isPending].join(':');
  return { id, layer, kind, lat, lon, itemCount: 1, isPending, label: getItemLabel(item) };
}
