import type { SecureStorage } from '@/device';

export function createFakeSecureStorage(
  initialItems: Record<string, string> = {},
) {
  const items = new Map(Object.entries(initialItems));
  let isReadable = true;

  const secureStorage: SecureStorage = {
    async getItem(key) {
      if (!isReadable) {
        throw new Error(`Keychain is unavailable: key=${key}`);
      }
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };

  return {
    ...secureStorage,
    items,
    /** False makes `getItem` reject, as on a locked iPhone. */
    setReadable(nextIsReadable: boolean) {
      isReadable = nextIsReadable;
    },
  };
}
