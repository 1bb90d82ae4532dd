import type { Area, ContaminatedSite, Facility, LayerResult } from '@waft/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { filterByArea, type FacilityItem, type SiteItem } from '@/utils/mapItem';
import { useStores } from './useRuntime';

function getRecords<Item>(result: LayerResult<Item[]> | undefined): Item[] {
  return result?.status === 'ok' ? result.data : [];
}

/**
 * Turns EPA records into map items. While an area loads, the results are the previous area's,
 * of which only the records inside `area` remain.
 */
export function useRecordItems(
  facilityResult: LayerResult<Facility[]> | undefined,
  siteResult: LayerResult<ContaminatedSite[]> | undefined,
  area: Area | null,
) {
  const { categories, showSites } = useStore(useStores().settings);

  const areaFacilities = useMemo(
    () => filterByArea(getRecords(facilityResult), area),
    [facilityResult, area],
  );
  const facilityItems = useMemo(
    () =>
      areaFacilities
        .filter((facility) => categories.includes(facility.category))
        .map((facility): FacilityItem => ({ ...facility, layer: 'facility' })),
    [areaFacilities, categories],
  );
  const siteItems = useMemo(
    () =>
      filterByArea(showSites ? getRecords(siteResult) : [], area).map((site): SiteItem => ({
        ...site,
        layer: 'site',
      })),
    [siteResult, area, showSites],
  );

  return { facilityItems, unfilteredFacilityCount: areaFacilities.length, siteItems };
}
