import type { SectionId } from './section-entries';
import { StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, Screen, useBackButton, useIsWideLayout } from '@/components/ui';
import { UnsavedChangesContext } from '@/components/unsaved-changes';
import { useIdleTimeout } from '@/components/use-idle-timeout';
import { SectionDetail } from './section-detail';
import { SectionList } from './section-list';

const IDLE_TIMEOUT_MS = 5 * 60_000;

const Stack = createNativeStackNavigator<{ SectionList: undefined; Section: undefined }>();

/** Two panes on a wide screen, and a list with pushed screens on a narrow one. */
export function SettingsScreen({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [sectionId, setSectionId] = useState<SectionId>('connection');
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [pendingExit, setPendingExit] = useState<{ leaveSection: () => void } | null>(null);

  function confirmExit(leaveSection: () => void): void {
    if (hasUnsavedChanges)
      setPendingExit({ leaveSection });
    else
      leaveSection();
  }

  useIdleTimeout(IDLE_TIMEOUT_MS, onClose);
  useBackButton(() => confirmExit(onClose), hasUnsavedChanges);

  return (
    <UnsavedChangesContext value={setHasUnsavedChanges}>
      <Screen isTransparent={!isWide}>
        <View className={`flex-1 flex-row ${isWide ? 'px-2' : ''}`}>
          {isWide && (
            <View className="w-80 lg:w-93">
              <SectionList
                selectedId={sectionId}
                onSelect={selectedId => selectedId !== sectionId && confirmExit(() => setSectionId(selectedId))}
                onClose={() => confirmExit(onClose)}
              />
            </View>
          )}
          {/* On iOS 26, a back swipe from anywhere on the screen would take the drags of sliders. */}
          <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: !hasUnsavedChanges, fullScreenGestureEnabled: false }}>
            {!isWide && (
              <Stack.Screen name="SectionList">
                {({ navigation }) => (
                  <Screen>
                    <SectionList
                      selectedId={null}
                      onSelect={(selectedId) => {
                        setSectionId(selectedId);
                        navigation.navigate('Section');
                      }}
                      onClose={onClose}
                    />
                  </Screen>
                )}
              </Stack.Screen>
            )}
            <Stack.Screen name="Section">
              {({ navigation }) => (
                <Screen isTransparent={isWide}>
                  <SectionDetail
                    sectionId={sectionId}
                    onBack={isWide ? undefined : () => confirmExit(() => navigation.dispatch(StackActions.popTo('SectionList')))}
                  />
                </Screen>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </View>
      </Screen>
      {pendingExit && (
        <ConfirmSheet
          title={t('settings.discard.title')}
          description={t('settings.discard.description')}
          confirmLabel={t('settings.discard.confirm')}
          onConfirm={pendingExit.leaveSection}
          onClose={() => setPendingExit(null)}
        />
      )}
    </UnsavedChangesContext>
  );
}
