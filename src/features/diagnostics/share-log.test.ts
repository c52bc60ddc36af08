import type { EventFormatters } from './describe-event';
import { i18n } from '@/lib/i18n';
import { FAKE_SERVER } from '../../../dev/fakes/fake-indigo';
import { createTestContext } from '../../../dev/testing/test-context';
import { shareLog } from './share-log';

const FORMATTERS: EventFormatters = { t: i18n.t, getPageName: () => 'Garage', getVariableName: () => 'panel_page' };

async function getSharedText(context: Awaited<ReturnType<typeof createTestContext>>): Promise<string | undefined> {
  await shareLog(context, FORMATTERS);
  return context.device.state.sharedFiles[0]?.text;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0, 15, 21, 4, 5) });
});

describe('shareLog', () => {
  it('starts with the version, the server and the connection state', async () => {
    const context = await createTestContext();
    context.stores.session.setState({ connectionState: 'reconnecting' });

    expect(await getSharedText(context)).toBe([
      'Sconce 1.0.0 on iOS',
      'Saved: 2030-01-15 21:04:05 (device time)',
      'Server: http://indigo.test:8176',
      'Connection: No answer. Sconce keeps trying.\n',
    ].join('\n'));
  });

  it('lists an event with its local time, identifiers and repeats', async () => {
    const context = await createTestContext();
    context.stores.logEvent({ code: 'pageLinkBlocked', pageId: 103 });
    jest.advanceTimersByTime(60_000);
    context.stores.logEvent({ code: 'pageLinkBlocked', pageId: 103 });

    expect(await getSharedText(context)).toContain([
      '2030-01-15 21:05:05  Link to Garage blocked [pageLinkBlocked pageId=103]',
      '  It wasn’t one of the allowed pages.',
      '  2 times since 2030-01-15 21:04:05',
    ].join('\n'));
  });

  it('masks a secret that was logged before it was loaded', async () => {
    const context = await createTestContext();
    const { credential } = context.stores.credentials.getState();
    context.stores.credentials.setState({ credential: null });
    context.stores.logEvent({ code: 'deviceCallFailed', value: `Invalid value ${FAKE_SERVER.secret}` });
    context.stores.credentials.setState({ credential });

    expect(await getSharedText(context)).toContain('Invalid value ••••\n');
  });

  it('logs the cause when sharing fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.platform.sharing, 'shareFile').mockRejectedValue(new Error('No space left.'));

    expect(await shareLog(context, FORMATTERS)).toBe(false);
    expect(context.stores.eventLog.getState().events).toMatchObject([{ code: 'deviceCallFailed', value: 'No space left.' }]);
  });
});
