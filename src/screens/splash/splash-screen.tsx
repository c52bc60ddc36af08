import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo, Screen, Text } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';

const SPLASH_DURATION_MS = 2000;

/** Shown once for each version. Recording the version replaces this screen. */
export function SplashScreen() {
  const { t } = useTranslation();
  const { stores, platform } = useAppContext();

  useEffect(() => {
    const timer = setTimeout(() => stores.runtime.setState({ lastSplashVersion: platform.appVersion }), SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stores, platform]);

  return (
    <Screen>
      <View className="flex-1 items-center justify-center gap-2 px-6">
        <Logo size={112} />
        <Text role="heading" variant="headline" className="mt-4">{t('common.appName')}</Text>
        <Text tone="muted" className="text-center">{t('common.tagline')}</Text>
      </View>
      <Text variant="help" tone="muted" className="pb-8 text-center">{t('common.version', { version: platform.appVersion })}</Text>
    </Screen>
  );
}
