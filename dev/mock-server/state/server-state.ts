import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import type { Markup, MarkupOption } from '../markup';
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
  markup: Markup;
  latencyMs: number;

  readonly variables = new ObjectStore<Variable>('variable', DEMO_VARIABLES.map(createVariable));
  readonly devices = new ObjectStore<Device>('device', DEMO_DEVICES);
  readonly pages = new ObjectStore<StoredPage>('page', DEMO_PAGES.map(page => ({ ...page, remoteDisplay: true })));
  readonly images = new ImageStore();
  /** HTML by path, under /public/ and /static/. */
  readonly ownerFiles = new Map(Object.entries(PUBLIC_FILES));
  readonly sessionIds = new Set<string>();
  readonly faults = new Faults();

  readonly requestLog = new BoundedLog<RequestRecord>();
  readonly actionLog = new BoundedLog<ActionRecord>();
  readonly socketMessageLog = new BoundedLog<SocketMessageRecord>();
  readonly imageStreams = new Set<ServerResponse>();
  readonly longPolls = new Set<ServerResponse>();

  constructor({ markup, latencyMs = 0 }: InitialSettings) {
    this.markup = resolveMarkup(markup);
    this.latencyMs = latencyMs;
    DEMO_PAGES.forEach(page => this.images.addPageImages(page));
  }

  clearLogs(): void {
    this.requestLog.clear();
    this.actionLog.clear();
    this.socketMessageLog.clear();
  }
}
