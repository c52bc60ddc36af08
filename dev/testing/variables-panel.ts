import type { TestSetup } from './test-context';
import type { VariableRole } from '@/features/variables/variable-roles';
import type { ControllerContext } from '@/stores/controller';
import { createConnectionController } from '@/features/connection/connection-controller';
import { createVariablesController } from '@/features/variables/variables-controller';
import { MAX_BACKOFF_DELAY_MS } from '@/lib/backoff';
import { combineSubscriptions, createSignal } from '@/lib/signal';
import { createCredentialLoader } from '@/stores/credentials';
import { createStores } from '@/stores/stores';
import { FAKE_VARIABLE_IDS, FakeIndigo } from '../fakes/fake-indigo';
import { advanceTimers } from './advance-timers';
import { createTestContext } from './test-context';

export const INPUT_BINDINGS = { pageVarId: FAKE_VARIABLE_IDS.page, brightnessVarId: FAKE_VARIABLE_IDS.brightness, soundVarId: FAKE_VARIABLE_IDS.sound };
export const STATUS_BINDINGS = { batteryVarId: FAKE_VARIABLE_IDS.battery, currentPageVarId: FAKE_VARIABLE_IDS.currentPage };
const LAST_KNOWN_SOUND_ID = 12;

export function createServerWithValues(values: Partial<Record<VariableRole, string>>): FakeIndigo {
  const server = new FakeIndigo();
  for (const [role, value] of Object.entries(values))
    server.pushVariable({ variableId: FAKE_VARIABLE_IDS[role as VariableRole], value });
  return server;
}

async function startControllers(context: ControllerContext, server: FakeIndigo) {
  const { stores, platform } = context;
  const pushedPageExits = createSignal<number>();
  const actions = { showPage: jest.fn<void, [number]>(), playSound: jest.fn<void, [number]>(), speakText: jest.fn<void, [string]>() };
  const connection = createConnectionController(context);
  const controller = createVariablesController(context, {
    ...actions,
    variableFeed: connection.variableFeed,
    onPushedPageLeft: pushedPageExits.subscribe,
    hasSound: soundId => soundId <= LAST_KNOWN_SOUND_ID,
  });
  const stop = combineSubscriptions([createCredentialLoader(context).start(), controller.start(), connection.start()]);
  await advanceTimers();

  return {
    ...actions,
    stores,
    server,
    controller,
    stop,
    getServerValue: (role: VariableRole) => server.variables.get(FAKE_VARIABLE_IDS[role])?.value,
    getVariableEvents: () => stores.eventLog.getState().events.filter(event => event.variableId !== undefined),
    pushValue: async (role: VariableRole, value: string) => {
      server.pushVariable({ variableId: FAKE_VARIABLE_IDS[role], value });
      await advanceTimers();
    },
    leavePushedPage: async (pageId: number) => {
      pushedPageExits.emit(pageId);
      await advanceTimers();
    },
    /** Stops the server, runs `duringOutage`, and waits until the panel has reconnected. */
    runOutage: async (duringOutage?: () => unknown) => {
      server.stop();
      await advanceTimers();
      await duringOutage?.();
      server.start();
      await advanceTimers(MAX_BACKOFF_DELAY_MS);
    },
    relaunch: () => {
      stop();
      return startControllers({ stores: createStores(platform.storage), platform }, server);
    },
  };
}

/** Runs the variables controller on a real connection to `FakeIndigo`, with its three inputs bound. It needs fake timers. */
export async function startVariablesPanel(setup: TestSetup = {}) {
  const settings = { ...setup.settings, variables: { ...INPUT_BINDINGS, ...setup.settings?.variables } };
  const { device, server, ...context } = await createTestContext({ ...setup, settings });
  return { ...await startControllers(context, server), device };
}
