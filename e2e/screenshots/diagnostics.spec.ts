import type { Page } from '@playwright/test';
import type { EventDetails, SocketEvent } from '@/stores/event-log';
import { PAGE_IDS, VARIABLE_IDS } from '../../dev/mock-server';
import { describeScreenSizes, expect, test } from '../support';
import { disableTimersAtLaunch } from './disable-timers';

const MINUTE_MS = 60_000;

function createEvent(ageMinutes: number, details: EventDetails, count = 1): SocketEvent {
  const at = Date.now() - ageMinutes * MINUTE_MS;
  return { ...details, at, firstAt: at - (count - 1) * MINUTE_MS, count };
}

/** Replaces the stored log before each launch, since its days and failures cannot be produced within a test. */
async function storeEvents(page: Page, events: SocketEvent[]): Promise<void> {
  await page.addInitScript((text) => {
    if (window === window.top)
      localStorage.setItem('storage:events', text);
  }, JSON.stringify({ formatVersion: 1, state: { events } }));
}

describeScreenSizes(() => {
  test('event log', async ({ app, page, captureScreen }) => {
    await app.openKiosk();
    await storeEvents(page, [
      createEvent(2, { code: 'pageLinkBlocked', pageId: PAGE_IDS.garage }, 3),
      createEvent(9, { code: 'variableUpdate', variableId: VARIABLE_IDS.sound, value: 'SPEECH: The washing machine has finished' }),
      createEvent(14, { code: 'valueIgnored', variableId: VARIABLE_IDS.brightness, value: 'dim' }),
      createEvent(1440, { code: 'reconnectAttempt' }, 12),
      createEvent(1452, { code: 'heartbeatTimeout' }),
      createEvent(1500, { code: 'linkBlocked', value: `https://weather.example/forecast/${'0123456789'.repeat(8)}` }),
      createEvent(4400, { code: 'pageLoadFailed', pageId: PAGE_IDS.energy, value: '503' }),
    ]);
    await app.relaunch();
    await app.waitForPage();
    await app.openSettings('Diagnostics');
    await captureScreen('diagnostics');

    await page.getByRole('button', { name: 'Allow this page' }).click();
    await captureScreen('diagnostics-page-allowed');
    await page.getByText('The last 50 events').scrollIntoViewIfNeeded();
    await captureScreen('diagnostics-earlier-days');
  });

  test('empty event log', async ({ app, page, mock, captureScreen }) => {
    mock.setSilent(true);
    // The log stays empty only until a request succeeds or times out.
    await disableTimersAtLaunch(page, 5000);
    await app.launchConfigured();
    await expect(page.getByTestId('hidden-page-view')).toBeAttached();
    await app.openSettings('Diagnostics');
    await expect(page.getByText('Nothing has happened yet')).toBeVisible();
    await captureScreen('diagnostics-empty');
  });
});
