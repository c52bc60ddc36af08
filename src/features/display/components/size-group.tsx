import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CompactInput, Group, Row, SegmentedControl, SliderRow, Text } from '@/components/ui';
import { FIT_MODES } from '@/lib/page-bridge/page-transform';
import { useAppContext, useSession, useSettings } from '@/stores/app-context';
import { useLengthField } from '../hooks/use-length-field';
import { formatScale, getScaleAtSliderPosition, getSliderPosition } from '../scale';

const SLIDER_RANGE = { min: 0, max: 1 };
const SLIDER_STEP = 0.002;

function PageSizeRow() {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const isCustom = useSettings(({ display }) => display.width !== null || display.height !== null);
  const detectedSize = useSession(session => session.visiblePage?.detectedSize);
  const width = useLengthField('width', t('display.size.width'));
  const height = useLengthField('height', t('display.size.height'));
  const getPlaceholder = (detectedLength?: number) => detectedLength ? String(Math.round(detectedLength)) : t('display.size.automatic');

  function restoreDetection(): void {
    width.discard();
    height.discard();
    updateSettings('display', { width: null, height: null });
  }

  return (
    <View>
      <Row title={t('display.size.pageSize')} description={t(isCustom ? 'display.size.customHelp' : 'display.size.detectedHelp')} error={width.error ?? height.error}>
        <View className="shrink flex-row flex-wrap items-center gap-2">
          <CompactInput label={width.label} keyboardType="number-pad" placeholder={getPlaceholder(detectedSize?.width)} {...width.inputProps} />
          <Text aria-hidden tone="muted">×</Text>
          <CompactInput label={height.label} keyboardType="number-pad" placeholder={getPlaceholder(detectedSize?.height)} {...height.inputProps} />
        </View>
      </Row>
      {isCustom && <Button label={t('display.size.useDetected')} icon="auto-fix" variant="link" size="small" onPress={restoreDetection} className="mb-1 self-start" />}
    </View>
  );
}

/** `onScaleDrag` receives each scale while the slider is dragged, and null when it is released. */
export function SizeGroup({ onScaleDrag }: { onScaleDrag: (scale: number | null) => void }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const { fitMode, scale } = useSettings(settings => settings.display);

  function commitScale(position: number): void {
    updateSettings('display', { scale: getScaleAtSliderPosition(position) });
    onScaleDrag(null);
  }

  return (
    <Group label={t('display.size.label')}>
      <Row title={t('display.size.fitMode')} description={t(`display.size.fitModeHelp.${fitMode}`)}>
        <SegmentedControl
          label={t('display.size.fitMode')}
          options={FIT_MODES.map(value => ({ value, label: t(`display.size.fitModes.${value}`) }))}
          value={fitMode}
          onChange={value => updateSettings('display', { fitMode: value })}
        />
      </Row>
      <PageSizeRow />
      <SliderRow
        title={t('display.size.scale')}
        value={getSliderPosition(scale)}
        range={SLIDER_RANGE}
        step={SLIDER_STEP}
        formatValue={position => formatScale(getScaleAtSliderPosition(position))}
        onDrag={position => onScaleDrag(getScaleAtSliderPosition(position))}
        onCommit={commitScale}
      />
    </Group>
  );
}
