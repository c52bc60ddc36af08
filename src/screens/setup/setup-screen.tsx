import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScrollPane, SheetHost, Text, useIsWideLayout } from '@/components/ui';
import { RestoreButton } from '@/features/backup';
import { ConnectionForm } from '@/features/connection';
import { SetPinButton } from '@/features/security';
import { useSoundLibrary } from '@/features/sounds';
import { useAppContext } from '@/stores/app-context';
import { SetupHeader, SetupIntroduction } from './setup-introduction';

/** Setting `runtime.configured` replaces this screen with the kiosk. Both layouts keep one form mounted, so a rotation loses no input. */
export function SetupScreen() {
  const { t } = useTranslation();
  const { runtime } = useAppContext().stores;
  const isWide = useIsWideLayout();
  const soundLibrary = useSoundLibrary();

  return (
    <SheetHost>
      <Screen>
        <ScrollPane className={isWide ? 'justify-center p-6' : 'px-4 pt-6 pb-4'}>
          <View className={isWide ? 'flex-row items-center justify-center gap-8 lg:gap-24' : 'w-full max-w-140 grow gap-5 self-center'}>
            {isWide ? <SetupIntroduction /> : <SetupHeader />}
            <ConnectionForm
              saveLabel={t('connection.setup.start')}
              onSaved={() => runtime.setState({ configured: true })}
              successContent={(
                <>
                  <Text variant="help">{t('connection.setup.settingsGesture')}</Text>
                  <SetPinButton />
                </>
              )}
              className={isWide ? 'max-w-110 flex-[14]' : 'grow'}
            >
              <RestoreButton soundNames={soundLibrary} />
            </ConnectionForm>
          </View>
        </ScrollPane>
      </Screen>
    </SheetHost>
  );
}
