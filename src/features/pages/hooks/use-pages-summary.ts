import { useTranslation } from 'react-i18next';
import { useGetPageName } from '@/components/use-get-page-name';
import { useSettings } from '@/stores/app-context';
import { getAllowlist } from '../page-policy';

export function usePagesSummary(): string {
  const { t } = useTranslation();
  const getPageName = useGetPageName();
  const defaultPageId = useSettings(settings => settings.server.defaultPageId);
  const otherPageCount = useSettings(settings => getAllowlist(settings).length - 1);

  if (defaultPageId === null)
    return t('pages.status.defaultPageMissing.title');
  const name = getPageName(defaultPageId);
  return otherPageCount === 0 ? name : t('pages.summary', { name, count: otherPageCount });
}
