import type { FailureReason } from '@/lib/indigo/indigo-error';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/stores/app-context';

/** Returns the cause of a failed request to Indigo and the next step, as props for a `Notice` or an `EmptyState`. */
export function useFailureText(reason: FailureReason): { title: string; description: string } {
  const { t } = useTranslation();
  const { operatingSystem } = useAppContext().platform;
  const description = t(`connection.failures.${reason}.description`);
  const mayLackPermission = reason === 'unreachable' && operatingSystem === 'ios';
  return {
    title: t(`connection.failures.${reason}.title`),
    description: mayLackPermission ? `${description} ${t('connection.failures.unreachable.localNetwork')}` : description,
  };
}
