import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmSheetProps = {
  title: string;
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after `onConfirm`, and on cancel. */
  onClose: () => void;
};

export function ConfirmSheet({ title, description, confirmLabel, isDestructive = true, onConfirm, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAndClose(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted" className="px-1">{description}</Text>
      <View className="gap-3 pt-1">
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={confirmAndClose} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
