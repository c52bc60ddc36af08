import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Group, showToast, Text } from '@/components/ui';
import { useAppContext } from '@/stores/app-context';

const STEP_IDS = {
  ios: ['enableGuidedAccess', 'startGuidedAccess', 'iosAutoLock', 'iosAutoBrightness'],
  android: ['enablePinning', 'pinApp', 'androidAutoLock', 'androidAutoBrightness'],
} as const;

function Step({ number, title, description }: { number: number; title: string; description: string }) {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <View className="size-9 items-center justify-center rounded-full bg-selected">
        <Text variant="strong" tone="accent" maxFontSizeMultiplier={1.4}>{number}</Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        <Text variant="help" tone="muted">{description}</Text>
      </View>
    </View>
  );
}

function HomeAppButton() {
  const { t } = useTranslation();
  const { platform, stores } = useAppContext();

  async function openHomeAppSettings(): Promise<void> {
    try {
      await platform.systemSettings.openHomeAppSettings();
    }
    catch (error) {
      stores.logDeviceError(error);
      showToast(t('security.device.homeAppFailed'), 'error');
    }
  }

  return <Button label={t('security.device.chooseHomeApp')} icon="open-in-new" variant="secondary" size="small" onPress={openHomeAppSettings} />;
}

/** The system settings that keep people in the app, which the app cannot change itself. */
export function DeviceLockGuide() {
  const { t } = useTranslation();
  const { operatingSystem } = useAppContext().platform;
  return (
    <>
      <Group label={t('security.device.title')} footer={t(`security.device.${operatingSystem}.footer`)} hasIconInset>
        {STEP_IDS[operatingSystem].map((stepId, index) => (
          <Step key={stepId} number={index + 1} title={t(`security.device.steps.${stepId}.title`)} description={t(`security.device.steps.${stepId}.description`)} />
        ))}
      </Group>
      <Group label={t('security.device.afterRestart')}>
        <View className="items-start gap-3 p-4">
          <View className="gap-0.5 self-stretch">
            <Text variant="row">{t(`security.device.${operatingSystem}.restartTitle`)}</Text>
            <Text variant="help" tone="muted">{t(`security.device.${operatingSystem}.restartDescription`)}</Text>
          </View>
          {operatingSystem === 'android' && <HomeAppButton />}
        </View>
      </Group>
    </>
  );
}
