import { Circle } from 'react-native-maps';
import type { MapCircleProps } from '@/dependencies/MapComponents';
import { CIRCLE_STROKE_WIDTH_PT } from './mapSettings';

export function GoogleMapCircle({ lat, lon, radiusMeters, strokeColor }: MapCircleProps) {
  return (
    <Circle
      center={{ latitude: lat, longitude: lon }}
      radius={radiusMeters}
      strokeColor={strokeColor}
      strokeWidth={CIRCLE_STROKE_WIDTH_PT}
      fillColor="transparent"
    />
  );
}
