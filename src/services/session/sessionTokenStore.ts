import type { SecureStorage } from '@/device';

export const SESSION_TOKEN_KEY = 'sessionToken';

/** Keeps the bearer token in secure storage, and out of Redux. */
export class SessionTokenStore {
  /** `undefined` until secure storage has been read. */
  private token: string | null | undefined;

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Rejects while secure storage is unavailable; the next call reads it again. */
  async read(): Promise<string | null> {
    if (this.token !== undefined) {
      return this.token;
    }
    const storedToken = await this.secureStorage.getItem(SESSION_TOKEN_KEY);
    // A sign-in or sign-out during the read takes precedence.
    if (this.token === undefined) {
      this.token = storedToken;
    }
    return this.token;
  }

  isCurrent(token: string): boolean {
    return token === this.token;
  }

  /** For the face step's token, which must not survive a restart. */
  setInMemory(token: string): void {
    this.token = token;
  }

  async save(token: string): Promise<void> {
    await this.secureStorage.setItem(SESSION_TOKEN_KEY, token);
    this.token = token;
  }

  async clear(): Promise<void> {
    this.token = null;
    await this.secureStorage.removeItem(SESSION_TOKEN_KEY);
  }
}
