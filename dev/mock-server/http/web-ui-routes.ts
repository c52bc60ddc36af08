import type { Exchange } from './exchange';
import { FONT_FAMILY } from '../artwork/svg';
import { escapeHtml } from '../pages/escape-html';
import { PATHS } from '../pages/page-urls';
import { runServerAction } from '../state/run-server-action';
import { ensureSession } from './authentication';
import { sendError, sendHtml } from './exchange';

function sendList(exchange: Exchange, title: string, rows: string[]): void {
  ensureSession(exchange);
  sendHtml(exchange.response, `<!DOCTYPE html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
body{max-width:640px;margin:32px auto;padding:0 16px;font-family:${FONT_FAMILY};background:#f3f4f8;color:#1c2030}
ul{padding:0;border-radius:12px;background:#fff}
li{display:flex;justify-content:space-between;align-items:center;height:48px;padding:0 16px;border-bottom:1px solid #f3f4f8}
a{color:#3b3fb6}
button{width:88px;height:32px;border:0;border-radius:8px;background:#3b3fb6;color:#fff;font:inherit}
</style>
<nav><a href="/index.html">Devices</a> · <a href="${PATHS.pageList}">Pages</a></nav>
<h1>${title}</h1>
<ul>${rows.map(row => `<li>${row}</li>`).join('')}</ul>
</html>`);
}

export function serveDeviceList(exchange: Exchange): void {
  sendList(exchange, 'All devices', exchange.state.devices.list().map(device =>
    `${escapeHtml(device.name)}<form method="post" action="${PATHS.deviceToggle}?id=${device.id}"><button>Turn ${device.isOn ? 'off' : 'on'}</button></form>`));
}

export function servePageList(exchange: Exchange): void {
  sendList(exchange, 'Control pages', exchange.state.pages.list().filter(page => page.remoteDisplay).map(page =>
    `<a href="${PATHS.controlPage}?id=${page.id}">${escapeHtml(page.name)}</a>`));
}

export function serveDeviceToggle(exchange: Exchange): void {
  const { response, url, state } = exchange;
  const device = state.devices.find(Number(url.searchParams.get('id')));
  if (!device) {
    return sendError(exchange, 404);
  }
  runServerAction({ kind: 'toggle', deviceId: device.id }, state);
  response.writeHead(303, { Location: '/index.html' }).end();
}

export function serveOwnerFile(exchange: Exchange): void {
  const html = exchange.state.ownerFiles.get(exchange.url.pathname);
  return html === undefined ? sendError(exchange, 404) : sendHtml(exchange.response, html);
}
