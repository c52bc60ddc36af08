import type { MockServer } from '..';
import { VARIABLE_IDS } from '..';
import { fetchPath, setUpServer } from '../testing/set-up-server';

let server: MockServer;
setUpServer(started => server = started);

function postUpdate(objectId: number, value: unknown): Promise<Response> {
  const body = JSON.stringify({ message: 'indigo.variable.updateValue', objectId, parameters: { value } });
  return fetchPath(server, '/v2/api/command', { method: 'POST', body });
}

describe('the HTTP API', () => {
  it('lists the variables without an envelope', async () => {
    const response = await fetchPath(server, '/v2/api/indigo.variables');

    expect(await response.json()).toContainEqual(expect.objectContaining({ class: 'indigo.Variable', id: VARIABLE_IDS.page, value: '' }));
  });

  it('returns one variable by ID', async () => {
    const response = await fetchPath(server, `/v2/api/indigo.variables/${VARIABLE_IDS.houseStatus}`);

    expect(await response.json()).toMatchObject({ name: 'house_status', value: 'home', readOnly: false, remoteDisplay: true });
  });

  it('answers 404 with a JSON error for an unknown variable', async () => {
    const response = await fetchPath(server, '/v2/api/indigo.variables/7');

    expect([response.status, await response.json()]).toEqual([404, { error: 'Not Found', id: null }]);
  });

  it('updates a variable', async () => {
    const response = await postUpdate(VARIABLE_IDS.battery, '80');

    expect(await response.json()).toMatchObject({ success: true });
    expect(server.getVariable(VARIABLE_IDS.battery)?.value).toBe('80');
  });

  it.each([
    ['a value that is not a string', VARIABLE_IDS.battery, 80, 'parameters.value'],
    ['a read-only variable', VARIABLE_IDS.isDaylight, 'true', 'objectId'],
    ['an unknown variable', 7, 'true', 'objectId'],
  ])('refuses an update of %s', async (...[, objectId, value, invalidField]) => {
    const response = await postUpdate(objectId, value);

    expect(response.status).toBe(400);
    expect(await response.json()).toHaveProperty(['validationErrors', invalidField]);
  });

  it('refuses a command that is not JSON', async () => {
    const response = await fetchPath(server, '/v2/api/command', { method: 'POST', body: '{' });

    expect(response.status).toBe(400);
  });
});
