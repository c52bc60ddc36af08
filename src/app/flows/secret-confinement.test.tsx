import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { runConnectionTest, setField, settleRequests } from '../../../dev/testing/form-actions';
import { postFromVisiblePage, requireVisiblePage } from '../../../dev/testing/page-actions';
import { advanceTime, openSettings, pressButton, renderFirstRun, runAndSettle } from '../../../dev/testing/render-app';

const { secret: MARKER, origin: SERVER_ORIGIN } = FAKE_SERVER;
const SECTION_TITLES = ['Connection', 'Pages', 'Server variables', 'Display', 'Dimming', 'Press feedback', 'Sounds', 'Security', 'Diagnostics', 'General'];
const TEXT_PROP_NAMES = ['value', 'placeholder', 'aria-label', 'accessibilityLabel', 'accessibilityHint'];

function getRenderedText(): string {
  return screen.UNSAFE_root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => [...node.children, ...TEXT_PROP_NAMES.map(name => node.props[name])])
    .filter(value => typeof value === 'string')
    .join('\n');
}

/** Runs the main flows with the marker in every input that can carry it, and returns the text of each output. */
async function collectOutputs() {
  const consoleSpies = ['log', 'info', 'warn', 'error', 'debug'].map(method => jest.spyOn(console, method));
  const app = await renderFirstRun();
  const { device, server } = app;
  const storageSpy = jest.spyOn(device.services.storage, 'set');
  const renderedTexts = [];

  await advanceTime(2000);
  await setField('Host', `${SERVER_ORIGIN}/web/controlpage.html?id=101&api-key=${MARKER}`);
  await runConnectionTest();
  await pressButton('Start kiosk');
  await settleRequests();

  await openSettings('Server variables');
  for (const [role, label] of [['page', 'Page variable ID'], ['brightness', 'Brightness variable ID'], ['sound', 'Sound variable ID']])
    await setField(label, String(FAKE_VARIABLE_IDS[role]));
  await pressButton('Back');
  await pressButton('Back to kiosk');

  for (const variableId of [FAKE_VARIABLE_IDS.page, FAKE_VARIABLE_IDS.brightness, FAKE_VARIABLE_IDS.sound])
    await runAndSettle(() => server.pushVariable({ variableId, value: `SPEECH: ${MARKER}` }));
  await runAndSettle(() => server.broadcastData(`{"error": "${MARKER}"}`));
  for (const url of ['http://camera.test/live', `http://camera.test/live?key=${MARKER}`, `http://camera.test/${MARKER}`, `${SERVER_ORIGIN}/index.html?api-key=${MARKER}`])
    await postFromVisiblePage(app, { type: 'navigate', url });
  await postFromVisiblePage(app, { type: 'snapshot', html: `<a href="?api-key=${MARKER}"></a>`, detectedSize: { width: 100, height: 100 } });
  const page = requireVisiblePage(app);
  await runAndSettle(() => device.emitUncaughtError(new Error(`Loading ${page.url} failed.`)));
  await runAndSettle(() => page.emitEvent('onError', { description: `Loading ${page.url} failed.` }));

  await runAndSettle(() => server.stop());
  await advanceTime(20_000);
  renderedTexts.push(getRenderedText());
  server.start();
  await advanceTime(30_000);

  await openSettings();
  for (const title of SECTION_TITLES) {
    await pressButton(title);
    renderedTexts.push(getRenderedText());
    await pressButton('Back');
  }
  for (const [title, buttonName] of [['Diagnostics', 'Share log'], ['General', 'Export settings']]) {
    await pressButton(title);
    await pressButton(buttonName);
    await pressButton('Back');
  }

  await pressButton('Connection');
  await setField('Host', 'other.test');
  await runConnectionTest();
  await setField('API key', 'another-secret');
  await runConnectionTest();

  return {
    consoleOutput: inspect(consoleSpies.map(spy => spy.mock.calls), { depth: 8, maxStringLength: null }),
    storageWrites: JSON.stringify(storageSpy.mock.calls),
    renderedText: renderedTexts.join('\n'),
    sharedFiles: JSON.stringify(device.state.sharedFiles),
    spokenText: device.services.speech.spokenTexts.join('\n'),
    pageCommands: JSON.stringify(page.commands),
    foreignRequests: JSON.stringify(server.requests.filter(request => new URL(request.url).host !== new URL(SERVER_ORIGIN).host)),
  };
}

it('keeps the secret out of logs, storage, snapshots, the screen, exports, speech and other origins', async () => {
  const outputs = await collectOutputs();

  // Each output must have content, or the search below would prove nothing.
  expect(outputs).toMatchObject({
    storageWrites: expect.stringMatching(/snapshotFailed/),
    renderedText: expect.stringContaining('SPEECH: ••••'),
    sharedFiles: expect.stringMatching(/sconce-log.*sconce-backup/),
    spokenText: '••••',
    pageCommands: expect.stringContaining('http://camera.test/live'),
    foreignRequests: expect.stringContaining('another-secret'),
  });
  expect(Object.keys(outputs).filter(name => outputs[name].includes(MARKER))).toEqual([]);
});
