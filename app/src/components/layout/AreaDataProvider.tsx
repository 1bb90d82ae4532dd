import type { UseQueryResult } from '@tanstack/react-query';
import { roundCoordinates } from '@waft/core';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { AreaDataContext, type AreaData } from '@/hooks/useAreaData';
import { useAreaQuery } from '@/hooks/useAreaQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecordItems } from '@/hooks/useRecordItems';
import { useReportItems } from '@/hooks/useReportItems';
import { useRuntime } from '@/hooks/useRuntime';
import { getRefusalReason } from '@/services/api.service';
import { SourceFailureError } from '@/services/queries';
import { getLayerState, getQueryState } from '@/utils/layerState';

function isBackendUnreachable({ error }: UseQueryResult): boolean {
  return (
    error !== null && !(error instanceof SourceFailureError) && getRefusalReason(error) === null
  );
}

function hasResponse({ dataUpdatedAt, error }: UseQueryResult): boolean {
  return dataUpdatedAt > 0 || error instanceof SourceFailureError;
}

/** Loads the layers of the current area in parallel, once for all screens. */
export function AreaDataProvider({ children }: PropsWithChildren) {
  const { stores, areaCacheService } = useRuntime();
  const isOnline = useIsOnline();
  const { showSaveError } = stores.toast;
  const center = useStore(stores.map, (state) => state.center);
  const radiusMiles = useStore(stores.settings, (state) => state.radiusMiles);
  const point = useMemo(() => center && roundCoordinates(center), [center]);
  const area = useMemo(() => point && { ...point, radiusMiles }, [point, radiusMiles]);

  const reportsQuery = useAreaQuery('listReports', area);
  const facilitiesQuery = useAreaQuery('listFacilities', area);
  const sitesQuery = useAreaQuery('listSites', area);
  const windQuery = useAreaQuery('getWind', point);
  const airQualityQuery = useAreaQuery('getAirQuality', point);
  const localityQuery = useAreaQuery('reverseGeocode', point);
  const layerQueries = [reportsQuery, facilitiesQuery, sitesQuery, windQuery, airQualityQuery];

  const { weekReports, filteredReports } = useReportItems(reportsQuery.data?.reports, area);
  const { facilityItems, unfilteredFacilityCount, siteItems } = useRecordItems(
    facilitiesQuery.data,
    sitesQuery.data,
    area,
  );

  const loadedAtMs = Math.max(...layerQueries.map((query) => query.dataUpdatedAt)) || null;
  const isOffline = !isOnline || layerQueries.every(isBackendUnreachable);

  // A partly loaded area must not replace a complete one in the offline cache.
  const cacheableCenter = [reportsQuery, facilitiesQuery, sitesQuery].every(hasResponse)
    ? center
    : null;
  const responseTimes = [...layerQueries, localityQuery].map((query) => query.dataUpdatedAt).join();
  useEffect(() => {
    if (cacheableCenter)
      areaCacheService.saveArea(cacheableCenter, radiusMiles).catch(showSaveError);
  }, [cacheableCenter, radiusMiles, responseTimes, areaCacheService, showSaveError]);

  const reportsState = getQueryState(reportsQuery);
  const locality = getQueryState(localityQuery).data;
  const localityLabel = locality?.label ? `Near ${locality.label}` : 'This area';
  const areaData: AreaData = {
    area,
    label: center?.label ?? localityLabel,
    publicLabel: center?.publicLabel ?? localityLabel,
    isOutsideCoverage:
      locality?.isInCoverage === false ||
      layerQueries.some(({ error }) => getRefusalReason(error) === 'outside_coverage'),
    isOffline,
    isShowingCache: isOffline && loadedAtMs !== null,
    loadedAtMs,
    reports: { ...reportsState, items: filteredReports },
    weekReports,
    areReportsTruncated: reportsState.data?.truncated ?? false,
    facilities: { ...getLayerState(facilitiesQuery), items: facilityItems },
    unfilteredFacilityCount,
    sites: { ...getLayerState(sitesQuery), items: siteItems },
    wind: getLayerState(windQuery),
    airQuality: getLayerState(airQualityQuery),
  };

  return <AreaDataContext value={areaData}>{children}</AreaDataContext>;
}
