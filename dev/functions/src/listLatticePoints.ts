import type { BoundingBox, Coordinates } from '@waft/core';

function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, offset) => (firstIndex + offset) * step);
}

/** Returns the points in `box` whose coordinates are multiples of `spacingDeg`. */
export function listLatticePoints(box: BoundingBox, spacingDeg: number): Coordinates[] {
  const longitudes = listMultiples(Math.max(box.west, -180), Math.min(box.east, 180), spacingDeg);
  return listMultiples(box.south, box.north, spacingDeg).flatMap((lat) =>
    longitudes.map((lon) => ({ lat, lon })),
  );
}
