import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { z } from 'zod';
import { i18n } from '@/lib/i18n';
import { SETTING_RANGES } from '@/stores/settings-schema';
import { normalizeElementId } from './element-id';

/** Returns the schema of the editor's ID field. `otherOverrides` excludes the override that is being edited. */
export function createElementIdSchema(otherOverrides: ElementOverride[]) {
  const { min, max } = SETTING_RANGES.elementIdLength;
  return z.string()
    .overwrite(normalizeElementId)
    .min(min, i18n.t('pressFeedback.editor.errors.required'))
    .max(max, i18n.t('pressFeedback.editor.errors.tooLong', { max }))
    .refine(elementId => otherOverrides.every(override => override.elementId !== elementId), i18n.t('pressFeedback.editor.errors.duplicate'));
}

/** Replaces the override of `editedElementId` at its index, or appends `override` when `editedElementId` is undefined. */
export function saveOverride(overrides: ElementOverride[], override: ElementOverride, editedElementId?: string): ElementOverride[] {
  if (editedElementId === undefined)
    return [...overrides, override];
  return overrides.map(candidate => candidate.elementId === editedElementId ? override : candidate);
}
