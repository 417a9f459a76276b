import type { SecureStorage } from '@/device';

/** Six decimals keep 128 numbers under the 2,048 bytes that every keychain accepts. */
const DECIMAL_COUNT = 6;

export const LOCAL_DESCRIPTOR_KEY = 'localDescriptor';

export interface DescriptorStore {
  /** Rejects while secure storage is unavailable. */
  read(): Promise<number[] | null>;
  save(descriptor: number[]): Promise<void>;
  clear(): Promise<void>;
}

export function createDescriptorStore(
  secureStorage: SecureStorage,
  key: string,
): DescriptorStore {
  return {
    async read() {
      const json = await secureStorage.getItem(key);
      return json === null ? null : (JSON.parse(json) as number[]);
    },
    save(descriptor) {
      const values = descriptor.map((value) =>
        Number(value.toFixed(DECIMAL_COUNT)),
      );
      return secureStorage.setItem(key, JSON.stringify(values));
    },
    clear: () => secureStorage.removeItem(key),
  };
}
