import {
  getDistanceMiles,
  type Area,
  type ContaminatedSite,
  type Coordinates,
  type Facility,
  type Observation,
  type SmellReport,
} from '@waft/core';

export interface ReportItem extends Observation, Coordinates {
  layer: 'report';
  id: string;
  contributorId: string;
  observedAtMs: number;
  isPending: boolean;
}

export type FacilityItem = Facility & { layer: 'facility' };
export type SiteItem = ContaminatedSite & { layer: 'site' };
export type MapItem = ReportItem | FacilityItem | SiteItem;
export type MapLayer = MapItem['layer'];

export const MAP_LAYERS: MapLayer[] = ['report', 'facility', 'site'];

/** The `contributorId` of the user's own reports, which exist before there is a uid. */
export const OWN_CONTRIBUTOR_ID = 'own';

export function isOwnReport(report: ReportItem): boolean {
  return report.contributorId === OWN_CONTRIBUTOR_ID;
}

export function createReportItem(
  report: Observation & Pick<SmellReport, 'id' | 'approxLat' | 'approxLon'>,
  contributorId: string,
  isPending = false,
): ReportItem {
  return {
    layer: 'report',
    id: report.id,
    smellType: report.smellType,
    pleasant: report.pleasant,
    strength: report.strength,
    emojis: report.emojis,
    lat: report.approxLat,
    lon: report.approxLon,
    observedAt: report.observedAt,
    observedAtMs: Date.parse(report.observedAt),
    contributorId,
    isPending,
  };
}

export function isInArea(coordinates: Coordinates, area: Area | null): boolean {
  return area !== null && getDistanceMiles(area, coordinates) <= area.radiusMiles;
}

export function filterByArea<Item extends Coordinates>(items: Item[], area: Area | null): Item[] {
  return items.filter((item) => isInArea(item, area));
}
