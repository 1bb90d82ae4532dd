import { memo } from 'react';
import { View } from 'react-native';
import { PinIcon } from '@/components/pins/PinIcon';
import { useRuntime } from '@/hooks/useRuntime';
import { PIN_COLORS } from '@/theme/colors';
import type { MapItem } from '@/utils/mapItem';
import { createItemPin } from '@/utils/pin';
import { MARKER_Z_INDEXES } from './markerZIndexes';

const HALO_SIZE = 72;
const ICON_SIZE = 46;

/** Drawn over the layers, so that it also shows an item that is inside a cluster. */
export const SelectionMarker = memo(function SelectionMarker({ item }: { item: MapItem }) {
  const { Marker } = useRuntime().dependencies.map;
  const { lat, lon, kind, label } = createItemPin(item);
  return (
    <Marker
      lat={lat}
      lon={lon}
      size={HALO_SIZE}
      zIndex={MARKER_Z_INDEXES.selection}
      accessibilityLabel={`Selected: ${label}`}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{ width: HALO_SIZE, height: HALO_SIZE, backgroundColor: PIN_COLORS.selectionHalo }}
      >
        <PinIcon kind={kind} size={ICON_SIZE} />
      </View>
    </Marker>
  );
});
