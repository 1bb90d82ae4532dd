import { DENVER } from '@waft/dev-functions/src/sampleCities';
import { captureShare } from './captureShare';
import type { PreviewDriver, Scenarios } from './PreviewDriver';

async function startReport(driver: PreviewDriver, smellLabel: string) {
  await driver.pressControl('Report a smell');
  await driver.pressControl(smellLabel, 'radio');
}

async function waitForToastToClose(driver: PreviewDriver) {
  await driver.page.getByRole('alert').waitFor({ state: 'detached' });
}

export const REPORT_SCENARIOS: Scenarios = {
  'offline-first-report': async (driver) => {
    await driver.openApp(DENVER);
    await driver.setOffline(true);
    await driver.pressControl('Continue');
    await driver.captureScreenshot('map-offline-no-cache');
    await startReport(driver, 'Smoke');
    await driver.pressControl('Submit report');
    await driver.captureScreenshot('map-pending-pin');
  },

  'slow-submit': async (driver) => {
    await driver.stubHang('submitReport');
    await driver.openMap(DENVER);
    await startReport(driver, 'Food');
    await driver.pressControl('Submit report');
    await driver.captureScreenshot('new-report-submitting');
  },

  'place-pin': async (driver) => {
    await driver.openMap();
    await driver.pressControl('Report a smell');
    await driver.pressControl('Submit report');
    await driver.captureScreenshot('new-report-location-denied');
    await driver.pressControl('Place a pin');
    await driver.captureScreenshot('place-pin-zoomed-out');
    await driver.searchPlace('80216');
    await driver.captureScreenshot('place-pin');
    await driver.pressControl('Use map center');
    await driver.pressControl('Rotten', 'radio');
    await driver.captureScreenshot('new-report-rotten');
    await driver.pressControl('More emojis');
    await driver.scrollToText('Use my location instead');
    await driver.captureScreenshot('new-report-emojis');
  },

  reporting: async (driver) => {
    await driver.openMap(DENVER);
    await startReport(driver, 'Coffee');
    await driver.pressControl('☕', 'checkbox');
    await driver.captureScreenshot('new-report');
    await driver.pressControl(/^Now/);
    await driver.pressControl('15 minutes earlier');
    await driver.pressControl(/^Add a private note/);
    await driver.page.getByRole('textbox').fill('near bus stop');
    await driver.scrollToText(/\/ 280/);
    await driver.captureScreenshot('new-report-time-and-note');
    await driver.pressControl('Close');
    await driver.captureScreenshot('new-report-discard');
    await driver.pressControl('Keep editing');
    await driver.pressControl('Submit report');
    await driver.waitForText(/Thank you/);
    await driver.captureScreenshot('map-report-sent');
    await waitForToastToClose(driver);
    await captureShare(driver, 'share');

    await driver.stubRefusal('submitReport', 'daily_report_limit');
    await startReport(driver, 'Fuel');
    await driver.pressControl('Submit report');
    await driver.captureScreenshot('new-report-refused');
    await driver.setOffline(true);
    await driver.pressControl('Submit report');
    await driver.captureScreenshot('map-report-pending');
    await driver.setOffline(false);
    await driver.pressControl('My reports', 'tab');
    await driver.waitForText('Not sent');

    await driver.setOffline(true);
    await startReport(driver, 'Chemical');
    await driver.pressControl('Submit report');
    await driver.page.getByRole('button', { name: 'Submit report' }).waitFor({ state: 'detached' });
    await waitForToastToClose(driver);
    await driver.pressControl('My reports', 'tab');
    await driver.captureScreenshot('my-reports');
    await driver.pressControl(/^Coffee.*On the map/);
    await driver.captureScreenshot('detail-own-report');
    await driver.pressControl('Remove');
    await driver.captureScreenshot('remove-report');
    await driver.pressControl('Cancel');
    await driver.pressControl('Close');

    await driver.pressControl('My reports', 'tab');
    const cardBox = await driver.page
      .getByRole('button', { name: /^Chemical.*Pending/ })
      .boundingBox();
    if (!cardBox) throw new Error('The pending report has no bounding box.');
    await driver.dragPointer({ x: 250, y: cardBox.y - 6 }, { x: 120, y: cardBox.y - 6 });
    await driver.captureScreenshot('my-reports-swiped');
    await driver.pressControl('Settings', 'tab');
    await driver.pressControl(/^Reset token/);
    await driver.captureScreenshot('reset-token-offline');
    await driver.setOffline(false);
    await driver.captureScreenshot('reset-token');
  },
};
