import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Group, IconTile, PressableRow, Row, SegmentedControl, showToast } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { settingsSchema } from '@/stores/settings-schema';
import { resetApp } from '../reset-app';
import { AboutGroup } from './about-group';

const APPEARANCES = settingsSchema.shape.general.shape.appearance.options;

type GeneralSectionProps = { backupGroup: ReactNode; deleteSoundFiles: () => void };

export function GeneralSection({ backupGroup, deleteSoundFiles }: GeneralSectionProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const appearance = useSettings(settings => settings.general.appearance);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <>
      <Group>
        <Row title={t('general.appearance.title')} description={t('general.appearance.description')} labelWidth="wide">
          <SegmentedControl
            label={t('general.appearance.title')}
            options={APPEARANCES.map(value => ({ value, label: t(`general.appearance.${value}`) }))}
            value={appearance}
            className="shrink grow basis-60 lg:max-w-88"
            onChange={value => context.stores.updateSettings('general', { appearance: value })}
          />
        </Row>
      </Group>
      {backupGroup}
      <AboutGroup />
      <Group>
        <PressableRow
          leading={<IconTile name="delete-outline" tint="red" />}
          title={t('general.reset.title')}
          titleTone="danger"
          description={t('general.reset.description')}
          accessory="none"
          onPress={() => setIsConfirmingReset(true)}
        />
      </Group>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('general.reset.confirmTitle')}
          description={t('general.reset.confirmDescription')}
          confirmLabel={t('general.reset.confirm')}
          onConfirm={() => resetApp(context, deleteSoundFiles).catch(() => showToast(t('general.reset.failed'), 'error'))}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
