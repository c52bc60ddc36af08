import type { DeviceStore } from '../state/device-store';
import type { VariableStore } from '../state/variable-store';
import type { ControlPage, PageElement, TextStyle } from './page-types';
import type { UrlContext } from './page-urls';
import type { BrowserAction } from './resolve-client-action';
import { createHash } from 'node:crypto';
import { escapeHtml } from './escape-html';
import { buildImageUrl, buildRefreshingImageUrl, expandUrl } from './page-urls';
import { resolveClientAction } from './resolve-client-action';

export type RenderContext = UrlContext & { page: ControlPage; devices: DeviceStore; variables: VariableStore };

type RenderedElement = {
  html: string;
  isPressable: boolean;
  hasServerAction: boolean;
  action?: BrowserAction;
  popupTitle?: string;
  refresh?: { url: string; intervalMs: number };
};

/** What a page polls for. `version` changes when any element does. */
export type PageState = { version: string; elements: RenderedElement[] };

const REFRESH_INTERVAL_MS = 2000;
const FRAME_STYLE = 'display:block;width:100%;height:100%;border:0;border-radius:20px';

function renderImage(url: string, element: PageElement, style = ''): string {
  const { width, height } = element.rect;
  return `<img src="${escapeHtml(url)}" alt="${escapeHtml(element.name)}" width="${width}" height="${height}"${style}>`;
}

function renderText(text: string, height: number, style: TextStyle = {}): string {
  const { size = 16, weight = 400, color = '#f2f4f8', align = 'left' } = style;
  const css = `font-size:${size}px;font-weight:${weight};line-height:${height}px;color:${color};text-align:${align}`;
  return `<span style="${css}">${escapeHtml(text)}</span>`;
}

function getBoundValue(binding: { variableId?: number; deviceId?: number }, context: RenderContext): string {
  if (binding.variableId !== undefined) {
    return context.variables.find(binding.variableId)?.value ?? '';
  }
  return binding.deviceId === undefined ? '' : String(context.devices.get(binding.deviceId).level ?? '');
}

function renderContent(element: PageElement, index: number, context: RenderContext): string {
  switch (element.kind) {
    case 'image':
      return renderImage(buildImageUrl(element.image, context), element);
    case 'deviceState': {
      const image = context.devices.get(element.deviceId).isOn ? element.onImage : element.offImage;
      return renderImage(buildImageUrl(image, context), element);
    }
    case 'refreshingImage':
      return renderImage(buildRefreshingImageUrl(context.page.id, index, context), element, ' style="border-radius:20px"');
    case 'text':
      return renderText(element.text.replace('{value}', () => getBoundValue(element, context)), element.rect.height, element.style);
    case 'frame':
      return `<iframe src="${escapeHtml(expandUrl(element.url, context))}" title="${escapeHtml(element.name)}" style="${FRAME_STYLE}"></iframe>`;
    case 'html':
      return expandUrl(element.html, context);
  }
}

function getRefreshSchedule(element: PageElement, index: number, context: RenderContext): RenderedElement['refresh'] {
  if (element.kind !== 'refreshingImage' || context.markup.refreshingImage === 'mjpeg') {
    return undefined;
  }
  return {
    url: buildRefreshingImageUrl(context.page.id, index, context),
    intervalMs: REFRESH_INTERVAL_MS,
  };
}

function renderElement(element: PageElement, index: number, context: RenderContext): RenderedElement {
  const { clientAction, rect } = element;
  const action = clientAction && resolveClientAction(clientAction, context);
  const hasServerAction = (element.serverActions?.length ?? 0) > 0;
  const isPressable = hasServerAction || action !== undefined;
  const hasInlineHandler = isPressable && context.markup.pressHandlers === 'inline';
  const anchor = action?.method === 'anchor' || action?.method === 'anchorBlank' ? action : undefined;
  const box = `position:absolute;left:${rect.x}px;top:${rect.y}px;width:${rect.width}px;height:${rect.height}px`;

  const attributes = [
    context.markup.elementIdentity === 'id' && `id="${escapeHtml(element.id ?? `element${index}`)}"`,
    anchor && `href="${escapeHtml(anchor.url)}"`,
    anchor?.method === 'anchorBlank' && 'target="_blank"',
    hasInlineHandler && `onclick="pressElement(${index}, event)"`,
    `style="${box}${hasInlineHandler ? ';cursor:pointer' : ''}"`,
  ].filter(Boolean).join(' ');
  const tagName = anchor ? 'a' : 'div';

  return {
    html: `<${tagName} ${attributes}>${renderContent(element, index, context)}</${tagName}>`,
    isPressable,
    hasServerAction,
    action,
    popupTitle: clientAction?.kind === 'popup' ? context.devices.get(clientAction.deviceId).name : undefined,
    refresh: getRefreshSchedule(element, index, context),
  };
}

export function renderPageState(context: RenderContext): PageState {
  const elements = context.page.elements.map((element, index) => renderElement(element, index, context));
  return { version: createHash('sha1').update(JSON.stringify(elements)).digest('hex'), elements };
}
