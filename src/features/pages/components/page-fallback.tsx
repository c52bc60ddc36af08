import type { PageLoader } from '../loading/page-loader';
import { View } from 'react-native';
import { Spinner } from '@/components/ui';
import { usePageStatus } from '../hooks/use-page-status';
import { OfflineSnapshot } from './offline-snapshot';
import { StatusScreen } from './status-screen';

/** What the kiosk shows while it has no live page. */
export function PageFallback({ loader }: { loader: PageLoader }) {
  const { kind, retryAt } = usePageStatus(loader);
  if (kind === 'loading')
    return <View className="flex-1 items-center justify-center"><Spinner size="large" /></View>;

  const statusScreen = <StatusScreen kind={kind} retryAt={retryAt} />;
  return kind === 'unavailable' || kind === 'serverError' ? <OfflineSnapshot fallback={statusScreen} /> : statusScreen;
}
