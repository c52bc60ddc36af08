import type { AddressInfo } from 'node:net';
import type { BrowserDriver } from './browser-driver';
import type { Size } from '@/lib/page-bridge/geometry';
import { Buffer } from 'node:buffer';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';

/** A screenshot shows the last frame that reached the UI process, which trails the page's own frames. */
const SCREENSHOT_DELAY_FRAME_COUNT = 3;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function requestWebDriver<Value>(method: 'GET' | 'POST' | 'DELETE', url: string, body?: object): Promise<Value> {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await response.json() as { value: Value };
  if (!response.ok)
    throw new Error(`${method} ${url} failed with status ${response.status}: ${JSON.stringify(value)}`);
  return value;
}

/** Starts WebKitGTK's MiniBrowser through WebKitWebDriver. It needs an X display. */
export async function startWebKitDriver(): Promise<BrowserDriver> {
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  await once(driverProcess, 'spawn');
  await expect(() => requestWebDriver('GET', `${driverUrl}/status`)).toPass();

  // A stream can delay `load` forever, so WebDriver must not wait for it.
  const capabilities = { alwaysMatch: { pageLoadStrategy: 'none' } };
  const { sessionId } = await requestWebDriver<{ sessionId: string }>('POST', `${driverUrl}/session`, { capabilities });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;

  const evaluate = (source: string) =>
    requestWebDriver<unknown>('POST', `${sessionUrl}/execute/sync`, { script: `return (${source});`, args: [] });
  const getViewportSize = async () => await evaluate('({ width: visualViewport.width, height: visualViewport.height })') as Size;
  const performPointerActions = (...actions: object[]) =>
    requestWebDriver<void>('POST', `${sessionUrl}/actions`, { actions: [{ type: 'pointer', id: 'mouse', actions }] });

  const windowSize = await requestWebDriver<Size>('GET', `${sessionUrl}/window/rect`);
  const toolbarHeight = windowSize.height - (await getViewportSize()).height;

  return {
    async navigate(url) {
      const previousTimeOrigin = await evaluate('performance.timeOrigin');
      await requestWebDriver('POST', `${sessionUrl}/url`, { url });
      // An evaluation that overlaps the previous document's unload throws, so `toPass` repeats it.
      await expect(async () => expect(await evaluate('performance.timeOrigin')).not.toBe(previousTimeOrigin)).toPass({ intervals: [10, 20] });
    },
    evaluate,
    pressPointer: ({ x, y }) => performPointerActions({ type: 'pointerMove', x: Math.round(x), y: Math.round(y) }, { type: 'pointerDown', button: 0 }),
    releasePointer: () => performPointerActions({ type: 'pointerUp', button: 0 }),
    async setViewportSize(size) {
      const currentSize = await getViewportSize();
      if (currentSize.width === size.width && currentSize.height === size.height)
        return;
      await requestWebDriver('POST', `${sessionUrl}/window/rect`, { width: size.width, height: size.height + toolbarHeight });
      await expect.poll(getViewportSize).toEqual(size);
    },
    async captureScreenshot() {
      for (let frameIndex = 0; frameIndex < SCREENSHOT_DELAY_FRAME_COUNT; frameIndex++)
        await evaluate('new Promise(requestAnimationFrame)');
      return Buffer.from(await requestWebDriver<string>('GET', `${sessionUrl}/screenshot`), 'base64');
    },
    async close() {
      await requestWebDriver('DELETE', sessionUrl).finally(() => driverProcess.kill());
    },
  };
}
