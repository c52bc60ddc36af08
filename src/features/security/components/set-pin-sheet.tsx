import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, showToast, Text } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';
import { PIN_LENGTH, savePin } from '../pin';
import { PinEntry } from './pin-entry';
import { PinMessage } from './pin-message';

const RESERVED_HEIGHTS = { frame: 124, content: 150 };

/** Asks for a new PIN twice and saves it. */
export function SetPinSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const [mode] = useState<'set' | 'change'>(context.stores.runtime.getState().hasPin ? 'change' : 'set');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [failure, setFailure] = useState<'mismatch' | 'saveFailed' | null>(null);
  const step = firstPin === null ? 'choose' : 'confirm';

  async function submitPin(pin: string): Promise<boolean> {
    if (firstPin === null) {
      setFirstPin(pin);
      setFailure(null);
      return true;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      setFailure('mismatch');
      return false;
    }
    if (!await savePin(context, pin)) {
      setFailure('saveFailed');
      return false;
    }
    showToast(t(`security.editor.${mode}.saved`));
    onClose();
    return true;
  }

  const header = (
    <View className="items-center gap-1">
      <Text variant="button" className="text-center">{t(`security.editor.${step}.title`)}</Text>
      <PinMessage hint={t(`security.editor.${step}.hint`, PIN_LENGTH)} error={failure ? t(`security.editor.${failure}`) : undefined} />
    </View>
  );

  return (
    <Sheet title={t(`security.editor.${mode}.title`)} onClose={onClose} hasDraft={firstPin !== null}>
      <PinEntry header={header} submitLabel={t(`security.editor.${step}.submit`)} reservedHeights={RESERVED_HEIGHTS} onSubmit={submitPin} />
    </Sheet>
  );
}
