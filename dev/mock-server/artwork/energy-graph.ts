import type { Size } from '../pages/page-types';
import { COLORS, createSvg, drawText } from './svg';

const GRAPH_SIZE: Size = { width: 722, height: 476 };

const PLOT = { left: 68, right: 694, top: 96, bottom: 424 };
const MAX_KILOWATTS = 4;
const HOURLY_USAGE = [0.4, 0.3, 0.3, 0.3, 0.3, 0.4, 0.9, 1.9, 1.6, 0.8, 0.7, 0.9, 1.3, 0.9, 0.7, 0.8, 1.2, 2.1, 3.1, 2.6, 1.7, 1.3, 0.8, 0.5];

function getX(hour: number): number {
  return PLOT.left + (PLOT.right - PLOT.left) * hour / 24;
}

function getY(kilowatts: number): number {
  return PLOT.bottom - (PLOT.bottom - PLOT.top) * kilowatts / MAX_KILOWATTS;
}

function drawAxes(): string {
  const labelStyle = { size: 13, color: COLORS.mutedText };
  const gridLines = [0, 1, 2, 3, 4].map(kilowatts =>
    `<path d="M${PLOT.left} ${getY(kilowatts)}H${PLOT.right}" stroke="${COLORS.control}"/>${
      drawText(`${kilowatts} kW`, { ...labelStyle, x: PLOT.left - 12, y: getY(kilowatts) + 4, anchor: 'end' })}`);
  const hourLabels = [3, 6, 9, 12, 15, 18, 21].map(hour =>
    drawText(`${String(hour).padStart(2, '0')}:00`, { ...labelStyle, x: getX(hour), y: PLOT.bottom + 26, anchor: 'middle' }));
  return [...gridLines, ...hourLabels].join('');
}

function drawLegendEntry(label: string, x: number, color: string): string {
  return `<circle cx="${x}" cy="41" r="5" fill="${color}"/>${drawText(label, { x: x + 12, y: 46, size: 15, color: COLORS.mutedText })}`;
}

export function renderEnergyGraph(): string {
  const solarPoints = Array.from({ length: 97 }, (_, index) => index / 4)
    .map(hour => `${getX(hour).toFixed(1)},${getY(3.5 * Math.exp(-(((hour - 13) / 3.4) ** 2))).toFixed(1)}`)
    .join(' ');
  const usageBars = HOURLY_USAGE.map((kilowatts, hour) =>
    `<rect x="${getX(hour) + 6}" y="${getY(kilowatts)}" width="14" height="${PLOT.bottom - getY(kilowatts)}" rx="4" fill="${COLORS.blue}"/>`);
  return createSvg(GRAPH_SIZE, [
    drawText('Last 24 hours', { x: 24, y: 48, size: 19, weight: 600 }),
    drawLegendEntry('Used', 560, COLORS.blue),
    drawLegendEntry('Solar', 644, COLORS.amber),
    drawAxes(),
    `<polyline points="${solarPoints}" fill="${COLORS.amber}" fill-opacity=".12" stroke="${COLORS.amber}" stroke-width="2.5"/>`,
    ...usageBars,
  ].join(''));
}
