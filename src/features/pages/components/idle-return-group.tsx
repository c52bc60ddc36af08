import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, IconTile, PressableRow, Sheet } from '@/components/ui';
import { formatIdleTime } from '@/lib/format-idle-time';
import { useAppContext, useSettings } from '@/stores/app-context';

const IDLE_SECONDS_OPTIONS = [null, 15, 30, 60, 120, 300, 600, 1800, 3600];

export function IdleReturnGroup() {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const idleReturnSeconds = useSettings(settings => settings.pages.idleReturnSeconds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectIdleTime(seconds: number | null): void {
    updateSettings('pages', { idleReturnSeconds: seconds });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Group label={t('pages.idle.label')} footer={t('pages.idle.help')}>
        <PressableRow
          leading={<IconTile name="timer-outline" tint="violet" />}
          title={t('pages.idle.title')}
          description={formatIdleTime(idleReturnSeconds, t)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Group>
      {isSheetOpen && (
        <Sheet title={t('pages.idle.title')} onClose={() => setIsSheetOpen(false)}>
          <Group>
            {IDLE_SECONDS_OPTIONS.map(seconds => (
              <PressableRow
                key={String(seconds)}
                title={formatIdleTime(seconds, t)}
                isSelected={seconds === idleReturnSeconds}
                accessory={seconds === idleReturnSeconds ? 'check' : 'none'}
                onPress={() => selectIdleTime(seconds)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
