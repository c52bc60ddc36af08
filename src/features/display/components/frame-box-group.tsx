import type { Rectangle } from '@/lib/page-bridge/geometry';
import type { VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ElementPicker } from '@/components/element-picker';
import { usePageCapture } from '@/components/page-capture';
import { ConfirmSheet, Group, IconButton, IconTile, PressableRow, Row } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { useAppContext, useSession, useSettings } from '@/stores/app-context';

export function FrameBoxGroup({ bridge }: { bridge: VisiblePageBridge }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const { openCaptureLayer } = usePageCapture();
  const getPageName = useGetPageName();
  const frameBoxes = useSettings(settings => settings.display.frameBoxes);
  const visiblePageId = useSession(session => session.visiblePage?.pageId);
  const [pageIdToRemove, setPageIdToRemove] = useState<number | null>(null);
  const hasPickedBox = frameBoxes.some(box => box.pageId === visiblePageId);
  const getOtherBoxes = (pageId: number) => frameBoxes.filter(box => box.pageId !== pageId);

  function describeRectangle({ x, y, width, height }: Rectangle): string {
    return t('display.frameBox.rectangle', { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) });
  }

  function openPicker(pageId: number): void {
    openCaptureLayer(
      <ElementPicker
        bridge={bridge}
        purpose="frameBox"
        texts={t('display.frameBox.picker', { returnObjects: true })}
        describeElement={element => describeRectangle(element.designRectangle)}
        onPick={element => updateSettings('display', { frameBoxes: [...getOtherBoxes(pageId), { pageId, rectangle: element.designRectangle }] })}
      />,
    );
  }

  return (
    <>
      <Group label={t('display.frameBox.label')} footer={t('display.frameBox.footer')} hasIconInset>
        {visiblePageId === undefined
          ? <Row leading={<IconTile name="gesture-tap" tint="gray" />} title={t('display.frameBox.pick')} titleTone="muted" description={t('display.frameBox.noPageHelp')} />
          : (
              <PressableRow
                leading={<IconTile name="gesture-tap" tint="sky" />}
                title={t('display.frameBox.pick')}
                description={t(hasPickedBox ? 'display.frameBox.pickedHelp' : 'display.frameBox.detectedHelp', { page: getPageName(visiblePageId) })}
                onPress={() => openPicker(visiblePageId)}
              />
            )}
        {frameBoxes.map(({ pageId, rectangle }) => (
          <Row key={pageId} leading={<IconTile name="cctv" tint="violet" />} title={getPageName(pageId)} description={describeRectangle(rectangle)}>
            <IconButton icon="trash-can-outline" label={t('display.frameBox.remove', { page: getPageName(pageId) })} onPress={() => setPageIdToRemove(pageId)} />
          </Row>
        ))}
      </Group>
      {pageIdToRemove !== null && (
        <ConfirmSheet
          title={t('display.frameBox.removeTitle')}
          description={t('display.frameBox.removeDescription', { page: getPageName(pageIdToRemove) })}
          confirmLabel={t('common.remove')}
          onConfirm={() => updateSettings('display', { frameBoxes: getOtherBoxes(pageIdToRemove) })}
          onClose={() => setPageIdToRemove(null)}
        />
      )}
    </>
  );
}
