import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AppHost } from './app-host';
import type { ControlContext } from './control-api';
import path from 'node:path';
import { CONTROL_PATH } from '../control-protocol';
import { BRIDGE_SCRIPT_PATH } from '../web-view/frame-messages';
import { bundleBrowserScript, getBridgeSource } from './bundle-browser-script';
import { handleControlRequest } from './control-api';
import { sendContent, serveFile } from './serve-file';

/** An empty document on the preview's origin, for writing its storage or hosting a bare iframe. */
export const BLANK_PAGE_PATH = '/preview/blank.html';

const PANEL_DIRECTORY = path.join(__dirname, '../panel');
const IMAGE_DIRECTORY = path.join(__dirname, '../../../assets/images');
const FONT_PATH_PREFIX = '/preview/fonts/';
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));

export async function routePreviewRequest(
  request: IncomingMessage,
  response: ServerResponse,
  context: ControlContext & { appHost: AppHost },
): Promise<void> {
  const { appHost, previewOrigin } = context;
  const { pathname, search, searchParams } = new URL(request.url ?? '/', previewOrigin);

  // The proxy accepts one origin, so a visit to 127.0.0.1 continues on localhost.
  if (`http://${request.headers.host}` !== previewOrigin)
    return void response.writeHead(307, { location: previewOrigin + pathname + search }).end();
  if (pathname.startsWith(FONT_PATH_PREFIX))
    return serveFile(response, FONT_DIRECTORY, pathname.slice(FONT_PATH_PREFIX.length));

  switch (pathname) {
    case '/':
      return searchParams.get('deviceFrame') === 'none'
        ? sendContent(response, '.html', appHost.getDocument())
        : serveFile(response, PANEL_DIRECTORY, 'panel.html');
    case '/preview/panel.css':
      return serveFile(response, PANEL_DIRECTORY, 'panel.css');
    case '/preview/images/logo.png':
      return serveFile(response, IMAGE_DIRECTORY, 'logo.png');
    case '/preview/panel.js':
      return sendContent(response, '.js', bundleBrowserScript('panel/index.tsx'));
    case BRIDGE_SCRIPT_PATH:
      return sendContent(response, '.js', getBridgeSource());
    case BLANK_PAGE_PATH:
      return sendContent(response, '.html', '<!DOCTYPE html><title>Blank</title><link rel="icon" href="data:,">');
    case CONTROL_PATH:
      return handleControlRequest(request, response, context);
    default:
      return appHost.handleRequest(request, response, pathname);
  }
}
