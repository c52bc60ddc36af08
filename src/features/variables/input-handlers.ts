import type { ServerVariables } from './server-variables';
import type { InputRole } from './variable-roles';
import type { EventCode } from '@/stores/event-log';
import type { Stores } from '@/stores/stores';
import { redactSecret } from '@/lib/indigo/redact-secret';
import { getSecretToMask } from '@/stores/credentials';
import { createExcerpt } from './create-excerpt';
import { isEmptyValue, parseBrightness, parsePageId, parseSoundCommand } from './parse-values';
import { isClearedAfterUse } from './variable-roles';

export type InputActions = {
  showPage: (pageId: number) => void;
  hasSound: (soundId: number) => boolean;
  playSound: (soundId: number) => void;
  speakText: (text: string) => void;
};

/** `isLive` is false for a value that was read from the server's list, which can be of any age. */
type Reading = { variableId: number; value: string; isLive: boolean };
/** Acts on a reading, and returns the event to log if its value is new. */
type RoleHandler = (reading: Reading & { isChanged: boolean }) => EventCode | null;

type InputHandlers = {
  handleReading: (role: InputRole, reading: Reading) => void;
  handlePushedPageLeft: (pageId: number) => void;
  /** Discards what came from the variable that `role` was bound to. */
  resetRole: (role: InputRole, variableId: number) => void;
};

/** Applies the values of the page, brightness and sound variables, and clears them after use. */
export function createInputHandlers(stores: Stores, serverVariables: ServerVariables, actions: InputActions): InputHandlers {
  const { settings, runtime } = stores;

  function clearAfterUse(role: InputRole, variableId: number): void {
    if (isClearedAfterUse(settings.getState(), role))
      serverVariables.writeVariable(variableId, '');
  }

  function cancelPageClear(): void {
    if (runtime.getState().isPageClearPending)
      runtime.setState({ isPageClearPending: false });
  }

  const handlePageValue: RoleHandler = ({ variableId, value, isChanged }) => {
    if (!isChanged) {
      if (runtime.getState().isPageClearPending)
        clearAfterUse('page', variableId);
      return null;
    }
    cancelPageClear();
    const pageId = parsePageId(value);
    if (pageId === null)
      return isEmptyValue(value) ? null : 'valueIgnored';
    actions.showPage(pageId);
    return 'variableUpdate';
  };

  const handleBrightnessValue: RoleHandler = ({ value, isChanged }) => {
    if (!isChanged)
      return null;
    const level = parseBrightness(value);
    if (level === null && !isEmptyValue(value))
      return 'valueIgnored';
    runtime.setState({ serverBrightness: level === null ? null : { value: level, updatedAt: Date.now() } });
    return 'variableUpdate';
  };

  const handleSoundValue: RoleHandler = ({ variableId, value, isLive }) => {
    // A speech engine can send its text to an online service.
    const command = parseSoundCommand(redactSecret(value, getSecretToMask(stores)));
    if (command === null)
      return isEmptyValue(value) ? null : 'valueIgnored';
    if (command.type === 'sound' && !actions.hasSound(command.soundId))
      return 'soundMissing';
    if (isLive && command.type === 'sound')
      actions.playSound(command.soundId);
    if (isLive && command.type === 'speech')
      actions.speakText(command.text);
    clearAfterUse('sound', variableId);
    return 'variableUpdate';
  };

  const roleHandlers = { page: handlePageValue, brightness: handleBrightnessValue, sound: handleSoundValue };

  function handleReading(role: InputRole, reading: Reading): void {
    const { variableId } = reading;
    const excerpt = createExcerpt(reading.value, getSecretToMask(stores));
    const isChanged = excerpt !== (runtime.getState().lastVariableValues[variableId] ?? '');
    const code = roleHandlers[role]({ ...reading, isChanged });
    if (!isChanged)
      return;
    runtime.setState(({ lastVariableValues }) => ({ lastVariableValues: { ...lastVariableValues, [variableId]: excerpt } }));
    if (code)
      stores.logEvent({ code, variableId, value: excerpt });
  }

  function handlePushedPageLeft(pageId: number): void {
    const { pageVarId } = settings.getState().variables;
    if (pageVarId === null || parsePageId(runtime.getState().lastVariableValues[pageVarId] ?? '') !== pageId)
      return;
    // A write can be lost without an error, so the clear stays pending until the server reports another value.
    runtime.setState({ isPageClearPending: true });
    clearAfterUse('page', pageVarId);
  }

  function resetRole(role: InputRole, variableId: number): void {
    const { [variableId]: _discardedValue, ...lastVariableValues } = runtime.getState().lastVariableValues;
    runtime.setState({ lastVariableValues });
    if (role === 'page')
      cancelPageClear();
    if (role === 'brightness')
      runtime.setState({ serverBrightness: null });
  }

  return { handleReading, handlePushedPageLeft, resetRole };
}
