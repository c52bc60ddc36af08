import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompactInput, Group, Row, showToast, SwitchRow, Text } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { lockCurrentOrientation } from '../display-controller';
import { useLengthField } from '../hooks/use-length-field';

/** The `numeric` keypad has a minus sign only on Android. */
const SIGNED_KEYBOARD_TYPES = { ios: 'numbers-and-punctuation', android: 'numeric' } as const;
const OFFSET_INPUT_WIDTH = 68;

function OffsetRow() {
  const { t } = useTranslation();
  const keyboardType = SIGNED_KEYBOARD_TYPES[useAppContext().platform.operatingSystem];
  const offsetX = useLengthField('offsetX', t('display.position.offsetX'));
  const offsetY = useLengthField('offsetY', t('display.position.offsetY'));
  return (
    <Row title={t('display.position.offset')} description={t('display.position.offsetHelp')} error={offsetX.error ?? offsetY.error}>
      <View className="shrink flex-row flex-wrap items-center gap-2">
        <View className="flex-row items-center gap-2">
          <Text aria-hidden variant="help" tone="muted">{t('display.position.axisX')}</Text>
          <CompactInput label={offsetX.label} keyboardType={keyboardType} width={OFFSET_INPUT_WIDTH} {...offsetX.inputProps} />
        </View>
        <View className="flex-row items-center gap-2">
          <Text aria-hidden variant="help" tone="muted">{t('display.position.axisY')}</Text>
          <CompactInput label={offsetY.label} keyboardType={keyboardType} width={OFFSET_INPUT_WIDTH} {...offsetY.inputProps} />
        </View>
      </View>
    </Row>
  );
}

function RotationLockRow() {
  const { t } = useTranslation();
  const context = useAppContext();
  const lockedOrientation = useSettings(settings => settings.display.lockedOrientation);
  const lockedAxis = lockedOrientation?.startsWith('portrait') ? 'portrait' : 'landscape';

  async function setLocked(isLocked: boolean): Promise<void> {
    if (!isLocked)
      context.stores.updateSettings('display', { lockedOrientation: null });
    else if (!await lockCurrentOrientation(context))
      showToast(t('display.rotation.failed'), 'error');
  }

  return (
    <SwitchRow
      title={t('display.rotation.title')}
      description={t(`display.rotation.${lockedOrientation ? lockedAxis : 'unlocked'}`)}
      value={lockedOrientation !== null}
      onChange={setLocked}
    />
  );
}

export function PositionGroup() {
  const { t } = useTranslation();
  return (
    <Group label={t('display.position.label')}>
      <OffsetRow />
      <RotationLockRow />
    </Group>
  );
}
