import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { z } from 'zod';
import { FAKE_SERVER } from '../dev/fakes/fake-indigo';
import { TEST_SECRET } from '../dev/mock-server/test-login';

// Exports the iOS and Android release bundles, and fails when either holds a test login or development code.

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(?:dev|e2e|bench|scripts)\/|\.test\.tsx?$|\/react-native-web\//;

const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...PLATFORMS.flatMap(platform => ['--platform', platform])],
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bundle = readFileSync(bundlePath);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));

  // These two show that the searches below can find a string and a source path at all.
  assert.ok(bundle.includes('Back to kiosk'), `The ${platform} bundle lacks the app's text.`);
  assert.ok(sources.includes('/src/platform/native-platform.ts'), `The ${platform} bundle lacks the native adapters.`);

  assert.ok(![TEST_SECRET, FAKE_SERVER.secret].some(secret => bundle.includes(secret)), `The ${platform} bundle holds a test login.`);
  assert.deepEqual(sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)), [], `The ${platform} bundle holds development code.`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, with no test login or development code`);
}
