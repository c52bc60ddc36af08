import type { SectionId } from './section-entries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ScrollPane, Text } from '@/components/ui';
import { SECTION_ENTRIES } from './section-entries';

type SectionDetailProps = {
  sectionId: SectionId;
  /** Absent in the two-pane layout, which has no back button. */
  onBack?: () => void;
};

export function SectionDetail({ sectionId, onBack }: SectionDetailProps) {
  const { t } = useTranslation();
  const { Content } = SECTION_ENTRIES[sectionId];
  return (
    <View className="flex-1">
      <View className="min-h-18 w-full max-w-198 flex-row items-center gap-3 self-center px-4 pt-4 pb-2">
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} hasBackground />}
        <Text role="heading" variant="heading" className="flex-1">{t(`settings.sections.${sectionId}`)}</Text>
      </View>
      <ScrollPane key={sectionId} className="w-full max-w-198 gap-6 self-center px-4 pb-8">
        <Content />
      </ScrollPane>
    </View>
  );
}
