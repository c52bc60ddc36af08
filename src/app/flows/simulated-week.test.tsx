import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { advanceTime, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const OUTAGE_COUNT = 500;
const PAGE_CHANGES_PER_OUTAGE = 4;
const OUTAGE_DURATION_MS = 45_000;
const RECONNECT_DURATION_MS = 30_000;
const PAGE_DURATION_MS = (WEEK_MS / OUTAGE_COUNT - OUTAGE_DURATION_MS - RECONNECT_DURATION_MS) / PAGE_CHANGES_PER_OUTAGE;
const TEST_TIMEOUT_MS = 600_000;

const BOUNDS = { timers: 12, listeners: 10, storeListeners: 70, sockets: 2, players: 8, webViews: 3, storedBytes: 12_000 };

// Counts the live subscriptions of every store.
let mockStoreListenerCount = 0;
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const countSubscriptions = initializer => (set, get, api) => {
    const { subscribe } = api;
    api.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      mockStoreListenerCount++;
      return () => void (mockStoreListenerCount -= Number(unsubscribe()));
    };
    return initializer(set, get, api);
  };
  return { ...zustand, createStore: () => initializer => zustand.createStore(countSubscriptions(initializer)) };
});

it('stays within fixed bounds for a week of schedules, 500 outages and 2,000 page changes', async () => {
  const app = await renderKiosk({
    settings: {
      pages: { allowedPageIds: [102, 103] },
      variables: { pageVarId: FAKE_VARIABLE_IDS.page, soundVarId: FAKE_VARIABLE_IDS.sound },
      statusVariables: { batteryVarId: FAKE_VARIABLE_IDS.battery, currentPageVarId: FAKE_VARIABLE_IDS.currentPage },
      dimming: { enabled: true },
    },
  });
  const { device, server } = app;
  const brightnessLevels = [device.state.brightness];

  function checkResources() {
    const counts = {
      timers: jest.getTimerCount(),
      listeners: device.getListenerCount(),
      storeListeners: mockStoreListenerCount,
      sockets: server.connections.size,
      players: device.services.audio.players.size,
      webViews: app.mountedPages.size,
      storedBytes: [...device.state.storedValues.values()].join('').length,
    };
    expect(Object.entries(counts).filter(([name, count]) => count > BOUNDS[name])).toEqual([]);
    if (device.state.brightness !== brightnessLevels.at(-1))
      brightnessLevels.push(device.state.brightness);
  }

  for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex++) {
    for (let changeIndex = 0; changeIndex < PAGE_CHANGES_PER_OUTAGE; changeIndex++) {
      const pageId = 101 + (outageIndex * PAGE_CHANGES_PER_OUTAGE + changeIndex + 1) % 5;
      await runAndSettle(() => {
        server.pushVariable({ variableId: FAKE_VARIABLE_IDS.page, value: String(pageId) });
        server.pushVariable({ variableId: FAKE_VARIABLE_IDS.sound, value: String(1 + outageIndex % 12) });
      });
      expect(app.getVisiblePageId()).toBe(pageId);
      await advanceTime(PAGE_DURATION_MS);
      checkResources();
    }

    await runAndSettle(() => outageIndex % 2 === 0 ? server.stop() : server.mode = 'silent');
    await advanceTime(OUTAGE_DURATION_MS);
    checkResources();
    server.start();
    // Short steps let React mount the reloaded page before its load times out.
    for (let elapsedMs = 0; elapsedMs < RECONNECT_DURATION_MS; elapsedMs += 10_000)
      await advanceTime(10_000);
  }

  expect(brightnessLevels).toEqual([0.8, ...Array.from({ length: 7 }, () => [0.1, 0.8]).flat()]);
  expect(device.services.audio.playedSounds).toHaveLength(OUTAGE_COUNT * PAGE_CHANGES_PER_OUTAGE);
}, TEST_TIMEOUT_MS);
