import type { IncomingMessage, ServerResponse } from 'node:http';
import type { MockServer } from '../../mock-server';
import type { ServerCommand, ServerStatus } from '../control-protocol';
import { json } from 'node:stream/consumers';
import { serverCommandSchema } from '../control-protocol';
import { sendContent } from './serve-file';

export type ControlContext = {
  mock: MockServer | null;
  upstreamUrl: URL;
  previewOrigin: string;
  proxyPort: number;
};

function getServerStatus({ mock, upstreamUrl, proxyPort }: ControlContext): ServerStatus {
  return {
    proxyPort,
    upstreamHost: upstreamUrl.host,
    mock: mock && {
      isRunning: mock.isRunning(),
      variableValues: Object.fromEntries(mock.getVariables().map(({ id, value }) => [id, value])),
    },
  };
}

async function runCommand(mock: MockServer, command: ServerCommand): Promise<void> {
  if (command.type === 'setVariable')
    mock.pushVariable(command);
  else
    await mock[command.type]();
}

export async function handleControlRequest(request: IncomingMessage, response: ServerResponse, context: ControlContext): Promise<void> {
  if (request.method === 'POST') {
    if (request.headers.origin !== context.previewOrigin || !context.mock) {
      response.writeHead(403).end();
      return;
    }
    await runCommand(context.mock, serverCommandSchema.parse(await json(request)));
  }
  sendContent(response, '.json', JSON.stringify(getServerStatus(context)));
}
