import type { DeviceServices } from './platform-services';
import { AppState } from 'react-native';

export const nativeAppState: DeviceServices['appState'] = {
  isActive: () => AppState.currentState === 'active',
  onActiveChange: (listener) => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
  onMemoryWarning: (listener) => {
    const subscription = AppState.addEventListener('memoryWarning', () => listener());
    return () => subscription.remove();
  },
};

export const handleNativeUncaughtErrors: DeviceServices['handleUncaughtErrors'] = (listener) => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown) => {
    listener(error);
    // The default handler ends a release build on a fatal error, and only reports a non-fatal one.
    defaultHandler(error, false);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
};
