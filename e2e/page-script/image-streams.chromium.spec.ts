// WebKit cannot close the stream of an image.
import { expect } from '@playwright/test';
import { DEVICE_IDS, PAGE_IDS } from '../../dev/mock-server';
import { describeMarkups, test } from './support/fixtures';

describeMarkups(() => {
  test('closes the covered image\'s stream until the frame closes', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.links);
    await view.openFrame(`${server.cameraOrigin}/porch`);
    await expect.poll(() => server.getOpenStreamCount()).toBe(0);
    await view.sendCommand({ type: 'closeFrame' });
    await expect.poll(() => server.getOpenStreamCount()).toBe(1);
  });

  test('closes the stream of a retained page that has just updated itself', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.hallway);
    server.updateDevice(DEVICE_IDS.ceilingLight, { isOn: false });
    await view.waitForOffImage('Ceiling light');
    await view.sendCommand({ type: 'setRetained', isRetained: true });
    await expect.poll(() => server.getOpenStreamCount()).toBe(0);
    expect(await view.getMessages('retentionFailed')).toEqual([]);
  });

  test('opens one stream when a retained page is revealed', async ({ view, server }) => {
    await view.openPage(PAGE_IDS.hallway);
    await view.sendCommand({ type: 'setRetained', isRetained: true });
    await expect.poll(() => server.getOpenStreamCount()).toBe(0);
    await view.sendCommand({ type: 'setRetained', isRetained: false });
    await expect.poll(() => server.getOpenStreamCount()).toBe(1);
  });
}, ['streaming', 'scriptStreaming']);
