import { useTranslation } from 'react-i18next';
import { Badge, Button } from '@/components/ui';
import { useAppContext, useSettings } from '@/stores/app-context';

/** Adds the target of a blocked link to the allowed pages. */
export function AllowPageButton({ pageId }: { pageId: number }) {
  const { t } = useTranslation();
  const { updateSettings } = useAppContext().stores;
  const allowedPageIds = useSettings(settings => settings.pages.allowedPageIds);
  const defaultPageId = useSettings(settings => settings.server.defaultPageId);

  if (pageId === defaultPageId || allowedPageIds.includes(pageId))
    return <Badge label={t('diagnostics.pageAllowed')} kind="success" hasDot />;
  return (
    <Button
      label={t('diagnostics.allowPage')}
      variant="secondary"
      size="small"
      onPress={() => updateSettings('pages', { allowedPageIds: [...allowedPageIds, pageId] })}
    />
  );
}
