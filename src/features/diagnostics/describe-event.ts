import type { TFunction } from 'i18next';
import type { SocketEvent } from '@/stores/event-log';

export type EventFormatters = {
  t: TFunction;
  getPageName: (pageId: number) => string;
  getVariableName: (variableId: number) => string;
};

export type EventDescription = { title: string; description: string };

/** Returns the translated texts of an event. The translation keys are typed, so an `EventCode` without both texts does not compile. */
export function describeEvent({ code, pageId, variableId, value }: SocketEvent, { t, getPageName, getVariableName }: EventFormatters): EventDescription {
  const options = {
    page: pageId === undefined ? t('diagnostics.unknownPage') : getPageName(pageId),
    variable: variableId === undefined ? t('diagnostics.unknownVariable') : getVariableName(variableId),
    value: value ?? '',
    // Selects the key with the suffix `_noValue`, where there is one.
    context: value ? undefined : 'noValue',
  };
  return { title: t(`diagnostics.events.${code}.title`, options), description: t(`diagnostics.events.${code}.description`, options) };
}
