import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagePickerSheet } from '@/components/page-picker-sheet';
import { AddRow, Button, ConfirmSheet, Group, IconButton, IconTile, IdRow, Row, showToast, useDraftText } from '@/components/ui';
import { useGetPageName } from '@/components/use-get-page-name';
import { parseObjectId } from '@/lib/indigo/object-id';
import { useAppContext, useServerAccess, useSettings } from '@/stores/app-context';
import { getAllowlist } from '../page-policy';

export function AllowedPagesGroup() {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const access = useServerAccess();
  const getPageName = useGetPageName();
  const settings = useSettings(state => state);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pageIdToRemove, setPageIdToRemove] = useState<number | null>(null);

  const { defaultPageId } = settings.server;
  const { allowedPageIds } = settings.pages;
  const allowlist = getAllowlist(settings);
  const listedPageIds = allowlist.filter(pageId => pageId !== defaultPageId);

  const addPage = (pageId: number) => updateSettings('pages', { allowedPageIds: [...allowedPageIds, pageId] });
  const removePage = (pageId: number) => updateSettings('pages', { allowedPageIds: allowedPageIds.filter(id => id !== pageId) });

  function togglePage(pageId: number): void {
    if (pageId === defaultPageId)
      showToast(t('pages.allowed.isDefault', { name: getPageName(pageId) }));
    else if (allowedPageIds.includes(pageId))
      removePage(pageId);
    else
      addPage(pageId);
  }

  const draft = useDraftText('', (text) => {
    const pageId = parseObjectId(text);
    if (pageId === null)
      return t('common.invalidId');
    if (allowlist.includes(pageId))
      return t(pageId === defaultPageId ? 'pages.allowed.isDefault' : 'pages.allowed.alreadyAllowed', { name: getPageName(pageId) });
    addPage(pageId);
  });

  return (
    <>
      <Group label={t('pages.allowed.label')} footer={t('pages.allowed.help')}>
        {listedPageIds.length === 0 && (
          <Row leading={<IconTile name="lock-outline" tint="gray" />} title={t('pages.allowed.empty')} description={t('pages.allowed.emptyHelp')} />
        )}
        {listedPageIds.map(pageId => (
          <Row key={pageId} leading={<IconTile name="view-dashboard-outline" tint="blue" />} title={getPageName(pageId)} description={t('pages.pageId', { id: pageId })}>
            <IconButton icon="trash-can-outline" label={t('pages.allowed.remove', { name: getPageName(pageId) })} onPress={() => setPageIdToRemove(pageId)} />
          </Row>
        ))}
        {access && <AddRow title={t('pages.allowed.choose')} onPress={() => setIsPickerOpen(true)} />}
        <IdRow title={t('pages.allowed.addById')} inputLabel={t('pages.allowed.inputLabel')} draft={draft}>
          <Button
            label={t('pages.allowed.addShort')}
            accessibilityLabel={t('pages.allowed.add')}
            size="small"
            isDisabled={draft.inputProps.value === ''}
            onPress={draft.inputProps.onSubmitEditing}
          />
        </IdRow>
      </Group>
      {isPickerOpen && access && (
        <PagePickerSheet access={access} title={t('pages.allowed.label')} selectedIds={allowlist} onSelect={togglePage} onClose={() => setIsPickerOpen(false)} />
      )}
      {pageIdToRemove !== null && (
        <ConfirmSheet
          title={t('pages.allowed.removeTitle', { name: getPageName(pageIdToRemove) })}
          description={t('pages.allowed.removeHelp')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removePage(pageIdToRemove)}
          onClose={() => setPageIdToRemove(null)}
        />
      )}
    </>
  );
}
