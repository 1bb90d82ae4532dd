import { wrapLongitude } from '@waft/core';
import type { Camera } from '@/dependencies/MapComponents';
import { getDegreesPerPoint, getPinBounds, type Size } from './camera';
import type { ClusterIndex, IndexedPin } from './createClusterIndex';

/** In pt, between the centers of two pins that do not overlap, count badges included. */
const PIN_SPACING = 50;
/** The zoom is rounded to this step, because the map reports a slightly different one after a pan. */
const ZOOM_STEP = 0.25;
const SHIFT_DISTANCES = [16, 32, 48];
/** About one mile. A longer shift would put a cluster in another neighborhood. */
const MAX_SHIFT_LAT_DEG = 1 / 69;
const SHIFT_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

interface Point {
  x: number;
  y: number;
}

/** In order of increasing distance. */
const SHIFTS: Point[] = SHIFT_DISTANCES.flatMap((distance) =>
  SHIFT_ANGLES.map((angle) => ({ x: distance * Math.cos(angle), y: distance * Math.sin(angle) })),
);

function getClearance(point: Point, obstacles: Point[]): number {
  let clearance = PIN_SPACING;
  for (const { x, y } of obstacles)
    clearance = Math.min(clearance, Math.hypot(x - point.x, y - point.y));
  return clearance;
}

/** Returns the shortest shift from the origin that clears `obstacles`, or that comes closest. */
function findBestShift(obstacles: Point[], maxDistance: number): Point {
  let bestShift = { x: 0, y: 0 };
  let bestClearance = getClearance(bestShift, obstacles);
  for (const shift of SHIFTS) {
    if (bestClearance === PIN_SPACING || Math.hypot(shift.x, shift.y) > maxDistance) break;
    const clearance = getClearance(shift, obstacles);
    if (clearance <= bestClearance) continue;
    bestShift = shift;
    bestClearance = clearance;
  }
  return bestShift;
}

function shiftCluster(cluster: IndexedPin, placedPins: IndexedPin[], zoom: number): IndexedPin {
  const degreesPerPoint = getDegreesPerPoint({ lat: cluster.lat, zoom });
  const obstacles: Point[] = [];
  for (const { lat, lon } of placedPins) {
    const x = (lon - cluster.lon) / degreesPerPoint.lon;
    const y = (lat - cluster.lat) / degreesPerPoint.lat;
    if (Math.abs(x) < 2 * PIN_SPACING && Math.abs(y) < 2 * PIN_SPACING) obstacles.push({ x, y });
  }
  const { x, y } = findBestShift(obstacles, MAX_SHIFT_LAT_DEG / degreesPerPoint.lat);
  return {
    ...cluster,
    lat: cluster.lat + y * degreesPerPoint.lat,
    lon: wrapLongitude(cluster.lon + x * degreesPerPoint.lon),
  };
}

/**
 * Returns the pins of all layers for one view. Layers cluster separately and so can overlap.
 * A cluster moves aside, by at most a mile; the pin of a single item never moves.
 */
export function layOutPins(indexes: ClusterIndex[], camera: Camera, viewSize: Size): IndexedPin[] {
  const bounds = getPinBounds(camera, viewSize);
  const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  // Reordered markers can disappear on iOS, so the order depends on the id alone.
  const pins = indexes
    .flatMap((index) => index.getPins(bounds, zoom))
    .sort((first, second) => (first.id < second.id ? -1 : 1));

  const placedPins = pins.filter((pin) => pin.itemCount === 1);
  for (const pin of pins) {
    if (pin.itemCount > 1) placedPins.push(shiftCluster(pin, placedPins, zoom));
  }
  return placedPins;
}
