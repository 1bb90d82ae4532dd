import { useState } from 'react';
import { View } from 'react-native';
import { SelectionSheet } from '@/components/detail/SelectionSheet';
import { FiltersSheet } from '@/components/filters/FiltersSheet';
import { AreaMap } from '@/components/map/AreaMap';
import { MapHeader } from '@/components/map/MapHeader';
import { MapToolbar } from '@/components/map/MapToolbar';
import { NearbySheet } from '@/components/nearby/NearbySheet';
import { NoAreaPanel } from '@/components/nearby/NoAreaPanel';
import { useAreaData } from '@/hooks/useAreaData';

/** A one-line summary. A hidden screen can measure 0, which is not a valid snap point. */
const MIN_PEEK_HEIGHT = 102;

export function MapScreen() {
  const { area, isOutsideCoverage } = useAreaData();
  const [measuredPeekHeight, setPeekHeight] = useState(0);
  const peekHeight = Math.max(measuredPeekHeight, MIN_PEEK_HEIGHT);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);

  return (
    <View className="flex-1 overflow-hidden bg-surface">
      <AreaMap paddingBottom={peekHeight} onZoomedOutChange={setIsZoomedOut} />
      <MapHeader isZoomedOut={isZoomedOut} onOpenFilters={() => setAreFiltersOpen(true)} />
      <MapToolbar bottom={peekHeight} />
      {area && !isOutsideCoverage ? (
        <NearbySheet area={area} peekHeight={peekHeight} onPeekHeightChange={setPeekHeight} />
      ) : (
        <NoAreaPanel isOutsideCoverage={isOutsideCoverage} onHeightChange={setPeekHeight} />
      )}
      {area && <SelectionSheet origin={area} />}
      {areFiltersOpen && <FiltersSheet onClose={() => setAreFiltersOpen(false)} />}
    </View>
  );
}
