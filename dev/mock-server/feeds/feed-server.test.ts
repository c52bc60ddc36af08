import type { MockServer } from '..';
import { Buffer } from 'node:buffer';
import { generatePages, generateVariables, PAGE_IDS, VARIABLE_IDS } from '..';
import { connectFeed } from '../testing/feed-client';
import { setUpServer } from '../testing/set-up-server';

const VARIABLE_REFRESH = { id: 'r1', message: 'refresh', objectType: 'indigo.Variable' };
const PAGE_REFRESH = { id: 'r1', message: 'refresh', objectType: 'indigo.ControlPage' };

let server: MockServer;
setUpServer(started => server = started);

describe('the variable feed', () => {
  it('sends nothing before the reply to a refresh', async () => {
    const client = await connectFeed(server);
    client.send(VARIABLE_REFRESH);

    expect(await client.readMessage()).toEqual({ ...VARIABLE_REFRESH, list: server.getVariables() });
  });

  it('refreshes one variable', async () => {
    const client = await connectFeed(server);
    client.send({ ...VARIABLE_REFRESH, objectId: VARIABLE_IDS.page });

    expect(await client.readMessage()).toEqual({ ...VARIABLE_REFRESH, objectDict: server.getVariable(VARIABLE_IDS.page) });
  });

  it('does not answer a refresh of a missing variable', async () => {
    const client = await connectFeed(server);
    client.send({ ...VARIABLE_REFRESH, objectId: 7 });
    client.send({ ...VARIABLE_REFRESH, id: 'r2' });

    expect(await client.readMessage()).toMatchObject({ id: 'r2' });
  });

  it('sends a patch for a pushed value', async () => {
    const client = await connectFeed(server);
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });

    expect(await client.readMessage()).toEqual({
      message: 'patch',
      objectType: 'indigo.Variable',
      objectId: VARIABLE_IDS.page,
      patch: [['change', 'value', ['', '102']]],
    });
  });

  it('sends no patch for an unchanged value', async () => {
    const client = await connectFeed(server);
    server.pushVariable({ variableId: VARIABLE_IDS.houseStatus, value: 'home' });
    client.send(VARIABLE_REFRESH);

    expect(await client.readMessage()).toMatchObject({ message: 'refresh' });
  });

  it('answers a successful command only with its patch', async () => {
    const client = await connectFeed(server);
    client.send({ message: 'indigo.variable.updateValue', objectId: VARIABLE_IDS.battery, parameters: { value: '80' } });
    client.send(VARIABLE_REFRESH);

    expect([await client.readMessage(), await client.readMessage()]).toMatchObject([{ message: 'patch' }, { message: 'refresh' }]);
  });

  it('answers an unknown message with an error', async () => {
    const client = await connectFeed(server);
    client.send({ id: 'c1', message: 'unknown' });

    expect(await client.readMessage()).toMatchObject({ id: 'c1', error: expect.any(String) });
  });

  it('sends delete when a variable is hidden', async () => {
    const client = await connectFeed(server);
    server.setVariableHidden(VARIABLE_IDS.page, true);

    expect(await client.readMessage()).toEqual({ message: 'delete', objectType: 'indigo.Variable', objectId: VARIABLE_IDS.page });
  });

  it('sends add, and no patch before it, when a hidden variable changes and returns', async () => {
    server.setVariableHidden(VARIABLE_IDS.page, true);
    const client = await connectFeed(server);
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
    server.setVariableHidden(VARIABLE_IDS.page, false);

    expect(await client.readMessage()).toMatchObject({ message: 'add', objectDict: { id: VARIABLE_IDS.page, value: '102' } });
  });

  it('lists 5,000 generated variables', async () => {
    const expectedCount = server.getVariables().length + 5000;
    server.addVariables(generateVariables(5000));
    const client = await connectFeed(server);
    client.send(VARIABLE_REFRESH);

    expect(await client.readMessage()).toHaveProperty('list.length', expectedCount);
  });

  it('opens for a wrong secret, then drops with no message', async () => {
    const client = await connectFeed(server, 'variable-feed', 'wrong');
    client.send(VARIABLE_REFRESH);

    expect([await client.closeCode, client.messages]).toEqual([1006, []]);
  });

  it.each([['malformed text', '{'], ['binary data', Buffer.from([1, 2])], ['1 MB', 'x'.repeat(2 ** 20)]])('delivers %s unchanged', async (_name, data) => {
    const client = await connectFeed(server);
    server.sendRaw(data);

    expect(await client.readMessage()).toEqual(data);
  });
});

describe('the page feed', () => {
  async function fetchPageList(): Promise<object[]> {
    const client = await connectFeed(server, 'page-feed');
    client.send(PAGE_REFRESH);
    return (await client.readMessage() as { list: object[] }).list;
  }

  it('lists the name and size of each page', async () => {
    expect(await fetchPageList()).toContainEqual(expect.objectContaining({ id: PAGE_IDS.hallway, name: 'Hallway', width: 1024, height: 704 }));
  });

  it('omits the size in that variant', async () => {
    server.setMarkup({ pageFeedSize: 'omitted' });

    expect((await fetchPageList())[0]).not.toHaveProperty('width');
  });

  it('omits a hidden page', async () => {
    server.setPageHidden(PAGE_IDS.garage, true);

    expect(await fetchPageList()).not.toContainEqual(expect.objectContaining({ id: PAGE_IDS.garage }));
  });

  it('announces an added page', async () => {
    const client = await connectFeed(server, 'page-feed');
    server.addPages(generatePages(1));

    expect(await client.readMessage()).toMatchObject({ message: 'add', objectType: 'indigo.ControlPage', objectDict: { name: 'Attic 1' } });
  });

  it('carries no variable update', async () => {
    const client = await connectFeed(server, 'page-feed');
    server.pushVariable({ variableId: VARIABLE_IDS.page, value: '102' });
    client.send(PAGE_REFRESH);

    expect(await client.readMessage()).toMatchObject(PAGE_REFRESH);
  });
});
