import type { EventFormatters } from '../describe-event';
import { useTranslation } from 'react-i18next';
import { useGetPageName } from '@/components/use-get-page-name';
import { useGetVariableName } from '@/components/use-get-variable-name';

export function useEventFormatters(): EventFormatters {
  const { t } = useTranslation();
  return { t, getPageName: useGetPageName(), getVariableName: useGetVariableName() };
}
