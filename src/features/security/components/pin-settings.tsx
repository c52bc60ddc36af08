import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Group, PressableRow, showToast, StatusHeader } from '@/components/ui';
import { useAppContext, useRuntime } from '@/stores/app-context';
import { clearPin } from '../pin';
import { SetPinSheet } from './set-pin-sheet';

/** The state of the PIN, with the actions that set, change and remove it. */
export function PinSettings() {
  const { t } = useTranslation();
  const context = useAppContext();
  const hasPin = useRuntime(runtime => runtime.hasPin);
  const [openSheet, setOpenSheet] = useState<'editor' | 'removal' | null>(null);
  const status = hasPin ? 'on' : 'off';
  const closeSheet = () => setOpenSheet(null);

  async function removePin(): Promise<void> {
    if (await clearPin(context))
      showToast(t('security.removal.done'));
    else
      showToast(t('security.removal.failed'), 'error');
  }

  return (
    <>
      <Group footer={t('security.status.footer')}>
        <StatusHeader
          icon={hasPin ? 'shield-check' : 'lock-open-variant-outline'}
          tint={hasPin ? 'accent' : 'amber'}
          title={t(`security.status.${status}.title`)}
          description={t(`security.status.${status}.description`)}
        >
          {!hasPin && <Button label={t('security.editor.set.title')} size="small" onPress={() => setOpenSheet('editor')} />}
        </StatusHeader>
        {hasPin && <PressableRow title={t('security.editor.change.title')} onPress={() => setOpenSheet('editor')} />}
        {hasPin && <PressableRow title={t('security.removal.action')} titleTone="danger" accessory="none" onPress={() => setOpenSheet('removal')} />}
      </Group>
      {openSheet === 'editor' && <SetPinSheet onClose={closeSheet} />}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title={t('security.removal.title')}
          description={t('security.removal.description')}
          confirmLabel={t('security.removal.confirm')}
          onConfirm={removePin}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
