import type { EventVocabulary } from '../describe-event';
import { useTranslation } from 'react-i18next';
import { useGetPageName } from '@/components/use-get-page-name';
import { useGetVariableName } from '@/components/use-get-variable-name';

export function useEventVocabulary(): EventVocabulary {
  const { t } = useTranslation();
  return { t, getPageName: useGetPageName(), getVariableName: useGetVariableName() };
}
