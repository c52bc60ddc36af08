import type { ReactNode } from 'react';
import type { TestedConnection } from '../save-tested-connection';
import type { FailureReason } from '@/lib/indigo/indigo-error';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFailureText } from '@/components/use-failure-text';

export function TestFailure({ reason }: { reason: FailureReason }) {
  return <Notice kind="error" {...useFailureText(reason)} />;
}

export function TestSuccess({ tested: { connection, pageName, pages }, children }: { tested: TestedConnection; children?: ReactNode }) {
  const { t } = useTranslation();
  const sentences = [
    pageName === null ? t('connection.test.foundById', { id: connection.pageId }) : t('connection.test.found', { name: pageName }),
    pages === null && t('connection.test.noFeed'),
    pages?.every(page => page.id !== connection.pageId) && t('connection.test.unlisted'),
  ];
  return <Notice kind="success" title={t('connection.test.success')} description={sentences.filter(Boolean).join(' ')}>{children}</Notice>;
}
