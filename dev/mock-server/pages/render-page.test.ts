import type { Markup, MockServer } from '..';
import { MARKUP_PRESET_NAMES, PAGE_IDS, TEST_SECRET, VARIABLE_IDS } from '..';
import { fetchPageHtml, setUpServer } from '../testing/set-up-server';

let server: MockServer;
setUpServer(started => server = started);

/** Returns the hallway's document without its script. */
async function fetchMarkup(markup: Parameters<MockServer['setMarkup']>[0]): Promise<string> {
  server.setMarkup(markup);
  return (await fetchPageHtml(server, PAGE_IDS.hallway)).replace(/<script>.*<\/script>/s, '');
}

describe('page markup', () => {
  it.each<[Partial<Markup>, RegExp]>([
    [{ links: 'anchor' }, /<a [^>]*href="\/web\/controlpage\.html\?id=102/],
    [{ links: 'anchorBlank' }, /<a [^>]*target="_blank"/],
    [{ elementIdentity: 'id' }, /id="btnLight"/],
    [{ pressHandlers: 'inline' }, /onclick=/],
    [{ pageSize: 'body' }, /body\{[^}]*width:1024px;height:704px/],
    [{ pageSize: 'wrapper' }, /div:first-of-type\{[^}]*width:1024px;height:704px/],
    [{ rendering: 'script' }, /<body><\/body>/],
    [{ subrequestAuth: 'apiKey' }, new RegExp(`Ceiling%20light%20230x148\\+on\\.svg\\?api-key=${TEST_SECRET}`)],
    [{ refreshingImage: 'refreshUrl' }, /<img src="[^"]*refresh/],
  ])('under %j matches %s', async (markup, pattern) => {
    expect(await fetchMarkup(markup)).toMatch(pattern);
  });

  it.each<[Partial<Markup>, RegExp]>([
    [{ links: 'locationHref' }, /<a /],
    [{ elementIdentity: 'none' }, / id="/],
    [{ pressHandlers: 'perElement' }, /onclick|cursor/],
    [{ pageSize: 'backgroundImage' }, /1024/],
    [{ subrequestAuth: 'cookie' }, new RegExp(TEST_SECRET)],
    [{ refreshingImage: 'changingQuery' }, /refresh/],
    [{ refreshingImage: 'mjpeg' }, /refresh/],
  ])('under %j does not match %s', async (markup, pattern) => {
    expect(await fetchMarkup(markup)).not.toMatch(pattern);
  });

  it.each(MARKUP_PRESET_NAMES)('has no class or data attribute in the %s preset', async (presetName) => {
    expect(await fetchMarkup(presetName)).not.toMatch(/ (?:class|data-[\w-]+)=/);
  });

  it('links to the camera origin without the secret', async () => {
    expect(await fetchMarkup('default')).toContain(`href="${server.cameraOrigin}/porch"`);
  });

  it('escapes a variable value', async () => {
    server.pushVariable({ variableId: VARIABLE_IDS.outdoorTemperature, value: '<b>' });

    expect(await fetchMarkup('default')).toContain('&#60;b&#62;°');
  });
});
