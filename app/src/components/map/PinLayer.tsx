import type { BoundingBox } from '@waft/core';
import { memo, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createClusterIndex, type IndexedPin } from '@/utils/createClusterIndex';
import type { MapItem, MapLayer } from '@/utils/mapItem';
import { PinMarker } from './PinMarker';

interface PinLayerProps {
  layer: MapLayer;
  items: MapItem[];
  bounds: BoundingBox;
  zoom: number;
  onPinPress?: (pin: IndexedPin) => void;
}

/** Clusters one layer's items and draws the pins inside `bounds`. */
export const PinLayer = memo(function PinLayer({
  layer,
  items,
  bounds,
  zoom,
  onPinPress,
}: PinLayerProps) {
  const clusterIndex = useMemo(() => createClusterIndex(layer, items), [layer, items]);
  const pins = clusterIndex.getPins(bounds, zoom);

  const handlePress = useLatestCallback((pinId: string) => {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) onPinPress?.(pin);
  });

  return pins.map((pin) => <PinMarker key={pin.id} pin={pin} onPress={handlePress} />);
});
