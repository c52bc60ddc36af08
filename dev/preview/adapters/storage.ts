import type { KeyValueStorage, SecureStorage } from '@/platform/platform-services';

export const storage: KeyValueStorage = {
  getString: key => localStorage.getItem(`storage:${key}`) ?? undefined,
  set: (key, value) => localStorage.setItem(`storage:${key}`, value),
  remove: key => localStorage.removeItem(`storage:${key}`),
};

/** A browser has no keychain, so these values are not encrypted. */
export const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(`secureStorage:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secureStorage:${key}`, value),
  deleteItem: async key => localStorage.removeItem(`secureStorage:${key}`),
};
