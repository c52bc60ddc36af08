import { z } from 'zod';
import { objectIdSchema } from '@/lib/indigo/object-id';
import { parseHost } from '@/lib/indigo/parse-host';
import { FORMAT_VERSION } from '@/stores/persisted-store';
import { settingsSchema } from '@/stores/settings-schema';
import { listVariableIds } from './variable-ids';

export const BACKUP_FORMAT_NAME = 'sconce-backup';

function hasUniqueValues(values: unknown[]): boolean {
  const presentValues = values.filter(value => value !== null);
  return new Set(presentValues).size === presentValues.length;
}

const { server, sounds } = settingsSchema.shape;

/** The settings without what belongs to one device. The refinements repeat the rules of the forms, since a file can be edited. */
const backupSettingsSchema = settingsSchema
  .extend({
    server: server.omit({ lastVerifiedAt: true }).extend({ host: z.string().transform(parseHost).pipe(z.string()), defaultPageId: objectIdSchema }),
    sounds: sounds.extend({ imported: z.array(sounds.shape.imported.element.omit({ fileUri: true })) }),
  })
  .refine(({ pages }) => hasUniqueValues(pages.allowedPageIds), { path: ['pages', 'allowedPageIds'] })
  .refine(settings => hasUniqueValues(listVariableIds(settings)), { path: ['variables'] })
  .refine(({ dimming }) => dimming.startTime !== dimming.endTime, { path: ['dimming', 'endTime'] })
  .refine(({ display }) => hasUniqueValues(display.frameBoxes.map(box => box.pageId)), { path: ['display', 'frameBoxes'] })
  .refine(({ pressFeedback }) => hasUniqueValues(pressFeedback.overrides.map(override => override.elementId)), { path: ['pressFeedback', 'overrides'] })
  .refine(({ sounds }) => hasUniqueValues(sounds.imported.map(sound => sound.id)), { path: ['sounds', 'imported'] });

const namesSchema = z.record(z.string(), z.string());

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), formatVersion: z.int().min(1) });

export const backupSchema = backupHeaderSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  settings: backupSettingsSchema,
  /** The names of the pages and variables in `settings` by ID, for the preview of an import. */
  pageNames: namesSchema,
  variableNames: namesSchema,
});

export type Backup = z.infer<typeof backupSchema>;
