import { HOUR_MS } from '@waft/core';
import { DENVER } from '@waft/dev-functions/src/sampleCities';
import { buildSampleReports } from '@waft/dev-functions/src/seed/buildSampleReports';
import { captureShare } from './captureShare';
import type { Scenarios } from './PreviewDriver';

const SOURCE_LAYER_NAMES = [
  'listFacilities',
  'listSites',
  'getWind',
  'getWindHistory',
  'getAirQuality',
] as const;
const TORONTO = { lat: 43.65, lon: -79.38 };

export const STATE_SCENARIOS: Scenarios = {
  loading: async (driver) => {
    for (const name of [...SOURCE_LAYER_NAMES, 'listReports'] as const) await driver.stubHang(name);
    await driver.openMap(DENVER);
    await driver.toggleNearbySheet();
    await driver.captureScreenshot('map-loading');
    await driver.searchPlace('Houston');
    await driver.pressControl('Air', 'tab');
    await driver.captureScreenshot('air-loading');
  },

  empty: async (driver) => {
    const emptyLayer = { status: 'ok' as const, data: [], fetchedAt: new Date().toISOString() };
    await driver.stubResponse('listFacilities', emptyLayer);
    await driver.stubResponse('listSites', emptyLayer);
    await driver.stubResponse('getWind', { status: 'unavailable', reason: 'no_station_nearby' });
    await driver.openMap();
    await driver.searchPlace('Tonopah, NV');
    await driver.toggleNearbySheet();
    await driver.captureLoaded('nearby-reports-empty');
    await driver.pressControl(/^Facilities/, 'tab');
    await driver.captureScreenshot('nearby-facilities-empty');
    await driver.toggleNearbySheet();
    await captureShare(driver, 'share-empty');
    await driver.pressControl('Air', 'tab');
    await driver.captureLoaded('air-empty');
  },

  unavailable: async (driver) => {
    for (const name of SOURCE_LAYER_NAMES)
      await driver.stubResponse(name, { status: 'unavailable', reason: 'source_failed' });
    await driver.stubRefusal('listReports', 'unauthenticated');
    await driver.openMap(DENVER);
    await driver.captureLoaded('map-unavailable');
    await captureShare(driver, 'share-unavailable');
    await driver.toggleNearbySheet();
    await driver.pressControl('Facilities', 'tab');
    await driver.captureScreenshot('nearby-facilities-unavailable');
    await driver.pressControl('Air', 'tab');
    await driver.captureScreenshot('air-unavailable');
  },

  'stale-offline': async (driver) => {
    const fetchedAt = new Date().toISOString();
    const observedAt = new Date(Date.now() - 5 * HOUR_MS).toISOString();
    await driver.stubResponse('getWind', {
      status: 'ok',
      fetchedAt,
      data: {
        state: 'calm',
        directionDeg: null,
        speedMph: 0,
        observedAt,
        stationName: 'Sample Field',
        stationDistanceMiles: 9,
      },
    });
    await driver.stubResponse('getAirQuality', {
      status: 'ok',
      fetchedAt,
      data: {
        aqi: 132,
        category: 'Unhealthy for Sensitive Groups',
        pollutants: [],
        observedAt,
        reportingAgencies: [],
      },
    });
    await driver.openMap(DENVER);
    await driver.waitUntilLoaded();
    await driver.setOffline(true);
    await driver.captureScreenshot('map-offline-stale');
    await driver.pressControl('Air', 'tab');
    await driver.captureScreenshot('air-offline-stale');
  },

  'outside-coverage': async (driver) => {
    await driver.openMap(TORONTO);
    await driver.captureLoaded('map-outside-coverage');
    await driver.pressControl('Air', 'tab');
    await driver.captureScreenshot('air-outside-coverage');
    await driver.pressControl('Report a smell');
    await driver.pressControl('Food', 'radio');
    await driver.pressControl('Submit report');
    await driver.captureLoaded('new-report-outside-coverage');
  },

  'one-point': async (driver) => {
    // The first five sample reports share one grid point.
    await driver.stubResponse('listReports', {
      reports: buildSampleReports(new Date()).slice(0, 5),
      truncated: false,
    });
    await driver.openMap(DENVER);
    await driver.pressControl('5 smell reports');
    await driver.captureLoaded('detail-list');
  },

  'snapshot-failure': async (driver) => {
    await driver.page.addInitScript(
      'HTMLCanvasElement.prototype.toDataURL = () => { throw new Error("Stubbed failure"); };',
    );
    await driver.openMap(DENVER);
    await driver.pressControl('Share');
    await driver.waitForText('The map didn’t load');
    await driver.captureLoaded('share-failed');
  },

  'launch-failure': async (driver) => {
    await driver.openMap();
    await driver.page.addInitScript(
      'Storage.prototype.getItem = () => { throw new Error("Stubbed failure"); };',
    );
    await driver.page.reload();
    await driver.waitForText('Something went wrong');
    await driver.captureScreenshot('error');
    // React logs the error that this scenario causes.
    driver.consoleProblems.length = 0;
  },
};
