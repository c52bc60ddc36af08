import type { FakeDevice } from '../fakes/fake-device';
import type { TestSetup } from './test-context';
import type { TestPage } from './test-web-view';
import type { Point } from '@/lib/page-bridge/geometry';
import type { TimePickerProps } from '@/platform/platform-services';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Platform, TextInput } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '@/app/app';
import { createStores } from '@/stores/stores';
import { createFakeDevice } from '../fakes/fake-device';
import { FAKE_VARIABLE_IDS, FakeIndigo } from '../fakes/fake-indigo';
import { createTestContext } from './test-context';
import { createTestWebView } from './test-web-view';

export const TABLET_SIZE = { width: 1180, height: 820 };

/** Advances the fake timers, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a push from the server, and settles what follows from it. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

export function setWindowSize(size: { width: number; height: number }): void {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

/** Sends a touch-down to the app's touch observer. */
export async function touchScreen(point: Point = { x: 100, y: 300 }, layer: 'kiosk' | 'overlay' = 'kiosk'): Promise<void> {
  const { handlers } = getByGestureTestId(`${layer}-touches`);
  await runAndSettle(() => handlers.onTouchesDown({ changedTouches: [point] }, { fail: () => {} }));
}

export async function tapCorner(tapCount: number): Promise<void> {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++)
    await touchScreen({ x: Dimensions.get('window').width - 20, y: 20 });
}

export async function openSettings(sectionTitle?: string): Promise<void> {
  await tapCorner(5);
  if (sectionTitle)
    await pressButton(sectionTitle);
}

/** Returns null unless the section list of Settings is on the screen. */
export function querySettings() {
  return screen.queryByRole('button', { name: 'Back to kiosk' });
}

/** Replaces the native time picker: change its text to "HH:mm". */
function TestTimePicker({ accessibilityLabel, value, onChange }: TimePickerProps) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** Launches the app on `device`, whose storage may come from an earlier launch. */
export async function launchApp(device: FakeDevice, server: FakeIndigo) {
  const { WebView, mountedPages } = createTestWebView(server);
  device.services.operatingSystem = Platform.OS === 'android' ? 'android' : 'ios';
  const { unmount } = render(<App platform={{ ...device.services, WebView, TimePicker: TestTimePicker }} />);
  await advanceTime();
  await advanceTime();

  /** Reads what the app has persisted, as the next launch would. */
  const readStores = () => createStores(device.services.storage);
  const getEvents = () => readStores().eventLog.getState().events;

  function getVisiblePage(): TestPage | undefined {
    const wrapper = screen.queryByTestId('visible-page-view', { includeHiddenElements: true });
    const source = wrapper && within(wrapper).UNSAFE_getByType(WebView).props.source;
    return [...mountedPages].find(page => page.props.source === source);
  }

  return {
    device,
    server,
    mountedPages,
    getVisiblePage,
    getVisiblePageId: () => getVisiblePage()?.scriptOptions.pageId,
    readStores,
    readSettings: () => readStores().settings.getState(),
    getEvents,
    getEventCodes: () => getEvents().map(event => event.code),
    getPlayedSoundIds: () => device.services.audio.playedSounds.map(sound => sound.id),
    pushValue: (role: keyof typeof FAKE_VARIABLE_IDS, value: string) =>
      runAndSettle(() => server.pushVariable({ variableId: FAKE_VARIABLE_IDS[role], value })),
    /** Ends the app, runs `whileClosed`, and launches it again on the same device. */
    relaunch: async (whileClosed?: () => void) => {
      unmount();
      await advanceTime();
      whileClosed?.();
      return launchApp(device, server);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Launches a fresh install, which starts on the splash screen. */
export function renderFirstRun(server = new FakeIndigo()) {
  return launchApp(createFakeDevice(server), server);
}

/** Launches an app that has completed Setup. */
export async function renderKiosk(setup?: TestSetup) {
  const { device, server } = await createTestContext(setup);
  return launchApp(device, server);
}
