import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagePickerSheet } from '@/components/page-picker-sheet';
import { Button, Group, IconTile, IdRow, Row, useDraftText } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { parseObjectId } from '@/lib/indigo/object-id';
import { useAppContext, useServerAccess, useSettings } from '@/stores/app-context';

export function DefaultPageGroup() {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const access = useServerAccess();
  const getPageName = useGetPageName();
  const defaultPageId = useSettings(settings => settings.server.defaultPageId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const draft = useDraftText(defaultPageId?.toString() ?? '', (text) => {
    const pageId = parseObjectId(text);
    if (pageId === null)
      return t('common.invalidId');
    updateSettings('server', { defaultPageId: pageId });
  });

  function selectPage(pageId: number): void {
    draft.discard();
    updateSettings('server', { defaultPageId: pageId });
    setIsPickerOpen(false);
  }

  return (
    <>
      <Group label={t('pages.default.label')} footer={t('pages.default.help')}>
        <Row leading={<IconTile name="home-outline" tint="accent" />} title={defaultPageId === null ? t('pages.default.none') : getPageName(defaultPageId)} />
        <IdRow title={t('pages.idLabel')} inputLabel={t('pages.default.inputLabel')} draft={draft}>
          <Button
            label={t('common.choose')}
            accessibilityLabel={t('pages.default.choose')}
            variant="secondary"
            size="small"
            isDisabled={!access}
            onPress={() => setIsPickerOpen(true)}
          />
        </IdRow>
      </Group>
      {isPickerOpen && access && (
        <PagePickerSheet
          access={access}
          title={t('pages.default.label')}
          selectedIds={defaultPageId === null ? [] : [defaultPageId]}
          onSelect={selectPage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
