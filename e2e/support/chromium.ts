import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_EXECUTABLE_PATHS = ['Chromium', 'Google Chrome'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`);

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...EXECUTABLE_NAMES.flatMap(name => PATH.split(path.delimiter).map(directory => path.join(directory, name))), ...MACOS_EXECUTABLE_PATHS];
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (executablePath)
    return executablePath;
  throw new Error(CHROMIUM_PATH
    ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`
    : 'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-component-update', '--autoplay-policy=no-user-gesture-required'],
  };
}
