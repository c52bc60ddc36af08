import type { ReactNode } from 'react';
import type { ServerAccess } from '@/lib/indigo/server-access';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureReason } from '@/lib/indigo/indigo-error';
import { Button, EmptyState, LoadingState, Notice, SearchList, Sheet } from './ui';
import { useFailureText } from './use-failure-text';
import { usePagesQuery } from './use-pages-query';

type PagePickerSheetProps = {
  /** May be a server that has not been saved yet. */
  access: ServerAccess;
  title: string;
  selectedIds: number[];
  /** The sheet stays open until the parent stops rendering it. */
  onSelect: (pageId: number) => void;
  onClose: () => void;
};

/** A searchable list of the server's control pages. While the saved server cannot be read, it lists the last known pages. */
export function PagePickerSheet({ access, title, selectedIds, onSelect, onClose }: PagePickerSheetProps) {
  const { t } = useTranslation();
  const { query, serverPages, savedPages } = usePagesQuery(access);
  const requestFailureText = useFailureText(getFailureReason(query.error));
  const failureText = query.isError ? requestFailureText : { title: t('connection.picker.feedFailed'), description: t('connection.picker.feedFailedHelp') };
  const pages = serverPages ?? savedPages;
  const isShowingSavedPages = !query.isPending && !serverPages && savedPages.length > 0;

  const items = useMemo(() => {
    const collator = new Intl.Collator('en', { numeric: true });
    return pages
      .map(({ id, name, size }) => ({
        id,
        title: name,
        description: size ? t('connection.picker.pageIdAndSize', { id, ...size }) : t('connection.picker.pageId', { id }),
      }))
      .sort((first, second) => collator.compare(first.title, second.title));
  }, [pages, t]);

  const retryButton = <Button label={t('common.retry')} variant="secondary" size="small" isLoading={query.isFetching} onPress={query.refetch} />;
  const offlineNotice = isShowingSavedPages && (
    <Notice kind="warning" title={t('connection.picker.offline')} description={t('connection.picker.offlineHelp', { cause: failureText.title })}>
      {retryButton}
    </Notice>
  );

  function renderPlaceholder(): ReactNode {
    if (query.isFetching)
      return <LoadingState label={t('connection.picker.loading')} />;
    if (!serverPages)
      return <EmptyState icon="lan-disconnect" tint="red" {...failureText}>{retryButton}</EmptyState>;
    return (
      <EmptyState icon="view-dashboard-outline" title={t('connection.picker.empty')} description={t('connection.picker.emptyHelp')}>
        {retryButton}
      </EmptyState>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchList items={items} selectedIds={selectedIds} onSelect={onSelect} placeholder={items.length === 0 && renderPlaceholder()} notice={offlineNotice} />
    </Sheet>
  );
}
