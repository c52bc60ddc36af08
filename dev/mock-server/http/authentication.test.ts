import type { MockServer } from '..';
import { PAGE_IDS, TEST_SECRET } from '..';
import { fetchPath, setUpServer } from '../testing/set-up-server';

const PAGE_PATH = `/web/controlpage.html?id=${PAGE_IDS.hallway}`;
const IMAGE_PATH = '/web/images/Hallway%20background.svg';

let server: MockServer;
setUpServer(started => server = started);

async function getStatus(path: string, headers: Record<string, string> = {}): Promise<number> {
  return (await fetchPath(server, path, { headers })).status;
}

async function openSession(): Promise<Record<string, string>> {
  server.setMarkup({ subrequestAuth: 'cookie' });
  const response = await fetchPath(server, PAGE_PATH);
  return { Cookie: response.headers.get('set-cookie')?.split(';')[0] ?? '' };
}

describe('authentication', () => {
  it('accepts the secret as a bearer token', async () => {
    expect(await getStatus(PAGE_PATH, { Authorization: `Bearer ${TEST_SECRET}` })).toBe(200);
  });

  it('accepts a URL-encoded secret as api-key', async () => {
    server.setSecret('a b&c+d');

    expect(await getStatus(`${PAGE_PATH}&api-key=a%20b%26c%2Bd`)).toBe(200);
  });

  it.each([PAGE_PATH, IMAGE_PATH, '/', '/index.html', '/static/energy.html', '/v2/api/indigo.variables'])('answers 401 for %s without credentials', async (path) => {
    expect(await getStatus(path)).toBe(401);
  });

  it('serves /public/ without credentials', async () => {
    expect(await getStatus('/public/energy.html')).toBe(200);
  });

  it('refuses a revoked secret', async () => {
    server.setSecret('replacement');

    expect(await getStatus(`${PAGE_PATH}&api-key=${TEST_SECRET}`)).toBe(401);
  });

  it('accepts the session cookie for the images of a page', async () => {
    expect(await getStatus(IMAGE_PATH, await openSession())).toBe(200);
  });

  it('refuses a wrong secret despite a session', async () => {
    expect(await getStatus(`${PAGE_PATH}&api-key=wrong`, await openSession())).toBe(401);
  });

  it('refuses the session cookie for the API', async () => {
    expect(await getStatus('/v2/api/indigo.variables', await openSession())).toBe(401);
  });

  it('loses its sessions in a restart', async () => {
    const headers = await openSession();
    await server.restart();

    expect(await getStatus(IMAGE_PATH, headers)).toBe(401);
  });
});
