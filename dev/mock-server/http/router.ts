import type { Exchange } from './exchange';
import { PATHS } from '../pages/page-urls';
import { serveApi } from './api-routes';
import { hasValidSecret, isAuthenticated } from './authentication';
import { createRequestRecord, runAfterDelay, sendError } from './exchange';
import { serveImage, serveImageStream, serveRefreshingImage } from './image-routes';
import { serveControlPage, servePageAction, servePageState } from './page-routes';
import { serveDeviceList, serveDeviceToggle, serveOwnerFile, servePageList } from './web-ui-routes';

type Route = (exchange: Exchange) => void | Promise<void>;

const WEB_ROUTES: Record<string, Route> = {
  'GET /': serveDeviceList,
  'GET /index.html': serveDeviceList,
  [`POST ${PATHS.deviceToggle}`]: serveDeviceToggle,
  [`GET ${PATHS.pageList}`]: servePageList,
  [`GET ${PATHS.controlPage}`]: serveControlPage,
  [`GET ${PATHS.pageState}`]: servePageState,
  [`POST ${PATHS.pageAction}`]: servePageAction,
  [`GET ${PATHS.refreshingImage}`]: serveRefreshingImage,
  [`GET ${PATHS.neutralImage}`]: serveRefreshingImage,
  [`GET ${PATHS.imageStream}`]: serveImageStream,
};

async function routeRequest(exchange: Exchange): Promise<void> {
  const { request, url: { pathname }, state } = exchange;
  const injectedStatus = state.faults.getInjectedStatus(pathname);
  if (injectedStatus !== undefined) {
    return sendError(exchange, injectedStatus);
  }
  if (pathname.startsWith('/public/')) {
    return serveOwnerFile(exchange);
  }
  if (pathname.startsWith('/v2/api/')) {
    return hasValidSecret(request, state) ? serveApi(exchange) : sendError(exchange, 401);
  }
  if (!isAuthenticated(exchange)) {
    return sendError(exchange, 401);
  }
  if (pathname.startsWith('/static/')) {
    return serveOwnerFile(exchange);
  }
  if (pathname.startsWith(PATHS.images)) {
    return serveImage(exchange);
  }
  const route = WEB_ROUTES[`${request.method} ${pathname}`];
  return route ? route(exchange) : sendError(exchange, 404);
}

export function handleRequest(exchange: Exchange): void {
  const { request, response, state } = exchange;
  state.requestLog.append(createRequestRecord(request));
  runAfterDelay(response, state.latencyMs, () => state.faults.runWhenResponsive(() => {
    if (request.socket.destroyed) {
      return;
    }
    routeRequest(exchange).catch((error: unknown) => {
      if (response.headersSent) {
        response.destroy();
      }
      else {
        response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
      }
    });
  }));
}
