import type { Coordinates } from '@waft/core';
import type { LatLng, Map as LeafletMap } from 'leaflet';

const LONG_PRESS_DELAY_MS = 500;

/** A long press is a held mouse button, a held touch or a right-click. */
export function addPressListeners(
  map: LeafletMap,
  onPress: () => void,
  onLongPress: (coordinates: Coordinates) => void,
): void {
  let timerId: number | undefined;
  let isLongPress = false;

  function reportLongPress(position: LatLng) {
    clearTimeout(timerId);
    isLongPress = true;
    onLongPress({ lat: position.lat, lon: position.wrap().lng });
  }

  map.on('mousedown', ({ latlng }) => {
    isLongPress = false;
    timerId = window.setTimeout(() => reportLongPress(latlng), LONG_PRESS_DELAY_MS);
  });
  map.on('mouseup mouseout dragstart unload', () => clearTimeout(timerId));
  map.on('contextmenu', ({ latlng }) => reportLongPress(latlng));
  map.on('click', () => {
    if (!isLongPress) onPress();
  });
}
