import type { SettingChange } from '../describe-changes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Group, PressableRow, Text } from '@/components/ui';

/** A longer list would push the sheet's button off a phone's screen. */
const COLLAPSED_CHANGE_COUNT = 4;

function ChangeRow({ change, showsPreviousText }: { change: SettingChange; showsPreviousText: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-0.5 px-4 py-2.5">
      <Text variant="caption" tone="muted">{change.label}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="row" className="shrink">{change.nextText}</Text>
        {showsPreviousText && <Text variant="help" tone="muted" className="shrink">{t('backup.preview.previous', { value: change.previousText })}</Text>}
      </View>
    </View>
  );
}

export function ChangeList({ changes, showsPreviousText }: { changes: SettingChange[]; showsPreviousText: boolean }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChanges = isExpanded || changes.length <= COLLAPSED_CHANGE_COUNT + 1 ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  if (changes.length === 0)
    return <Group><EmptyState icon="check" tint="green" title={t('backup.preview.noChanges')} description={t('backup.preview.noChangesHelp')} /></Group>;

  return (
    <Group label={t('backup.preview.changeCount', { count: changes.length })}>
      {shownChanges.map(change => <ChangeRow key={change.label} change={change} showsPreviousText={showsPreviousText} />)}
      {shownChanges.length < changes.length && (
        <PressableRow title={t('backup.preview.showAll', { count: changes.length })} titleTone="accent" accessory="none" onPress={() => setIsExpanded(true)} />
      )}
    </Group>
  );
}
