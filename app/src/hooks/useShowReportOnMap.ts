import { getReportCoordinates } from '@waft/core';
import { useRootNavigation } from '@/navigation/routes';
import { createUnlabeledCenter, PEEK_INDEX } from '@/stores/map.store';
import type { OwnReport } from '@/stores/ownReports.store';
import { isInArea } from '@/utils/mapItem';
import { DEFAULT_REPORT_FILTER } from '@/utils/reportFilter';
import { useStores } from './useRuntime';
import { useSettings } from './useSettings';

/** Opens the Map tab on an own report, and clears the filters that would hide its pin. */
export function useShowReportOnMap() {
  const navigation = useRootNavigation();
  const { map } = useStores();
  const { settings, changeSettings } = useSettings();

  return function showReportOnMap(report: OwnReport) {
    const coordinates = getReportCoordinates(report);
    const { center } = map.getState();
    const area = center && { ...center, radiusMiles: settings.radiusMiles };

    if (!settings.showReports) changeSettings(() => ({ showReports: true }));
    map.setState({
      center: isInArea(coordinates, area) ? center : createUnlabeledCenter(coordinates),
      cameraTarget: { ...coordinates, zoom: 'street' },
      selectedItems: [],
      nearbySheetIndex: PEEK_INDEX,
      reportFilter: DEFAULT_REPORT_FILTER,
    });
    navigation.popTo('Tabs', { screen: 'Map' });
  };
}
