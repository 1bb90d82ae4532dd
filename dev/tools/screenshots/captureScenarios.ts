import { chromium } from 'playwright-core';
import which from 'which';
import { resolveRepositoryPath } from '../resolveRepositoryPath';
import { DIARY_SCENARIOS } from './diaryScenarios';
import { MAP_SCENARIOS } from './mapScenarios';
import { PreviewDriver } from './PreviewDriver';
import { REPORT_SCENARIOS } from './reportScenarios';
import { STATE_SCENARIOS } from './stateScenarios';

const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

const VARIANTS = PHONES.flatMap((phone) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    ...phone,
    colorScheme,
    name: `${phone.viewport.width}x${phone.viewport.height}-${colorScheme}`,
  })),
);

/** The report scenarios run last, because the reports that they submit stay on the map. */
const SCENARIOS = { ...MAP_SCENARIOS, ...STATE_SCENARIOS, ...DIARY_SCENARIOS, ...REPORT_SCENARIOS };

/**
 * Runs each scenario whose `variant/scenario` name contains every entry of `nameFilters`.
 * Rejects when a scenario fails or the app logs a warning or an error.
 */
export async function captureScenarios(previewUrl: string, nameFilters: string[]): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });
  const problems: string[] = [];

  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    const variantRuns = VARIANTS.map(async ({ name, viewport, insets, colorScheme }) => {
      const runName = `${name}/${scenarioName}`;
      if (!nameFilters.every((filter) => runName.includes(filter))) return;

      const page = await browser.newPage({
        viewport,
        colorScheme,
        baseURL: previewUrl,
        deviceScaleFactor: 2,
        // Keeps a screenshot from catching a sheet halfway on a busy machine.
        reducedMotion: 'reduce',
        timezoneId: 'America/Denver',
      });
      const cdpSession = await page.context().newCDPSession(page);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      const driver = new PreviewDriver(page, resolveRepositoryPath('screenshots', name));
      try {
        await runScenario(driver);
        console.log(`Captured ${runName}`);
      } catch (error) {
        problems.push(`${runName}: ${String(error)}`);
        await driver.captureScreenshot(`FAILED-${scenarioName}`);
      }
      problems.push(...driver.consoleProblems.map((message) => `${runName}: ${message}`));
      await page.close();
    });
    await Promise.all(variantRuns);
  }

  await browser.close();
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
