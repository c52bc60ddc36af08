import type { SoundOption } from '../sound-choices';
import type { ElementOverride } from '@/lib/page-bridge/press-feedback';
import { useTranslation } from 'react-i18next';
import { AddRow, Button, EmptyState, Group, IconTile, PressableRow } from '@/components/ui';
import { useSettings } from '@/stores/app-context';
import { describeFeedback } from '../describe-feedback';
import { useGetElementName } from '../hooks/use-get-element-name';
import { ANIMATION_ICONS } from './animation-icons';

type OverrideListProps = {
  sounds: SoundOption[];
  onAdd: () => void;
  onEdit: (override: ElementOverride) => void;
};

export function OverrideList({ sounds, onAdd, onEdit }: OverrideListProps) {
  const { t } = useTranslation();
  const getElementName = useGetElementName();
  const overrides = useSettings(settings => settings.pressFeedback.overrides);
  const addLabel = t('pressFeedback.overrides.add');

  return (
    <Group label={t('pressFeedback.overrides.label')} hasIconInset>
      {overrides.map(override => (
        <PressableRow
          key={override.elementId}
          leading={<IconTile name={ANIMATION_ICONS[override.animation]} tint="pink" />}
          title={getElementName(override.elementId)}
          description={describeFeedback(override, sounds)}
          onPress={() => onEdit(override)}
        />
      ))}
      {overrides.length > 0
        ? <AddRow title={addLabel} onPress={onAdd} />
        : (
            <EmptyState icon="gesture-tap-button" tint="pink" title={t('pressFeedback.overrides.emptyTitle')} description={t('pressFeedback.overrides.emptyDescription')}>
              <Button label={addLabel} icon="plus" variant="secondary" size="small" onPress={onAdd} />
            </EmptyState>
          )}
    </Group>
  );
}
