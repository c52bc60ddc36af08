import type { ChildProcess } from 'node:child_process';
import { spawn } from 'node:child_process';
import path from 'node:path';
import process from 'node:process';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

/** Runs the Expo CLI from the repository root, without network access, prompts or telemetry. */
export function spawnExpo(cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
