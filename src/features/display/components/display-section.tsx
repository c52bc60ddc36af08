import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Group, IconTile, PressableRow } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { DisplayOverview } from './display-overview';
import { FrameBoxGroup } from './frame-box-group';
import { PositionGroup } from './position-group';
import { SizeGroup } from './size-group';

export function DisplaySection({ bridge }: { bridge: VisiblePageBridge }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const display = useSettings(settings => settings.display);
  const [draggedScale, setDraggedScale] = useState<number | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  function resetLayout(): void {
    const { lockedOrientation, frameBoxes } = display;
    updateSettings('display', { ...DEFAULT_SETTINGS.display, lockedOrientation, frameBoxes });
    setResetCount(resetCount + 1);
  }

  return (
    <>
      <DisplayOverview layout={{ ...display, scale: draggedScale ?? display.scale }} />
      {/* The key clears invalid text from the fields on a reset. */}
      <Fragment key={resetCount}>
        <SizeGroup onScaleDrag={setDraggedScale} />
        <PositionGroup />
      </Fragment>
      <Group>
        <PressableRow
          leading={<IconTile name="backup-restore" tint="orange" />}
          title={t('display.reset.title')}
          description={t('display.reset.description')}
          accessory="none"
          onPress={() => setIsConfirmingReset(true)}
        />
      </Group>
      <FrameBoxGroup bridge={bridge} />
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('display.reset.confirmTitle')}
          description={t('display.reset.confirmDescription')}
          confirmLabel={t('display.reset.confirm')}
          onConfirm={resetLayout}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
