import { useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useDebouncedCallback } from 'use-debounce';
import type { MapMarkerProps } from '@/dependencies/MapComponents';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Tracking redraws the marker on every frame; stopping before the first draw leaves it blank. */
const TRACKING_AFTER_LAYOUT_MS = 500;

export function GoogleMapMarker({
  lat,
  lon,
  size,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  const scheduleTrackingStop = useDebouncedCallback(
    () => setTracksViewChanges(false),
    TRACKING_AFTER_LAYOUT_MS,
  );

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      tappable={onPress !== undefined}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}
    >
      {/* Fabric flattens a collapsable wrapper, which crops the marker's bitmap. */}
      <View
        collapsable={false}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
        onLayout={() => scheduleTrackingStop()}
      >
        {children}
      </View>
    </Marker>
  );
}
