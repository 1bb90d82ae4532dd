import { Circle } from 'leaflet';
import { useLayoutEffect } from 'react';
import type { MapCircleProps } from '@/dependencies/MapComponents';
import { CIRCLE_STROKE_WIDTH_PT } from '@/platform/map/mapSettings';
import { useLeafletMap } from './LeafletMapContext';

export function FakeMapCircle({ lat, lon, radiusMeters, strokeColor }: MapCircleProps) {
  const map = useLeafletMap();

  useLayoutEffect(() => {
    const circle = new Circle([lat, lon], {
      radius: radiusMeters,
      color: strokeColor,
      weight: CIRCLE_STROKE_WIDTH_PT,
      fill: false,
      interactive: false,
    }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lon, radiusMeters, strokeColor]);

  return null;
}
