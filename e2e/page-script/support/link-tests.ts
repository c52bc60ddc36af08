import { expect } from '@playwright/test';
import { PAGE_IDS } from '../../../dev/mock-server';
import { test } from './fixtures';
import { selectImage } from './test-view';

/** Registers the tests of the links whose implementation depends on the markup's `links` aspect. */
export function defineLinkTests(): void {
  test('runs the server action once and reports the link once', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap(selectImage('Toggle and link'));
    await expect.poll(() => view.server.getTappedNames()).toEqual(['Toggle and link']);
    expect(await view.getMessages('navigate')).toEqual([{ type: 'navigate', url: expect.stringContaining('/web/controlpage.html?id=103') }]);
  });

  test('keeps the page working after a cancelled link', async ({ view }) => {
    await view.openPage(PAGE_IDS.links);
    await view.tap(selectImage('External URL'));
    await view.waitForMessage('navigate');
    await view.tap(selectImage('Table lamp'));
    await expect.poll(() => view.server.getTappedNames()).toEqual(['Table lamp']);
  });
}
