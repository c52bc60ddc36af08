import type { MockServer } from '..';
import type { PageState } from '../pages/render-elements';
import { DEVICE_IDS, getDemoPage, PAGE_IDS, VARIABLE_IDS } from '..';
import { fetchPageHtml, fetchPath, setUpServer } from '../testing/set-up-server';
import { waitUntil } from '../testing/wait-until';

const STATE_PATH = `/web/controlpage/state?id=${PAGE_IDS.hallway}`;

let server: MockServer;
setUpServer(started => server = started);

function tapElement(pageId: number, elementName: string, command = 'press'): Promise<Response> {
  const index = getDemoPage(pageId).elements.findIndex(({ name }) => name === elementName);
  return fetchPath(server, `/web/controlpage/action?id=${pageId}`, { method: 'POST', body: JSON.stringify({ index, command }) });
}

async function fetchVersion(): Promise<string> {
  return (await (await fetchPath(server, STATE_PATH)).json() as PageState).version;
}

describe('a tap', () => {
  it('toggles a light', async () => {
    await tapElement(PAGE_IDS.hallway, 'Porch light');

    expect(server.getDevice(DEVICE_IDS.porchLight).isOn).toBe(true);
  });

  it('changes the setpoint that the page shows', async () => {
    await tapElement(PAGE_IDS.hallway, 'Warmer');

    expect(await fetchPageHtml(server, PAGE_IDS.hallway)).toContain('>21.5°<');
  });

  it('in a popup switches the device of that popup', async () => {
    await tapElement(PAGE_IDS.links, 'Popup controls', 'turnOn');

    expect(server.getDevice(DEVICE_IDS.tableLamp).isOn).toBe(true);
  });

  it('is logged once, however many actions it runs', async () => {
    await tapElement(PAGE_IDS.livingRoom, 'All off');

    expect(server.getActions()).toMatchObject([{ pageId: PAGE_IDS.livingRoom, elementName: 'All off' }]);
  });

  it('on an unknown element is refused', async () => {
    expect((await tapElement(PAGE_IDS.hallway, 'Unknown')).status).toBe(400);
  });
});

describe('polling', () => {
  it('answers 204 while the page is unchanged', async () => {
    const version = await fetchVersion();
    server.pushVariable({ variableId: VARIABLE_IDS.sound, value: '3' });

    expect((await fetchPath(server, `${STATE_PATH}&version=${version}`)).status).toBe(204);
  });

  it('holds a long poll until the page changes', async () => {
    const response = fetchPath(server, `${STATE_PATH}&version=${await fetchVersion()}&wait=1`);
    await waitUntil(() => server.getOpenLongPollCount() === 1);
    server.pushVariable({ variableId: VARIABLE_IDS.outdoorTemperature, value: '-3' });

    expect(await (await response).text()).toContain('>-3°<');
  });
});

describe('an unknown page ID', () => {
  it.each([['notFound', 404], ['serverError', 500], ['emptyPage', 200]] as const)('under %s gives status %i', async (unknownPage, expectedStatus) => {
    server.setMarkup({ unknownPage });

    expect((await fetch(server.getPageUrl(999))).status).toBe(expectedStatus);
  });

  it('includes a deleted page', async () => {
    server.deletePage(PAGE_IDS.garage);

    expect((await fetch(server.getPageUrl(PAGE_IDS.garage))).status).toBe(404);
  });

  it('does not include a hidden page', async () => {
    server.setPageHidden(PAGE_IDS.garage, true);

    expect(await fetchPageHtml(server, PAGE_IDS.garage)).toContain('<title>Garage</title>');
  });
});

describe('the device-control UI', () => {
  it('toggles a device through its form', async () => {
    const html = await (await fetchPath(server, '/index.html')).text();
    await fetchPath(server, html.match(/Porch light<form method="post" action="([^"]+)"/)?.[1] ?? '', { method: 'POST' });

    expect(server.getDevice(DEVICE_IDS.porchLight).isOn).toBe(true);
  });
});
