import type { EventVocabulary } from '../describe-event';
import { useTranslation } from 'react-i18next';
import { useGetPageName } from '@/components/use-get-page-name';
import { useRuntime } from '@/stores/app-context';

export function useEventVocabulary(): EventVocabulary {
  const { t } = useTranslation();
  const variableNames = useRuntime(runtime => runtime.variableNames);
  return { t, getPageName: useGetPageName(), getVariableName: id => variableNames[id] ?? t('common.variableById', { id }) };
}
