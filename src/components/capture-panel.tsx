import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Text, useBackButton } from './ui';

type CapturePanelProps = {
  title: string;
  /** Announced by screen readers when it changes. */
  status: string;
  isError?: boolean;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** The floating controls of a capture layer. They move to the opposite edge on request, since they cover a part of the page. */
export function CapturePanel({ title, status, isError = false, confirmLabel, isConfirmDisabled, onConfirm, onCancel, children }: CapturePanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isAtTop, setIsAtTop] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onCancel);

  return (
    <View pointerEvents="box-none" style={insets} className={`absolute items-center p-3 ${isAtTop ? 'justify-start' : 'justify-end'}`}>
      <View className="max-h-[70%] w-full max-w-110 gap-3 rounded-3xl border border-track bg-card p-4 shadow-lg">
        <ScrollView contentContainerClassName="gap-3" bounces={false}>
          <View className="flex-row items-start gap-2">
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="button">{title}</Text>
              <Text aria-live="polite" variant="help" tone={isError ? 'danger' : 'muted'} className="tabular-nums">{status}</Text>
            </View>
            <IconButton
              icon={isAtTop ? 'chevron-double-down' : 'chevron-double-up'}
              label={t(isAtTop ? 'display.capture.moveToBottom' : 'display.capture.moveToTop')}
              onPress={() => setIsAtTop(!isAtTop)}
            />
          </View>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap gap-3">
          <Button label={t('common.cancel')} variant="secondary" size="small" onPress={onCancel} className="grow" />
          <Button label={confirmLabel} size="small" isDisabled={isConfirmDisabled} onPress={onConfirm} className="grow" />
        </View>
      </View>
    </View>
  );
}
