import { useTranslation } from 'react-i18next';
import { useGetPageName } from '@/components/use-get-page-name';
import { parseGeometryKey } from '../element-id';

/** Returns a function that gives a markup ID unchanged, and a geometry key as "Hallway button at 40, 120". */
export function useGetElementName(): (elementId: string) => string {
  const { t } = useTranslation();
  const getPageName = useGetPageName();
  return (elementId) => {
    const geometry = parseGeometryKey(elementId);
    return geometry ? t('pressFeedback.element.name', { page: getPageName(geometry.pageId), x: geometry.x, y: geometry.y }) : elementId;
  };
}
