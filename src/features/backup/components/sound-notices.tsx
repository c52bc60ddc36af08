import type { ImportPlan } from '../plan-import';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

export function SoundNotices({ plan: { settings, soundMoves } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const missingFileCount = settings.sounds.imported.filter(sound => sound.fileUri === null).length;
  return (
    <>
      {missingFileCount > 0 && (
        <Notice kind="info" icon="music-note" title={t('backup.sounds.missing', { count: missingFileCount })} description={t('backup.sounds.missingHelp')} />
      )}
      {soundMoves.map(move => <Notice key={move.id} kind="warning" title={t('backup.sounds.moved', move)} description={t('backup.sounds.movedHelp', move)} />)}
    </>
  );
}
