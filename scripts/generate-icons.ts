import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../e2e/support/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const INK_COLOR = '#1B1B1B';
const ACCENT_COLOR = '#A3E635';

type IconOptions = { size: number; background: 'none' | 'square' | 'rounded'; markScale: number; color: string };

const ICONS: Record<string, IconOptions> = {
  'icon': { size: 1024, background: 'square', markScale: 1, color: ACCENT_COLOR },
  'logo': { size: 384, background: 'rounded', markScale: 1, color: ACCENT_COLOR },
  // Android masks an adaptive icon to its central 66%.
  'adaptive-icon': { size: 1024, background: 'none', markScale: 0.62, color: ACCENT_COLOR },
  'monochrome-icon': { size: 1024, background: 'none', markScale: 0.62, color: '#FFFFFF' },
  'splash-icon': { size: 1024, background: 'none', markScale: 0.7, color: ACCENT_COLOR },
};

/** The rim keeps the white thumb visible on a white card. */
const SLIDER_THUMB_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="104" height="104" viewBox="-13 -13 26 26">
  <circle r="12.25" fill="#FFFFFF" stroke="#B8BCC4" stroke-width="1.5"/>
</svg>`;

/** Draws a wall panel that casts light up and down. */
function createIconSvg({ size, background, markScale, color }: IconOptions): string {
  const lightBeam = '<path d="M-15 -16 L-31 -44 H31 L15 -16 Z" fill="url(#light)"/>';
  const backdrop = `<rect x="-50" y="-50" width="100" height="100" rx="${background === 'rounded' ? 23 : 0}" fill="${INK_COLOR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <linearGradient id="light" x1="0" y1="1" x2="0" y2="0">
      <stop stop-color="${color}" stop-opacity="0.8"/>
      <stop offset="0.55" stop-color="${color}" stop-opacity="0.22"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </linearGradient>
    ${background === 'none' ? '' : backdrop}
    <g transform="scale(${markScale})">
      ${lightBeam}
      <g transform="scale(1 -1)">${lightBeam}</g>
      <rect x="-20" y="-13" width="40" height="26" rx="6" fill="${color}"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(createIconSvg(options));
    // The App Store rejects an icon with transparency.
    await page.locator('svg').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: options.background !== 'square' });
  }
  await page.setContent(SLIDER_THUMB_SVG);
  await page.locator('svg').screenshot({ path: path.join(OUTPUT_DIRECTORY, 'slider-thumb.png'), omitBackground: true });
  await browser.close();
}

void generateIcons();
