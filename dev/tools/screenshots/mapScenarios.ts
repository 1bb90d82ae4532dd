import { captureShare } from './captureShare';
import type { Scenarios } from './PreviewDriver';

export const MAP_SCENARIOS: Scenarios = {
  'first-launch': async (driver) => {
    await driver.openApp();
    await driver.captureScreenshot('welcome');
    await driver.pressControl('Continue');
    await driver.captureScreenshot('map-no-place');
    await driver.pressControl('Air', 'tab');
    await driver.captureScreenshot('air-no-place');
    await driver.pressControl('My reports', 'tab');
    await driver.captureScreenshot('my-reports-empty');
    await driver.pressControl('Map', 'tab');
    await driver.pressControl('My location');
    await driver.captureScreenshot('map-location-denied');
  },

  search: async (driver) => {
    await driver.openMap();
    await driver.typeSearch('');
    await driver.captureScreenshot('search-empty');
    await driver.pressControl('Back');
    await driver.searchPlace('80216');
    await driver.typeSearch('Pitts');
    await driver.captureLoaded('search-suggestions');
    await driver.page.getByRole('searchbox').fill('Paris, France');
    await driver.captureLoaded('search-no-match');
    await driver.stubResponse('geocode', { places: [], addressSearchUnavailable: true });
    await driver.page.getByRole('searchbox').fill('4600 Humboldt St');
    await driver.captureLoaded('search-address-unavailable');
    await driver.stubHang('geocode');
    await driver.page.getByRole('searchbox').fill('Houston');
    await driver.captureScreenshot('search-loading');
    await driver.setOffline(true);
    await driver.captureScreenshot('search-offline');
  },

  map: async (driver) => {
    await driver.openMap();
    await driver.searchPlace('80216');
    await driver.captureLoaded('map');
    await driver.pressControl('Filters');
    await driver.captureScreenshot('filters');
    await driver.pressControl('Close');
    await driver.pressControl('Air', 'tab');
    await driver.captureLoaded('air');
    await driver.scrollToText(/do not measure odor/);
    await driver.captureScreenshot('air-pollutants');
    await driver.scrollToText(/hourly readings/);
    await driver.captureScreenshot('air-wind-rose');
    await driver.scrollToText(/^Unverified reports/);
    await driver.captureScreenshot('air-charts');
    await driver.pressControl('Map', 'tab');
    await driver.pressControl('Show satellite map');
    await driver.captureScreenshot('map-satellite');
    await driver.pressControl('Show street map');
    await driver.page.mouse.move(100, 250);
    for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
      await driver.page.mouse.wheel(0, 1000);
      await driver.page.waitForTimeout(500);
    }
    await driver.captureScreenshot('map-zoomed-out');
  },

  details: async (driver) => {
    await driver.openMap();
    await driver.searchPlace('80216');
    await driver.waitUntilLoaded();
    await driver.toggleNearbySheet();
    await driver.captureScreenshot('nearby-reports');
    await driver.pressControl(/^Facilities/, 'tab');
    await driver.captureScreenshot('nearby-facilities');
    await driver.dragNearbySheetToTop();
    await driver.captureScreenshot('nearby-full');
    await driver.pressListRow(/Refinery · /);
    await driver.captureScreenshot('detail-facility');
    await driver.pressControl('Close');
    await driver.pressControl(/^Sites/, 'tab');
    await driver.captureScreenshot('nearby-sites');
    await driver.pressListRow(/Superfund site · /);
    await driver.captureScreenshot('detail-site');
    await driver.pressControl('Close');
    await driver.pressListRow(/Brownfield · /);
    await driver.captureScreenshot('detail-brownfield');
  },

  filtered: async (driver) => {
    await driver.openMap();
    await driver.searchPlace('80216');
    await driver.pressControl('Filters');
    await driver.waitForAnimations();
    await driver.pressControl(/^Contaminated sites/, 'switch');
    await driver.pressControl('Clear all');
    await driver.captureScreenshot('filters-cleared');
    await driver.pressControl('Done');
    await driver.toggleNearbySheet();
    await driver.pressControl('24 h', 'radio');
    await driver.pressControl('Pleasant', 'checkbox');
    await driver.captureScreenshot('nearby-reports-filtered');
    await driver.pressControl('Facilities', 'tab');
    await driver.captureScreenshot('nearby-facilities-filtered');
  },

  moderation: async (driver) => {
    await driver.openMap();
    await driver.searchPlace('80216');
    await driver.waitUntilLoaded();
    await driver.toggleNearbySheet();
    await driver.page
      .getByRole('button', { name: /^Rotten.*Strength/ })
      .first()
      .click();
    await driver.captureLoaded('detail-report');
    await driver.pressControl('Flag');
    await driver.pressControl('It’s spam', 'radio');
    await driver.captureScreenshot('flag');
    await driver.setOffline(true);
    await driver.pressControl('Flag this report');
    await driver.captureScreenshot('detail-report-flag-pending');
    await driver.pressControl('Hide this contributor');
    await driver.captureScreenshot('map-contributor-hidden');
    await driver.page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'detached' });
    await driver.pressControl('Settings', 'tab');
    await driver.captureScreenshot('settings-hidden-contributor');
  },

  settings: async (driver) => {
    await driver.openMap();
    await driver.pressControl('Settings', 'tab');
    await driver.captureScreenshot('settings');
    for (const title of ['Disclaimers', 'Privacy notice', 'Data sources', 'Map key']) {
      await driver.pressControl(title);
      await driver.captureScreenshot(`settings-${title.toLowerCase().replace(' ', '-')}`);
      await driver.pressControl('Back');
    }
    await driver.pressControl('Map key');
    await driver.scrollToText('Wind arrow');
    await driver.captureScreenshot('settings-map-key-bottom');
  },

  // Dense only with RECORDINGS_DIRECTORY and REPORTS_DIRECTORY set.
  dense: async (driver) => {
    await driver.openMap();
    await driver.searchPlace('77012');
    await driver.captureLoaded('dense-houston');
    await captureShare(driver, 'dense-houston-share');
    await driver.toggleNearbySheet();
    await driver.pressControl(/^Facilities/, 'tab');
    await driver.captureScreenshot('dense-houston-list');
    await driver.toggleNearbySheet();
    await driver.searchPlace('Pittsburgh');
    await driver.captureLoaded('dense-pittsburgh');
    await driver.pressControl('Air', 'tab');
    await driver.waitUntilLoaded();
    await driver.scrollToText(/^Unverified reports/);
    await driver.captureScreenshot('dense-pittsburgh-charts');
  },
};
