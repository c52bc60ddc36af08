import type { ControlPage, PageElement, ServerAction } from '../pages/page-types';
import type { RenderContext } from '../pages/render-elements';
import type { Exchange } from './exchange';
import { z } from 'zod';
import { renderPageState } from '../pages/render-elements';
import { renderPage } from '../pages/render-page';
import { runServerAction } from '../state/run-server-action';
import { ensureSession } from './authentication';
import { readJsonBody, runAfterDelay, sendError, sendHtml, sendJson, trackWhileOpen } from './exchange';

const LONG_POLL_TIMEOUT_MS = 25_000;
/** A burst of variable updates costs a long poll one render in this period. */
const LONG_POLL_DEBOUNCE_MS = 20;

const tapSchema = z.object({ index: z.number().int(), command: z.enum(['press', 'turnOn', 'turnOff']) });

function findRequestedPage({ url, state }: Exchange): ControlPage | undefined {
  return state.pages.find(Number(url.searchParams.get('id')));
}

function createRenderContext({ url, state, cameraOrigin }: Exchange, page: ControlPage): RenderContext {
  const { markup, devices, variables } = state;
  const apiKey = markup.subrequestAuth === 'apiKey' ? url.searchParams.get('api-key') : null;
  return { page, markup, devices, variables, apiKey, cameraOrigin };
}

function sendControlPage(exchange: Exchange): void {
  const { response, state } = exchange;
  const page = findRequestedPage(exchange);
  if (page) {
    if (state.markup.subrequestAuth === 'cookie') {
      ensureSession(exchange);
    }
    sendHtml(response, renderPage(createRenderContext(exchange, page)));
  }
  else if (state.markup.unknownPage === 'emptyPage') {
    sendHtml(response, '<!DOCTYPE html><html><head><title></title></head><body></body></html>');
  }
  else {
    sendError(exchange, state.markup.unknownPage === 'notFound' ? 404 : 500);
  }
}

export function serveControlPage(exchange: Exchange): void {
  const { response, url, state } = exchange;
  const fault = state.faults.pageFaults.get(Number(url.searchParams.get('id')));
  switch (fault?.kind) {
    case undefined:
      return sendControlPage(exchange);
    case 'status':
      return sendError(exchange, fault.status);
    case 'redirect':
      response.writeHead(302, { Location: fault.url }).end();
      return;
    case 'stall':
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' });
      response.write('<!DOCTYPE html><html><head>');
  }
}

function holdLongPoll({ response, state }: Exchange, sendIfChanged: () => boolean): void {
  let debounceTimer: NodeJS.Timeout | undefined;
  const runIfPending = (task: () => void) => state.faults.runWhenResponsive(() => {
    if (!response.writableEnded) {
      task();
    }
  });
  const scheduleCheck = () => {
    debounceTimer ??= setTimeout(() => {
      debounceTimer = undefined;
      runIfPending(sendIfChanged);
    }, LONG_POLL_DEBOUNCE_MS);
  };
  const unsubscribeFunctions = [state.devices.subscribe(scheduleCheck), state.variables.subscribe(scheduleCheck)];
  trackWhileOpen(response, state.longPolls);
  runAfterDelay(response, LONG_POLL_TIMEOUT_MS, () => runIfPending(() => response.writeHead(204).end()));
  response.on('close', () => {
    clearTimeout(debounceTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  });
}

/** Answers 204 while the page is at the requested `version`. With `wait`, it first waits for a change. */
export function servePageState(exchange: Exchange): void {
  const { response, url } = exchange;
  const page = findRequestedPage(exchange);
  if (!page) {
    return sendError(exchange, 404);
  }
  const context = createRenderContext(exchange, page);
  const sendIfChanged = () => {
    const pageState = renderPageState(context);
    const hasChanged = pageState.version !== url.searchParams.get('version');
    if (hasChanged) {
      sendJson(response, pageState);
    }
    return hasChanged;
  };
  if (sendIfChanged()) {
    return;
  }
  if (url.searchParams.has('wait')) {
    holdLongPoll(exchange, sendIfChanged);
  }
  else {
    response.writeHead(204, { 'Cache-Control': 'no-store' }).end();
  }
}

function getTapActions(element: PageElement, command: z.infer<typeof tapSchema>['command']): ServerAction[] {
  if (command === 'press') {
    return element.serverActions ?? [];
  }
  return element.clientAction?.kind === 'popup' ? [{ kind: command, deviceId: element.clientAction.deviceId }] : [];
}

export async function servePageAction(exchange: Exchange): Promise<void> {
  const { request, response, state } = exchange;
  const tap = tapSchema.safeParse(await readJsonBody(request)).data;
  const page = findRequestedPage(exchange);
  const element = tap && page?.elements[tap.index];
  if (!tap || !page || !element) {
    return sendError(exchange, 400);
  }
  const actions = getTapActions(element, tap.command);
  state.actionLog.append({ at: Date.now(), pageId: page.id, elementName: element.name, actions });
  actions.forEach(action => runServerAction(action, state));
  response.writeHead(204).end();
}
