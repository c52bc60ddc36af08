import type { SoundOption } from '../sound-choices';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/stores/app-context';
import { describeFeedback } from '../describe-feedback';

export function usePressFeedbackSummary(sounds: SoundOption[]): string {
  const { t } = useTranslation();
  const { defaultAnimation, defaultSoundId, overrides } = useSettings(settings => settings.pressFeedback);
  const defaults = describeFeedback({ animation: defaultAnimation, soundId: defaultSoundId }, sounds);
  return overrides.length === 0 ? defaults : `${defaults} · ${t('pressFeedback.overrides.count', { count: overrides.length })}`;
}
