import type { AxiosInstance } from 'axios';

import type { SecureStorage } from '@/device';
import { toApiError } from '@/services/api/apiError';
import { createSerialQueue } from '@/services/serialQueue';

export const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

/**
 * Ends sessions on the server, which also stops their pushes. A token waits in secure
 * storage until the server has answered, under a key that never restores a session.
 */
export class SessionRevoker {
  private readonly enqueueUpdate = createSerialQueue();

  constructor(
    private readonly http: AxiosInstance,
    private readonly secureStorage: SecureStorage,
  ) {}

  /** Never rejects. Without secure storage, `token` gets one attempt. */
  async revoke(token: string): Promise<void> {
    await this.updateTokens((tokens) => [...tokens, token]);
    await this.sendToken(token);
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    const tokens = await this.readTokens().catch(() => []);
    await Promise.all(tokens.map((token) => this.sendToken(token)));
  }

  private async sendToken(token: string): Promise<void> {
    const isAnswered = await this.http
      .post('/auth/logout', undefined, {
        headers: { Authorization: `Bearer ${token}` },
      })
      .then(
        () => true,
        (error) => toApiError(error).kind === 'refused',
      );
    if (isAnswered) {
      await this.updateTokens((tokens) =>
        tokens.filter((storedToken) => storedToken !== token),
      );
    }
  }

  private async readTokens(): Promise<string[]> {
    const json = await this.secureStorage.getItem(UNREVOKED_TOKENS_KEY);
    return json === null ? [] : JSON.parse(json);
  }

  /** Leaves the stored tokens unchanged while secure storage is unavailable. */
  private updateTokens(change: (tokens: string[]) => string[]): Promise<void> {
    return this.enqueueUpdate(async () => {
      const tokens = change(await this.readTokens());
      await (tokens.length === 0
        ? this.secureStorage.removeItem(UNREVOKED_TOKENS_KEY)
        : this.secureStorage.setItem(
            UNREVOKED_TOKENS_KEY,
            JSON.stringify(tokens),
          ));
    }).catch(() => undefined);
  }
}
