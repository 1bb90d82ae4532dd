import type { PreviewDriver } from './PreviewDriver';

export async function captureShare(driver: PreviewDriver, name: string): Promise<void> {
  await driver.pressControl('Share');
  await driver.page.getByLabel('Map of the area').waitFor();
  await driver.captureLoaded(name);
  await driver.scrollToText(/The image leaves out/);
  await driver.captureScreenshot(`${name}-bottom`);
  await driver.saveDownload('Share image', `${name}-exported.png`);
  await driver.pressControl('Close');
}
