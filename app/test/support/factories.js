import { randomUUID } from 'node:crypto';
import { getDestination, HOUR_MS, roundCoordinates } from '@waft/core';
import { createOwnReport } from '@/utils/createOwnReport';
import { createReportItem } from '@/utils/mapItem';

/** A point of the privacy grid. */
export const CENTER = { lat: 39.789, lon: -104.961 };

export function getPointEast(distanceMiles) {
  return getDestination(CENTER, distanceMiles, 90);
}

export function getTimestampHoursAgo(ageHours) {
  return new Date(Date.now() - ageHours * HOUR_MS).toISOString();
}

export function buildObservation() {
  return {
    smellType: 'rotten',
    pleasant: false,
    strength: 4,
    emojis: [],
    observedAt: getTimestampHoursAgo(0),
  };
}

export function buildReport({ ageHours = 0, milesEast = 0, ...overrides } = {}) {
  const { lat, lon } = roundCoordinates(getPointEast(milesEast));
  const observedAt = getTimestampHoursAgo(ageHours);
  return {
    ...buildObservation(),
    id: randomUUID(),
    contributorId: 'neighbor-uid',
    approxLat: lat,
    approxLon: lon,
    observedAt,
    createdAt: observedAt,
    status: 'visible',
    flagCount: 0,
    ...overrides,
  };
}

export function buildReportItem(overrides) {
  const report = buildReport(overrides);
  return createReportItem(report, report.contributorId);
}

export function buildOwnReport({ ageHours, ...overrides } = {}) {
  return { ...createOwnReport(buildReport({ ageHours, ...overrides })), ...overrides };
}

export function buildFacility({ milesEast = 1, ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: 'Sample Refinery',
    category: 'refinery',
    address: '1 Plant Rd, Denver, CO',
    programs: ['Clean Air Act permit'],
    recordUrl: 'https://echo.epa.gov/detailed-facility-report?fid=1',
    isLocationApproximate: false,
    ...getPointEast(milesEast),
    ...overrides,
  };
}

export function buildWind({ ageHours = 0, ...overrides } = {}) {
  return {
    state: 'directional',
    directionDeg: 225,
    speedMph: 8,
    observedAt: getTimestampHoursAgo(ageHours),
    stationName: 'Sample Field',
    stationDistanceMiles: 9,
    ...overrides,
  };
}

export function buildAirQuality({ ageHours = 0 } = {}) {
  return {
    aqi: 58,
    category: 'Moderate',
    pollutants: [
      {
        name: 'PM2.5',
        value: 12.8,
        unit: 'µg/m³',
        monitorName: 'Sample Monitor',
        monitorDistanceMiles: 3,
      },
    ],
    observedAt: getTimestampHoursAgo(ageHours),
    reportingAgencies: ['Sample Air Agency'],
  };
}

export function buildLayer(data) {
  return { status: 'ok', data, fetchedAt: getTimestampHoursAgo(0) };
}

export function buildRefusal(reason) {
  return Object.assign(new Error(reason), { details: { reason } });
}
