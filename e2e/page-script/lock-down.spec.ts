import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { BOX_CENTER, BOX_STYLE } from './support/markup';

for (const [name, content] of Object.entries({
  'a download link': `<a style="${BOX_STYLE}" href="/report.csv" download></a>`,
  'a file input': `<input style="${BOX_STYLE}" type="file">`,
})) {
  test(`cancels the tap on ${name}`, async ({ view }) => {
    await view.openContent(`${content}<script>onclick = (event) => { window.clickEvent = event; }</script>`);
    await view.tap(BOX_CENTER);
    expect(await view.evaluate('clickEvent.defaultPrevented')).toBe(true);
    expect(await view.getMessages('navigate')).toEqual([]);
  });
}

test('does not activate a detached file input', async ({ view }) => {
  await view.openContent('');
  await view.runScript('Object.assign(document.createElement("input"), { type: "file", onclick() { window.wasClicked = true; } }).click()');
  expect(await view.evaluate('"wasClicked" in window')).toBe(false);
});

test('still activates other inputs from script', async ({ view }) => {
  await view.openContent('<input type="checkbox">');
  await view.runScript('document.querySelector("input").click()');
  expect(await view.evaluate('document.querySelector("input").checked')).toBe(true);
});

test('answers dialogs without showing them', async ({ view }) => {
  await view.openContent('');
  expect(await view.evaluate('[String(alert("Hello")), confirm("Open the door?"), prompt("Level")]')).toEqual(['undefined', false, null]);
});

test('refuses full screen', async ({ view }) => {
  await view.openContent(`<button style="${BOX_STYLE}" onclick="this.requestFullscreen().catch((error) => { window.errorName = error.name; })"></button>`);
  await view.tap(BOX_CENTER);
  await view.waitUntil('window.errorName');
  expect(await view.evaluate('errorName')).toBe('NotAllowedError');
});

for (const type of ['contextmenu', 'dragstart']) {
  test(`cancels the ${type} event of a long press`, async ({ view }) => {
    await view.openContent('');
    expect(await view.evaluate(`document.body.dispatchEvent(new Event('${type}', { bubbles: true, cancelable: true }))`)).toBe(false);
  });
}

test('lets no text be selected', async ({ view }) => {
  await view.openContent('<p style="-webkit-user-select:text">Lamp</p>');
  await view.runScript('document.execCommand("selectAll")');
  expect(await view.evaluate('getSelection().toString().trim()')).toBe('');
});
