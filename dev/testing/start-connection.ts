import type { TestSetup } from './test-context';
import type { VariableFeedEvent } from '@/lib/indigo/variable-feed';
import { createConnectionController } from '@/features/connection/connection-controller';
import { advanceTimers } from './advance-timers';
import { createTestContext } from './test-context';

/** Starts the connection controller alone against the in-memory server. It needs fake timers. */
export async function startConnection(setup?: TestSetup) {
  const context = await createTestContext(setup);
  const { stores, server } = context;
  const controller = createConnectionController(context);
  const feedEvents: VariableFeedEvent[] = [];
  controller.variableFeed.onEvent(event => feedEvents.push(event));
  const stop = controller.start();
  await advanceTimers();

  return {
    ...context,
    controller,
    feedEvents,
    stop,
    getState: () => stores.session.getState().connectionState,
    getEventCodes: () => stores.eventLog.getState().events.map(event => event.code),
    getAttemptCount: () => server.requests.filter(request => request.url.endsWith('/variable-feed')).length,
    touchScreen: () => stores.session.setState(({ lastTouchAt }) => ({ lastTouchAt: lastTouchAt + 1 })),
  };
}

export type TestConnection = Awaited<ReturnType<typeof startConnection>>;
