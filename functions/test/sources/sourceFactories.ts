import { MINUTE_MS } from '@waft/core';
import { createFetchJson } from '../../src/sources/client/createFetchJson';

export const NOW = new Date('2027-01-09T19:30:00Z');
export const DENVER = { lat: 39.7877, lon: -104.9611 };
export const DENVER_AREA = { ...DENVER, radiusMiles: 5 };
export const SOURCE_FAILED = { status: 'unavailable', reason: 'source_failed' };
export const PROPERTY_OPTIONS = { seed: 80216, numRuns: 300 };
export const NO_TIMEOUT = new AbortController().signal;

export function wrapFetch(fetch) {
  return createFetchJson({ fetch, userAgent: 'Waft (test)' });
}

export function createStubFetchJson(body, status = 200) {
  return wrapFetch(async () => Response.json(body, { status }));
}

export function respondWithStatus(status) {
  return () => new Response('<html><body>Error</body></html>', { status });
}

export function respondWithJson(body, status = 200) {
  return () => Response.json(body, { status });
}

export function buildEchoRow(overrides = {}) {
  return {
    REGISTRY_ID: '990000000101',
    FAC_NAME: 'HERON BEND WWTP',
    FAC_STREET: '6100 OUTFALL RD',
    FAC_CITY: 'DENVER',
    FAC_STATE: 'CO',
    FAC_LAT: DENVER.lat,
    FAC_LONG: DENVER.lon,
    FAC_ACCURACY_METERS: 30,
    FAC_COLLECTION_METHOD: 'ADDRESS MATCHING-HOUSE NUMBER',
    FAC_NAICS_CODES: null,
    FAC_SIC_CODES: '4952',
    FAC_ACTIVE_FLAG: 'Y',
    ...overrides,
  };
}

export function buildCimcRow(overrides = {}) {
  return {
    PRIMARY_NAME: 'RUSTY LANTERN SMELTER',
    LOCATION_ADDRESS: '5100 SLAG ST',
    CITY_NAME: 'DENVER',
    STATE_CODE: 'CO',
    LATITUDE: DENVER.lat,
    LONGITUDE: DENVER.lon,
    EPA_ID: '',
    SF_SITE_ID: '',
    BF_PROPERTY_ID: 4321,
    ...overrides,
  };
}

export function buildNwsObservation({
  ageMinutes = 10,
  speed = 16.09344,
  direction = 90,
  unitCode = 'wmoUnit:km_h-1',
  speedQuality = 'V',
  directionQuality = 'V',
} = {}) {
  return {
    properties: {
      timestamp: new Date(NOW.getTime() - ageMinutes * MINUTE_MS).toISOString(),
      windSpeed: { unitCode, value: speed, qualityControl: speedQuality },
      windDirection: {
        unitCode: 'wmoUnit:degree_(angle)',
        value: direction,
        qualityControl: directionQuality,
      },
    },
  };
}

export function buildAirNowCurrentRow(overrides = {}) {
  return {
    dateObserved: '2027-01-09',
    hourObserved: '12:00',
    localTimeZone: 'MST',
    siteID: '080310001',
    siteName: 'Near Monitor',
    parameterName: 'PM2.5',
    nowcastAQI: 61,
    aqiCategoryName: 'Moderate',
    reportingAgency: 'State Agency',
    ...overrides,
  };
}

export function buildAirNowDataRow(overrides = {}) {
  return {
    Latitude: DENVER.lat,
    Longitude: DENVER.lon,
    UTC: '2027-01-09T17:00',
    Parameter: 'PM2.5',
    Unit: 'UG/M3',
    Value: 14.1,
    AQI: 60,
    SiteName: 'Near Monitor',
    AgencyName: 'State Agency',
    FullAQSCode: '080310001',
    IntlAQSCode: '840080310001',
    ...overrides,
  };
}
