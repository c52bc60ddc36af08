import type { ParseKeys, TFunction } from 'i18next';
import type { Settings } from '@/stores/settings-schema';
import { formatIdleTime } from '@/lib/format-idle-time';
import { formatPercent } from '@/lib/format-percent';
import { getServerOrigin } from '@/lib/indigo/server-access';

export type ChangeFormatters = {
  t: TFunction;
  getPageName: (pageId: number) => string;
  getVariableName: (variableId: number) => string;
  /** `settings` supplies the names of imported sounds. */
  getSoundName: (soundId: number, settings: Settings) => string;
  formatTimeOfDay: (time: string) => string;
};

export type SettingChange = { label: string; previousText: string; nextText: string };

type ChangeKey = Extract<ParseKeys, `backup.changes.${string}`> extends `backup.changes.${infer Key}` ? Key : never;

/** Returns the text of every setting that an import can change. */
function describeSettings(settings: Settings, formatters: ChangeFormatters): Record<ChangeKey, string> {
  const { server, pages, variables, statusVariables, display, dimming, pressFeedback, sounds, general } = settings;
  const { t, getPageName, getVariableName, getSoundName, formatTimeOfDay } = formatters;
  const none = t('backup.values.none');
  const formatSwitch = (isOn: boolean) => t(isOn ? 'backup.values.on' : 'common.off');
  const formatList = (items: string[]) => items.join(', ') || none;
  const formatVariable = (variableId: number | null) => variableId === null ? none : getVariableName(variableId);
  const formatSound = (soundId: number | null) => soundId === null ? none : getSoundName(soundId, settings);
  const formatDimension = (length: number | null) => length ?? t('display.size.automatic');

  return {
    server: server.host === '' ? none : getServerOrigin(server),
    authType: t(`connection.fields.${server.authType}`),
    defaultPage: server.defaultPageId === null ? none : getPageName(server.defaultPageId),
    allowedPages: formatList(pages.allowedPageIds.map(getPageName)),
    idleReturn: formatIdleTime(pages.idleReturnSeconds, t),
    pageVariable: formatVariable(variables.pageVarId),
    clearPage: formatSwitch(variables.clearPageAfterUse),
    brightnessVariable: formatVariable(variables.brightnessVarId),
    soundVariable: formatVariable(variables.soundVarId),
    clearSound: formatSwitch(variables.clearSoundAfterUse),
    batteryVariable: formatVariable(statusVariables.batteryVarId),
    currentPageVariable: formatVariable(statusVariables.currentPageVarId),
    fitMode: t(`display.size.fitModes.${display.fitMode}`),
    pageSize: `${formatDimension(display.width)} × ${formatDimension(display.height)}`,
    scale: display.scale.toFixed(2),
    offset: `${display.offsetX}, ${display.offsetY}`,
    rotationLock: display.lockedOrientation === null ? t('common.off') : t(`backup.values.orientations.${display.lockedOrientation}`),
    frameBoxes: formatList(display.frameBoxes.map(({ pageId, rectangle: { x, y, width, height } }) =>
      t('backup.values.frameBox', { page: getPageName(pageId), x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) }))),
    defaultBrightness: formatPercent(dimming.defaultBrightness),
    schedule: formatSwitch(dimming.enabled),
    scheduleTimes: `${formatTimeOfDay(dimming.startTime)} – ${formatTimeOfDay(dimming.endTime)}`,
    dimLevel: formatPercent(dimming.dimLevel),
    wakeOnTouch: formatSwitch(dimming.wakeOnTouch),
    wakeOnPageChange: formatSwitch(dimming.wakeOnPageChange),
    wakeLevel: formatPercent(dimming.wakeLevel),
    pressAnimation: t(`pressFeedback.animations.${pressFeedback.defaultAnimation}`),
    pressSound: formatSound(pressFeedback.defaultSoundId),
    overrides: formatList(pressFeedback.overrides.map(({ elementId, animation, soundId }) =>
      `${elementId} (${t(`pressFeedback.animations.${animation}`)} · ${formatSound(soundId)})`)),
    importedSounds: formatList(sounds.imported.map(sound => `${sound.name} (${sound.id})`)),
    pressVolume: formatPercent(sounds.pressVolume),
    announcementVolume: formatPercent(sounds.announcementVolume),
    appearance: t(`general.appearance.${general.appearance}`),
  };
}

export function describeChanges(previous: Settings, next: Settings, formatters: ChangeFormatters): SettingChange[] {
  const previousTexts = describeSettings(previous, formatters);
  const nextTexts = describeSettings(next, formatters);
  return (Object.keys(nextTexts) as ChangeKey[])
    .filter(key => previousTexts[key] !== nextTexts[key])
    .map(key => ({ label: formatters.t(`backup.changes.${key}`), previousText: previousTexts[key], nextText: nextTexts[key] }));
}
