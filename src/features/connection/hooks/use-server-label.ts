import { getServerOrigin } from '@/lib/indigo/server-access';
import { useSettings } from '@/stores/app-context';

/** Returns the saved server's host and port, such as "192.168.1.20:8176". */
export function useServerLabel(): string {
  return useSettings(settings => getServerOrigin(settings.server).replace(/^https?:\/\//, ''));
}
