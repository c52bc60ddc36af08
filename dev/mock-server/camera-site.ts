import type { IncomingMessage, ServerResponse } from 'node:http';
import type { CameraName } from './pages/page-types';
import type { RequestRecord } from './state/server-state';
import { renderCameraSvg } from './artwork/camera-frames';
import { CAMERA_NAMES, CAMERA_SCENES } from './artwork/camera-scenes';
import { createRequestRecord, parseRequestUrl, repeatWhileOpen, sendError, sendHtml, trackWhileOpen } from './http/exchange';
import { BoundedLog } from './state/bounded-log';

const FRAME_INTERVAL_MS = 200;

function renderLiveFrame(camera: CameraName): string {
  return renderCameraSvg(camera, { time: new Date(), isLive: true });
}

function renderCameraPage(camera: CameraName): string {
  return `<!DOCTYPE html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${CAMERA_SCENES[camera].title} live</title>
<style>html,body,main,svg{display:block;width:100%;height:100%;margin:0;overflow:hidden;background:#0c0f14}</style>
<main>${renderLiveFrame(camera)}</main>
<script>
new EventSource('/${camera}/stream').onmessage = (event) => {
  document.querySelector('main').innerHTML = JSON.parse(event.data);
};
</script>
</html>`;
}

/** A third-party camera site. It is a separate origin, so nothing that it receives may hold the secret. */
export class CameraSite {
  readonly requestLog = new BoundedLog<RequestRecord>();
  /** HTML by path, added by tests. */
  readonly files = new Map<string, string>();
  private readonly streams: Record<CameraName, Set<ServerResponse>> = { porch: new Set(), driveway: new Set() };

  getOpenStreamCount(camera?: CameraName): number {
    return (camera ? [camera] : CAMERA_NAMES).reduce((count, name) => count + this.streams[name].size, 0);
  }

  handleRequest(request: IncomingMessage, response: ServerResponse): void {
    this.requestLog.append(createRequestRecord(request));
    const url = parseRequestUrl(request);
    const file = this.files.get(url.pathname);
    const camera = CAMERA_NAMES.find(name => url.pathname === `/${name}` || url.pathname === `/${name}/stream`);
    if (file !== undefined) {
      sendHtml(response, file);
    }
    else if (!camera) {
      sendError({ response, url }, 404);
    }
    else if (url.pathname.endsWith('/stream')) {
      this.serveStream(camera, response);
    }
    else {
      sendHtml(response, renderCameraPage(camera));
    }
  }

  private serveStream(camera: CameraName, response: ServerResponse): void {
    // A sandboxed frame has an opaque origin, which makes its own stream a cross-origin request.
    response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store', 'Access-Control-Allow-Origin': '*' });
    trackWhileOpen(response, this.streams[camera]);
    repeatWhileOpen(response, FRAME_INTERVAL_MS, () => {
      if (!response.writableNeedDrain) {
        response.write(`data: ${JSON.stringify(renderLiveFrame(camera))}\n\n`);
      }
    });
  }
}
