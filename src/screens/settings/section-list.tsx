import type { SectionId } from './section-entries';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Group, IconTile, PressableRow, Text } from '@/components/ui';
import { ConnectionBadge, ConnectionBanner } from '@/features/connection';
import { PinSuggestion } from '@/features/security';
import { SECTION_ENTRIES, SECTION_IDS } from './section-entries';

type SectionListProps = {
  /** The section in the detail pane. Null in the single-pane layout. */
  selectedId: SectionId | null;
  onSelect: (sectionId: SectionId) => void;
  onClose: () => void;
};

function SectionRow({ sectionId, selectedId, onSelect }: Omit<SectionListProps, 'onClose'> & { sectionId: SectionId }) {
  const { t } = useTranslation();
  const { icon, tint, useSummary } = SECTION_ENTRIES[sectionId];
  return (
    <PressableRow
      leading={<IconTile name={icon} tint={tint} />}
      title={t(`settings.sections.${sectionId}`)}
      description={useSummary()}
      isDescriptionTruncated
      accessory={selectedId === null ? 'chevron' : 'none'}
      isSelected={sectionId === selectedId}
      onPress={() => onSelect(sectionId)}
    />
  );
}

export function SectionList({ selectedId, onSelect, onClose }: SectionListProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <View className="min-h-18 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pt-4 pb-2">
        <Text role="heading" variant="title">{t('settings.title')}</Text>
        <ConnectionBadge />
      </View>
      <ScrollView contentContainerClassName="gap-3 px-4" showsVerticalScrollIndicator={false}>
        <ConnectionBanner onPress={() => onSelect('connection')} />
        <PinSuggestion onPress={() => onSelect('security')} />
        <Group hasIconInset>
          {SECTION_IDS.map(sectionId => <SectionRow key={sectionId} sectionId={sectionId} selectedId={selectedId} onSelect={onSelect} />)}
        </Group>
      </ScrollView>
      <Button label={t('settings.backToKiosk')} icon="arrow-left" onPress={onClose} className="mx-4 my-3" />
    </View>
  );
}
