import { COVERAGE_MESSAGE } from '@waft/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { useAreaData } from '@/hooks/useAreaData';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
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

export function MapHeader({ isZoomedOut, onOpenFilters }: MapHeaderProps) {
  const { area, label, isOffline, isOutsideCoverage, loadedAtMs } = useAreaData();
  const { settings } = useSettings();
  const insets = useSafeAreaInsets();
  const nowMs = useNow();
  const showsLayers = area !== null && !isOutsideCoverage && !isZoomedOut;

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
    </View>
  );
}
