import type { RenderContext } from './render-elements';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT_FAMILY } from '../artwork/svg';
import { escapeHtml } from './escape-html';
import { getBackgroundColor, getBackgroundImage } from './page-background';
import { buildImageUrl, buildUrl, PATHS } from './page-urls';
import { renderPageState } from './render-elements';

const PAGE_SCRIPT = readFileSync(path.join(__dirname, '../static/control-page.js'), 'utf8');

function renderStyles(context: RenderContext): string {
  const { page, markup } = context;
  const size = `width:${page.width}px;height:${page.height}px`;
  const background = `background-image:url("${buildImageUrl(getBackgroundImage(page), context)}");background-repeat:no-repeat`;
  const pageRule = {
    body: `body{position:relative;${size};${background}}`,
    wrapper: `body>div:first-of-type{position:relative;${size};${background}}`,
    backgroundImage: `body{${background}}`,
  }[markup.pageSize];
  return `body{margin:0;background-color:${getBackgroundColor(page)};font-family:${FONT_FAMILY}}
${pageRule}
a{text-decoration:none}
img,span{display:block}
span{white-space:nowrap}`;
}

export function renderPage(context: RenderContext): string {
  const { page, markup } = context;
  const state = markup.rendering === 'html' ? renderPageState(context) : null;
  const elements = state?.elements.map(element => element.html).join('') ?? '';
  const config = {
    pressHandlers: markup.pressHandlers,
    updates: markup.updates,
    polling: markup.polling,
    popup: markup.popup,
    hasWrapper: markup.pageSize === 'wrapper',
    width: page.width,
    height: page.height,
    stateUrl: buildUrl(PATHS.pageState, { id: page.id }, context),
    actionUrl: buildUrl(PATHS.pageAction, { id: page.id }, context),
    state,
  };
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(page.name)}</title>
<style>${renderStyles(context)}</style>
<script>(function (config) {
${PAGE_SCRIPT}
})(${JSON.stringify(config).replace(/</g, '\\u003c')});</script>
</head>
<body>${config.hasWrapper ? `<div>${elements}</div>` : elements}</body>
</html>`;
}
