import type { SecureStorage } from '@/device';

const KEY_PREFIX = 'secureStorage:';

/** sessionStorage is per tab, so each tab can sign in as a different user. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) =>
    sessionStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => sessionStorage.removeItem(KEY_PREFIX + key),
};
