import type { MockServer } from '../../../dev/mock-server';
import type { BrowserDriver } from './browser-driver';
import type { InjectingProxy } from './injecting-proxy';
import type { Point, Rectangle } from '@/lib/page-bridge/geometry';
import type { PageCommand, PageConfiguration } from '@/lib/page-bridge/page-commands';
import type { PageMessage } from '@/lib/page-bridge/page-messages';
import type { PageLayout } from '@/lib/page-bridge/page-transform';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { getCenter } from '@/lib/page-bridge/geometry';
import { createCommandScript, createInstallScript } from '@/lib/page-bridge/page-injection';
import { parsePageMessage } from '@/lib/page-bridge/page-messages';
import { TEST_SECRET } from '../../../dev/mock-server';

export const TOKEN = 'token-of-this-load';
export const FIXTURE_PAGE_ID = 900;
export const DEFAULT_LAYOUT: PageLayout = { width: null, height: null, fitMode: 'fit', scale: 1, offsetX: 0, offsetY: 0 };

const DEFAULT_CONFIGURATION: PageConfiguration = {
  layout: DEFAULT_LAYOUT,
  feedSize: null,
  frameBox: null,
  pressFeedback: { defaultAnimation: 'none', defaultSoundId: null, overrides: [] },
};

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

type LoadOptions = Partial<PageConfiguration> & {
  revalidateImages?: boolean;
  /** The default is before the document element exists. */
  injection?: 'beforeDocumentElement' | 'afterLoad';
};

export function getPagePath(pageId: number): string {
  return `/web/controlpage.html?id=${pageId}&api-key=${TEST_SECRET}`;
}

/** Selects an element of a mock server page by its name. */
export function selectImage(name: string): string {
  return `img[alt="${name}"]`;
}

/** Simulates the app: loads a page with the page script, sends commands and collects messages. */
export class TestView {
  private installScript = '';
  private loadCount = 0;

  constructor(readonly driver: BrowserDriver, readonly server: MockServer, readonly proxy: InjectingProxy) {}

  /** Loads `path` in a view that expects the page `pageId`. */
  async loadPath(path: string, pageId: number, options: LoadOptions = {}): Promise<void> {
    const { revalidateImages = false, injection = 'beforeDocumentElement', ...overrides } = options;
    const configuration = { ...DEFAULT_CONFIGURATION, ...overrides };
    this.installScript = createInstallScript({ token: TOKEN, serverOrigin: this.proxy.origin, pageId, revalidateImages, configuration });
    const bridgeScript = `document.currentScript.remove();
      window.loadNumber = ${++this.loadCount};
      window.postedData = [];
      window.ReactNativeWebView = { postMessage: data => postedData.push(data) };
      window.measureOnScreen = Function.prototype.call.bind(Element.prototype.getBoundingClientRect);`;
    const earlyScript = `{ const root = document.documentElement; root.remove(); ${this.installScript}; document.append(root); }`;
    this.proxy.setInjection(path, bridgeScript + (injection === 'afterLoad' ? '' : earlyScript));

    await this.driver.navigate(this.proxy.origin + path);
    await this.waitUntil(`window.loadNumber === ${this.loadCount}`);
    if (injection === 'afterLoad') {
      await this.waitUntil('document.readyState === "complete"');
      await this.injectScript();
    }
  }

  async openPage(pageId: number, options?: LoadOptions): Promise<MessageOfType<'ready'>> {
    await this.loadPath(getPagePath(pageId), pageId, options);
    return this.waitForMessage('ready');
  }

  /** Opens a document of the test's own as a control page. */
  async openDocument(html: string, options?: LoadOptions): Promise<MessageOfType<'ready'>> {
    this.proxy.setFile('/web/controlpage.html', { body: `<!DOCTYPE html>${html}`, headers: { 'Cache-Control': 'no-store' } });
    return this.openPage(FIXTURE_PAGE_ID, options);
  }

  /** Opens a 500×400 page with `content`, which the default viewport shows at twice its size. */
  openContent(content: string, options?: LoadOptions): Promise<MessageOfType<'ready'>> {
    return this.openDocument(`<body style="width:500px;height:400px;background:#00f"><span>Fixture</span>${content}</body>`, options);
  }

  async injectScript(): Promise<void> {
    await this.runScript(this.installScript);
  }

  async evaluate<Value = unknown>(source: string): Promise<Value> {
    return await this.driver.evaluate(source) as Value;
  }

  async runScript(statements: string): Promise<void> {
    await this.evaluate(`(async () => { ${statements} })()`);
  }

  async waitUntil(condition: string): Promise<void> {
    await expect(async () => expect(await this.evaluate(`Boolean(${condition})`), condition).toBe(true)).toPass({ intervals: [20, 50], timeout: 20_000 });
  }

  /** Waits until the mock server page's element `name` has its image for the off state. */
  async waitForOffImage(name: string): Promise<void> {
    await this.waitUntil(`document.querySelector('${selectImage(name)}').src.includes('+off')`);
  }

  async sendCommand(command: PageCommand): Promise<void> {
    await this.runScript(createCommandScript(command));
  }

  async configure(overrides: Partial<PageConfiguration>): Promise<void> {
    await this.sendCommand({ type: 'configure', configuration: { ...DEFAULT_CONFIGURATION, ...overrides } });
  }

  /** Fails on a message that the app would reject. */
  async getMessages<Type extends PageMessage['type']>(type: Type): Promise<MessageOfType<Type>[]> {
    const messages = (await this.evaluate<string[]>('postedData')).map(data => parsePageMessage(data, TOKEN));
    expect(messages).not.toContain(null);
    return messages.filter((message): message is MessageOfType<Type> => message?.type === type);
  }

  /** Returns the message at `index` among those of `type`. */
  async waitForMessage<Type extends PageMessage['type']>(type: Type, index = 0): Promise<MessageOfType<Type>> {
    await this.waitUntil(`postedData.filter(data => JSON.parse(data).message.type === '${type}').length > ${index}`);
    return (await this.getMessages(type))[index]!;
  }

  async openFrame(url: string): Promise<void> {
    const openedCount = (await this.getMessages('frameOpened')).length;
    await this.sendCommand({ type: 'openFrame', url });
    await this.waitForMessage('frameOpened', openedCount);
  }

  /** Returns the element's screen rectangle. */
  getRectangle(selector: string): Promise<Rectangle> {
    return this.evaluate(`(({ x, y, width, height }) => ({ x, y, width, height }))(measureOnScreen(document.querySelector(${JSON.stringify(selector)})))`);
  }

  async getCenter(selector: string): Promise<Point> {
    return getCenter(await this.getRectangle(selector));
  }

  async tap(target: string | Point): Promise<void> {
    await this.driver.pressPointer(typeof target === 'string' ? await this.getCenter(target) : target);
    await this.driver.releasePointer();
  }

  /** Returns the colour on the screen at `point`, as `#rrggbb`. */
  async getColor({ x, y }: Point): Promise<string> {
    const { data, width } = PNG.sync.read(await this.driver.captureScreenshot());
    const offset = (Math.round(y) * width + Math.round(x)) * 4;
    return `#${data.subarray(offset, offset + 3).toString('hex')}`;
  }
}
