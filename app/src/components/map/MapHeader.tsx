import { COVERAGE_MESSAGE } from '@waft/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { useAreaData } from '@/hooks/useAreaData';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { hasSelectedItems } from '@/stores/map.store';
import { hasActiveFilters } from '@/stores/settings.store';
import { formatOfflineMessage } from '@/utils/formatTime';
import { ConditionChips } from './ConditionChips';
import { FailedLayerChips } from './FailedLayerChips';
import { MapBanner } from './MapBanner';
import { SearchPill } from './SearchPill';

interface MapHeaderProps {
  isZoomedOut: boolean;
  onOpenFilters: () => void;
}

function AreaStatus({ isZoomedOut }: { isZoomedOut: boolean }) {
  const { area, isOffline, isOutsideCoverage, loadedAtMs } = useAreaData();
  const nowMs = useNow();
  const showsLayers = area !== null && !isOutsideCoverage && !isZoomedOut;

  return (
    <>
      {showsLayers && <ConditionChips />}
      {showsLayers && !isOffline && <FailedLayerChips />}
      {isOffline && (
        <MapBanner
          isWarning
          icon="cloud-offline-outline"
          message={formatOfflineMessage(loadedAtMs, nowMs)}
        />
      )}
      {isOutsideCoverage && !isZoomedOut && (
        <MapBanner isWarning icon="earth-outline" message={COVERAGE_MESSAGE} />
      )}
      {area && isZoomedOut && (
        <MapBanner icon="scan-outline" message="Zoom in or search to load an area." />
      )}
    </>
  );
}

export function MapHeader({ isZoomedOut, onOpenFilters }: MapHeaderProps) {
  const { area, label } = useAreaData();
  const { settings } = useSettings();
  const insets = useSafeAreaInsets();
  const hasSelection = useStore(useStores().map, hasSelectedItems);
  const wouldCoverSelection = useIsShortWindow() && hasSelection;

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: insets.top }}>
      <View pointerEvents="box-none" className="z-10 flex-row gap-2 px-4 pb-1 pt-2">
        <SearchPill placeLabel={area && label} />
        <IconButton
          icon="options-outline"
          label="Filters"
          hasIndicator={hasActiveFilters(settings)}
          onPress={onOpenFilters}
        />
      </View>
      {!wouldCoverSelection && <AreaStatus isZoomedOut={isZoomedOut} />}
    </View>
  );
}
