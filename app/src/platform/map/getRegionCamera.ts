import { wrapLongitude } from '@waft/core';
import type { Region } from 'react-native-maps';
import type { Camera } from '@/dependencies/MapComponents';
import { getZoomForWidth } from '@/utils/camera';

const RADIANS_PER_DEGREE = Math.PI / 180;

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

function unprojectLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
}

/** Returns the camera that shows `region` on a Web Mercator map that is `widthPt` wide. */
export function getRegionCamera(region: Region, widthPt: number): Camera {
  // region.latitude is the mean of the edge latitudes, which is not the center of the view.
  const northY = projectLatitude(region.latitude + region.latitudeDelta / 2);
  const southY = projectLatitude(region.latitude - region.latitudeDelta / 2);
  // Across the antimeridian, Android reports a negative delta and iOS a longitude above 180.
  const widthDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    lat: unprojectLatitude((northY + southY) / 2),
    lon: wrapLongitude(region.longitude),
    zoom: getZoomForWidth(widthDeg, widthPt),
  };
}
