// These routes need the Navigation API. Without it they reach the web view's native callback, which the app's tests cover.
import { expect } from '@playwright/test';
import { describeMarkups, test } from './support/fixtures';
import { defineLinkTests } from './support/link-tests';
import { FIXTURE_PAGE_ID, getPagePath } from './support/test-view';

describeMarkups(defineLinkTests, ['scriptRendered', 'delegated', 'scriptStreaming']);

for (const [name, script, expectedPath] of [
  ['location.assign()', 'location.assign("/target")', '/target'],
  ['location.replace()', 'location.replace("/target")', '/target'],
  ['location.reload()', 'location.reload()', getPagePath(FIXTURE_PAGE_ID)],
  ['navigation.navigate()', 'navigation.navigate("/target")', '/target'],
  ['a meta refresh', 'document.head.insertAdjacentHTML("beforeend", `<meta http-equiv="refresh" content="0;url=/target">`)', '/target'],
] as const) {
  test(`cancels and reports ${name}`, async ({ view }) => {
    await view.openContent('');
    await view.runScript(script);
    expect(await view.waitForMessage('navigate')).toEqual({ type: 'navigate', url: view.proxy.origin + expectedPath });
    expect([view.proxy.getRequestCount('/target'), view.proxy.getRequestCount('/web/controlpage.html')]).toEqual([0, 1]);
  });
}
