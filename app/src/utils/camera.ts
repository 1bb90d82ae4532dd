import { getDistanceMiles, METERS_PER_MILE, type BoundingBox, type Coordinates } from '@waft/core';
import type { Camera } from '@/dependencies/MapComponents';

/** Below this zoom the map loads no area. */
export const MIN_LOADING_ZOOM = 8;
export const STREET_ZOOM = 14;

/** Pins this far in pt outside the view are mounted, so that a short pan reveals no gap. */
const OFFSCREEN_MARGIN = 100;
export const WORLD_WIDTH_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_MILES = 24_901;
const RELOAD_DISTANCE_MILES = 2000 / METERS_PER_MILE;
const CONTINENTAL_US = { lat: 38.5, lon: -96, widthDeg: 62 };

export interface Size {
  width: number;
  height: number;
}

function getMercatorScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getZoomForWidth(widthDeg: number, viewWidth: number): number {
  return Math.log2((360 * viewWidth) / (widthDeg * WORLD_WIDTH_AT_ZOOM_0));
}

export function getDegreesPerPoint({ lat, zoom }: Omit<Camera, 'lon'>): Coordinates {
  const lon = 360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  return { lat: lon * getMercatorScale(lat), lon };
}

export function getContinentalCamera(viewWidth: number): Camera {
  const { lat, lon, widthDeg } = CONTINENTAL_US;
  return { lat, lon, zoom: getZoomForWidth(widthDeg, viewWidth) };
}

/** Returns the camera at which the circle's diameter is `diameter` pt. */
export function getRadiusCamera(
  { lat, lon }: Coordinates,
  radiusMiles: number,
  diameter: number,
): Camera {
  const widthDeg = (360 * 2 * radiusMiles) / (EQUATOR_LENGTH_MILES * getMercatorScale(lat));
  return { lat, lon, zoom: getZoomForWidth(widthDeg, diameter) };
}

/** Returns the camera that shows the center of `camera` `distance` pt higher on the screen. */
export function shiftCameraSouth(camera: Camera, distance: number): Camera {
  return { ...camera, lat: camera.lat - distance * getDegreesPerPoint(camera).lat };
}

export function getPinBounds(camera: Camera, size: Size): BoundingBox {
  const degreesPerPoint = getDegreesPerPoint(camera);
  const halfWidthDeg = (size.width / 2 + OFFSCREEN_MARGIN) * degreesPerPoint.lon;
  const halfHeightDeg = (size.height / 2 + OFFSCREEN_MARGIN) * degreesPerPoint.lat;
  return {
    south: camera.lat - halfHeightDeg,
    west: camera.lon - halfWidthDeg,
    north: camera.lat + halfHeightDeg,
    east: camera.lon + halfWidthDeg,
  };
}

/** True when the camera is zoomed in and more than 2 km from each non-null anchor. */
export function shouldReloadArea(camera: Camera, anchors: (Coordinates | null)[]): boolean {
  return (
    camera.zoom >= MIN_LOADING_ZOOM &&
    anchors.every((anchor) => !anchor || getDistanceMiles(anchor, camera) > RELOAD_DISTANCE_MILES)
  );
}
