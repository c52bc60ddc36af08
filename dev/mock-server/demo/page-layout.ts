import type { ControlPage, PageElement, Rect, Size } from '../pages/page-types';
import type { Widget } from './widgets';
import { mdiDoor, mdiGarageVariant, mdiHomeVariant, mdiLightningBolt, mdiSofa, mdiWeatherNightPartlyCloudy } from '@mdi/js';
import { COLORS, drawIcon, drawText } from '../artwork/svg';
import { renderBackground } from '../artwork/tiles';
import { PAGE_IDS, VARIABLE_IDS } from '../demo-ids';
import { createButton } from './widgets';

export const TABLET_SIZE: Size = { width: 1024, height: 704 };

const MARGIN = 28;
const GAP = 16;
const GRID_TOP = 112;
const CELL: Size = { width: 230, height: 148 };

const TABS = [
  { name: 'Hallway', pageId: PAGE_IDS.hallway, icon: mdiHomeVariant },
  { name: 'Living room', pageId: PAGE_IDS.livingRoom, icon: mdiSofa },
  { name: 'Garage', pageId: PAGE_IDS.garage, icon: mdiGarageVariant },
  { name: 'Front door', pageId: PAGE_IDS.frontDoor, icon: mdiDoor },
  { name: 'Energy', pageId: PAGE_IDS.energy, icon: mdiLightningBolt },
];

/** Returns a cell of the tablet pages' grid of 4 columns and 3 rows. */
export function getCell(column: number, row: number, { columnSpan = 1, rowSpan = 1 } = {}): Rect {
  return {
    x: MARGIN + column * (CELL.width + GAP),
    y: GRID_TOP + row * (CELL.height + GAP),
    width: columnSpan * (CELL.width + GAP) - GAP,
    height: rowSpan * (CELL.height + GAP) - GAP,
  };
}

export function createTabs(currentPageId: number): PageElement[] {
  return TABS.map(({ name, pageId, icon }, index) => createButton(name, { x: MARGIN + index * 196, y: 616, width: 184, height: 60 }, {
    icon,
    isSelected: pageId === currentPageId,
    clientAction: pageId === currentPageId ? undefined : { kind: 'advance', pageId },
  }));
}

function createHeading(title: string, subtitle: string): Widget {
  return {
    background: drawText(subtitle, { x: MARGIN, y: 88, size: 15, color: COLORS.mutedText }),
    elements: [{ kind: 'text', name: 'Title', text: title, rect: { x: MARGIN, y: 24, width: 220, height: 44 }, style: { size: 34, weight: 700 } }],
  };
}

function createWeather(pageWidth: number): Widget {
  const right = pageWidth - MARGIN;
  return {
    background: drawIcon(mdiWeatherNightPartlyCloudy, { x: right - 86, y: 46, size: 34, color: COLORS.blue })
      + drawText('Outside', { x: right, y: 88, size: 15, color: COLORS.mutedText, anchor: 'end' }),
    elements: [{
      kind: 'text',
      name: 'Outdoor temperature',
      text: '{value}°',
      variableId: VARIABLE_IDS.outdoorTemperature,
      rect: { x: right - 64, y: 24, width: 64, height: 44 },
      style: { size: 34, align: 'right' },
    }],
  };
}

type PageDefinition = {
  id: number;
  name: string;
  subtitle: string;
  glowColor: string;
  size?: Size;
  hasWeather?: boolean;
  parts: (Widget | PageElement)[];
};

/** Builds a page from a header and `parts`. */
export function composePage({ id, name, subtitle, glowColor, size = TABLET_SIZE, hasWeather = true, parts }: PageDefinition): ControlPage {
  const widgets = [createHeading(name, subtitle), ...(hasWeather ? [createWeather(size.width)] : []), ...parts]
    .map(part => 'elements' in part ? part : { elements: [part], background: '' });
  const background = widgets.map(widget => widget.background).join('');
  return {
    id,
    name,
    ...size,
    backgroundColor: COLORS.page,
    backgroundImage: { name: `${name} background.svg`, render: () => renderBackground(size, glowColor, background) },
    elements: widgets.flatMap(widget => widget.elements),
  };
}
