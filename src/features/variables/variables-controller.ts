import type { InputActions } from './input-handlers';
import type { VariableLookup } from './server-variables';
import type { VariableFeed, VariableFeedEvent } from '@/lib/indigo/variable-feed';
import type { Unsubscribe } from '@/lib/signal';
import type { Controller, ControllerContext } from '@/stores/controller';
import type { Store } from '@/stores/persisted-store';
import type { Settings } from '@/stores/settings-schema';
import { shallow } from 'zustand/shallow';
import { combineSubscriptions } from '@/lib/signal';
import { getSecretToMask } from '@/stores/credentials';
import { createMemoryStore } from '@/stores/persisted-store';
import { createExcerpt } from './create-excerpt';
import { createInputHandlers } from './input-handlers';
import { createServerVariables } from './server-variables';
import { createStatusWriter } from './status-writer';
import { findRole, getBoundVariableIds, getVariableId, INPUT_ROLES, isStatusRole } from './variable-roles';

type VariableDependencies = InputActions & {
  variableFeed: VariableFeed;
  onPushedPageLeft: (listener: (pageId: number) => void) => Unsubscribe;
};

export type VariablesController = Controller & {
  /** The state of each bound variable, by ID. Pass names and values through `createExcerpt` before showing them. */
  boundVariables: Store<Record<number, VariableLookup>>;
  findVariable: (variableId: number) => VariableLookup;
  hasSound: (soundId: number) => boolean;
};

/** Routes the feed's events for bound variables to the input handlers and the status writer. */
export function createVariablesController(context: ControllerContext, dependencies: VariableDependencies): VariablesController {
  const { stores } = context;
  const serverVariables = createServerVariables(stores, dependencies.variableFeed);
  const inputHandlers = createInputHandlers(stores, serverVariables, dependencies);
  const statusWriter = createStatusWriter(context, serverVariables);
  const boundVariables = createMemoryStore<Record<number, VariableLookup>>({});
  const { findVariable } = serverVariables;

  function publishBoundVariables(): void {
    const variableIds = getBoundVariableIds(stores.settings.getState());
    boundVariables.setState(Object.fromEntries(variableIds.map(variableId => [variableId, findVariable(variableId)])), true);
  }

  function saveVariableNames(): void {
    const savedNames = stores.runtime.getState().variableNames;
    const secret = getSecretToMask(stores);
    const variableNames: Record<string, string> = {};
    for (const variableId of getBoundVariableIds(stores.settings.getState())) {
      const lookup = findVariable(variableId);
      const name = lookup.status === 'found' ? createExcerpt(lookup.variable.name, secret) : savedNames[variableId];
      if (name !== undefined)
        variableNames[variableId] = name;
    }
    if (!shallow(variableNames, savedNames))
      stores.runtime.setState({ variableNames });
  }

  /** Acts on the variable's present state, which is how a connect, a new binding, an addition and a deletion are handled. */
  function synchronizeVariable(variableId: number): void {
    const role = findRole(stores.settings.getState(), variableId);
    const lookup = findVariable(variableId);
    if (role === undefined || lookup.status === 'offline')
      return;
    if (lookup.status === 'missing')
      stores.logEvent({ code: 'variableMissing', variableId });
    else if (isStatusRole(role))
      statusWriter.resendStatus(role);
    else
      inputHandlers.handleReading(role, { variableId, value: lookup.variable.value, isLive: false });
  }

  function handleFeedEvent(event: VariableFeedEvent): void {
    const settings = stores.settings.getState();
    if (event.type === 'list') {
      getBoundVariableIds(settings).forEach(synchronizeVariable);
    }
    else {
      const role = findRole(settings, event.variableId);
      if (role === undefined)
        return;
      if (event.type === 'update' && !isStatusRole(role))
        inputHandlers.handleReading(role, { variableId: event.variableId, value: event.value, isLive: true });
      if (event.type === 'add' || event.type === 'delete')
        synchronizeVariable(event.variableId);
    }
    saveVariableNames();
    publishBoundVariables();
  }

  function handleSettingsChange(settings: Settings, previousSettings: Settings): void {
    if (settings.variables === previousSettings.variables && settings.statusVariables === previousSettings.statusVariables)
      return;
    for (const role of INPUT_ROLES) {
      const previousId = getVariableId(previousSettings, role);
      if (previousId !== null && previousId !== getVariableId(settings, role))
        inputHandlers.resetRole(role, previousId);
    }
    getBoundVariableIds(settings).forEach(synchronizeVariable);
    saveVariableNames();
    publishBoundVariables();
  }

  return {
    boundVariables,
    findVariable,
    hasSound: dependencies.hasSound,
    // `serverVariables` subscribes first, so that it is current when the other listeners run.
    start: () => combineSubscriptions([
      serverVariables.start(),
      statusWriter.start(),
      dependencies.variableFeed.onEvent(handleFeedEvent),
      dependencies.onPushedPageLeft(inputHandlers.handlePushedPageLeft),
      stores.settings.subscribe(handleSettingsChange),
      stores.session.subscribe(session => session.connectionState, publishBoundVariables),
    ]),
  };
}
