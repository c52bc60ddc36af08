import type { TestSetup } from './test-context';
import { serializeBackup } from '@/features/backup/export-backup';
import { createTestContext } from './test-context';

/** Settings in which every value differs from its default. */
export const CUSTOM_SETTINGS = {
  server: { authType: 'localSecret', defaultPageId: 102 },
  pages: { allowedPageIds: [101, 103], idleReturnSeconds: 120 },
  variables: { pageVarId: 2001, brightnessVarId: 2002, soundVarId: 2003, clearPageAfterUse: false, clearSoundAfterUse: false },
  statusVariables: { batteryVarId: 2004, currentPageVarId: 2005 },
  display: {
    width: 1200,
    height: 700,
    fitMode: 'fill',
    scale: 1.5,
    offsetX: -12,
    offsetY: 8,
    lockedOrientation: 'portraitUp',
    frameBoxes: [{ pageId: 101, rectangle: { x: 1, y: 2, width: 300, height: 200 } }],
  },
  dimming: { enabled: true, startTime: '21:30', endTime: '07:15', dimLevel: 0.2, defaultBrightness: 0.9, wakeOnTouch: false, wakeOnPageChange: true, wakeLevel: 0.4 },
  pressFeedback: { defaultAnimation: 'ripple', defaultSoundId: 100, overrides: [{ elementId: 'btnLight', animation: 'flash', soundId: 3 }] },
  sounds: { imported: [{ id: 100, name: 'Türklingel', fileUri: 'sounds/a.mp3', durationMs: 1500 }], nextSoundId: 102, pressVolume: 0.3, announcementVolume: 0.7 },
  general: { appearance: 'dark' },
} satisfies TestSetup['settings'];

/** Returns the text that a panel with `settings` exports. */
export async function createBackupText(settings: TestSetup['settings'] = CUSTOM_SETTINGS): Promise<string> {
  return serializeBackup((await createTestContext({ settings })).stores);
}
