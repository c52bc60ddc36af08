import type { Rect, Size } from '../pages/page-types';
import { escapeHtml } from '../pages/escape-html';

export const FONT_FAMILY = '-apple-system,Roboto,Helvetica,Arial,sans-serif';

export const COLORS = {
  page: '#0c0f14',
  card: '#1a1f28',
  control: '#2a313d',
  text: '#f2f4f8',
  mutedText: '#9aa4b5',
  ink: '#14171d',
  amber: '#ffc857',
  green: '#6fe0a8',
  blue: '#7cc4ff',
  violet: '#bba6ff',
  coral: '#ff9770',
} as const;

type Point = { x: number; y: number };

type TextOptions = Point & { size: number; color?: string; weight?: number; anchor?: 'start' | 'middle' | 'end' };

export function createSvg({ width, height }: Size, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" `
    + `preserveAspectRatio="xMidYMid slice" font-family="${FONT_FAMILY}">${content}</svg>`;
}

/** `y` is the baseline. */
export function drawText(text: string, { x, y, size, color = COLORS.text, weight = 400, anchor = 'start' }: TextOptions): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

/** Draws a Material Design icon, centered on `x` and `y`. */
export function drawIcon(iconPath: string, { x, y, size, color }: Point & { size: number; color: string }): string {
  return `<path d="${iconPath}" fill="${color}" transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})"/>`;
}

export function drawCard({ x, y, width, height }: Rect, fill: string = COLORS.card, radius = 20): string {
  return `<rect x="${x + 0.5}" y="${y + 0.5}" width="${width - 1}" height="${height - 1}" rx="${radius}" fill="${fill}" stroke="#fff" stroke-opacity=".06"/>`;
}
