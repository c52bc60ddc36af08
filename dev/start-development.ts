import { networkInterfaces } from 'node:os';
import process from 'node:process';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '@/lib/get-error-message';
import { isHttpUrl } from '@/lib/parse-url';
import { PAGE_IDS, startMockServer, TEST_SECRET, VARIABLE_IDS } from './mock-server';
import { spawnExpo } from './preview/expo-cli';
import { createMetroAppHost, METRO_BUNDLE_PATH } from './preview/server/app-host';
import { assertPortsAvailable } from './preview/server/check-ports';
import { startPreviewServers } from './preview/server/start-preview-servers';

const PORTS = { metro: 8081, preview: 8090, proxy: 8176, mock: 8177, camera: 8178 };
const METRO_URL = new URL(`http://localhost:${PORTS.metro}`);
const METRO_POLL_INTERVAL_MS = 250;

function getRealServerUrl(): URL | null {
  const { INDIGO_URL } = process.env;
  if (!INDIGO_URL)
    return null;
  const url = URL.parse(INDIGO_URL);
  if (!url || !isHttpUrl(url))
    throw new Error('INDIGO_URL must be an http or https URL, such as http://indigo.local:8176.');
  return new URL(url.origin);
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces()).flat().find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new Error('--lan needs a network interface with an IPv4 address, and this computer has none.');
  return address;
}

/** This process ends when Metro does, which also closes the other servers. */
function startMetro(isLan: boolean): void {
  const metro = spawnExpo(['start', isLan ? '--lan' : '--localhost', '--port', String(PORTS.metro)]);
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      isStopping = true;
      metro.kill('SIGTERM');
    });
  }
  metro.on('exit', (exitCode) => {
    const hasFailed = !isStopping && exitCode !== 0;
    console.log(hasFailed ? '\nMetro stopped unexpectedly. Its output above gives the cause.' : '\nStopped.');
    process.exit(hasFailed ? 1 : 0);
  });
  process.on('exit', () => metro.kill('SIGTERM'));
}

async function waitForMetro(): Promise<void> {
  while (!await fetch(new URL('/status', METRO_URL)).then(response => response.ok, () => false))
    await delay(METRO_POLL_INTERVAL_MS);
}

function printSummary(previewOrigin: string, deviceHost: string, realServerUrl: URL | null): void {
  const serverLines = realServerUrl
    ? [`Indigo server   ${realServerUrl.origin}`, '', `In the preview, enter host localhost and port ${PORTS.proxy} with your own secret.`]
    : [
        `Mock server     http://${deviceHost}:${PORTS.mock} (the address for a phone or simulator)`,
        '',
        'Test login for the preview',
        '  Host             localhost',
        `  Port             ${PORTS.proxy}`,
        `  API key          ${TEST_SECRET}`,
        `  Default page ID  ${PAGE_IDS.hallway}`,
        `  Variable IDs     page ${VARIABLE_IDS.page}, brightness ${VARIABLE_IDS.brightness}, sound ${VARIABLE_IDS.sound}`,
      ];
  const lines = [
    `Preview         ${previewOrigin}`,
    `App alone       ${previewOrigin}/?deviceFrame=none`,
    `Metro           http://${deviceHost}:${PORTS.metro}`,
    ...serverLines,
    '',
    'Press Ctrl-C to stop.',
  ];
  console.log(`\nSconce is running.\n\n${lines.map(line => line && `  ${line}`).join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ?? false;
  const deviceHost = isLan ? getLanAddress() : 'localhost';
  const realServerUrl = getRealServerUrl();
  await assertPortsAvailable([
    { port: PORTS.preview, serverName: 'preview' },
    { port: PORTS.proxy, serverName: 'preview proxy' },
    { port: PORTS.metro, serverName: 'Metro' },
    ...realServerUrl ? [] : [{ port: PORTS.mock, serverName: 'mock server' }, { port: PORTS.camera, serverName: 'mock camera site' }],
  ]);

  startMetro(isLan);
  const metroStarted = waitForMetro();
  // A device needs only Metro and the mock server, so the preview and its proxy stay on loopback even with --lan.
  const { previewOrigin } = await startPreviewServers({
    appHost: createMetroAppHost(METRO_URL, metroStarted),
    upstream: realServerUrl ?? await startMockServer({ host: isLan ? '0.0.0.0' : '127.0.0.1', port: PORTS.mock, cameraPort: PORTS.camera }),
    previewPort: PORTS.preview,
    proxyPort: PORTS.proxy,
  });
  printSummary(previewOrigin, deviceHost, realServerUrl);

  // Requesting the bundle starts its build before a browser does. Metro prints a build error itself.
  await metroStarted;
  if (await fetch(new URL(METRO_BUNDLE_PATH, METRO_URL), { method: 'HEAD' }).then(response => response.ok, () => false))
    console.log(`\nThe preview is built: ${previewOrigin}\n`);
}

startDevelopment().catch((error: unknown) => {
  console.error(`\n${getErrorMessage(error)}\n`);
  process.exit(1);
});
