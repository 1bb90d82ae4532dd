import { getDistanceMiles, wrapLongitude, type Coordinates } from '@waft/core';

const CENTER_DECIMAL_COUNT = 4;

export interface GridCell {
  key: string;
  center: Coordinates;
  /** The distance from `center` to the farthest point of the cell. */
  radiusMiles: number;
}

/** Returns the cell of `sizeDeg` by `sizeDeg` that contains the point. */
export function getGridCell({ lat, lon }: Coordinates, sizeDeg: number): GridCell {
  const getCenterDeg = (degrees: number) => (Math.floor(degrees / sizeDeg) + 0.5) * sizeDeg;
  const center = {
    lat: Number(getCenterDeg(lat).toFixed(CENTER_DECIMAL_COUNT)),
    lon: Number(wrapLongitude(getCenterDeg(lon)).toFixed(CENTER_DECIMAL_COUNT)),
  };
  const equatorwardCorner = {
    lat: center.lat - (Math.sign(center.lat) * sizeDeg) / 2,
    lon: center.lon + sizeDeg / 2,
  };
  return {
    key: `${sizeDeg}:${center.lat}:${center.lon}`,
    center,
    radiusMiles: getDistanceMiles(center, equatorwardCorner),
  };
}
