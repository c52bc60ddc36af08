import type { Buffer } from 'node:buffer';
import type { Markup, MarkupOption } from './markup';
import type { CameraName, ControlPage, Rect } from './pages/page-types';
import type { Device } from './state/device-store';
import type { HttpFault, PageFault } from './state/faults';
import type { ActionRecord, FeedName, RequestRecord, SocketMessageRecord } from './state/server-state';
import type { Variable, VariableInput } from './state/variable-store';

export type MockServerOptions = {
  /** The default of both ports is 0, an ephemeral port. */
  port?: number;
  cameraPort?: number;
  /** The address to listen on. The default is 127.0.0.1. */
  host?: string;
  markup?: MarkupOption;
  /** Delays each HTTP response and socket handshake, but no socket message. */
  latencyMs?: number;
};

/** Methods that change or get an object throw when its ID is unknown, except `getVariable`. */
export type ContentControls = {
  /** Sets the value. As in Indigo, an unchanged value sends no patch. */
  pushVariable: (update: { variableId: number; value: string }) => void;
  getVariable: (variableId: number) => Variable | undefined;
  getVariables: () => Variable[];
  addVariable: (variable: VariableInput) => void;
  addVariables: (variables: VariableInput[]) => void;
  renameVariable: (variableId: number, name: string) => void;
  deleteVariable: (variableId: number) => void;
  /** Turns Remote Display off or on. */
  setVariableHidden: (variableId: number, isHidden: boolean) => void;

  /** Replaces a page that has the same ID. */
  addPage: (page: ControlPage) => void;
  addPages: (pages: ControlPage[]) => void;
  deletePage: (pageId: number) => void;
  /** A hidden page is missing from the page feed, and still loads. */
  setPageHidden: (pageId: number, isHidden: boolean) => void;
  /** Returns the element's rectangle in the page's design coordinates. */
  getElementRect: (pageId: number, elementName: string) => Rect;

  getDevice: (deviceId: number) => Device;
  updateDevice: (deviceId: number, changes: Partial<Pick<Device, 'isOn' | 'level'>>) => void;

  /** `body` is a PNG, a GIF, or an SVG string. The name and the URL stay, and the ETag changes. */
  replaceImage: (name: string, body: Buffer | string) => void;
  /** Serves `html` at a `path` under /public/ or /static/. */
  setOwnerFile: (path: string, html: string) => void;
  /** Serves `html` at `path` on the camera origin. */
  setCameraFile: (path: string, html: string) => void;
};

export type FaultControls = {
  /** Revokes the current secret, with its sessions and sockets. */
  setSecret: (secret: string) => void;
  setLatency: (latencyMs: number) => void;
  /** While silent, connections stay open and new ones are accepted, but nothing is answered or sent. */
  setSilent: (isSilent: boolean) => void;
  /** Open sockets stay. A new socket is dropped after its handshake on 401, and refused on any other status. */
  setHttpFault: (fault: HttpFault | null) => void;
  setPageFault: (pageId: number, fault: PageFault | null) => void;
  /** Ends the silence, the HTTP fault and the page faults. */
  clearFaults: () => void;
  /** Cuts every socket without a close frame (code 1006). */
  dropSockets: () => void;
  /** Sends a text or binary frame unchanged. The default feed is the variable feed. */
  sendRaw: (data: string | Uint8Array, feed?: FeedName) => void;
};

/** Each log keeps its latest 2,000 entries, oldest first. */
export type Observations = {
  /** HTTP requests and socket handshakes. */
  getRequests: () => RequestRecord[];
  getCameraRequests: () => RequestRecord[];
  /** One entry for each tap that reached the server. */
  getActions: () => ActionRecord[];
  /** The `elementName` of each entry of `getActions`. */
  getTappedNames: () => string[];
  /** Messages that clients sent. */
  getSocketMessages: () => SocketMessageRecord[];
  clearLogs: () => void;
  getOpenSocketCount: (feed?: FeedName) => number;
  /** Counts the MJPEG streams of refreshing images. */
  getOpenStreamCount: () => number;
  getOpenLongPollCount: () => number;
  getOpenCameraStreamCount: (camera?: CameraName) => number;
};

export type MockServer = ContentControls & FaultControls & Observations & {
  port: number;
  origin: string;
  cameraOrigin: string;
  /** Returns the control page's URL, with the current secret as `api-key`. */
  getPageUrl: (pageId: number) => string;
  getMarkup: () => Markup;
  /** Reload open pages afterwards: their script keeps the markup that it was served with. */
  setMarkup: (markup: MarkupOption) => void;
  isRunning: () => boolean;
  /** Cuts every connection and frees the port. The camera site keeps running. */
  stop: () => Promise<void>;
  /** Stops if running, then listens on the same port. Sessions are lost; all other state is kept. */
  restart: () => Promise<void>;
  /** Stops the server and the camera site. */
  close: () => Promise<void>;
};
