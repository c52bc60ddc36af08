import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/stores/app-context';

/** Returns a function that gives a page's last known name, or "Page 101" when it has none. */
export function useGetPageName(): (pageId: number) => string {
  const { t } = useTranslation();
  const knownPages = useRuntime(runtime => runtime.knownPages);
  return useCallback(pageId => knownPages[pageId]?.name ?? t('common.pageById', { id: pageId }), [knownPages, t]);
}
