import type { FrameLocator, Page } from '@playwright/test';
import type { DemoSetup } from '../../dev/preview/demo-setup';
import type { DeviceConditions, DeviceEvent, DeviceState, PreviewWindow } from '../../dev/preview/device-controls';
import type { InstallRequest } from '../../dev/preview/install-request';
import type { TestServers } from './test-servers';
import { expect } from '@playwright/test';
import { INSTALL_REQUEST_KEY } from '../../dev/preview/install-request';
import { BLANK_PAGE_PATH } from '../../dev/preview/server/preview-routes';

const SETTINGS_TAP_COUNT = 5;
const CORNER_INSET = 12;
const FEED_TIMEOUT_MS = 20_000;

export type KioskOptions = Omit<DemoSetup, 'port'> & Pick<InstallRequest, 'device'>;

/** Drives the app in a browser page. It does not depend on the test runner. */
export class PreviewApp {
  constructor(readonly page: Page, private readonly servers: TestServers) {}

  /** Launches a new install, which begins with the splash screen. */
  async openFirstRun(device?: Partial<DeviceConditions>): Promise<void> {
    await this.install({ device });
  }

  /** Launches with the demo setup, and does not wait for a page. */
  async launchConfigured({ device, ...demoSetup }: KioskOptions = {}): Promise<void> {
    await this.install({ device, demoSetup: { ...demoSetup, port: this.servers.proxyPort } });
  }

  /** Launches with the demo setup, and waits until a page is visible and the app has requested the variables. */
  async openKiosk(options: KioskOptions = {}): Promise<void> {
    const previousMessageCount = this.countVariableFeedMessages();
    await this.launchConfigured(options);
    await this.waitForPage();
    await expect.poll(() => this.countVariableFeedMessages(), { message: 'The app requests the variables', timeout: FEED_TIMEOUT_MS }).toBeGreaterThan(previousMessageCount);
  }

  /** Starts the app again with its stored data. */
  async relaunch(): Promise<void> {
    await this.page.goto(`${this.servers.previewOrigin}/?deviceFrame=none`, { waitUntil: 'domcontentloaded' });
    await this.page.locator('#startup').waitFor({ state: 'detached' });
  }

  /** The locator follows page changes. */
  getVisiblePage(): FrameLocator {
    return this.page.getByTestId('visible-page-view').locator('iframe').contentFrame();
  }

  async getVisiblePageId(): Promise<number | null> {
    const urls = await this.page.getByTestId('visible-page-view').locator('iframe[src]').evaluateAll(frames => frames.map(frame => frame.getAttribute('src')));
    return urls[0] ? Number(new URL(urls[0]).searchParams.get('id')) : null;
  }

  /** Waits until the page `pageId`, or by default any page from the server, is the visible one. */
  async waitForPage(pageId?: number): Promise<void> {
    await this.page.waitForFunction((expectedId) => {
      const frame = document.querySelector<HTMLIFrameElement>('[data-testid="visible-page-view"] iframe[src]');
      return frame && (expectedId === undefined || new URL(frame.src).searchParams.get('id') === String(expectedId));
    }, pageId);
  }

  /** Taps the top-right corner with real pointer input. */
  async tapCorner(tapCount = SETTINGS_TAP_COUNT): Promise<void> {
    const windowWidth = await this.page.evaluate(() => window.innerWidth);
    await this.page.mouse.move(windowWidth - CORNER_INSET, CORNER_INSET);
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await this.page.mouse.down();
      await this.page.mouse.up();
    }
  }

  /** With a PIN set, use `tapCorner` instead. */
  async openSettings(sectionTitle?: string): Promise<void> {
    await this.tapCorner();
    await this.page.getByRole('button', { name: 'Back to kiosk' }).waitFor();
    if (sectionTitle)
      await this.openSection(sectionTitle);
  }

  async openSection(sectionTitle: string): Promise<void> {
    await this.page.getByRole('button', { name: sectionTitle, exact: true }).click();
  }

  async closeSettings(): Promise<void> {
    const button = this.page.getByRole('button', { name: 'Back to kiosk' });
    await button.click();
    await button.waitFor({ state: 'detached' });
  }

  /** Returns the events since launch, oldest first. */
  async getDeviceEvents(type?: DeviceEvent['type']): Promise<DeviceEvent[]> {
    const events = await this.page.evaluate(() => (window as PreviewWindow).deviceEvents);
    return events.filter(event => type === undefined || event.type === type);
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => (window as PreviewWindow).deviceControls.getState());
  }

  setDeviceConditions(changes: Partial<DeviceConditions>): Promise<void> {
    return this.page.evaluate(conditions => (window as PreviewWindow).deviceControls.setConditions(conditions), changes);
  }

  sendMemoryWarning(): Promise<void> {
    return this.page.evaluate(() => (window as PreviewWindow).deviceControls.sendMemoryWarning());
  }

  terminateWebViews(): Promise<void> {
    return this.page.evaluate(() => (window as PreviewWindow).deviceControls.terminateWebViews());
  }

  private countVariableFeedMessages(): number {
    return this.servers.mock.getSocketMessages().filter(message => message.feed === 'variable-feed').length;
  }

  private async install(request: InstallRequest): Promise<void> {
    await this.page.goto(this.servers.previewOrigin + BLANK_PAGE_PATH);
    await this.page.evaluate(({ key, text }) => sessionStorage.setItem(key, text), { key: INSTALL_REQUEST_KEY, text: JSON.stringify(request) });
    await this.relaunch();
  }
}
