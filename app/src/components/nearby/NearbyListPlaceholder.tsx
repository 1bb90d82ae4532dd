import { RADIUS_MILES_OPTIONS } from '@waft/core';
import { LayerPlaceholder } from '@/components/layout/LayerPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { LAYER_TITLES } from '@/content/mapLabels';
import {
  formatNoFacilitiesMessage,
  NO_FACILITIES_CAVEAT,
  NO_REPORTS_CAVEAT,
} from '@/content/messages';
import { getItemLayer, useAreaData } from '@/hooks/useAreaData';
import { useChangeRadius } from '@/hooks/useChangeRadius';
import { useStores } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useStartReport } from '@/hooks/useStartReport';
import { DEFAULT_FILTERS, isLayerEnabled } from '@/stores/settings.store';
import type { MapLayer } from '@/utils/mapItem';
import { DEFAULT_REPORT_FILTER } from '@/utils/reportFilter';

const UNFILTERED_SETTINGS = {
  report: { showReports: true },
  facility: { categories: DEFAULT_FILTERS.categories },
  site: { showSites: true },
};

/** Says why a layer's list has no rows, and offers the next step. */
export function NearbyListPlaceholder({ layer }: { layer: MapLayer }) {
  const { map } = useStores();
  const areaData = useAreaData();
  const { settings, changeSettings } = useSettings();
  const changeRadius = useChangeRadius();
  const startReport = useStartReport();
  const itemLayer = getItemLayer(areaData, layer);
  const unfilteredCounts = {
    report: areaData.weekReports.length,
    facility: areaData.unfilteredFacilityCount,
    site: 0,
  };

  function clearLayerFilters() {
    changeSettings(() => UNFILTERED_SETTINGS[layer]);
    if (layer === 'report') map.changeReportFilter(DEFAULT_REPORT_FILTER);
  }

  if (
    !isLayerEnabled(settings, layer) ||
    (itemLayer.status === 'ready' && unfilteredCounts[layer] > 0)
  ) {
    return (
      <EmptyState
        icon="options-outline"
        title={`${LAYER_TITLES[layer]} are hidden by your filters`}
        message="Filters apply to both the map and this list."
        action={{
          label: `Show all ${LAYER_TITLES[layer].toLowerCase()}`,
          onPress: clearLayerFilters,
        }}
      />
    );
  }
  if (itemLayer.status !== 'ready')
    return <LayerPlaceholder title={LAYER_TITLES[layer]} layer={itemLayer} />;

  const widerRadiusMiles = RADIUS_MILES_OPTIONS.find((miles) => miles > settings.radiusMiles);
  const widenAction = widerRadiusMiles && {
    label: `Widen to ${widerRadiusMiles} miles`,
    onPress: () => changeRadius(widerRadiusMiles),
  };

  switch (layer) {
    case 'report':
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="Be the first to report here"
          message={NO_REPORTS_CAVEAT}
          action={{ label: 'Add a report', onPress: () => startReport() }}
        />
      );
    case 'facility':
      return (
        <EmptyState
          icon="business-outline"
          title={formatNoFacilitiesMessage(settings.radiusMiles)}
          message={NO_FACILITIES_CAVEAT}
          action={widenAction}
        />
      );
    case 'site':
      return (
        <EmptyState
          icon="trail-sign-outline"
          title={`No listed sites within ${settings.radiusMiles} miles`}
          message="Only federal Superfund sites and brownfields are listed."
          action={widenAction}
        />
      );
  }
}
