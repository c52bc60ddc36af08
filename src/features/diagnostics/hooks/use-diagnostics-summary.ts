import { useTranslation } from 'react-i18next';
import { useNow } from '@/components/use-now';
import { useSession } from '@/stores/app-context';
import { countRecentProblems } from '../event-history';
import { useEvents } from './use-events';

export function useDiagnosticsSummary(): string {
  const { t } = useTranslation();
  const isConnected = useSession(session => session.connectionState === 'connected');
  const problemCount = countRecentProblems(useEvents(), useNow(60_000));
  if (!isConnected)
    return t('diagnostics.summary.notConnected');
  return problemCount === 0 ? t('diagnostics.summary.noProblems') : t('diagnostics.summary.problems', { count: problemCount });
}
