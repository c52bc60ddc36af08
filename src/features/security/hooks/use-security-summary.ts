import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/stores/app-context';

export function useSecuritySummary(): string {
  const { t } = useTranslation();
  return t(useRuntime(runtime => runtime.hasPin) ? 'security.status.on.title' : 'security.status.off.title');
}
