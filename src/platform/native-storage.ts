import type { KeyValueStorage, SecureStorage } from './platform-services';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

export function createNativeStorage(): KeyValueStorage {
  // By default MMKV discards all of its data when a power cut damages the file.
  const mmkv = createMMKV({ id: 'sconce', recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
  };
}

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: key => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  deleteItem: key => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
