import path from 'node:path';
import type { CallableName, Coordinates, RefusalReason, ResponseOf } from '@waft/core';
import type { Page } from 'playwright-core';

const ANIMATION_SETTLE_MS = 900;
const MAX_SCROLL_COUNT = 10;
const ACTION_TIMEOUT_MS = 20_000;
/** Chromium's own line for a request that a scenario fails, and a library's browser-only notice. */
const IGNORED_CONSOLE_PATTERN = /^Failed to load resource|could not find scrollable ref/;

type Role = Parameters<Page['getByRole']>[0];

export type Scenarios = Record<string, (driver: PreviewDriver) => Promise<void>>;

/** Operates the browser preview as a user would, and replaces backend responses. */
export class PreviewDriver {
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly outputDirectory: string,
  ) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !IGNORED_CONSOLE_PATTERN.test(message.text()))
        this.consoleProblems.push(message.text());
    });
  }

  async captureScreenshot(name: string): Promise<void> {
    await this.waitForAnimations();
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }

  /** Captures the screen once every skeleton is gone. */
  async captureLoaded(name: string): Promise<void> {
    await this.waitUntilLoaded();
    await this.captureScreenshot(name);
  }

  async saveDownload(buttonName: string, fileName: string): Promise<void> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressControl(buttonName),
    ]);
    await download.saveAs(path.join(this.outputDirectory, fileName));
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
  }

  async waitUntilLoaded(): Promise<void> {
    await this.page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).last().waitFor();
  }

  /** Presses the last match, which belongs to the topmost screen or sheet. */
  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Scrolls the nearby list, which mounts only the rows near its viewport, to a matching row. */
  async pressListRow(name: RegExp): Promise<void> {
    const row = this.page.getByRole('button', { name }).first();
    for (
      let scrollCount = 0;
      scrollCount < MAX_SCROLL_COUNT && !(await row.isVisible());
      scrollCount++
    ) {
      await this.scrollToText(/ · [\d.]+ mi /);
      await this.waitForAnimations();
    }
    await row.click();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).last().scrollIntoViewIfNeeded();
  }

  async dragPointer(start: { x: number; y: number }, end: { x: number; y: number }): Promise<void> {
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Opens the first-launch screen. Without `position`, location is denied. */
  async openApp(position?: Coordinates): Promise<void> {
    await this.page.context().grantPermissions(position ? ['geolocation'] : []);
    if (position)
      await this.page.context().setGeolocation({ latitude: position.lat, longitude: position.lon });
    await this.page.goto('/');
    await this.waitForText('Reports are unverified');
  }

  async openMap(position?: Coordinates): Promise<void> {
    await this.openApp(position);
    await this.pressControl('Continue');
    await this.page
      .getByRole('button', { name: position ? /^Search\. Showing/ : 'Find a place' })
      .waitFor();
  }

  async typeSearch(query: string): Promise<void> {
    await this.pressControl(/^Search/);
    await this.page.getByRole('searchbox').fill(query);
  }

  async searchPlace(query: string): Promise<void> {
    await this.typeSearch(query);
    await this.page.keyboard.press('Enter');
    await this.page.getByRole('searchbox').waitFor({ state: 'detached' });
  }

  async toggleNearbySheet(): Promise<void> {
    await this.waitForAnimations();
    await this.page.locator('[aria-expanded]').first().click();
    await this.waitForAnimations();
  }

  async dragNearbySheetToTop(): Promise<void> {
    const summaryBox = await this.page.locator('[aria-expanded]').first().boundingBox();
    if (!summaryBox) throw new Error('The nearby summary has no bounding box.');
    await this.dragPointer({ x: 100, y: summaryBox.y - 10 }, { x: 100, y: 30 });
  }

  async stubResponse<Name extends CallableName>(
    name: Name,
    result: ResponseOf<Name>,
  ): Promise<void> {
    await this.page.route(`**/${name}`, (route) => route.fulfill({ json: { result } }));
  }

  async stubRefusal(name: CallableName, reason: RefusalReason): Promise<void> {
    const error = { status: 'INVALID_ARGUMENT', message: reason, details: { reason } };
    await this.page.route(`**/${name}`, (route) => route.fulfill({ status: 400, json: { error } }));
  }

  async stubHang(name: CallableName): Promise<void> {
    await this.page.route(`**/${name}`, () => undefined);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
