import { getDestination, getDistanceMiles } from '@waft/core';
import { buildFacility, buildReportItem } from '../../test/support/factories';
import { createClusterIndex } from './createClusterIndex';
import { layOutPins } from './layOutPins';

const VIEW_SIZE = { width: 500, height: 500 };
/** At this latitude and zoom one mile is 50 pt, the spacing of pins. */
const CAMERA = { lat: 33, lon: -96.9, zoom: 12 };

function getReportPinShiftMiles({ reportCount, facilityMilesEast, zoom = CAMERA.zoom }) {
  const { lat, lon } = CAMERA;
  const reports = Array.from({ length: reportCount }, () => ({ ...buildReportItem(), lat, lon }));
  const facility = {
    ...buildFacility(getDestination(CAMERA, facilityMilesEast, 90)),
    layer: 'facility',
  };
  const indexes = [
    createClusterIndex('report', reports),
    createClusterIndex('facility', [facility]),
  ];
  const pins = layOutPins(indexes, { lat, lon, zoom }, VIEW_SIZE);
  const reportPin = pins.find((pin) => pin.layer === 'report');
  return getDistanceMiles(CAMERA, reportPin);
}

test('a cluster moves off a pin of another layer', () => {
  expect(getReportPinShiftMiles({ reportCount: 2, facilityMilesEast: 0 })).toBeGreaterThan(0.9);
});

test('a cluster moves by at most a mile, even when that does not clear the other pin', () => {
  expect(
    getReportPinShiftMiles({ reportCount: 2, facilityMilesEast: 0, zoom: 11 }),
  ).toBeLessThanOrEqual(1);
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
