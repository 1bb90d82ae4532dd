import { memo } from 'react';
import { HALO_SIZE, HighlightedPinIcon } from '@/components/pins/HighlightedPinIcon';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapItem } from '@/utils/mapItem';
import { createItemPin } from '@/utils/pin';
import { MARKER_Z_INDEXES } from './markerZIndexes';

/** Drawn over the layers, so that it also shows an item that is inside a cluster. */
export const SelectionMarker = memo(function SelectionMarker({ item }: { item: MapItem }) {
  const { stores, dependencies } = useRuntime();
  const { Marker } = dependencies.map;
  const { lat, lon, kind, label } = createItemPin(item);
  return (
    <Marker
      lat={lat}
      lon={lon}
      size={HALO_SIZE}
      zIndex={MARKER_Z_INDEXES.selection}
      accessibilityLabel={`Selected: ${label}`}
      onPress={stores.map.clearSelection}
    >
      <HighlightedPinIcon kind={kind} />
    </Marker>
  );
});
