import type { CameraName } from '../pages/page-types';
import type { Exchange } from './exchange';
import { renderCameraPng, renderCameraSvg } from '../artwork/camera-frames';
import { PATHS } from '../pages/page-urls';
import { repeatWhileOpen, sendError, trackWhileOpen } from './exchange';

const STREAM_FRAME_INTERVAL_MS = 500;
const STREAM_BOUNDARY = 'frame';

export function serveImage(exchange: Exchange): void {
  const { request, response, url, state } = exchange;
  const file = state.images.find(decodeURIComponent(url.pathname.slice(PATHS.images.length)));
  if (!file) {
    return sendError(exchange, 404);
  }
  const headers = { 'Cache-Control': 'private, max-age=86400', 'ETag': file.etag };
  if (request.headers['if-none-match'] === file.etag) {
    response.writeHead(304, headers).end();
  }
  else {
    response.writeHead(200, { ...headers, 'Content-Type': file.contentType }).end(file.body);
  }
}

function findRequestedCamera({ url, state }: Exchange): CameraName | undefined {
  const element = state.pages.find(Number(url.searchParams.get('page')))?.elements[Number(url.searchParams.get('index'))];
  return element?.kind === 'refreshingImage' ? element.camera : undefined;
}

export function serveRefreshingImage(exchange: Exchange): void {
  const camera = findRequestedCamera(exchange);
  if (!camera) {
    return sendError(exchange, 404);
  }
  exchange.response
    .writeHead(200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'no-store' })
    .end(renderCameraSvg(camera, { time: new Date(), isLive: false }));
}

/** MJPEG's multipart framing. The parts are PNG, which browsers treat the same way. */
export function serveImageStream(exchange: Exchange): void {
  const { response, state } = exchange;
  const camera = findRequestedCamera(exchange);
  if (!camera) {
    return sendError(exchange, 404);
  }
  response.writeHead(200, { 'Content-Type': `multipart/x-mixed-replace; boundary=${STREAM_BOUNDARY}`, 'Cache-Control': 'no-store' });
  response.write(`--${STREAM_BOUNDARY}\r\n`);
  trackWhileOpen(response, state.imageStreams);
  let frameIndex = 0;
  const partHeader = 'Content-Type: image/png\r\n\r\n';
  response.write(partHeader);
  repeatWhileOpen(response, STREAM_FRAME_INTERVAL_MS, () => {
    if (!state.faults.isSilent && !response.writableNeedDrain) {
      // A browser paints a part only when the header of the next one has arrived.
      response.write(renderCameraPng(camera, frameIndex++));
      response.write(`\r\n--${STREAM_BOUNDARY}\r\n${partHeader}`);
    }
  });
}
