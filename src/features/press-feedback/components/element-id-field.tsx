import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ElementPicker } from '@/components/element-picker';
import { usePageCapture } from '@/components/page-capture';
import { Button, Text, TextField } from '@/components/ui';
import { useSession } from '@/stores/app-context';
import { parseGeometryKey } from '../element-id';
import { useGetElementName } from '../hooks/use-get-element-name';

type ElementIdFieldProps = {
  bridge: VisiblePageBridge;
  value: string;
  error: string | undefined;
  onChange: (elementId: string) => void;
};

export function ElementIdField({ bridge, value, error, onChange }: ElementIdFieldProps) {
  const { t } = useTranslation();
  const { openCaptureLayer } = usePageCapture();
  const getElementName = useGetElementName();
  const hasLivePage = useSession(session => session.visiblePage !== null);
  const help = parseGeometryKey(value) ? t('pressFeedback.element.geometryHelp', { name: getElementName(value) }) : t('pressFeedback.editor.elementIdHelp');

  function openPicker(): void {
    openCaptureLayer(
      <ElementPicker
        bridge={bridge}
        purpose="control"
        texts={t('pressFeedback.picker', { returnObjects: true })}
        describeElement={element => getElementName(element.elementId)}
        onPick={element => onChange(element.elementId)}
      />,
    );
  }

  return (
    <View className="gap-3">
      <Button label={t('pressFeedback.editor.pick')} icon="gesture-tap" variant="secondary" size="small" isDisabled={!hasLivePage} onPress={openPicker} />
      {!hasLivePage && <Text variant="help" tone="muted" className="px-4">{t('pressFeedback.editor.noPageHelp')}</Text>}
      <TextField label={t('pressFeedback.editor.elementId')} value={value} onChangeText={onChange} error={error} help={help} returnKeyType="done" />
    </View>
  );
}
