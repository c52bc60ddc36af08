import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/stores/app-context';

const EDGE_MARGIN = 12;

/** A red dot in the kiosk's corner while the socket is down. The white ring keeps it visible on a red page. */
export function ConnectionDot() {
  const { t } = useTranslation();
  const isConnected = useSession(session => session.connectionState === 'connected');
  const insets = useSafeAreaInsets();
  if (isConnected)
    return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('connection.dot')}
      className="absolute size-3.5 rounded-full border-2 border-white bg-offline"
      style={{ top: insets.top + EDGE_MARGIN, right: insets.right + EDGE_MARGIN, pointerEvents: 'none' }}
    />
  );
}
