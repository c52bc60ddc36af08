import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Logo, Text } from '@/components/ui';

const BENEFITS = [
  { key: 'pages', icon: 'lock-outline', tint: 'green' },
  { key: 'variables', icon: 'lightning-bolt-outline', tint: 'amber' },
  { key: 'privacy', icon: 'home-outline', tint: 'blue' },
] as const;

/** The header above the form on a narrow screen. */
export function SetupHeader() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Logo size={48} />
      <View className="flex-1">
        <Text role="heading" variant="heading">{t('connection.setup.title')}</Text>
        <Text variant="help" tone="muted">{t('connection.setup.subtitle')}</Text>
      </View>
    </View>
  );
}

/** The column beside the form on a wide screen. */
export function SetupIntroduction() {
  const { t } = useTranslation();
  return (
    <View className="max-w-92 flex-[11] gap-6">
      <Logo size={72} />
      <View className="gap-3">
        <Text role="heading" variant="headline">{t('connection.setup.headline')}</Text>
        <Text tone="muted">{t('connection.setup.introduction')}</Text>
      </View>
      <View className="gap-4">
        {BENEFITS.map(({ key, icon, tint }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconTile name={icon} tint={tint} />
            <Text variant="row" className="flex-1">{t(`connection.setup.benefits.${key}`)}</Text>
          </View>
        ))}
      </View>
      <Text variant="help" tone="muted">{t('connection.setup.unofficial')}</Text>
    </View>
  );
}
