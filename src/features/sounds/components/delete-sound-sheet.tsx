import type { SoundAsset } from '../sound-library';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { deleteSound, getSoundUsage } from '../edit-sounds';
import { useSoundLibrary } from '../hooks/use-sound-library';

export function DeleteSoundSheet({ sound, onClose }: { sound: SoundAsset; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const pressFeedback = useSettings(settings => settings.pressFeedback);
  const { isDefaultPressSound, elementIds, replacementSoundId } = getSoundUsage(pressFeedback, sound.id);
  const replacement = useSoundLibrary().find(({ id }) => id === replacementSoundId)?.name ?? t('sounds.delete.noSound');
  const quotedElementIds = elementIds.map(elementId => `“${elementId}”`).join(', ');

  const paragraphs = [
    isDefaultPressSound && t('sounds.delete.usedAsDefault', { replacement }),
    elementIds.length > 0 && t('sounds.delete.usedByOverrides', { count: elementIds.length, elementIds: quotedElementIds, replacement }),
    t('sounds.delete.idRetired', { id: sound.id }),
  ];

  return (
    <ConfirmSheet
      title={t('sounds.delete.title', { name: sound.name })}
      description={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('sounds.delete.confirm')}
      onConfirm={() => deleteSound(context, sound.id)}
      onClose={onClose}
    />
  );
}
