import type { ControllerContext } from '@/stores/controller';
import { deleteSecureValues } from '@/stores/credentials';
import { DEFAULT_RUNTIME_STATE } from '@/stores/runtime-schema';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';

/** Returns the app to its first run. When secure storage rejects, the settings and sounds are kept. */
export async function resetApp(context: ControllerContext, deleteSoundFiles: () => void): Promise<void> {
  const { settings, runtime, eventLog } = context.stores;
  await deleteSecureValues(context);
  deleteSoundFiles();
  settings.setState(DEFAULT_SETTINGS);
  runtime.setState(({ lastSplashVersion }) => ({ ...DEFAULT_RUNTIME_STATE, lastSplashVersion }));
  eventLog.setState({ events: [] });
}
