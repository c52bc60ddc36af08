import { z } from 'zod';
import { objectIdSchema } from '@/lib/indigo/object-id';
import { rectangleSchema } from '@/lib/page-bridge/page-messages';
import { FIT_MODES } from '@/lib/page-bridge/page-transform';
import { PRESS_ANIMATIONS } from '@/lib/page-bridge/press-feedback';
import { ORIENTATIONS } from '@/platform/platform-services';

const FIRST_IMPORTED_SOUND_ID = 100;

/** The inclusive ranges that the schema, the forms and their error messages share. */
export const SETTING_RANGES = {
  port: { min: 1, max: 65_535 },
  idleReturnSeconds: { min: 10, max: 86_400 },
  pageDimension: { min: 100, max: 10_000 },
  scale: { min: 0.25, max: 4 },
  offset: { min: -10_000, max: 10_000 },
  level: { min: 0, max: 1 },
  soundNameLength: { min: 1, max: 60 },
  elementIdLength: { min: 1, max: 200 },
} as const;

type Range = { min: number; max: number };
const createIntegerSchema = ({ min, max }: Range) => z.int().min(min).max(max);
const createNumberSchema = ({ min, max }: Range) => z.number().min(min).max(max);
const createTextSchema = ({ min, max }: Range) => z.string().min(min).max(max);

const levelSchema = createNumberSchema(SETTING_RANGES.level);
const timeOfDaySchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
const soundIdSchema = z.int().min(1);

export const settingsSchema = z.object({
  server: z.object({
    host: z.string().regex(/^[\w.:-]*$/),
    port: createIntegerSchema(SETTING_RANGES.port),
    useHttps: z.boolean(),
    authType: z.enum(['apiKey', 'localSecret']),
    defaultPageId: objectIdSchema.nullable(),
    lastVerifiedAt: z.number().nullable(),
  }),
  pages: z.object({
    allowedPageIds: z.array(objectIdSchema),
    idleReturnSeconds: createIntegerSchema(SETTING_RANGES.idleReturnSeconds).nullable(),
  }),
  variables: z.object({
    pageVarId: objectIdSchema.nullable(),
    brightnessVarId: objectIdSchema.nullable(),
    soundVarId: objectIdSchema.nullable(),
    clearPageAfterUse: z.boolean(),
    clearSoundAfterUse: z.boolean(),
  }),
  statusVariables: z.object({
    batteryVarId: objectIdSchema.nullable(),
    currentPageVarId: objectIdSchema.nullable(),
  }),
  display: z.object({
    width: createIntegerSchema(SETTING_RANGES.pageDimension).nullable(),
    height: createIntegerSchema(SETTING_RANGES.pageDimension).nullable(),
    fitMode: z.enum(FIT_MODES),
    scale: createNumberSchema(SETTING_RANGES.scale),
    offsetX: createIntegerSchema(SETTING_RANGES.offset),
    offsetY: createIntegerSchema(SETTING_RANGES.offset),
    lockedOrientation: z.enum(ORIENTATIONS).nullable(),
    frameBoxes: z.array(z.object({ pageId: objectIdSchema, rectangle: rectangleSchema })),
  }),
  dimming: z.object({
    enabled: z.boolean(),
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    dimLevel: levelSchema,
    defaultBrightness: levelSchema,
    wakeOnTouch: z.boolean(),
    wakeOnPageChange: z.boolean(),
    wakeLevel: levelSchema,
  }),
  pressFeedback: z.object({
    defaultAnimation: z.enum(PRESS_ANIMATIONS),
    defaultSoundId: soundIdSchema.nullable(),
    overrides: z.array(z.object({
      elementId: createTextSchema(SETTING_RANGES.elementIdLength),
      animation: z.enum(PRESS_ANIMATIONS),
      soundId: soundIdSchema.nullable(),
    })),
  }),
  sounds: z.object({
    imported: z.array(z.object({
      id: z.int().min(FIRST_IMPORTED_SOUND_ID),
      name: createTextSchema(SETTING_RANGES.soundNameLength),
      /** Relative to the documents directory, whose path can change on iOS. Null when a backup brought the sound without its file. */
      fileUri: z.string().nullable(),
      durationMs: z.int().min(0),
    })),
    nextSoundId: z.int().min(FIRST_IMPORTED_SOUND_ID),
    pressVolume: levelSchema,
    announcementVolume: levelSchema,
  }),
  general: z.object({
    appearance: z.enum(['system', 'light', 'dark']),
  }),
});

/** What the owner chooses, and a backup holds. */
export type Settings = z.infer<typeof settingsSchema>;
export type ServerConfig = Settings['server'];
export type VariableBindings = Settings['variables'];
export type DisplaySettings = Settings['display'];
export type DimSchedule = Settings['dimming'];
export type ImportedSound = Settings['sounds']['imported'][number];

export const DEFAULT_SETTINGS: Settings = {
  server: { host: '', port: 8176, useHttps: false, authType: 'apiKey', defaultPageId: null, lastVerifiedAt: null },
  pages: { allowedPageIds: [], idleReturnSeconds: null },
  variables: { pageVarId: null, brightnessVarId: null, soundVarId: null, clearPageAfterUse: true, clearSoundAfterUse: true },
  statusVariables: { batteryVarId: null, currentPageVarId: null },
  display: { width: null, height: null, fitMode: 'fit', scale: 1, offsetX: 0, offsetY: 0, lockedOrientation: null, frameBoxes: [] },
  dimming: {
    enabled: false,
    startTime: '22:00',
    endTime: '06:00',
    dimLevel: 0.1,
    defaultBrightness: 0.8,
    wakeOnTouch: true,
    wakeOnPageChange: false,
    wakeLevel: 0.5,
  },
  pressFeedback: { defaultAnimation: 'shrink', defaultSoundId: 1, overrides: [] },
  sounds: { imported: [], nextSoundId: FIRST_IMPORTED_SOUND_ID, pressVolume: 0.6, announcementVolume: 1 },
  general: { appearance: 'system' },
};
