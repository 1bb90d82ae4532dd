import { METERS_PER_MILE, type Area } from '@waft/core';
import { useRuntime } from '@/hooks/useRuntime';
import { PIN_COLORS } from '@/theme/colors';

export function RadiusRing({ lat, lon, radiusMiles }: Area) {
  const { Circle } = useRuntime().dependencies.map;
  return (
    <Circle
      lat={lat}
      lon={lon}
      radiusMeters={radiusMiles * METERS_PER_MILE}
      strokeColor={PIN_COLORS.ring}
    />
  );
}
