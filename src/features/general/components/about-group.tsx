import { useTranslation } from 'react-i18next';
import { Group, IconTile, Logo, Row } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';

export function AboutGroup() {
  const { t } = useTranslation();
  const { appVersion } = useAppContext().platform;
  return (
    <Group label={t('general.about.title')} hasIconInset>
      <Row leading={<Logo size={36} />} title={t('common.appName')} description={t('common.version', { version: appVersion })} />
      <Row leading={<IconTile name="shield-check-outline" tint="green" />} title={t('general.about.privacy')} description={t('general.about.privacyDetail')} />
      <Row leading={<IconTile name="information-outline" tint="gray" />} title={t('general.about.unofficial')} description={t('general.about.unofficialDetail')} />
    </Group>
  );
}
