import type { Area } from '@waft/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';
import { PIN_COLORS } from '@/theme/colors';
import { MARKER_Z_INDEXES } from './markerZIndexes';
import { RadiusRing } from './RadiusRing';

const CENTER_MARKER_SIZE = 16;

/** The radius ring, and the marker from which distances are measured. */
export const AreaOverlay = memo(function AreaOverlay({ lat, lon, radiusMiles }: Area) {
  const { Marker } = useRuntime().dependencies.map;
  return (
    <>
      <RadiusRing lat={lat} lon={lon} radiusMiles={radiusMiles} />
      <Marker
        lat={lat}
        lon={lon}
        size={CENTER_MARKER_SIZE}
        zIndex={MARKER_Z_INDEXES.center}
        accessibilityLabel="Center of the area"
      >
        <View
          className="h-4 w-4 rounded-full border-[3px]"
          style={{ backgroundColor: PIN_COLORS.badge, borderColor: PIN_COLORS.outline }}
        />
      </Marker>
    </>
  );
});
