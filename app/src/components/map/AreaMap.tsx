import type { Coordinates } from '@waft/core';
import { impactAsync } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useAreaCamera } from '@/hooks/useAreaCamera';
import { useAreaData } from '@/hooks/useAreaData';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useStores } from '@/hooks/useRuntime';
import { useStartReport } from '@/hooks/useStartReport';
import { getPinBounds, MIN_LOADING_ZOOM } from '@/utils/camera';
import { MAX_CLUSTER_ZOOM, type IndexedPin } from '@/utils/createClusterIndex';
import { AreaOverlay } from './AreaOverlay';
import { DETAIL_SHEET_HEIGHT_RATIO, MAP_HEADER_HEIGHT, TAB_BAR_HEIGHT } from './mapLayout';
import { PinLayer } from './PinLayer';
import { SelectionMarker } from './SelectionMarker';
import { ThemedMapSurface } from './ThemedMapSurface';

interface AreaMapProps {
  /** The height of the collapsed nearby sheet. */
  paddingBottom: number;
  onZoomedOutChange: (isZoomedOut: boolean) => void;
}

export function AreaMap({ paddingBottom, onZoomedOutChange }: AreaMapProps) {
  const stores = useStores();
  const { area, reports, facilities, sites, isOutsideCoverage } = useAreaData();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const startReport = useStartReport();
  const selectedItem = useStore(stores.map, (state) => state.selectedItems[0]);
  const locationPermission = useLocationPermission();

  const paddingTop = insets.top + MAP_HEADER_HEIGHT;
  const visibleBottom = height - insets.bottom - TAB_BAR_HEIGHT - paddingBottom;
  const detailSheetTop = height * (1 - DETAIL_SHEET_HEIGHT_RATIO);
  const { camera, moveWithoutReload, surfaceProps } = useAreaCamera({
    visibleHeight: visibleBottom - paddingTop,
    selectionOffset: (visibleBottom - detailSheetTop) / 2,
  });

  const isZoomedOut = camera.zoom < MIN_LOADING_ZOOM;
  useEffect(() => onZoomedOutChange(isZoomedOut), [isZoomedOut, onZoomedOutChange]);

  const bounds = useMemo(() => getPinBounds(camera, { width, height }), [camera, width, height]);

  const handlePinPress = useLatestCallback((pin: IndexedPin) => {
    const expansionZoom = pin.getExpansionZoom();
    if (expansionZoom > MAX_CLUSTER_ZOOM) return stores.map.selectItems(pin.getItems());
    stores.map.clearSelection();
    moveWithoutReload({
      lat: pin.lat,
      lon: pin.lon,
      zoom: Math.max(expansionZoom, camera.zoom + 1),
    });
  });

  function handleLongPress(placedCoordinates: Coordinates) {
    if (isZoomedOut) return;
    void impactAsync();
    startReport({ placedCoordinates });
  }

  const layerProps = { bounds, zoom: camera.zoom, onPinPress: handlePinPress };
  return (
    <ThemedMapSurface
      {...surfaceProps}
      testID="area-map"
      isInteractive
      paddingTop={paddingTop}
      paddingBottom={paddingBottom}
      showsUserLocation={locationPermission.isGranted}
      onPress={stores.map.clearSelection}
      onLongPress={handleLongPress}
    >
      {area && !isOutsideCoverage && <AreaOverlay {...area} />}
      <PinLayer layer="site" items={sites.items} {...layerProps} />
      <PinLayer layer="facility" items={facilities.items} {...layerProps} />
      <PinLayer layer="report" items={reports.items} {...layerProps} />
      {selectedItem && <SelectionMarker key={selectedItem.id} item={selectedItem} />}
    </ThemedMapSurface>
  );
}
