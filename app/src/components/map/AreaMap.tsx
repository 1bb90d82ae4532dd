import type { Coordinates } from '@waft/core';
import { impactAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useAreaCamera } from '@/hooks/useAreaCamera';
import { useAreaData } from '@/hooks/useAreaData';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useStores } from '@/hooks/useRuntime';
import { useStartReport } from '@/hooks/useStartReport';
import { MIN_LOADING_ZOOM } from '@/utils/camera';
import type { IndexedPin } from '@/utils/createClusterIndex';
import { AreaOverlay } from './AreaOverlay';
import { DETAIL_SHEET_HEIGHT_RATIO, MAP_HEADER_HEIGHT, TAB_BAR_HEIGHT } from './mapLayout';
import { MapPins } from './MapPins';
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

  const handlePinPress = useLatestCallback((pin: IndexedPin) => {
    const expansionCamera = pin.getExpansionCamera();
    if (!expansionCamera) return stores.map.selectItems(pin.getItems(), 'current');
    stores.map.clearSelection();
    moveWithoutReload({
      ...expansionCamera,
      zoom: Math.max(expansionCamera.zoom, camera.zoom + 1),
    });
  });

  function handleLongPress(placedCoordinates: Coordinates) {
    if (isZoomedOut) return;
    void impactAsync();
    startReport({ placedCoordinates });
  }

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
      <MapPins
        reports={reports.items}
        facilities={facilities.items}
        sites={sites.items}
        camera={camera}
        width={width}
        height={height}
        onPinPress={handlePinPress}
      />
      {selectedItem && <SelectionMarker key={selectedItem.id} item={selectedItem} />}
    </ThemedMapSurface>
  );
}
