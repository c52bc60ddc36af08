import type { Rect, Size } from '../pages/page-types';
import { COLORS, createSvg, drawCard, drawIcon, drawText } from './svg';

type TileLabels = { title: string; status: string };

/** `illustration` is SVG in the tile's coordinates. */
type TileContent = TileLabels & { icon: string; illustration?: string };

const SHEEN_GRADIENT = '<linearGradient id="sheen" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".45"/>'
  + '<stop offset="1" stop-color="#fff" stop-opacity="0"/></linearGradient>';

function drawTileLabels(rect: Rect, { title, status }: TileLabels, isOnAccent = false): string {
  const [x, bottom] = [rect.x + 20, rect.y + rect.height];
  return drawText(title, { x, y: bottom - 43, size: 19, weight: 600, color: isOnAccent ? COLORS.ink : COLORS.text })
    + drawText(status, { x, y: bottom - 20, size: 15, color: isOnAccent ? '#3a3a3c' : COLORS.mutedText });
}

function drawIconBadge(rect: Rect, icon: string, colors: { badge: string; icon: string }): string {
  const [x, y] = [rect.x + 42, rect.y + 42];
  return `<circle cx="${x}" cy="${y}" r="24" fill="${colors.badge}"/>${drawIcon(icon, { x, y, size: 26, color: colors.icon })}`;
}

/** A device's tile. With an `accent` it shows the on state. */
export function renderDeviceTile(size: Size, content: TileContent, accent?: string): string {
  const rect = { ...size, x: 0, y: 0 };
  const card = accent ? SHEEN_GRADIENT + drawCard(rect, accent) + drawCard(rect, 'url(#sheen)') : drawCard(rect);
  const badgeColors = accent ? { badge: COLORS.ink, icon: accent } : { badge: COLORS.control, icon: COLORS.mutedText };
  return createSvg(size, [
    card,
    content.illustration,
    drawIconBadge(rect, content.icon, badgeColors),
    drawTileLabels(rect, content, accent !== undefined),
  ].join(''));
}

/** A tile that is part of a page's background. Without an `icon`, it leaves room for an animated one. */
export function drawStatusTile(rect: Rect, content: TileLabels & { icon?: string; color?: string }): string {
  const badge = content.icon ? drawIconBadge(rect, content.icon, { badge: COLORS.control, icon: content.color ?? COLORS.text }) : '';
  return drawCard(rect) + badge + drawTileLabels(rect, content);
}

export type ButtonStyle = { icon: string; label?: string; color?: string; isSelected?: boolean };

const LABEL_SIZE = 16;
/** SVG cannot measure text, so the label's width is an estimate. */
const AVERAGE_CHARACTER_WIDTH = LABEL_SIZE * 0.52;

/** A pill with an icon and a label, or a circle with only an icon. */
export function renderButton(size: Size, { icon, label, color = COLORS.mutedText, isSelected = false }: ButtonStyle): string {
  const rect = { ...size, x: 0, y: 0 };
  const y = size.height / 2;
  if (label === undefined) {
    return createSvg(size, drawCard(rect, COLORS.control, y) + drawIcon(icon, { x: size.width / 2, y, size: 28, color: COLORS.text }));
  }
  const left = (size.width - 32 - label.length * AVERAGE_CHARACTER_WIDTH) / 2;
  return createSvg(size, [
    drawCard(rect, isSelected ? COLORS.text : COLORS.card, y),
    drawIcon(icon, { x: left + 11, y, size: 22, color: isSelected ? COLORS.ink : color }),
    drawText(label, { x: left + 32, y: y + 5.5, size: LABEL_SIZE, weight: 600, color: isSelected ? COLORS.ink : COLORS.text }),
  ].join(''));
}

/** The page's background: a glow in the room's color, and the static drawings in `content`. */
export function renderBackground(size: Size, glowColor: string, content: string): string {
  return createSvg(size, `<radialGradient id="glow" cx=".2" cy="0" r=".8"><stop stop-color="${glowColor}" stop-opacity=".16"/>`
    + `<stop offset="1" stop-color="${glowColor}" stop-opacity="0"/></radialGradient>`
    + `<rect width="100%" height="100%" fill="${COLORS.page}"/><rect width="100%" height="100%" fill="url(#glow)"/>${content}`);
}
