import { wrapLongitude, type Coordinates } from '@waft/core';

/** Returns the south-west corner of the one-degree tile that holds the point, such as `39_-105`. */
export function getTileId({ lat, lon }: Coordinates): string {
  const westDeg = Math.floor(wrapLongitude(lon));
  return `${Math.floor(lat)}_${westDeg === 180 ? -180 : westDeg}`;
}
