import { divIcon, Marker } from 'leaflet';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '@/dependencies/MapComponents';
import { useLeafletMap } from './LeafletMapContext';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function FakeMapMarker({
  lat,
  lon,
  size,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(() => onPress?.());
  const isPressable = onPress !== undefined;

  useLayoutEffect(() => {
    const marker = new Marker([lat, lon], {
      icon: divIcon({ html: element, className: '', iconSize: [size, size] }),
      zIndexOffset: zIndex * Z_INDEX_STEP,
      interactive: isPressable,
      keyboard: false,
    });
    marker.on('click', () => handleClick()).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lon, size, zIndex, isPressable]);

  return createPortal(
    <div
      role={isPressable ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'center',
        justifyContent: 'center',
        width: size,
        height: size,
      }}
    >
      {children}
    </div>,
    element,
  );
}
