/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  /** Resolves to null for a missing key. Rejects while the keychain is unavailable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
