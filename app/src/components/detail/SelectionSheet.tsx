import type { Coordinates } from '@waft/core';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useRuntime';
import { FacilitySheet } from './FacilitySheet';
import { ItemListSheet } from './ItemListSheet';
import { NeighborReportSheet } from './NeighborReportSheet';
import { OwnReportSheet } from './OwnReportSheet';
import { SiteSheet } from './SiteSheet';
import { isOwnReport } from '@/utils/mapItem';

/** Shows the sheet for the map's selection. Distances are measured from `origin`. */
export function SelectionSheet({ origin }: { origin: Coordinates }) {
  const items = useStore(useStores().map, (state) => state.selectedItems);
  const [item] = items;

  if (!item) return null;
  if (items.length > 1)
    return <ItemListSheet key={item.id} items={items} firstItem={item} origin={origin} />;
  if (item.layer === 'facility') return <FacilitySheet facility={item} origin={origin} />;
  if (item.layer === 'site') return <SiteSheet site={item} origin={origin} />;
  if (isOwnReport(item)) return <OwnReportSheet key={item.id} report={item} origin={origin} />;
  return <NeighborReportSheet key={item.id} report={item} origin={origin} />;
}
