import type { Exchange } from './exchange';
import { getRequestId, runCommand } from '../state/run-command';
import { readJsonBody, sendError, sendJson } from './exchange';

export async function serveApi(exchange: Exchange): Promise<void> {
  const { request, response, url, state } = exchange;
  const route = `${request.method} ${url.pathname}`;

  if (route === 'GET /v2/api/indigo.variables') {
    return sendJson(response, state.variables.list());
  }
  if (route === 'POST /v2/api/command') {
    const command = await readJsonBody(request);
    const error = runCommand(command, state.variables);
    return error ? sendJson(response, error, 400) : sendJson(response, { success: true, id: getRequestId(command) });
  }
  const variable = state.variables.find(Number(route.match(/^GET \/v2\/api\/indigo\.variables\/(\d+)$/)?.[1]));
  return variable ? sendJson(response, variable) : sendError(exchange, 404);
}
