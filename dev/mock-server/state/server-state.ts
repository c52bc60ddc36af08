import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import type { MarkupOption } from '../markup';
import type { ControlPage, ServerAction } from '../pages/page-types';
import type { Device } from './device-store';
import type { Variable } from './variable-store';
import { DEMO_DEVICES, DEMO_VARIABLES } from '../demo/demo-objects';
import { DEMO_PAGES } from '../demo/demo-pages';
import { PUBLIC_FILES } from '../demo/public-files';
import { resolveMarkup } from '../markup';
import { TEST_SECRET } from '../test-login';
import { BoundedLog } from './bounded-log';
import { Faults } from './faults';
import { ImageStore } from './image-store';
import { ObjectStore } from './object-store';
import { createVariable } from './variable-store';

export type FeedName = 'variable-feed' | 'page-feed';

export type StoredPage = ControlPage & { remoteDisplay: boolean };

export type RequestRecord = {
  at: number;
  method: string;
  /** The path and the query, as sent. */
  url: string;
  path: string;
  headers: IncomingHttpHeaders;
  referrer: string | undefined;
};

export type ActionRecord = { at: number; pageId: number; elementName: string; actions: ServerAction[] };

export type SocketMessageRecord = { at: number; feed: FeedName; text: string };

type InitialSettings = { markup?: MarkupOption; latencyMs?: number };

export class ServerState {
  secret = TEST_SECRET;
  markup = resolveMarkup();
  latencyMs = 0;

  readonly variables = new ObjectStore<Variable>('variable');
  readonly devices = new ObjectStore<Device>('device');
  readonly pages = new ObjectStore<StoredPage>('page');
  readonly images = new ImageStore();
  /** HTML by path, under /public/ and /static/. */
  readonly ownerFiles = new Map<string, string>();
  readonly sessionIds = new Set<string>();
  readonly faults = new Faults();

  readonly requestLog = new BoundedLog<RequestRecord>();
  readonly actionLog = new BoundedLog<ActionRecord>();
  readonly socketMessageLog = new BoundedLog<SocketMessageRecord>();

  readonly imageStreams = new Set<ServerResponse>();
  readonly longPolls = new Set<ServerResponse>();

  constructor(private readonly initialSettings: InitialSettings) {
    this.reset();
  }

  clearLogs(): void {
    this.requestLog.clear();
    this.actionLog.clear();
    this.socketMessageLog.clear();
  }

  reset(): void {
    this.faults.clear();
    this.secret = TEST_SECRET;
    this.markup = resolveMarkup(this.initialSettings.markup);
    this.latencyMs = this.initialSettings.latencyMs ?? 0;
    this.variables.reset(DEMO_VARIABLES.map(createVariable));
    this.devices.reset(DEMO_DEVICES);
    this.pages.reset(DEMO_PAGES.map(page => ({ ...page, remoteDisplay: true })));
    this.images.clear();
    DEMO_PAGES.forEach(page => this.images.addPageImages(page));
    this.ownerFiles.clear();
    Object.entries(PUBLIC_FILES).forEach(([path, html]) => this.ownerFiles.set(path, html));
    this.sessionIds.clear();
    this.clearLogs();
  }
}
