import type { Camera } from '@/dependencies/MapComponents';

const ZOOM_TOLERANCE = 0.05;
/** About 4 pt on screen. */
const TOLERANCE_AT_ZOOM_0_DEG = 5;

export function isSameCamera(first: Camera, second: Camera): boolean {
  const offsetDeg = Math.hypot(first.lat - second.lat, first.lon - second.lon);
  return (
    Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE &&
    offsetDeg <= TOLERANCE_AT_ZOOM_0_DEG / 2 ** first.zoom
  );
}
