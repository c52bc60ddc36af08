import type { DraftText } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { useDraftText } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { DEFAULT_SETTINGS, SETTING_RANGES } from '@/stores/settings-schema';
import { parseLength } from '../parse-length';

const FIELD_RANGES = {
  width: SETTING_RANGES.pageDimension,
  height: SETTING_RANGES.pageDimension,
  offsetX: SETTING_RANGES.offset,
  offsetY: SETTING_RANGES.offset,
};

/** Binds a text field to the display setting `name`. Empty text restores the setting's default. */
export function useLengthField(name: keyof typeof FIELD_RANGES, label: string): DraftText & { label: string } {
  const { t, i18n } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const storedValue = useSettings(settings => settings.display[name]);
  const range = FIELD_RANGES[name];

  const draftText = useDraftText(String(storedValue ?? ''), (text) => {
    const isEmpty = text.trim() === '';
    const value = isEmpty ? DEFAULT_SETTINGS.display[name] : parseLength(text, range);
    if (!isEmpty && value === null)
      return t('display.invalidInteger', { field: label, min: range.min.toLocaleString(i18n.language), max: range.max.toLocaleString(i18n.language) });
    updateSettings('display', { [name]: value });
  });

  return { ...draftText, label };
}
