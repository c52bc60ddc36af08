import type { IndigoVariable, VariableFeed } from '@/lib/indigo/variable-feed';
import type { Controller } from '@/stores/controller';
import type { Stores } from '@/stores/stores';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { combineSubscriptions } from '@/lib/signal';

export type VariableLookup = { status: 'offline' } | { status: 'missing' } | { status: 'found'; variable: IndigoVariable };

export type ServerVariables = Controller & {
  findVariable: (variableId: number) => VariableLookup;
  /** Returns whether the value was sent. A read-only variable is logged. */
  writeVariable: (variableId: number, value: string) => boolean;
};

/**
 * Gives access to the feed's variables only while they are current: from the configured server's list until the connection ends.
 * Acting on an earlier connection's values could clear a command that was set during the outage.
 */
export function createServerVariables(stores: Stores, feed: VariableFeed): ServerVariables {
  let listedOrigin: string | null = null;
  const getConfiguredOrigin = () => getServerOrigin(stores.settings.getState().server);

  function findVariable(variableId: number): VariableLookup {
    if (listedOrigin !== getConfiguredOrigin())
      return { status: 'offline' };
    const variable = feed.getVariable(variableId);
    return variable ? { status: 'found', variable } : { status: 'missing' };
  }

  function writeVariable(variableId: number, value: string): boolean {
    const lookup = findVariable(variableId);
    if (lookup.status !== 'found')
      return false;
    if (lookup.variable.readOnly) {
      stores.logEvent({ code: 'variableWriteFailed', variableId });
      return false;
    }
    return feed.writeVariable(variableId, value);
  }

  return {
    findVariable,
    writeVariable,
    start: () => combineSubscriptions([
      feed.onEvent((event) => {
        if (event.type === 'list')
          listedOrigin = getConfiguredOrigin();
      }),
      stores.session.subscribe(session => session.connectionState, (connectionState) => {
        if (connectionState !== 'connected')
          listedOrigin = null;
      }),
    ]),
  };
}
