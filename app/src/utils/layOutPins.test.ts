import { getDistanceMiles } from '@waft/core';
import { buildFacility, buildReportItem, CENTER } from '../../test/support/factories';
import { getRadiusCamera } from './camera';
import { createClusterIndex } from './createClusterIndex';
import { layOutPins } from './layOutPins';

const VIEW_SIZE = { width: 500, height: 500 };
/** One mile is 50 pt, the spacing of pins. */
const CAMERA = getRadiusCamera(CENTER, 5, VIEW_SIZE.width);

function getReportPinShiftMiles({ reportCount, facilityMilesEast, zoom = CAMERA.zoom }) {
  const reports = Array.from({ length: reportCount }, () => buildReportItem());
  const facility = { ...buildFacility({ milesEast: facilityMilesEast }), layer: 'facility' };
  const pins = layOutPins(
    [createClusterIndex('report', reports), createClusterIndex('facility', [facility])],
    { ...CAMERA, zoom },
    VIEW_SIZE,
  );
  return getDistanceMiles(
    CENTER,
    pins.find((pin) => pin.layer === 'report'),
  );
}

test('a cluster moves off a pin of another layer, by at most a mile', () => {
  const shiftMiles = getReportPinShiftMiles({ reportCount: 2, facilityMilesEast: 0 });

  expect(shiftMiles).toBeGreaterThan(0.6);
  expect(shiftMiles).toBeLessThanOrEqual(1);
});

test('a cluster that overlaps nothing stays at its centroid', () => {
  expect(getReportPinShiftMiles({ reportCount: 2, facilityMilesEast: 1.2 })).toBeCloseTo(0);
});

test('the pin of a single item never moves', () => {
  expect(getReportPinShiftMiles({ reportCount: 1, facilityMilesEast: 0 })).toBe(0);
});

test('a cluster stays at its centroid when zoomed far out', () => {
  expect(getReportPinShiftMiles({ reportCount: 2, facilityMilesEast: 0, zoom: 5 })).toBeCloseTo(0);
});
