import { randomUUID } from 'node:crypto';
import { getDestination, HOUR_MS, roundCoordinates, type SmellType } from '@waft/core';
import { DENVER } from '@waft/dev-functions/src/sampleCities';
import type { OwnReport } from '@/stores/ownReports.store';
import { createOwnReport } from '@/utils/createOwnReport';
import { captureShare } from './captureShare';
import type { PreviewDriver, Scenarios } from './PreviewDriver';

const DIARY_ENTRIES: [ageHours: number, SmellType, OwnReport['status']][] = [
  [0.5, 'sewage', 'visible'],
  [26, 'garbage', 'flagged_hidden'],
  [30, 'baking', 'visible'],
  [50, 'rotten', 'visible'],
  [75, 'smoke', 'visible'],
  [100, 'animal', 'visible'],
  [125, 'fuel', 'visible'],
  [150, 'chemical', 'visible'],
  [900, 'other', 'visible'],
];

async function openMapWithDiary(driver: PreviewDriver) {
  for (const [entryIndex, [ageHours, smellType, status]] of DIARY_ENTRIES.entries()) {
    const { lat, lon } = roundCoordinates(getDestination(DENVER, 3, entryIndex * 40));
    const report = createOwnReport({
      id: randomUUID(),
      smellType,
      pleasant: smellType === 'baking',
      strength: 4,
      emojis: entryIndex === 0 ? ['🚽', '🤢', '😷'] : [],
      observedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      approxLat: lat,
      approxLon: lon,
    });
    const storageEntry = [
      `waft:report:${report.id}`,
      JSON.stringify({ version: 1, data: { ...report, status } }),
    ];
    await driver.page.addInitScript(`localStorage.setItem(...${JSON.stringify(storageEntry)});`);
  }
  await driver.openMap(DENVER);
  await driver.waitUntilLoaded();
}

export const DIARY_SCENARIOS: Scenarios = {
  'long-diary': async (driver) => {
    await openMapWithDiary(driver);
    await captureShare(driver, 'share-many-reports');
    await driver.pressControl('My reports', 'tab');
    await driver.captureScreenshot('my-reports-long');
    await driver.pressControl(/^Sewage.*On the map/);
    await driver.captureLoaded('detail-own-report-emojis');
    await driver.pressControl('Report again');
    await driver.captureScreenshot('new-report-prefilled');
    await driver.pressControl('Close');
    await driver.setOffline(true);
    await driver.pressControl('Remove');
    await driver.pressControl('Remove report');
    await driver.pressControl('My reports', 'tab');
    await driver.captureScreenshot('my-reports-pending-removal');
    await driver.scrollToText('Animal');
    await driver.scrollToText('Expired');
    await driver.captureScreenshot('my-reports-expired');
    await driver.pressControl(/^Other.*Expired/);
    await driver.captureScreenshot('detail-own-report-expired');
  },

  'reset-failure': async (driver) => {
    await driver.stubRefusal('deleteContributorData', 'unauthenticated');
    await driver.openMap();
    await driver.pressControl('Settings', 'tab');
    await driver.pressControl(/^Reset token/);
    await driver.pressControl('Delete and reset');
    await driver.captureLoaded('reset-token-failed');
  },
};
