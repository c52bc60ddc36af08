import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useThemeColor } from './use-theme-color';

export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t('common.loading')} size={size} color={useThemeColor('muted')} />;
}
