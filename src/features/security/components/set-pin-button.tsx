import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useRuntime } from '@/stores/app-context';
import { SetPinSheet } from './set-pin-sheet';

/** Offers to set a PIN, and confirms it once there is one. It needs a `SheetHost` above it. */
export function SetPinButton() {
  const { t } = useTranslation();
  const hasPin = useRuntime(runtime => runtime.hasPin);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {hasPin
        ? (
            <View className="min-h-11 flex-row items-center gap-2">
              <Icon name="shield-check" tone="accent" />
              <Text variant="strong" tone="accent" className="shrink">{t('security.status.on.title')}</Text>
            </View>
          )
        : <Button label={t('security.editor.set.title')} icon="shield-lock-outline" variant="secondary" size="small" onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <SetPinSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
